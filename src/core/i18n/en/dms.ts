export const dms = {} as const;
