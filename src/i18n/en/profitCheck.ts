export const profitCheck = {} as const;
