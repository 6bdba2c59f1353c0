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

export interface BadgeMetrics {
  /** Unsold copies. */
  setCount: number;
  streakDayCount: number;
  saleCount: number;
}

export interface BadgeProgress {
  code: BadgeCode;
  count: number;
  threshold: number;
  /** Null until the badge is awarded. It stays earned if `count` falls again. */
  earnedAt: string | null;
}

const BADGE_RULES: Record<BadgeCode, { metric: keyof BadgeMetrics; threshold: number }> = {
  sets1: { metric: 'setCount', threshold: 1 },
  sets10: { metric: 'setCount', threshold: 10 },
  sets50: { metric: 'setCount', threshold: 50 },
  sets100: { metric: 'setCount', threshold: 100 },
  sets500: { metric: 'setCount', threshold: 500 },
  streak7: { metric: 'streakDayCount', threshold: 7 },
  streak30: { metric: 'streakDayCount', threshold: 30 },
  firstSale: { metric: 'saleCount', threshold: 1 },
};

export function listBadgeProgress(
  metrics: BadgeMetrics,
  earnedBadges: EarnedBadge[],
): BadgeProgress[] {
  return BADGE_CODES.map((code) => ({
    code,
    count: metrics[BADGE_RULES[code].metric],
    threshold: BADGE_RULES[code].threshold,
    earnedAt: earnedBadges.find((badge) => badge.code === code)?.earnedAt ?? null,
  }));
}

export function isBadgeDue({ count, threshold, earnedAt }: BadgeProgress): boolean {
  return earnedAt === null && count >= threshold;
}
