import type { CatalogSet } from '@/domain/catalog';
import { i18n } from '@/i18n';
import { formatDate, joinFacts } from '@/i18n/format';

/** The set's number, then its next date if it has one, otherwise its theme. */
export function formatTileCaption({
  refId,
  status,
  exitDate,
  launchDate,
  theme,
}: CatalogSet): string {
  if (status === 'retiring' && exitDate) {
    return joinFacts([
      refId,
      i18n.t('discover.retiresIn', { month: formatDate(exitDate, 'month') }),
    ]);
  }
  if (status === 'upcoming' && launchDate) {
    return joinFacts([
      refId,
      i18n.t('discover.launchesOn', { date: formatDate(launchDate, 'dayMonth') }),
    ]);
  }
  return joinFacts([refId, theme]);
}
