export const minifigs = {} as const;
