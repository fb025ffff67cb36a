import type { Controls } from './createControls';

/** Calls a method of `controls` by its path, such as `pingen.emitLetterEvent`. */
export async function callControl(controls: Controls, path: string, args: unknown[]) {
  const methods = Object.entries(controls).flatMap(([groupName, group]) =>
    Object.entries(group).map(([name, method]) => [`${groupName}.${name}`, method] as const),
  );
  const method = new Map<string, unknown>(methods).get(path);
  if (typeof method !== 'function') throw new TypeError(`No control has the path ${path}`);
  return (await method(...args)) as unknown;
}
