import type { CalendarDate } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';
import type { InsuranceReport } from '@/domain/reports/insuranceReport';
import type { PaperSize } from '@/services/types';

import type { Markup } from './markup';
import type { Section } from './pagination';

export interface InsuranceRequest {
  report: InsuranceReport;
  currency: Currency;
  hasSimulatedPrices: boolean;
  includesPhotos: boolean;
  includesLocations: boolean;
  includesPricesPaid: boolean;
}

/** Fonts and photos are data URIs, so that printing needs no network or file access. */
export interface DocumentInput extends InsuranceRequest {
  date: CalendarDate;
  paper: PaperSize;
  fontUris: { regular: string; bold: string };
  photoUrisByUrl: Map<string, string>;
}

export interface DocumentSection extends Section<Markup> {
  renderHeader: (isContinued: boolean) => Markup;
}
