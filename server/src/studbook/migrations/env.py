from alembic import context
from sqlalchemy import Connection

from studbook.database import open_configured_engine
from studbook.migrations import load_model_metadata


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=load_model_metadata())
    with context.begin_transaction():
        context.run_migrations()


# `migrate_database` passes a connection; the `alembic` command does not.
if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with open_configured_engine() as engine, engine.begin() as configured_connection:
        run_migrations(configured_connection)
