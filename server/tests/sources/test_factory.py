import pytest

from studbook.errors import OperatorError
from studbook.sources.factory import create_sources
from studbook.sources.protocols import Sources
from studbook.sources.settings import SourceSettings
from tests.sources.responses import MockService


def create_configured_sources(monkeypatch, **variables):
    for name, value in variables.items():
        monkeypatch.setenv(name, value)
    return create_sources(SourceSettings(), MockService().http_client)


def test_every_source_is_off_even_with_a_key(monkeypatch):
    assert create_configured_sources(monkeypatch, BRICKOWL_API_KEY="key") == Sources()


def test_enabled_source_takes_its_call_limit(monkeypatch):
    sources = create_configured_sources(
        monkeypatch, BRICKOWL_ENABLED="true", BRICKOWL_API_KEY="key", BRICKOWL_DAILY_CALL_LIMIT="40"
    )

    assert [market.daily_call_limit for market in sources.markets] == [40]


def test_missing_credential_is_named(monkeypatch):
    with pytest.raises(OperatorError, match="EBAY_CLIENT_SECRET is not set"):
        create_configured_sources(monkeypatch, EBAY_ENABLED="true", EBAY_CLIENT_ID="id")
