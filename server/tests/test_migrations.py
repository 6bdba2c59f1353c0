from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from studbook.migrations import load_model_metadata


def test_migrated_schema_matches_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection)

        assert compare_metadata(context, load_model_metadata()) == []


def test_migrate_is_repeatable(run_command):
    assert run_command("migrate").exit_code == 0
