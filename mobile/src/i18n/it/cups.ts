export const cups = {} as const;
