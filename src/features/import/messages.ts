import type { ImportSite } from '@/domain/importSite';
import { MAX_QUANTITY } from '@/domain/ownedItem';
import { i18n } from '@/i18n';
import { formatCount } from '@/i18n/format';

import { type FileProblem, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './readers/errors';
import type { RowWarning } from './readers/types';

export function getSiteName(site: ImportSite): string {
  return i18n.t(`importing.sites.${site}.name`);
}

export function describeFileProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'fileTooLarge':
      return i18n.t('importing.problems.fileTooLarge', { megabytes: MAX_FILE_MEGABYTES });
    case 'tooManyRows':
      return i18n.t('importing.problems.tooManyRows', { rowLimit: formatCount(MAX_ROW_COUNT) });
    case 'unclosedQuote':
    case 'malformedXml':
      return i18n.t(`importing.problems.${problem.code}`, { lineNumber: problem.lineNumber });
    case 'unknownColumns':
      return i18n.t('importing.problems.unknownColumns', {
        site: getSiteName(problem.site),
        headings: problem.expectedHeadings.map((heading) => `“${heading}”`).join(', '),
      });
    default:
      return i18n.t(`importing.problems.${problem.code}`);
  }
}

export function describeWarning({ code, cellText }: RowWarning): string {
  return i18n.t(`importing.warnings.${code}`, { cellText, limit: MAX_QUANTITY });
}
