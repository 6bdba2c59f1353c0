import type { SqlConnection } from '@/db/database';
import { saveBaseline } from '@/db/repositories/baselines';
import { storedCatalogVersion } from '@/db/repositories/catalogVersion';
import { listHoldings } from '@/db/repositories/ownedItems';
import { listPortfolioPoints, savePortfolioPoints } from '@/db/repositories/portfolioPoints';
import { readFxTable } from '@/db/repositories/prices';
import { type CalendarDate, toCalendarDate } from '@/domain/calendar/dates';
import { createBaseline } from '@/domain/portfolio/baseline';
import { type Holding, valuePortfolio } from '@/domain/portfolio/portfolio';
import { addChecksum, createPortfolioPoint } from '@/domain/portfolio/portfolioPoint';

async function addMissingChecksums(sql: SqlConnection, holdings: Holding[]): Promise<void> {
  const ownedItems = holdings.map(({ ownedItem }) => ownedItem);
  const points = (await listPortfolioPoints(sql)).filter(({ checksum }) => checksum === null);
  await savePortfolioPoints(
    sql,
    points.map((point) => addChecksum(point, ownedItems)),
  );
}

/** Saves the point of `today` and the prices behind it, if a catalog was synced on that day. */
export async function recordPortfolioPoint(sql: SqlConnection, today: CalendarDate): Promise<void> {
  const holdings = await listHoldings(sql);
  await addMissingChecksums(sql, holdings);

  const version = await storedCatalogVersion.read(sql);
  if (version?.syncedOn !== today) return;
  const { publishedAt } = version;
  // With a clock that is behind the publication, the point would replace a past one.
  if (today < toCalendarDate(new Date(publishedAt))) return;

  const fxTable = await readFxTable(sql);
  const usdPortfolio = valuePortfolio(holdings, { currency: 'USD', fxTable });
  await savePortfolioPoints(sql, [createPortfolioPoint(usdPortfolio, today)]);
  await saveBaseline(sql, createBaseline(holdings, { publishedAt, fxTable }, today));
}
