"""The real clients, configured by settings, from mock responses through to GET /catalog."""

import datetime
import logging

import httpx
import pytest

from studbook.jobs.refresh import run_refresh
from studbook.sources.factory import create_sources
from studbook.sources.settings import SourceSettings
from tests.jobs.fakes import NOW
from tests.sources import responses
from tests.sources.downloads import build_ecb_download, serve_rebrickable_file
from tests.sync_client import fetch_rows

SECRET = "s3cr3t"
NEW_ORDERS = [
    responses.build_bricklink_order(700, datetime.date(2026, 9, 1)),
    responses.build_bricklink_order(700, datetime.date(2026, 12, 1)),
    responses.build_bricklink_order(700, datetime.date(2026, 12, 2)),
]


class MockServices:
    def __init__(self):
        self.new_orders = NEW_ORDERS
        self.responses_by_host = {}
        self.requested_hosts = []

    def handle_request(self, request):
        url = request.url
        self.requested_hosts.append(url.host)
        if url.host in self.responses_by_host:
            return self.responses_by_host[url.host]
        match url.path.split("/"):
            case [*_, "downloads", _]:
                return serve_rebrickable_file(request)
            case [*_, "eurofxref-hist.zip"]:
                return build_ecb_download()
            case [*_, "getSets"]:
                shops = {"US": {"retailPrice": 799.99}}
                entry = {"number": "75192", "numberVariant": 1, "LEGOCom": shops}
                return responses.build_brickset_page(entry)
            case [*_, "sw0001", "price"]:
                return responses.build_bricklink_guide(*[responses.build_bricklink_order(12)] * 2)
            case [*_, "75192-1", "price"]:
                orders = self.new_orders if url.params["new_or_used"] == "N" else []
                return responses.build_bricklink_guide(*orders)
            case [*_, "id_lookup"]:
                boids = ["123456"] if url.params["id"] == "75192-1" else []
                return responses.build_brickowl_lookup(*boids)
            case [*_, "price_history"]:
                return responses.build_brickowl_history("592.00", "400.00")
            case [*_, "token"]:
                return responses.build_ebay_token(SECRET)
            case [*_, "search"]:
                return responses.build_ebay_page(responses.build_ebay_listings(950, 990, 1200))


@pytest.fixture
def services():
    return MockServices()


@pytest.fixture
def run_job(engine, services, monkeypatch):
    for name in SourceSettings.model_fields:
        if not name.endswith("_limit"):
            monkeypatch.setenv(name.upper(), "true" if name.endswith("_enabled") else SECRET)
    http_client = httpx.Client(transport=httpx.MockTransport(services.handle_request))
    sources = create_sources(SourceSettings(), http_client)
    return lambda now=NOW: run_refresh(engine, sources, now)


def test_set_combines_rebrickable_and_brickset(run_job, client):
    run_job()

    [catalog_set] = fetch_rows(client, "sets")
    assert (catalog_set["name"], catalog_set["retailPrices"]) == ("Falcon", {"USD": 799.99})


def test_value_comes_from_bricklink_alone(run_job, client):
    run_job()

    [valuation] = fetch_rows(client, "valuations")
    # BrickLink's price is $700, and Brick Owl's £592 and £400 are $740 and $500.
    assert (valuation["newPrice"], valuation["usedPrice"]) == (700, 500)


def test_only_ebay_is_flagged_as_asking(run_job, client):
    run_job()

    prices = fetch_rows(client, "prices")
    asking_prices = {price["source"]: price["newPrice"] for price in prices if price["isAsking"]}
    assert asking_prices == {"auctions": 990}


def test_minifig_is_priced(run_job, client):
    run_job()

    [price] = fetch_rows(client, "minifigPrices")
    assert (price["figId"], price["newPrice"]) == ("fig-000001", 12)


def test_history_starts_with_the_oldest_sale(run_job, client):
    run_job()

    [history] = fetch_rows(client, "priceHistories")
    assert (history["startDate"], history["newPrices"][0]) == ("2026-09-01", 700)


def test_every_source_is_credited(run_job, client):
    run_job()

    assert {credit["name"] for credit in fetch_rows(client, "credits")} == {
        "Rebrickable",
        "European Central Bank",
        "Brickset",
        "BrickLink",
        "Brick Owl",
        "eBay",
    }


def test_outlier_sale_does_not_move_the_value(run_job, services, client):
    run_job()
    services.new_orders = [*NEW_ORDERS, responses.build_bricklink_order(1500)]

    run_job(NOW + datetime.timedelta(days=1))

    [valuation] = fetch_rows(client, "valuations")
    assert (valuation["newPrice"], valuation["newPriceDate"]) == (700, "2026-12-17")


def test_new_sale_changes_the_value_on_the_day_of_the_run(run_job, services, client):
    run_job()
    sale = responses.build_bricklink_order(800, datetime.date(2026, 12, 18))
    services.new_orders = [*NEW_ORDERS, sale]

    run_job(NOW + datetime.timedelta(days=5))

    [valuation] = fetch_rows(client, "valuations")
    assert valuation["newPrice"] > valuation["previousNewPrice"]
    assert valuation["changedOn"] == "2026-12-21"


def test_catalog_is_downloaded_once_a_day(run_job, services):
    run_job()
    services.requested_hosts.clear()

    run_job()

    assert "cdn.rebrickable.com" not in services.requested_hosts


def test_invalid_catalog_download_keeps_the_stored_catalog(run_job, services, client):
    run_job()
    error_page = httpx.Response(200, html=responses.HTML_PAGE)
    services.responses_by_host["cdn.rebrickable.com"] = error_page

    report = run_job(NOW + datetime.timedelta(days=1))

    assert report.failed_source_names == ["Rebrickable"]
    assert [row["isWithdrawn"] for row in fetch_rows(client, "sets")] == [False]


def test_every_source_fails_if_each_response_is_400(run_job, services):
    run_job()
    services.responses_by_host = dict.fromkeys(services.requested_hosts, httpx.Response(400))

    assert len(run_job(NOW + datetime.timedelta(days=1)).failed_source_names) == 6


def test_source_that_returns_no_data_fails(run_job, services):
    services.responses_by_host = {
        "brickset.com": responses.build_brickset_page(),
        "api.bricklink.com": responses.build_bricklink_guide(),
        "api.brickowl.com": responses.build_brickowl_lookup(),
    }

    assert run_job().failed_source_names == ["Brickset", "BrickLink", "Brick Owl"]


def test_successful_run_logs_no_secret(run_job, caplog):
    caplog.set_level(logging.DEBUG)

    assert run_job().failed_source_names == []
    assert SECRET not in caplog.text


def test_error_response_that_echoes_a_secret_is_not_logged(run_job, services, caplog):
    caplog.set_level(logging.DEBUG)
    services.responses_by_host = {
        "brickset.com": httpx.Response(200, json={"status": "error", "message": SECRET}),
        "api.bricklink.com": responses.build_bricklink_error(401, "BAD_OAUTH_REQUEST", SECRET),
        "api.brickowl.com": httpx.Response(200, json={"error": {"status": SECRET}}),
        "api.ebay.com": httpx.Response(401, json={"error_description": SECRET}),
    }

    assert run_job().failed_source_names == ["Brickset", "BrickLink", "Brick Owl", "eBay"]
    assert SECRET not in caplog.text
