"""The `studbook import` commands. Each parses its whole input, then writes in one transaction."""

import datetime
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from sqlalchemy.exc import DataError
from sqlalchemy.orm import Session

from studbook.catalog.frames import load_minifig_bricklink_ids, load_sets
from studbook.catalog.series import list_series_entry_names
from studbook.catalog.store import store_bag_codes, store_catalog, store_set_details
from studbook.console import show_progress
from studbook.credits.store import store_source_credit
from studbook.database import begin_session
from studbook.migrations import open_migrated_engine
from studbook.prices.records import PriceObservation
from studbook.prices.store import store_fx_rates, store_price_observations
from studbook.reports import ImportReport
from studbook.sources import credits
from studbook.sources.files import rebrickable
from studbook.sources.files.bag_codes import parse_bag_codes
from studbook.sources.files.ecb import parse_ecb_rates
from studbook.sources.files.errors import MalformedFileError
from studbook.sources.files.prices import parse_minifig_prices, parse_set_prices
from studbook.sources.files.series_prices import correct_series_prices
from studbook.sources.files.set_details import parse_set_details

app = typer.Typer(
    no_args_is_help=True, help="Load data from files. `studbook publish` then serves it."
)

InputFile = Annotated[Path, typer.Argument(exists=True, dir_okay=False)]
InputDirectory = Annotated[Path, typer.Argument(exists=True, file_okay=False)]
AllowDrop = Annotated[
    bool, typer.Option("--allow-drop", help="Store a catalog that is over 5% smaller.")
]


@app.command("rebrickable")
def import_rebrickable(directory: InputDirectory, allow_drop: AllowDrop = False) -> None:
    """Load sets and minifigures from Rebrickable's .csv or .csv.gz downloads."""
    with _begin_import(directory) as session:
        files = {
            name: path.read_bytes()
            for name in rebrickable.REQUIRED_FILE_NAMES + rebrickable.OPTIONAL_FILE_NAMES
            for path in (directory / f"{name}.csv.gz", directory / f"{name}.csv")
            if path.is_file()
        }
        catalog = rebrickable.parse_rebrickable_catalog(files)
        report = store_catalog(session, catalog, allow_drop=allow_drop)
        store_source_credit(session, credits.REBRICKABLE_CREDIT)
    typer.echo(report.format_summary())


@app.command("set-details")
def import_set_details(file: InputFile) -> None:
    """Load retail prices, launch and exit dates, barcodes and demand counts from CSV."""
    with _begin_import(file) as session:
        report = store_set_details(session, parse_set_details(file.read_bytes(), file.name))
        store_source_credit(session, credits.BRICKSET_CREDIT)
    typer.echo(report.format_summary())


@app.command("set-prices")
def import_set_prices(file: InputFile) -> None:
    """Load sold prices of sets, in USD, from CSV."""
    with _begin_import(file) as session:
        observations = parse_set_prices(file.read_bytes(), file.name)
        sets = load_sets(session, datetime.datetime.now(datetime.UTC).date())
        corrected = correct_series_prices(observations, list_series_entry_names(sets))
        report = _store_prices(session, corrected.observations)
    for set_number in corrected.skipped_ids:
        report.skip_row(set_number, "one collectible figure at the price of its series or a box")
    report.add_note("renumbered as a random pack or a complete series", corrected.renumbered_ids)
    typer.echo(report.format_summary())


@app.command("minifig-prices")
def import_minifig_prices(file: InputFile) -> None:
    """Load sold prices of minifigures, in USD, from CSV."""
    with _begin_import(file) as session:
        fig_ids = defaultdict(list)
        for fig_id, bricklink_id in load_minifig_bricklink_ids(session).iter_rows():
            fig_ids[bricklink_id.lower()].append(fig_id)
        report = _store_prices(session, parse_minifig_prices(file.read_bytes(), file.name, fig_ids))
    typer.echo(report.format_summary())


@app.command("fx-rates")
def import_fx_rates(file: InputFile) -> None:
    """Load the ECB's euro reference rates from its ZIP, CSV or XML file."""
    with _begin_import(file) as session:
        report = store_fx_rates(session, parse_ecb_rates(file.read_bytes(), file.name))
        store_source_credit(session, credits.ECB_CREDIT)
    typer.echo(report.format_summary())


@app.command("bag-codes")
def import_bag_codes(directory: InputDirectory) -> None:
    """Load blind-box codes from lego-scanner's JSON files."""
    paths = sorted(directory.glob("*.json"))
    if not paths:
        raise MalformedFileError(f"{directory} holds no .json file.")
    with _begin_import(directory) as session:
        records = [code for path in paths for code in parse_bag_codes(path.read_bytes(), path.name)]
        report = store_bag_codes(session, records)
        store_source_credit(session, credits.BAG_CODES_CREDIT)
    typer.echo(report.format_summary())


@contextmanager
def _begin_import(path: Path) -> Iterator[Session]:
    try:
        with (
            open_migrated_engine() as engine,
            show_progress(f"Importing {path}"),
            begin_session(engine) as session,
        ):
            yield session
    except DataError as error:
        raise MalformedFileError(f"{path} holds a value out of range: {error.orig}.") from None


def _store_prices(session: Session, observations: Sequence[PriceObservation]) -> ImportReport:
    sources = {observation.source for observation in observations}
    for source in sources & credits.MARKET_CREDITS.keys():
        store_source_credit(session, credits.MARKET_CREDITS[source])
    return store_price_observations(session, observations)
