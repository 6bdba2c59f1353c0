import { getThumbnailUrl } from '@/components/artwork/getThumbnailUrl';
import { getToday } from '@/domain/calendar/dates';
import type { Currency } from '@/domain/money/money';
import type { Runtime } from '@/runtime/runtime';
import type { Files, PaperSize } from '@/services/types';
import { FONT_ASSETS } from '@/theme/fonts';

import { renderDocument } from '../insuranceDocument/renderDocument';
import type { InsuranceRequest } from '../insuranceDocument/types';

const A4_PAPER: PaperSize = { width: 595, height: 842, margin: 36 };
const LETTER_PAPER: PaperSize = { width: 612, height: 792, margin: 36 };
const LETTER_CURRENCIES: Currency[] = ['USD', 'CAD'];
/** Applies to all photos together, so that a stalled connection cannot block the report. */
const PHOTO_TIMEOUT_MS = 30_000;

/** Omits each photo that fails, or that has not loaded within `PHOTO_TIMEOUT_MS`. */
async function encodePhotos(files: Files, imageUrls: string[]): Promise<Map<string, string>> {
  const photoUrisByUrl = new Map<string, string>();
  const requests = imageUrls.map(async (imageUrl) => {
    photoUrisByUrl.set(imageUrl, await files.encodePhoto(getThumbnailUrl(imageUrl, 'small')));
  });
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise((resolve) => {
    timer = setTimeout(resolve, PHOTO_TIMEOUT_MS);
  });
  await Promise.race([Promise.allSettled(requests), timeout]);
  clearTimeout(timer);
  // The copy is not changed by requests that finish after the timeout.
  return new Map(photoUrisByUrl);
}

export async function exportInsuranceReport(
  { services: { files } }: Runtime,
  request: InsuranceRequest,
): Promise<{ missingPhotoCount: number }> {
  const { report, currency, includesPhotos } = request;
  const date = getToday();
  const paper = LETTER_CURRENCIES.includes(currency) ? LETTER_PAPER : A4_PAPER;
  const imageUrls = includesPhotos
    ? [...new Set(report.holdings.flatMap(({ catalogItem }) => catalogItem?.imageUrl ?? []))]
    : [];
  const photoUrisByUrl = await encodePhotos(files, imageUrls);
  const fontUris = {
    regular: await files.encodeFont(FONT_ASSETS['PlusJakartaSans-Medium']),
    bold: await files.encodeFont(FONT_ASSETS['PlusJakartaSans-Bold']),
  };
  const html = renderDocument({ ...request, date, paper, fontUris, photoUrisByUrl });
  await files.sharePdf({ name: `studbook-insurance-${date}.pdf`, html, paper });
  return { missingPhotoCount: imageUrls.length - photoUrisByUrl.size };
}
