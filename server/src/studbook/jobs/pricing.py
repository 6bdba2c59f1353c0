"""Spends one market's daily budget on the items of highest priority."""

import datetime
import logging
from dataclasses import asdict, replace
from decimal import Decimal

from sqlalchemy import Engine, select
from sqlalchemy.orm import Session

from studbook.catalog.schemas import LISTED_CATEGORIES, Currency
from studbook.credits.store import store_source_credit
from studbook.database import begin_session, upsert_rows
from studbook.jobs.budget import BudgetExhaustedError, CallBudget
from studbook.jobs.candidates import ACTIVE_SOLD_COUNT, load_candidates, load_market_ids
from studbook.jobs.models import MarketAttemptRow
from studbook.jobs.priority import Attempt, Candidate, rank_candidates
from studbook.prices.models import FxRateRow
from studbook.prices.records import PriceObservation
from studbook.prices.store import store_price_observations
from studbook.service_client import (
    AuthenticationError,
    RateLimitError,
    RequestRejectedError,
    ServiceError,
)
from studbook.sources.market import FetchContext, Market, MarketItem, MarketQuote, convert_quote

logger = logging.getLogger(__name__)

# A killed job loses the quotes of at most this many items.
ITEMS_PER_COMMIT = 100
MAX_CONSECUTIVE_FAILURES = 10
LISTED_COUNT_INTERVAL = datetime.timedelta(days=30)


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
        """Returns a summary. Raises ServiceError if the market fails or prices no item."""
        try:
            self._price_candidates(self._load_ranked_candidates())
        except BudgetExhaustedError:
            logger.info("%s: the daily budget is spent", self._market.credit.name)
        finally:
            self._commit_pending_rows()
        if self._priced_count == 0 and self._item_errors:
            raise self._item_errors[-1]
        if self._priced_count == 0 and self._missed_count > 0:
            raise ServiceError(f"None of the {self._missed_count:,} requested items has a price")
        return (
            f"{self._priced_count:,} items priced, {self._missed_count:,} without a price, "
            f"{len(self._item_errors):,} failed; {self._budget.describe_usage()}"
        )

    def _load_ranked_candidates(self) -> list[Candidate]:
        with begin_session(self._engine) as session:
            candidates = load_candidates(session, self._market.source, self._today)
        return rank_candidates(
            [candidate for candidate in candidates if self._market.supports_item(candidate.item)],
            self._today,
            self._market.daily_call_limit,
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
        item, attempt = candidate.item, candidate.last_attempt
        quotes = self._fetch_quotes(item)
        if new_quotes := _select_new_quotes(quotes, attempt.last_quote_date):
            self._record_quotes(candidate, new_quotes)
        else:
            self._record_attempt(item, replace(attempt, miss_count=attempt.miss_count + 1))
        if quotes:
            self._priced_count += 1
        else:
            self._missed_count += 1

    def _fetch_quotes(self, item: MarketItem) -> list[MarketQuote]:
        try:
            return self._market.fetch_quotes(item, self._context)
        except RequestRejectedError:
            if self._priced_count == 0:
                raise
            # The same request succeeded for another item, so this item's number is unknown.
            return []

    def _record_quotes(self, candidate: Candidate, quotes: list[MarketQuote]) -> None:
        """The latest quote carries the item's `listed_count` until that is fetched again."""
        item = candidate.item
        *earlier_quotes, latest_quote = quotes
        attempt = replace(candidate.last_attempt, miss_count=0, last_quote_date=latest_quote.date)
        if _is_listed_count_due(candidate, latest_quote, self._today):
            listed_count = self._market.fetch_listed_count(item, self._context)
            attempt = replace(attempt, listed_count=listed_count, listed_count_date=self._today)
        if attempt.listed_count is not None:
            latest_quote = replace(latest_quote, listed_count=attempt.listed_count)
        self._pending_observations += (
            convert_quote(self._market, item.kind, item.ref_id, quote)
            for quote in (*earlier_quotes, latest_quote)
        )
        self._record_attempt(item, attempt)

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
                **asdict(replace(attempt, attempted_on=self._today)),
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


def _is_listed_count_due(candidate: Candidate, quote: MarketQuote, today: datetime.date) -> bool:
    """Counting starts once a set is active, and then repeats every LISTED_COUNT_INTERVAL."""
    if count_date := candidate.last_attempt.listed_count_date:
        return today - count_date >= LISTED_COUNT_INTERVAL
    is_active = candidate.is_active or (quote.sold_count or 0) >= ACTIVE_SOLD_COUNT
    return is_active and candidate.item.category in LISTED_CATEGORIES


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
