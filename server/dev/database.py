"""Prepares the development database."""

import datetime
from collections.abc import Sequence

from pymysql.constants import ER
from sqlalchemy import Engine, exists, func, select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from dev.markets import SIMULATION_CREDIT, SimulatedMarket, create_simulated_markets
from dev.sample.catalog import store_sample_catalog
from dev.sample.rows import read_sample
from dev.simulation import list_traded_items, simulate_fx_rates
from studbook.catalog.models import SetRow
from studbook.credits.store import list_source_credits, store_source_credit
from studbook.database import begin_session, create_database_engine
from studbook.errors import OperatorError
from studbook.jobs.refresh import run_refresh
from studbook.prices.models import PriceObservationRow
from studbook.prices.store import store_fx_rates, store_price_observations
from studbook.sources.protocols import Sources


def create_database_if_missing(engine: Engine) -> None:
    try:
        engine.connect().close()
    except OperationalError as error:
        if error.orig is None or error.orig.args[0] != ER.BAD_DB_ERROR:
            raise
        quoted_name = engine.dialect.identifier_preparer.quote(str(engine.url.database))
        server_engine = create_database_engine(engine.url.set(database=""))
        with server_engine.begin() as connection:
            connection.execute(text(f"CREATE DATABASE {quoted_name}"))
        server_engine.dispose()


def publish_sample(engine: Engine, now: datetime.datetime) -> None:
    """Stores the sample, then runs the daily job against the simulated markets."""
    sample = read_sample(now.date())
    markets = create_simulated_markets(list_traded_items(sample))
    with begin_session(engine) as session:
        if _has_real_data(session):
            raise OperatorError(
                f"Database {engine.url.database} holds real data, which simulated prices would "
                "corrupt. Name another database in DATABASE_URL, or run `studbook serve`."
            )
        store_source_credit(session, SIMULATION_CREDIT)
        store_sample_catalog(session, sample)
        store_fx_rates(session, simulate_fx_rates(now.date()))
        _store_missed_prices(session, markets, now.date())
    if run_refresh(engine, Sources(markets=markets), now).failed_source_names:
        raise OperatorError("A simulated market failed. The log above has the cause.")


def _store_missed_prices(
    session: Session, markets: Sequence[SimulatedMarket], today: datetime.date
) -> None:
    """The job backfills an item only once, which would leave a gap between two starts."""
    if last_run_date := session.scalar(select(func.max(PriceObservationRow.date))):
        for market in markets:
            store_price_observations(session, market.list_missed_observations(last_run_date, today))


def _has_real_data(session: Session) -> bool:
    if source_credits := list_source_credits(session):
        return not all(credit.is_simulated for credit in source_credits)
    return bool(session.scalar(select(exists().select_from(SetRow))))
