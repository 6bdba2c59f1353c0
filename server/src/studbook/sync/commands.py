from typing import Annotated

import typer

from studbook.console import show_progress
from studbook.migrations import open_migrated_engine
from studbook.sync.publication import publish_catalog

app = typer.Typer()


@app.command("publish")
def run_publication(
    revalue_all: Annotated[
        bool,
        typer.Option("--revalue-all", help="Republish every valuation now instead of weekly."),
    ] = False,
) -> None:
    """Value the stored catalog and make it the version that the API serves."""
    with open_migrated_engine() as engine:
        summary = publish_catalog(engine, revalue_all=revalue_all, track_step=show_progress)
    typer.echo(
        f"Published version {summary.published_at.isoformat()}: "
        f"{summary.changed_row_count:,} of {summary.row_count:,} rows changed, "
        f"{len(summary.new_set_numbers):,} new sets, "
        f"{summary.page_count:,} pages, {summary.gzip_byte_count / 1e6:.2f} MB."
    )
