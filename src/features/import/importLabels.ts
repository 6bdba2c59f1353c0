import type { ImportSite } from '@/domain/collection/importSite';
import { MAX_QUANTITY } from '@/domain/collection/ownedItem';
import { i18n } from '@/i18n';
import { formatCount, formatDate } from '@/i18n/format';

import type { Answers, QuestionName } from './plan/questions';
import { type FileProblem, MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from './readers/errors';
import type { FileEntry, RowWarning } from './readers/types';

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

/** A date order is shown as the date that it gives for `example`, and a currency as its code. */
export function getAnswerLabel(answer: Answers[QuestionName], example: FileEntry): string {
  switch (answer) {
    case 'dayFirst':
    case 'monthFirst': {
      const date = example.purchaseDate[answer];
      return date === null ? '' : formatDate(date);
    }
    case 'sealed':
    case 'opened':
    case 'built':
    case 'incomplete':
      return i18n.t(`terms.condition.${answer}`);
    case 'collection':
    case 'wishlist':
    case 'gift':
    case 'unknown':
      return i18n.t(`importing.answers.${answer}`);
    default:
      return answer;
  }
}
