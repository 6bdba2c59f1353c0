"""`python -m studbook.openapi FILE` writes the OpenAPI document. It needs no database."""

import json
from pathlib import Path

import typer

from studbook.app import create_app
from studbook.settings import Settings


def write_openapi_document(output_file: Path) -> None:
    app = create_app(Settings(database_url="mysql:///unused"))
    output_file.write_text(json.dumps(app.openapi(), indent=2) + "\n", encoding="utf-8")


if __name__ == "__main__":
    typer.run(write_openapi_document)
