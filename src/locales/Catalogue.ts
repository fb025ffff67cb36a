import type { en } from './en';

type WithAnyText<Node> = {
  [Key in keyof Node]: Node[Key] extends string ? string : WithAnyText<Node[Key]>;
};

/** The English catalogue defines the keys that every language must have. */
export type Catalogue = WithAnyText<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
