export const conciliation = {} as const;
