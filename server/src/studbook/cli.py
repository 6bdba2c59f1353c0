"""The `studbook` command."""

from typing import Annotated

import typer
import uvicorn

from studbook.app import create_production_app
from studbook.console import exit_on_operator_error, show_progress
from studbook.database import open_configured_engine
from studbook.jobs import commands as job_commands
from studbook.migrations import check_database_is_migrated, migrate_database
from studbook.sources.files import commands as import_commands
from studbook.sync import commands as sync_commands
from studbook.valuation import commands as valuation_commands

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(import_commands.app, name="import")
app.add_typer(sync_commands.app)
app.add_typer(job_commands.app)
app.add_typer(valuation_commands.app)


@app.callback()
def configure_error_handling(context: typer.Context) -> None:
    """Studbook's catalog and price server. DATABASE_URL names its MySQL database."""
    context.with_resource(exit_on_operator_error())


@app.command("migrate")
def run_migrations() -> None:
    """Create or update the database tables."""
    with open_configured_engine() as engine, show_progress("Migrating the database"):
        migrate_database(engine)


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    with open_configured_engine() as engine:
        check_database_is_migrated(engine)
    # Uvicorn restarts failing workers for ever, so invalid settings must fail here.
    create_production_app()
    # An access log would link client addresses to scanned codes.
    uvicorn.run(
        "studbook.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        access_log=False,
    )
