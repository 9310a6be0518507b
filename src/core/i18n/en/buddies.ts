export const buddies = {} as const;
