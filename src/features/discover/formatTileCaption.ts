import type { CatalogSet } from '@/domain/catalog/catalog';
import { i18n } from '@/i18n';
import { formatDate } from '@/i18n/format';

/** The set's next date if it has one, otherwise its theme. */
export function formatTileCaption({ status, exitDate, launchDate, theme }: CatalogSet): string {
  if (status === 'retiring' && exitDate) {
    return i18n.t('discover.retiresIn', { month: formatDate(exitDate, 'month') });
  }
  if (status === 'upcoming' && launchDate) {
    return i18n.t('discover.launchesOn', { date: formatDate(launchDate, 'dayMonth') });
  }
  return theme;
}
