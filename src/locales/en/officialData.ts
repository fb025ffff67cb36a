export const officialData = {} as const;
