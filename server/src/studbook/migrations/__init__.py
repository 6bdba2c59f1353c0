"""Runs the Alembic revisions that ship inside this package."""

import importlib
import pkgutil
from collections.abc import Iterator
from contextlib import contextmanager
from importlib.util import find_spec

from alembic import command, op
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, MetaData
from sqlalchemy.schema import SchemaItem

import studbook
from studbook.database import Base, open_configured_engine
from studbook.errors import OperatorError


def load_model_metadata() -> MetaData:
    """Imports the `models` module of every package, so that the metadata holds all tables."""
    for package in pkgutil.iter_modules(studbook.__path__, prefix="studbook."):
        if package.ispkg and find_spec(f"{package.name}.models"):
            importlib.import_module(f"{package.name}.models")
    return Base.metadata


def create_table(name: str, *items: SchemaItem) -> None:
    """For revisions: creates a case-sensitive UTF-8 table whatever the server's defaults are."""
    op.create_table(name, *items, mysql_charset="utf8mb4", mysql_collate="utf8mb4_bin")


def migrate_database(engine: Engine, revision: str = "heads") -> None:
    if _is_migrated(engine):
        return
    config = _create_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, revision)


@contextmanager
def open_migrated_engine() -> Iterator[Engine]:
    """Yields an engine for `DATABASE_URL`. Raises OperatorError if a revision is pending."""
    with open_configured_engine() as engine:
        if not _is_migrated(engine):
            raise OperatorError("The database is not migrated. Run `studbook migrate`.")
        yield engine


def _is_migrated(engine: Engine) -> bool:
    """Raises OperatorError if the database has a revision that this release lacks."""
    with engine.connect() as connection:
        applied_heads = set(MigrationContext.configure(connection).get_current_heads())
    scripts = ScriptDirectory.from_config(_create_config())
    if unknown_heads := applied_heads - {script.revision for script in scripts.walk_revisions()}:
        raise OperatorError(
            f"The database has revision {min(unknown_heads)}, from a newer release. "
            "Upgrade studbook."
        )
    return applied_heads == set(scripts.get_heads())


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "studbook:migrations")
    return config
