export const BADGE_CODES = [
  'sets1',
  'sets10',
  'sets50',
  'sets100',
  'sets500',
  'streak7',
  'streak30',
  'firstSale',
] as const;
export type BadgeCode = (typeof BADGE_CODES)[number];

export interface EarnedBadge {
  code: BadgeCode;
  /** An ISO 8601 instant. */
  earnedAt: string;
}
