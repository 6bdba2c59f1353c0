from unittest.mock import Mock

import pytest

from tests.factories import build_set, store_sets


@pytest.fixture(autouse=True)
def run_server(monkeypatch):
    run_server = Mock()
    monkeypatch.setattr("uvicorn.run", run_server)
    return run_server


def test_it_warns_before_the_first_publication(run_command):
    assert "No catalog is published" in run_command("serve").stderr


def test_it_does_not_warn_after_a_publication(session, publish_version, run_command):
    store_sets(session, build_set())
    publish_version()

    assert run_command("serve").stderr == ""


def test_it_trusts_the_configured_proxies(run_command, run_server, monkeypatch):
    monkeypatch.setenv("FORWARDED_ALLOW_IPS", "192.0.2.1, 198.51.100.0/24")

    run_command("serve")

    assert run_server.call_args.kwargs["forwarded_allow_ips"] == ["192.0.2.1", "198.51.100.0/24"]
