"""The `studbook remove` commands. Each deletes rows and publishes in one transaction."""

import datetime
from typing import Annotated

import typer
from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.orm import InstrumentedAttribute

from studbook.catalog.identifiers import normalize_set_number
from studbook.catalog.schemas import Currency
from studbook.console import show_progress
from studbook.database import Base, begin_session
from studbook.errors import OperatorError
from studbook.migrations import open_migrated_engine
from studbook.prices.models import FxRateRow, PriceObservationRow
from studbook.prices.schemas import PriceSource
from studbook.sync.publication import begin_publication, write_version

app = typer.Typer(
    no_args_is_help=True, help="Delete wrong data from the server and from every phone."
)

FirstDate = Annotated[
    datetime.datetime | None, typer.Option("--from", formats=["%Y-%m-%d"], help="The first date.")
]
LastDate = Annotated[
    datetime.datetime | None, typer.Option("--to", formats=["%Y-%m-%d"], help="The last date.")
]
IsConfirmed = Annotated[bool, typer.Option("--yes", help="Do not ask for confirmation.")]


@app.command("prices")
def remove_prices(
    items: Annotated[
        list[str] | None, typer.Option("--item", help="A set number or figure id. Repeatable.")
    ] = None,
    source: Annotated[PriceSource | None, typer.Option(case_sensitive=False)] = None,
    first_date: FirstDate = None,
    last_date: LastDate = None,
    is_confirmed: IsConfirmed = False,
) -> None:
    """Delete the price observations that match all given options."""
    conditions = _build_date_conditions(PriceObservationRow.date, first_date, last_date)
    if items:
        conditions.append(PriceObservationRow.ref_id.in_([*map(normalize_set_number, items)]))
    if source:
        conditions.append(PriceObservationRow.source == source)
    _remove_rows(PriceObservationRow, conditions, is_confirmed)


@app.command("fx-rates")
def remove_fx_rates(
    currency: Annotated[Currency | None, typer.Option(case_sensitive=False)] = None,
    first_date: FirstDate = None,
    last_date: LastDate = None,
    is_confirmed: IsConfirmed = False,
) -> None:
    """Delete the exchange rates that match all given options."""
    conditions = _build_date_conditions(FxRateRow.date, first_date, last_date)
    if currency:
        conditions.append(FxRateRow.currency == currency)
    _remove_rows(FxRateRow, conditions, is_confirmed)


def _build_date_conditions(
    column: InstrumentedAttribute[datetime.date],
    first_date: datetime.datetime | None,
    last_date: datetime.datetime | None,
) -> list[ColumnElement[bool]]:
    conditions = []
    if first_date:
        conditions.append(column >= first_date.date())
    if last_date:
        conditions.append(column <= last_date.date())
    return conditions


def _remove_rows(
    model: type[Base], conditions: list[ColumnElement[bool]], is_confirmed: bool
) -> None:
    if not conditions:
        raise OperatorError("Expected at least one option that selects rows; see --help.")
    with open_migrated_engine() as engine:
        with begin_session(engine) as session:
            row_count = session.scalar(select(func.count()).select_from(model).where(*conditions))
        if not row_count:
            raise OperatorError("No row matches these options.")
        if not is_confirmed:
            typer.confirm(f"Matching rows: {row_count:,}. Delete them for good?", abort=True)
        with begin_publication(engine) as session:
            session.execute(delete(model).where(*conditions))
            summary = write_version(session, rebuild=True, track_step=show_progress)
    typer.echo(f"Deleted rows: {row_count:,}. {summary.format_line()}")
