"""The `studbook` command."""

from typing import Annotated

import typer
import uvicorn

from studbook.app import create_production_app
from studbook.console import error_console, exit_on_operator_error, show_progress
from studbook.database import begin_session, open_configured_engine
from studbook.errors import OperatorError
from studbook.jobs import commands as job_commands
from studbook.migrations import migrate_database, open_migrated_engine
from studbook.request_limits import RateLimitSettings
from studbook.settings import load_settings
from studbook.sources.files import commands as import_commands
from studbook.sync import commands as sync_commands
from studbook.sync import removal
from studbook.sync.publication import publish_catalog
from studbook.sync.versions import find_latest_version, has_current_format
from studbook.valuation import commands as valuation_commands

# A worker answers only after its imports, which exceed Uvicorn's 5 s on a slow or busy machine.
WORKER_HEALTH_CHECK_TIMEOUT_SECONDS = 120

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)
app.add_typer(import_commands.app, name="import")
app.add_typer(removal.app, name="remove")
app.add_typer(sync_commands.app)
app.add_typer(job_commands.app)
app.add_typer(valuation_commands.app)


@app.callback()
def configure_error_handling(context: typer.Context) -> None:
    """Studbook's catalog and price server. DATABASE_URL names its MySQL database."""
    context.with_resource(exit_on_operator_error())


@app.command("migrate")
def run_migrations() -> None:
    """Create or update the database tables, and republish a catalog of an older release."""
    with open_configured_engine() as engine:
        with show_progress("Migrating the database"):
            migrate_database(engine)
        with begin_session(engine) as session:
            version = find_latest_version(session)
        if version and not has_current_format(version):
            typer.echo(publish_catalog(engine, track_step=show_progress).format_line())


@app.command("serve")
def serve_api(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
    workers: Annotated[int, typer.Option(min=1, help="Number of worker processes.")] = 1,
) -> None:
    """Serve the HTTP API."""
    with open_migrated_engine() as engine, begin_session(engine) as session:
        version = find_latest_version(session)
    if version is None:
        error_console.print(
            "Warning: No catalog is published, so GET /catalog answers 503. "
            "Run `studbook refresh`, or `studbook import` and `studbook publish`."
        )
    elif not has_current_format(version):
        raise OperatorError("Another release published the catalog. Run `studbook migrate`.")
    # Uvicorn restarts failing workers for ever, so invalid settings must fail here.
    create_production_app()
    # An access log would link client addresses to scanned codes.
    uvicorn.run(
        "studbook.app:create_production_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        timeout_worker_healthcheck=WORKER_HEALTH_CHECK_TIMEOUT_SECONDS,
        access_log=False,
        forwarded_allow_ips=list(load_settings(RateLimitSettings).forwarded_allow_ips),
    )
