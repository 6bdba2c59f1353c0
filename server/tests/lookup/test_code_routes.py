import pytest

from studbook.catalog.records import BagCodeRecord
from studbook.catalog.store import store_bag_codes
from tests.factories import build_series, build_set, store_details, store_new_prices, store_sets


def store_bag_code(session, code="6472866"):
    store_bag_codes(session, [BagCodeRecord(code=code, series="Series 25", name="Harpy")])


def test_a_upc_finds_the_set_and_its_price(session, publish_version, client):
    store_sets(session, build_set("1000"))
    store_details(session, barcodes=["0673419267656"])
    store_new_prices(session, {0: 120})
    publish_version()

    match = client.get("/catalog/barcode/673419267656").json()

    assert (match["setNumber"], match["valuation"]["newPrice"]) == ("1000", 120)


def test_a_shared_barcode_gives_the_newest_set_first(session, publish_version, client):
    store_sets(session, build_set("1000", year=2010), build_set("2000", year=2020))
    store_details(session, "1000", barcodes=["5702015869935"])
    store_details(session, "2000", barcodes=["5702015869935"])
    publish_version()

    match = client.get("/catalog/barcode/5702015869935").json()

    assert (match["setNumber"], match["otherSetNumbers"]) == ("2000", ["1000"])


def test_a_barcode_of_one_figure_finds_only_the_random_pack(session, publish_version, client):
    store_sets(session, *build_series("7100"))
    store_details(session, "7100-2", barcodes=["5702017417820"])
    publish_version()

    match = client.get("/catalog/barcode/5702017417820").json()

    assert (match["setNumber"], match["otherSetNumbers"]) == ("7100-0", [])


def test_an_unpublished_set_is_not_found(session, client):
    store_sets(session, build_set())
    store_details(session, barcodes=["5702015869935"])

    assert client.get("/catalog/barcode/5702015869935").status_code == 404


def test_a_whole_data_matrix_finds_the_figure_and_its_price(session, publish_version, client):
    store_sets(
        session, build_set(name="Harpy", category="collectible", minifig_quantities={"fig-1": 1})
    )
    store_new_prices(session, {0: 6.5}, "fig-1")
    store_bag_code(session)
    publish_version()

    match = client.get("/catalog/bag/6472866 249S3 13960369 025303").json()

    assert (match["minifig"]["figId"], match["minifigPrice"]["newPrice"]) == ("fig-1", 6.5)


def test_a_figure_that_the_catalog_lacks_is_still_named(session, publish_version, client):
    store_sets(session, build_set())
    store_bag_code(session)
    publish_version()

    match = client.get("/catalog/bag/6472866").json()

    assert (match["name"], match["minifig"]) == ("Harpy", None)


def test_a_code_removed_from_its_series_is_not_found(session, publish_version, client):
    store_sets(session, build_set())
    store_bag_code(session, "6472866")
    store_bag_code(session, "6472899")
    publish_version()

    assert client.get("/catalog/bag/6472866").status_code == 404


@pytest.mark.parametrize("route", ["barcode", "bag"])
@pytest.mark.parametrize("code", ["abc", "12", "9" * 500, "%00", "%F0%9F%A7%B1", "1' OR '1"])
def test_a_malformed_code_is_rejected(client, route, code):
    assert client.get(f"/catalog/{route}/{code}").status_code == 422
