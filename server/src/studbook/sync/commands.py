from typing import Annotated

import typer

from studbook.console import show_progress
from studbook.migrations import open_migrated_engine
from studbook.sync.publication import begin_publication, write_version

app = typer.Typer()


@app.command("publish")
def run_publication(
    revalue_all: Annotated[
        bool,
        typer.Option("--revalue-all", help="Republish every valuation now instead of weekly."),
    ] = False,
    rebuild: Annotated[
        bool, typer.Option("--rebuild", help="Make every phone replace its cached catalog.")
    ] = False,
) -> None:
    """Value the stored catalog and make it the version that the API serves."""
    with open_migrated_engine() as engine, begin_publication(engine) as session:
        summary = write_version(
            session, revalue_all=revalue_all, rebuild=rebuild, track_step=show_progress
        )
    typer.echo(summary.format_line())
