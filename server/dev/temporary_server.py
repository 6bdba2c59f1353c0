"""`python -m dev.temporary_server` is the server of the end-to-end tests."""

import os
from typing import Annotated

import typer

from dev.__main__ import serve_sample
from dev.temporary_database import create_temporary_database
from studbook.console import exit_on_operator_error


def serve_temporary_database(port: Annotated[int, typer.Option(help="Port to listen on.")]) -> None:
    """Serve the sample from a new database on DATABASE_URL's server, and drop it on SIGINT."""
    with exit_on_operator_error(), create_temporary_database("studbook_e2e") as engine:
        os.environ["DATABASE_URL"] = engine.url.render_as_string(hide_password=False)
        serve_sample(host="127.0.0.1", port=port)


if __name__ == "__main__":
    typer.run(serve_temporary_database)
