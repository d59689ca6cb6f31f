export const csvExports = {} as const;
