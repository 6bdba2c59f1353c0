import { listHoldings } from '@/db/repositories/ownedItems';
import type { Exchange } from '@/domain/money/exchange';
import { type Holding, type Portfolio, valuePortfolio } from '@/domain/portfolio/portfolio';
import { useExchange } from '@/runtime/useExchange';
import { useSqlQuery } from '@/runtime/useSqlQuery';

export interface PortfolioQuery {
  /** Undefined while loading, and if the first read fails. */
  data: Portfolio | undefined;
  isError: boolean;
  refetch: () => unknown;
}

const valuationsByHoldings = new WeakMap<Holding[], Exchange & { portfolio: Portfolio }>();

function getSharedPortfolio(holdings: Holding[], exchange: Exchange): Portfolio {
  const cached = valuationsByHoldings.get(holdings);
  if (cached?.currency === exchange.currency && cached.fxTable === exchange.fxTable) {
    return cached.portfolio;
  }
  const portfolio = valuePortfolio(holdings, exchange);
  valuationsByHoldings.set(holdings, { ...exchange, portfolio });
  return portfolio;
}

/** The whole collection in the user's currency. All callers share one read and one valuation. */
export function usePortfolio(): PortfolioQuery {
  const exchange = useExchange();
  const {
    data: holdings,
    isError,
    refetch,
  } = useSqlQuery(['collection', 'holdings'], listHoldings);
  return { data: holdings && getSharedPortfolio(holdings, exchange), isError, refetch };
}
