import datetime
import socket

import pytest
from sqlalchemy import func, select, text

from dev.__main__ import serve_sample
from dev.database import create_database_if_missing, publish_sample
from dev.markets import SIMULATION_CREDIT
from studbook.catalog.models import SetRow
from studbook.catalog.records import CatalogRecords, SetRecord
from studbook.catalog.store import store_catalog
from studbook.credits.store import store_source_credit
from studbook.database import create_database_engine
from studbook.errors import OperatorError
from studbook.prices.models import PriceObservationRow
from studbook.sources.credits import REBRICKABLE_CREDIT
from tests.sync_client import fetch_rows


def test_restart_on_a_later_day_fills_the_missing_days(engine, session):
    now = datetime.datetime.now(datetime.UTC)
    publish_sample(engine, now - datetime.timedelta(days=3))

    publish_sample(engine, now)

    latest_dates = session.scalars(
        select(PriceObservationRow.date)
        .filter_by(ref_id="10255", source="marketA")
        .order_by(PriceObservationRow.date.desc())
        .limit(5)
    )
    assert [(now.date() - date).days for date in latest_dates] == [0, 1, 2, 3, 4]


def test_published_sample_is_credited_as_simulated(engine, client):
    publish_sample(engine, datetime.datetime.now(datetime.UTC))

    assert [credit["isSimulated"] for credit in fetch_rows(client, "credits")] == [True]


def test_real_catalog_is_left_unchanged(engine, session):
    real_set = SetRecord(set_number="375-2", name="Castle", theme="Castle", year=1978, pieces=767)
    store_catalog(session, CatalogRecords(sets=[real_set]))

    with pytest.raises(OperatorError, match="holds real data"):
        publish_sample(engine, datetime.datetime.now(datetime.UTC))

    assert session.scalars(select(SetRow.set_number)).all() == ["375-2"]


def test_sample_database_is_refused_after_a_real_import(engine, session):
    store_source_credit(session, SIMULATION_CREDIT)
    store_source_credit(session, REBRICKABLE_CREDIT)

    with pytest.raises(OperatorError, match="holds real data"):
        publish_sample(engine, datetime.datetime.now(datetime.UTC))


def test_missing_database_is_created(engine, session):
    database_name = f"{engine.url.database}-new"
    new_engine = create_database_engine(engine.url.set(database=database_name))
    try:
        create_database_if_missing(new_engine)

        with new_engine.connect() as connection:
            assert connection.scalar(select(func.database())) == database_name
    finally:
        new_engine.dispose()
        session.execute(text(f"DROP DATABASE IF EXISTS `{database_name}`"))


def test_unreachable_mysql_is_reported_with_an_example_url(monkeypatch, capsys):
    # The port is bound but not listening, so it refuses connections.
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        monkeypatch.setenv("DATABASE_URL", f"mysql://root@127.0.0.1:{port}/studbook_dev")

        with pytest.raises(SystemExit):
            serve_sample()

    message = capsys.readouterr().err.strip()
    assert message.startswith("Error: MySQL is unreachable")
    assert "Example: DATABASE_URL=mysql://" in message
