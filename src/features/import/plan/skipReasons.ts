import type { SkippedRow, SkipReason } from '../readers/types';

/** The reasons for which a row would add nothing, even if it were corrected. */
const HARMLESS_REASONS: SkipReason[] = [
  'notOwned',
  'insideSets',
  'deleted',
  'cancelledOrder',
  'alreadyFilled',
  'skippedStatus',
  'part',
  'instructions',
  'box',
  'otherItemType',
  'totalRow',
  'noItem',
];

/** True if skipping the row may leave out something that the user owns, wants or has sold. */
export function needsAttention({ reason }: SkippedRow): boolean {
  return !HARMLESS_REASONS.includes(reason);
}
