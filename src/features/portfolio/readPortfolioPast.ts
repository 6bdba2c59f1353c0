import type { SqlConnection } from '@/db/database';
import { findBaselineBefore } from '@/db/repositories/baselines';
import { storedCatalogVersion } from '@/db/repositories/catalogVersion';
import { listOwnValueChanges } from '@/db/repositories/ownValueChanges';
import { listPortfolioPoints } from '@/db/repositories/portfolioPoints';
import { readOwnedSetHistories } from '@/db/repositories/prices';
import type { CalendarDate } from '@/domain/calendar/dates';
import { getInitialBaseline } from '@/domain/portfolio/baseline';
import type { PortfolioHistoryInputs } from '@/domain/portfolio/portfolioHistory';
import type { ValueChangeInputs } from '@/domain/portfolio/valueChange';

export async function readChangeStart(
  sql: SqlConnection,
  today: CalendarDate,
): Promise<Pick<ValueChangeInputs, 'baseline' | 'ownValueChanges'>> {
  const version = await storedCatalogVersion.read(sql);
  const savedBaseline = await findBaselineBefore(sql, today);
  return {
    baseline: savedBaseline ?? getInitialBaseline(version?.publishedAt ?? today, today),
    ownValueChanges: await listOwnValueChanges(sql),
  };
}

export async function readPastValues(
  sql: SqlConnection,
): Promise<Pick<PortfolioHistoryInputs, 'historiesBySetNumber' | 'savedPoints'>> {
  return {
    historiesBySetNumber: await readOwnedSetHistories(sql),
    savedPoints: await listPortfolioPoints(sql),
  };
}
