import pytest

from tests.jobs.fakes import store_numbered_sets
from tests.sync_client import fetch_rows


def test_refresh_without_sources_publishes_the_stored_catalog(run_command, session, client):
    store_numbered_sets(session, 2)

    assert run_command("refresh").exit_code == 0
    assert len(fetch_rows(client, "sets")) == 2


@pytest.mark.parametrize(
    ("command", "variable", "value", "expected_message"),
    [
        ("refresh", "BRICKSET_ENABLED", "true", "BRICKSET_API_KEY is not set"),
        ("refresh", "EBAY_DAILY_CALL_LIMIT", "0", "EBAY_DAILY_CALL_LIMIT is invalid"),
        ("run-scheduler", "REFRESH_TIME_UTC", "25:00", "REFRESH_TIME_UTC is invalid"),
        ("run-scheduler", "REFRESH_TIME_UTC", "03:00+02:00", "expected a UTC time"),
    ],
)
def test_invalid_setting_is_named(
    run_command, monkeypatch, command, variable, value, expected_message
):
    monkeypatch.setenv(variable, value)

    result = run_command(command)

    assert result.exit_code == 1
    assert expected_message in result.stderr
