"""`python -m dev` serves the API on the sample catalog."""

import datetime
from typing import Annotated

import typer
import uvicorn

from dev.database import create_database_if_missing, publish_sample
from dev.settings import DevSettings
from dev.subscriptions import StandInVerifier
from studbook.app import create_app
from studbook.console import exit_on_operator_error, show_progress
from studbook.migrations import migrate_database
from studbook.settings import load_settings
from studbook.subscriptions.schemas import Store


def serve_sample(
    host: Annotated[str, typer.Option(help="Address to listen on.")] = "0.0.0.0",
    port: Annotated[int, typer.Option(min=1, max=65535, help="Port to listen on.")] = 8000,
) -> None:
    """Serve the API on a sample catalog with simulated prices."""
    with exit_on_operator_error():
        settings = load_settings(DevSettings).model_copy(update={"cors_origins": ("*",)})
        app = create_app(settings, {store: StandInVerifier() for store in Store})
        with show_progress("Migrating the database"):
            create_database_if_missing(app.state.engine)
            migrate_database(app.state.engine)
        with show_progress("Publishing the sample catalog"):
            publish_sample(app.state.engine, datetime.datetime.now(datetime.UTC))
    # The port opens only now, so a response from /health means that the catalog is published.
    uvicorn.run(app, host=host, port=port, access_log=False)


if __name__ == "__main__":
    typer.run(serve_sample)
