import type { PortfolioPoint } from '@/domain/portfolio/portfolioPoint';

import { upsertRows } from '../bulkInsert';
import type { SqlConnection } from '../database';

export function listPortfolioPoints(sql: SqlConnection): Promise<PortfolioPoint[]> {
  return sql.getAllAsync(
    `SELECT date, value_usd_cents AS valueUsdCents, invested_usd_cents AS investedUsdCents,
       copy_count AS copyCount, checksum
     FROM portfolio_points ORDER BY date`,
    [],
  );
}

export function savePortfolioPoints(sql: SqlConnection, points: PortfolioPoint[]): Promise<void> {
  const rows = points.map((point) => ({
    date: point.date,
    value_usd_cents: point.valueUsdCents,
    invested_usd_cents: point.investedUsdCents,
    copy_count: point.copyCount,
    checksum: point.checksum,
  }));
  return upsertRows(sql, 'portfolio_points', rows);
}
