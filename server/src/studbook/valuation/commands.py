"""`studbook backtest` and `studbook forecast`."""

import datetime
from typing import Annotated

import polars as pl
import typer
from rich import box
from rich.console import Console
from rich.table import Column, Table

from studbook.catalog.frames import load_sets
from studbook.catalog.identifiers import add_set_variant
from studbook.console import show_progress
from studbook.database import begin_session
from studbook.errors import OperatorError
from studbook.migrations import open_migrated_engine
from studbook.prices.frames import load_sold_observations
from studbook.valuation import backtest
from studbook.valuation.history import mask_later_details
from studbook.valuation.service import forecast_prices

DATE_FORMATS = ["%Y-%m-%d"]

app = typer.Typer()


@app.command("forecast")
def print_forecast(
    as_of: Annotated[
        datetime.datetime,
        typer.Option(formats=DATE_FORMATS, help="Use only what was known on this date."),
    ],
    until: Annotated[
        datetime.datetime, typer.Option(formats=DATE_FORMATS, help="The date to forecast.")
    ],
) -> None:
    """Print each traded set's new-price forecast and its 80% band, as CSV in USD."""
    start_date, end_date = as_of.date(), until.date()
    if end_date <= start_date:
        raise OperatorError(f"--until ({end_date}) must be after --as-of ({start_date}).")
    sets, observations = _load_inputs()
    if start_date < _get_today():
        sets = mask_later_details(sets, start_date)
    with show_progress(f"Fitting the model as of {start_date}"):
        forecasts = forecast_prices(sets, observations, start_date, [end_date])
    if forecasts.is_empty():
        raise OperatorError(f"No set has a sold new price on or before {start_date}.")
    set_number = pl.col("set_number").map_elements(add_set_variant, pl.String)
    rows = forecasts.select(set_number, "base_price", "mid", "low", "high")
    typer.echo(rows.write_csv(float_precision=2), nl=False)


@app.command("backtest")
def print_backtest(
    window: Annotated[
        tuple[datetime.datetime, datetime.datetime] | None,
        typer.Option(
            formats=DATE_FORMATS,
            metavar="START END",
            help="Test these two dates, instead of every window that the prices allow.",
        ),
    ] = None,
) -> None:
    """Compare past forecasts with later prices, beside "no change" and "5% a year"."""
    if window and window[1] <= window[0]:
        raise OperatorError("--window END must be after START.")
    sets, observations = _load_inputs()
    windows = (
        {window[0].date(): [window[1].date()]} if window else backtest.find_windows(observations)
    )
    results: list[backtest.WindowResult] = []
    fallback_results: list[backtest.WindowResult] = []
    for start_date, end_dates in windows.items():
        with show_progress(f"Fitting the model as of {start_date}"):
            results += backtest.evaluate_forecasts(sets, observations, start_date, end_dates)
            fallback_results += backtest.evaluate_fallback_forecasts(
                sets, observations, start_date, end_dates
            )
    if not results:
        raise OperatorError(
            f"Too little price history: a window needs {backtest.MIN_SET_COUNT} sets with "
            f"different {backtest.BENCHMARK_SOURCE} new prices at its start and its end."
        )
    last_date = max(result.end_date for result in results)
    with show_progress("Cross-validating estimated prices"):
        estimate_results = backtest.evaluate_estimates(sets, observations, last_date)
    console = Console()
    console.print(_build_window_table("Forecasts of new prices", results))
    console.print(_build_window_table("Fallback curve, without history", fallback_results))
    console.print(_build_score_table(results, fallback_results))
    console.print(_build_estimate_table(estimate_results, last_date))


def _get_today() -> datetime.date:
    return datetime.datetime.now(datetime.UTC).date()


def _load_inputs() -> tuple[pl.DataFrame, pl.DataFrame]:
    with (
        open_migrated_engine() as engine,
        begin_session(engine) as session,
        show_progress("Loading sets and prices"),
    ):
        return load_sets(session, _get_today()), load_sold_observations(session)


def _build_window_table(title: str, results: list[backtest.WindowResult]) -> Table:
    table = _create_table(
        f"{title}: mean absolute log error, coverage, Spearman",
        ["Start", "End", "Sets", "No change", "5% a year", "Model", "In band", "Forecast", "Score"],
    )
    for result in results:
        table.add_row(
            str(result.start_date),
            str(result.end_date),
            f"{result.set_count:,}",
            f"{result.no_change_error:.3f}",
            f"{result.fixed_growth_error:.3f}",
            f"{result.model_error:.3f}",
            f"{result.band_coverage:.1%}",
            f"{result.forecast_correlation:.2f}",
            f"{result.score_correlation:.2f}",
        )
    return table


def _build_score_table(
    results: list[backtest.WindowResult], fallback_results: list[backtest.WindowResult]
) -> Table:
    table = _create_table(
        "Median annual return of the new price, by Brick Score",
        ["Score from", "Start", "End", *(f"{low}-{high}" for low, high in backtest.SCORE_BANDS)],
    )
    for label, window_results in (("history", results), ("fallback", fallback_results)):
        for result in window_results:
            returns = (
                "-" if value is None else f"{value:+.1%}" for value in result.score_band_returns
            )
            table.add_row(label, str(result.start_date), str(result.end_date), *returns)
    return table


def _build_estimate_table(results: list[backtest.EstimateResult], as_of: datetime.date) -> Table:
    table = _create_table(
        f"Estimates of held-out sets on {as_of}: absolute log error",
        ["Condition", "Sets", "Age curve, mean", "Model, mean", "Model, median"],
    )
    for result in results:
        table.add_row(
            result.price_column.removesuffix("_price"),
            f"{result.set_count:,}",
            f"{result.mean_curve_error:.3f}",
            f"{result.mean_model_error:.3f}",
            f"{result.median_model_error:.3f}",
        )
    return table


def _create_table(title: str, headers: list[str]) -> Table:
    columns = (Column(header, justify="right") for header in headers)
    return Table(*columns, title=title, box=box.SIMPLE, padding=0)
