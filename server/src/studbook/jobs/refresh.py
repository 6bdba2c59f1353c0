"""The daily job: catalog, set details, rates, prices, then valuation and publication."""

import datetime
import logging
from collections.abc import Callable, Iterator
from dataclasses import dataclass
from functools import partial

from sqlalchemy import Engine

from studbook.catalog.store import store_catalog, store_set_details
from studbook.credits.store import store_source_credit
from studbook.database import begin_session, hold_named_lock
from studbook.errors import OperatorError
from studbook.jobs.budget import BudgetExhaustedError, CallBudget
from studbook.jobs.pricing import MarketRun
from studbook.prices.store import store_fx_rates
from studbook.service_client import ServiceError
from studbook.sources.market import Market
from studbook.sources.protocols import CatalogSource, RateSource, SetDetailsSource, Sources
from studbook.sync.publication import publish_catalog

logger = logging.getLogger(__name__)

LOCK_NAME = "daily job"

_Step = Callable[[], str]
"""Reads one source into the database and returns a summary for the log."""


@dataclass(frozen=True)
class RefreshReport:
    failed_source_names: list[str]


def run_refresh(
    engine: Engine,
    sources: Sources,
    now: datetime.datetime | None = None,
    *,
    allow_drop: bool = False,
) -> RefreshReport:
    """Raises LockUnavailableError if another run holds the lock.

    Clients see nothing until the publication, which is one transaction at the end.
    """
    today = (now or datetime.datetime.now(datetime.UTC)).date()
    failed_source_names = []
    with hold_named_lock(engine, LOCK_NAME):
        for source_name, run_step in _list_steps(engine, sources, today, allow_drop):
            try:
                logger.info("%s: %s", source_name, run_step())
            except Exception as error:
                is_expected = isinstance(error, ServiceError | OperatorError)
                logger.error("%s failed: %s", source_name, error, exc_info=not is_expected)
                failed_source_names.append(source_name)
        publication = publish_catalog(engine, now)
    logger.info("Published catalog version %s", publication.published_at.isoformat())
    return RefreshReport(failed_source_names)


def _list_steps(
    engine: Engine, sources: Sources, today: datetime.date, allow_drop: bool
) -> Iterator[tuple[str, _Step]]:
    if catalog := sources.catalog:
        yield catalog.credit.name, partial(_refresh_catalog, engine, catalog, today, allow_drop)
    if set_details := sources.set_details:
        yield set_details.credit.name, partial(_refresh_set_details, engine, set_details, today)
    if rates := sources.rates:
        yield rates.credit.name, partial(_refresh_rates, engine, rates)
    for market in sources.markets:
        yield market.credit.name, partial(_refresh_prices, engine, market, today)


def _refresh_catalog(
    engine: Engine, source: CatalogSource, today: datetime.date, allow_drop: bool
) -> str:
    # Rebrickable allows one automated download a day. A failed one may be repeated.
    budget = CallBudget(engine, source.credit.name, today, call_limit=1)
    if budget.is_exhausted:
        return "already loaded today"
    catalog = source.fetch_catalog()
    with begin_session(engine) as session:
        store_catalog(session, catalog, allow_drop=allow_drop)
        store_source_credit(session, source.credit)
    budget.record_call()
    return f"{len(catalog.sets):,} sets and {len(catalog.minifigs):,} minifigures"


def _refresh_set_details(engine: Engine, source: SetDetailsSource, today: datetime.date) -> str:
    budget = CallBudget(engine, source.credit.name, today, source.daily_call_limit)
    loaded_count = 0
    try:
        for records in source.fetch_detail_pages(today, budget.record_call):
            with begin_session(engine) as session:
                loaded_count += store_set_details(session, records).loaded_count
                store_source_credit(session, source.credit)
    except BudgetExhaustedError:
        logger.warning("%s: the daily budget was spent before the last page", source.credit.name)
    else:
        if loaded_count == 0:
            raise ServiceError("No page holds a set of the catalog")
    return f"details of {loaded_count:,} sets; {budget.describe_usage()}"


def _refresh_rates(engine: Engine, source: RateSource) -> str:
    rates = source.fetch_rates()
    with begin_session(engine) as session:
        store_fx_rates(session, rates)
        store_source_credit(session, source.credit)
    return f"{len(rates):,} rates"


def _refresh_prices(engine: Engine, market: Market, today: datetime.date) -> str:
    return MarketRun(engine, market, today).price_items()
