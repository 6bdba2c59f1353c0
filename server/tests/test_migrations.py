import pytest
from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext
from sqlalchemy import text

from studbook.migrations import load_model_metadata


def test_migrated_schema_matches_the_models(engine):
    with engine.connect() as connection:
        context = MigrationContext.configure(connection)

        assert compare_metadata(context, load_model_metadata()) == []


def test_migrate_is_repeatable(run_command):
    assert run_command("migrate").exit_code == 0


@pytest.fixture
def set_revision(session):
    def update_revision(revision):
        statement = text("UPDATE alembic_version SET version_num = :revision")
        session.execute(statement, {"revision": revision})

    current_revision = session.scalar(text("SELECT version_num FROM alembic_version"))
    yield update_revision
    update_revision(current_revision)


@pytest.mark.parametrize("command", ["serve", "publish", "refresh", "backtest"])
def test_a_pending_revision_stops_a_command(set_revision, run_command, command):
    set_revision("0001")

    assert "Run `studbook migrate`" in run_command(command).stderr


@pytest.mark.parametrize("command", ["migrate", "publish"])
def test_a_database_of_a_newer_release_is_refused(set_revision, run_command, command):
    set_revision("9999")

    assert "revision 9999, from a newer release" in run_command(command).stderr
