/** The first day of a tax year, as `MM-DD`. */
export const TAX_YEAR_STARTS = ['01-01', '04-06', '07-01'] as const;
export type TaxYearStart = (typeof TAX_YEAR_STARTS)[number];
