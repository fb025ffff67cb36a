/** Defers `createValue` to the first call, because parameters are readable only in a handler. */
export function createLazyGetter<Value extends object>(createValue: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= createValue());
}
