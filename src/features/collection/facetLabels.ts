import type { Facet, FacetValues } from '@/domain/collection/holdingFilter';
import { i18n } from '@/i18n';

const FORMATTERS: { [Name in Facet]: (value: FacetValues[Name]) => string } = {
  condition: (condition) => i18n.t(`terms.condition.${condition}`),
  status: (status) => i18n.t(`terms.status.${status}`),
  location: (location) => location || i18n.t('collection.location.none'),
  theme: (theme) => theme,
};

export function formatFacetValue<Name extends Facet>(
  facet: Name,
  value: FacetValues[Name],
): string {
  return FORMATTERS[facet](value);
}
