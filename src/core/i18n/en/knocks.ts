export const knocks = {} as const;
