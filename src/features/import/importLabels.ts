import type { ImportSite } from '@/domain/collection/importSite';
import { i18n } from '@/i18n';
import { formatCount, formatDate, joinFacts } from '@/i18n/format';

import { countPlannedItems, type ImportPlan, type PlanCounts } from './plan/importPlan';
import { type Answers, findAmbiguousDate, type QuestionName } from './plan/questions';
import { needsAttention } from './plan/skipReasons';
import { WARNING_LIMITS } from './readers/cells';
import {
  type FileProblem,
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from './readers/errors';
import type { Column } from './readers/sheetMapping';
import type { FileEntry, RowWarning } from './readers/types';
import type { WordMeaning } from './readers/words';

const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export function getSiteName(site: ImportSite): string {
  return i18n.t(`importing.sites.${site}.name`);
}

/** Null if there is nothing to commit. An answer about overlapping items is worth a commit. */
export function getConfirmLabel(counts: PlanCounts, hasOverlap: boolean): string | null {
  const count = counts.setCount + counts.minifigCount + counts.wishCount + counts.soldCount;
  const { filledCount } = counts;
  if (count > 0 && filledCount > 0) return i18n.t('importing.confirmBoth', { count, filledCount });
  if (count > 0) return i18n.t('importing.confirm', { count });
  if (filledCount > 0) return i18n.t('importing.update', { count: filledCount });
  return hasOverlap ? i18n.t('importing.overlap.save') : null;
}

export function describeOutcome(
  plan: ImportPlan,
  fulfilledWishCount: number,
): { title: string; subtitle: string } {
  const { setCount, minifigCount, soldCount, filledCount } = countPlannedItems(plan);
  const counts = [
    ['sets', setCount],
    ['minifigs', minifigCount],
    ['filled', filledCount],
    ['sold', soldCount],
    ['fulfilled', fulfilledWishCount],
  ] as const;
  const [title = i18n.t('importing.result.unchanged'), ...facts] = counts
    .filter(([, count]) => count > 0)
    .map(([name, count]): string => i18n.t(`importing.result.${name}`, { count }));
  const skippedCount = plan.skippedRows.filter(needsAttention).length;
  if (skippedCount > 0) facts.push(i18n.t('importing.result.skipped', { count: skippedCount }));
  return { title, subtitle: joinFacts(facts) };
}

export function describeFileProblem(problem: FileProblem): string {
  switch (problem.code) {
    case 'tooManyColumns':
      return i18n.t('importing.problems.tooManyColumns', { columnLimit: MAX_COLUMN_COUNT });
    case 'fileTooLarge':
    case 'workbookTooLarge':
      return i18n.t(`importing.problems.${problem.code}`, { megabytes: MAX_FILE_MEGABYTES });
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
  return i18n.t(`importing.warnings.${code}`, { cellText, ...WARNING_LIMITS });
}

/** A column without a heading is named by its letters, as a spreadsheet does. */
export function getColumnName({ heading, index }: Pick<Column, 'heading' | 'index'>): string {
  const letters = [Math.floor(index / 26) - 1, index % 26].map((digit) => ALPHABET[digit]).join('');
  return heading.replace(/\s+/g, ' ') || i18n.t('importing.mapping.unnamedColumn', { letters });
}

export function getMeaningLabel(meaning: WordMeaning): string {
  switch (meaning) {
    case 'owned':
    case 'wanted':
    case 'sold':
    case 'skipped':
      return i18n.t(`importing.mapping.meanings.${meaning}`);
    default:
      return i18n.t(`terms.condition.${meaning}`);
  }
}

/** A date order is shown as the date that it gives for `example`, and a currency as its code. */
export function getAnswerLabel(answer: Answers[QuestionName], example: FileEntry): string {
  switch (answer) {
    case 'dayFirst':
    case 'monthFirst': {
      const date = findAmbiguousDate(example)?.[answer];
      return date ? formatDate(date) : '';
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
    case 'dateToday':
    case 'leaveOut':
      return i18n.t(`importing.answers.${answer}`);
    default:
      return answer;
  }
}
