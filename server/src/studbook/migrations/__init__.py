"""Runs the Alembic revisions that ship inside this package."""

import importlib
import pkgutil
from importlib.util import find_spec

from alembic import command, op
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Engine, MetaData
from sqlalchemy.schema import SchemaItem

import studbook
from studbook.database import Base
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


def migrate_database(engine: Engine) -> None:
    config = _create_config()
    with engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "heads")


def check_database_is_migrated(engine: Engine) -> None:
    with engine.connect() as connection:
        applied_heads = MigrationContext.configure(connection).get_current_heads()
    if set(applied_heads) != set(ScriptDirectory.from_config(_create_config()).get_heads()):
        raise OperatorError("The database is not migrated. Run `studbook migrate`.")


def _create_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "studbook:migrations")
    return config
