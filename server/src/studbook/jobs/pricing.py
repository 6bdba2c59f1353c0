"""Spends one market's daily budget on the items of highest priority."""

import datetime
import logging
from dataclasses import replace
from decimal import Decimal

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from studbook.catalog.schemas import Currency
from studbook.credits.store import store_source_credit
from studbook.database import begin_session, upsert_rows
from studbook.jobs.budget import BudgetExhaustedError, CallBudget
from studbook.jobs.candidates import load_candidates, load_market_ids
from studbook.jobs.models import MarketAttemptRow
from studbook.jobs.priority import Attempt, Candidate, rank_candidates
from studbook.prices.models import FxRateRow
from studbook.prices.records import PriceObservation
from studbook.prices.store import store_price_observations
from studbook.service_client import AuthenticationError, RateLimitError, ServiceError
from studbook.sources.market import FetchContext, Market, MarketItem, MarketQuote, convert_quote

logger = logging.getLogger(__name__)

# A killed job loses the quotes of at most this many items.
ITEMS_PER_COMMIT = 100
MAX_CONSECUTIVE_FAILURES = 10


class MarketRun:
    """One run of the daily job at one market."""

    def __init__(self, engine: Engine, market: Market, today: datetime.date) -> None:
        self._engine = engine
        self._market = market
        self._today = today
        self._budget = CallBudget(engine, market.credit.name, today, market.daily_call_limit)
        with begin_session(engine) as session:
            self._context = FetchContext(
                today=today,
                record_call=self._budget.record_call,
                gbp_per_usd=_load_gbp_rate(session),
                market_ids=load_market_ids(session, market.source),
            )
        self._pending_observations: list[PriceObservation] = []
        self._pending_attempt_rows: list[dict[str, object]] = []
        self._priced_count = 0
        self._missed_count = 0
        self._item_errors: list[ServiceError] = []

    def price_items(self) -> str:
        """Returns a summary. Raise ServiceError if the market fails, after storing what it gave."""
        try:
            self._price_candidates(self._load_ranked_candidates())
        except BudgetExhaustedError:
            logger.info("%s: the daily budget is spent", self._market.credit.name)
        finally:
            self._commit_pending_rows()
        if self._item_errors and self._priced_count + self._missed_count == 0:
            raise self._item_errors[-1]
        return (
            f"{self._priced_count:,} items priced, {self._missed_count:,} without a new price, "
            f"{len(self._item_errors):,} failed; {self._budget.describe_usage()}"
        )

    def _load_ranked_candidates(self) -> list[Candidate]:
        with begin_session(self._engine) as session:
            candidates = load_candidates(session, self._market.source, self._today)
        return rank_candidates(
            (candidate for candidate in candidates if self._market.supports_item(candidate.item)),
            self._today,
        )

    def _price_candidates(self, candidates: list[Candidate]) -> None:
        consecutive_failures = 0
        for candidate in candidates:
            try:
                self._price_candidate(candidate)
                consecutive_failures = 0
            except (AuthenticationError, RateLimitError):
                raise
            except ServiceError as error:
                self._record_failure(candidate, error)
                consecutive_failures += 1
                if consecutive_failures == MAX_CONSECUTIVE_FAILURES:
                    raise
            if len(self._pending_attempt_rows) == ITEMS_PER_COMMIT:
                self._commit_pending_rows()
                logger.info("%s: %s", self._market.credit.name, self._budget.describe_usage())

    def _price_candidate(self, candidate: Candidate) -> None:
        item, last_attempt = candidate.item, candidate.last_attempt
        quotes = self._market.fetch_quotes(item, self._context)
        new_quotes = _select_new_quotes(quotes, last_attempt.last_quote_date)
        if new_quotes:
            self._priced_count += 1
            self._pending_observations += (
                convert_quote(self._market, item.kind, item.ref_id, quote) for quote in new_quotes
            )
            self._record_attempt(item, Attempt(last_quote_date=new_quotes[-1].date))
        else:
            self._missed_count += 1
            self._record_attempt(
                item, replace(last_attempt, miss_count=last_attempt.miss_count + 1)
            )

    def _record_failure(self, candidate: Candidate, error: ServiceError) -> None:
        """A failure counts as an attempt, or an item that always fails would stay first."""
        logger.warning("Could not price %s: %s", candidate.item.ref_id, error)
        self._item_errors.append(error)
        self._record_attempt(candidate.item, candidate.last_attempt)

    def _record_attempt(self, item: MarketItem, attempt: Attempt) -> None:
        self._pending_attempt_rows.append(
            {
                "source": self._market.source.value,
                "kind": item.kind.value,
                "ref_id": item.ref_id,
                "attempted_on": self._today,
                "miss_count": attempt.miss_count,
                "last_quote_date": attempt.last_quote_date,
                "market_id": self._context.market_ids.get(item.ref_id),
            }
        )

    def _commit_pending_rows(self) -> None:
        with begin_session(self._engine) as session:
            if self._pending_observations:
                store_price_observations(session, self._pending_observations)
                store_source_credit(session, self._market.credit)
            upsert_rows(session, MarketAttemptRow, self._pending_attempt_rows)
        self._pending_observations.clear()
        self._pending_attempt_rows.clear()


def _select_new_quotes(
    quotes: list[MarketQuote], last_quote_date: datetime.date | None
) -> list[MarketQuote]:
    """Backfills history only once, then keeps the latest quote of each condition.

    A price change must carry the date of the run that found it to count in that day's profit.
    """
    if last_quote_date is None:
        return quotes
    later_quotes = [quote for quote in quotes if quote.date > last_quote_date]
    latest_dates = {
        max((quote.date for quote in later_quotes if quote.new_price), default=None),
        max((quote.date for quote in later_quotes if quote.used_price), default=None),
    }
    return [quote for quote in later_quotes if quote.date in latest_dates]


def _load_gbp_rate(session: Session) -> Decimal | None:
    return session.scalar(
        select(FxRateRow.per_usd)
        .where(FxRateRow.currency == Currency.GBP)
        .order_by(FxRateRow.date.desc())
        .limit(1)
    )
