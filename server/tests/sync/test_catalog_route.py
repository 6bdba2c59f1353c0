import pytest

from dev.temporary_database import delete_all_rows
from studbook.credits.store import store_source_credit
from studbook.sources.credits import ECB_CREDIT
from studbook.sync.schemas import CatalogPage
from tests.factories import build_set, store_sets
from tests.sync_client import fetch_catalog, fetch_pages

SET_NUMBERS = ["1000", "2000", "3000"]


@pytest.fixture
def since(session, publish_version, monkeypatch):
    """The first version: three sets, their valuations and model prices, two rows to a page."""
    monkeypatch.setattr("studbook.sync.pages.PAGE_ROW_COUNT", 2)
    store_sets(session, *map(build_set, SET_NUMBERS))
    store_source_credit(session, ECB_CREDIT)
    return publish_version()


def test_the_route_is_unavailable_before_the_first_publication(client):
    assert client.get("/catalog").status_code == 503


def test_pages_conform_to_the_schema(since, client):
    pages = fetch_pages(client)

    assert [CatalogPage.model_validate(page).model_dump(mode="json") for page in pages] == pages


def test_pages_are_numbered_for_a_progress_bar(since, client):
    positions = [(page["pageIndex"], page["pageCount"]) for page in fetch_pages(client)]

    assert positions == [(0, 6), (1, 6), (2, 6), (3, 6), (4, 6), (5, 6)]


def test_an_up_to_date_client_still_receives_the_credits(since, client):
    [page] = fetch_pages(client, since=since)

    assert [credit["name"] for credit in page["credits"]] == ["European Central Bank"]


def test_a_repeated_cursor_request_is_served_from_memory(since, client, engine):
    parameters = {"cursor": client.get("/catalog").json()["nextCursor"]}
    page = client.get("/catalog", params=parameters).json()
    delete_all_rows(engine)

    assert client.get("/catalog", params=parameters).json() == page


def test_special_characters_in_a_name_are_preserved(session, publish_version, client):
    name = 'Café "Corner" \\ 100% 🧱'
    store_sets(session, build_set(name=name))
    publish_version()

    assert fetch_catalog(client)["sets"]["1000"]["name"] == name


@pytest.mark.usefixtures("since")
@pytest.mark.parametrize(
    ("text", "expected_set_count"),
    [
        ("2025-06-16", 3),
        ("2025-06-17", 0),
        ("0001-01-01", 3),
        ("2025-06-16T02:59:59.999999Z", 3),
        ("2025-06-16T03:00:00", 0),
        ("2025-06-16T04:00:00+02:00", 3),
    ],
)
def test_since_takes_a_date_or_date_time(client, text, expected_set_count):
    assert len(fetch_catalog(client, since=text)["sets"]) == expected_set_count


@pytest.mark.parametrize("text", ["yesterday", "2025-13-01", "0001-01-01T00:00+14:00", "\x00"])
def test_a_malformed_since_is_rejected(client, text):
    assert client.get("/catalog", params={"since": text}).status_code == 422


@pytest.mark.parametrize("cursor", ["abc", "1", "-1-1", "9" * 30 + "-1", "1-" + "9" * 30, "1-1\n"])
def test_a_malformed_cursor_is_rejected(client, cursor):
    assert client.get("/catalog", params={"cursor": cursor}).status_code == 422


def test_a_sync_finishes_on_its_version_after_a_publication(
    since, session, publish_version, client
):
    cursor = client.get("/catalog").json()["nextCursor"]
    store_sets(session, *(build_set(number, name="Renamed") for number in SET_NUMBERS))
    publish_version(1)

    assert fetch_catalog(client, cursor=cursor)["sets"]["3000"]["name"] == "Set 3000"


def test_a_cursor_expires_after_two_publications(since, publish_version, client):
    cursor = client.get("/catalog").json()["nextCursor"]
    publish_version(1)
    publish_version(2)

    assert client.get("/catalog", params={"cursor": cursor}).status_code == 410


def test_the_catalog_id_is_stable_across_versions(since, publish_version, client):
    catalog_id = client.get("/catalog").json()["catalogId"]
    publish_version(1)

    assert client.get("/catalog").json()["catalogId"] == catalog_id


def test_a_rebuilt_database_has_another_catalog_id(since, engine, session, publish_version, client):
    catalog_id = client.get("/catalog").json()["catalogId"]
    delete_all_rows(engine)
    store_sets(session, build_set())
    publish_version()

    assert client.get("/catalog").json()["catalogId"] != catalog_id


@pytest.mark.parametrize(
    ("accept_encoding", "expected_encoding"),
    [("br, gzip", "gzip"), ("gzip;q=0.5", "gzip"), ("identity", None), ("gzip;q=0, br", None)],
)
def test_the_page_is_gzipped_only_on_request(since, client, accept_encoding, expected_encoding):
    response = client.get("/catalog", headers={"Accept-Encoding": accept_encoding})

    assert response.headers.get("Content-Encoding") == expected_encoding
    assert response.json()["pageIndex"] == 0


def test_a_matching_etag_gives_not_modified(since, client):
    etag = client.get("/catalog").headers["ETag"]

    assert client.get("/catalog", headers={"If-None-Match": etag}).status_code == 304


def test_a_new_version_invalidates_the_etag(since, publish_version, client):
    etag = client.get("/catalog").headers["ETag"]
    publish_version(1)

    assert client.get("/catalog", headers={"If-None-Match": etag}).status_code == 200
