"""`python -m dev.temporary_server` is the server of the end-to-end tests."""

import os
import uuid
from typing import Annotated

import typer
from sqlalchemy import make_url, text

from dev.__main__ import DevSettings, serve_sample
from studbook.console import exit_on_operator_error
from studbook.database import create_database_engine
from studbook.settings import load_settings


def serve_temporary_database(port: Annotated[int, typer.Option(help="Port to listen on.")]) -> None:
    """Serve the sample from a new database on DATABASE_URL's server, and drop it on SIGINT."""
    database_name = f"studbook_e2e_{uuid.uuid4().hex[:12]}"
    with exit_on_operator_error():
        server_url = make_url(load_settings(DevSettings).database_url).set(database="")
        server_engine = create_database_engine(server_url)
        with server_engine.begin() as connection:
            connection.execute(text(f"CREATE DATABASE {database_name}"))

    database_url = server_url.set(database=database_name)
    os.environ["DATABASE_URL"] = database_url.render_as_string(hide_password=False)
    try:
        serve_sample(host="127.0.0.1", port=port)
    finally:
        with server_engine.begin() as connection:
            connection.execute(text(f"DROP DATABASE {database_name}"))


if __name__ == "__main__":
    typer.run(serve_temporary_database)
