import json

import pytest

from studbook.catalog.schemas import ItemKind
from studbook.credits.store import list_source_credits
from studbook.prices.frames import load_sold_observations
from tests.sources.files.rebrickable_files import build_rebrickable_files
from tests.sync_client import fetch_catalog

PRICE_HEADER = "set_number,date,source,new_price,used_price"


@pytest.fixture
def import_catalog(run_command, tmp_path):
    def run(*options, **lines_by_name):
        for name, content in build_rebrickable_files(**lines_by_name).items():
            (tmp_path / f"{name}.csv").write_bytes(content)
        return run_command("import", "rebrickable", tmp_path, *options)

    return run


@pytest.fixture
def import_lines(import_catalog, run_command, tmp_path):
    """Imports a file into a catalog that holds set 1000 and one figure."""
    import_catalog(set_mappings=["fig-000001,BL,cty0001"])

    def run(command, *lines):
        path = tmp_path / "input.csv"
        path.write_text("\n".join(lines), encoding="utf-8")
        return run_command("import", command, path)

    return run


def test_imported_details_and_prices_are_served_after_publish(import_lines, run_command, client):
    import_lines("set-details", "set_number,retail_gbp,barcodes", "1000-1,£59.99,673419267656")
    import_lines("set-prices", PRICE_HEADER, "1000,2025-02-22,marketA,80.25,")
    run_command("publish")

    match = client.get("/catalog/barcode/673419267656").json()

    assert (match["retailPrices"], match["valuation"]["newPrice"]) == ({"GBP": 59.99}, 80.25)


def test_the_report_counts_skipped_rows_by_reason(import_lines):
    result = import_lines(
        "set-prices", PRICE_HEADER, "1000-1,2025-02-22,marketA,80,", "9999-1,2025-02-22,marketA,5,"
    )

    assert result.stdout == "Loaded 1, skipped 1.\n  1 skipped: not in the catalog (such as 9999)\n"


def test_an_import_is_repeatable(import_lines, session):
    for _ in range(2):
        import_lines("set-prices", PRICE_HEADER, "1000-1,2025-02-22,marketA,80,50")

    assert load_sold_observations(session)["new_price"].to_list() == [80]


def test_a_malformed_row_is_named_and_nothing_is_stored(import_lines, session):
    result = import_lines(
        "set-prices", PRICE_HEADER, "1000,2025-02-22,marketA,80,", "1000,2025-02-23,marketA,lots,"
    )

    assert result.exit_code == 1
    assert "input.csv, line 3: new_price 'lots' is not a non-negative number" in result.stderr
    assert load_sold_observations(session).is_empty()


def test_a_value_that_the_database_rejects_changes_nothing(import_catalog, publish_version, client):
    import_catalog()

    result = import_catalog(sets=[f"2000-1,{'x' * 600},2018,1,5,"])

    publish_version()
    assert "out of range" in result.stderr
    assert fetch_catalog(client)["sets"]["1000"]["isWithdrawn"] is False


def test_barcodes_damaged_by_a_spreadsheet_are_rejected(import_lines):
    result = import_lines("set-details", "set_number,barcodes", "1000-1,6.73419E+11")

    assert "barcodes '6.73419E+11' is not a list of barcodes" in result.stderr


def test_a_figure_price_is_matched_by_bricklink_id(import_lines, session):
    import_lines("minifig-prices", "fig_id,date,source,new_price", "CTY0001,2025-02-22,marketA,4.5")

    observations = load_sold_observations(session, ItemKind.MINIFIG)

    assert observations.select("fig_id", "new_price").rows() == [("fig-000001", 4.5)]


def test_imported_rates_are_served(import_lines, publish_version, client):
    import_lines("fx-rates", "Date,USD,GBP", "2025-06-13,1.25,0.85")
    publish_version()

    assert fetch_catalog(client)["fxRates"]["GBP", "2025-06-13"]["perUsd"] == 0.68


def test_each_import_credits_its_source(import_lines, session):
    import_lines("set-prices", PRICE_HEADER, "1000,2025-02-22,marketB,80,")

    assert [credit.name for credit in list_source_credits(session)] == ["Brick Owl", "Rebrickable"]


def test_imported_bag_codes_are_served(import_catalog, run_command, tmp_path, client):
    figure = {"name": "Harpy", "identifiers": [{"code": "6000001"}, {"code": "6000002"}]}
    series = {"displayName": "Series 1", "releaseYear": 2024, "minifigures": [figure]}
    (tmp_path / "series.json").write_text(json.dumps(series))
    import_catalog()
    run_command("import", "bag-codes", tmp_path)
    run_command("publish")

    match = client.get("/catalog/bag/6000002").json()

    assert (match["series"], match["name"]) == ("Series 1", "Harpy")


def test_a_malformed_bag_code_file_is_named(run_command, tmp_path):
    (tmp_path / "series.json").write_text('{"displayName": "Series 1"}')

    result = run_command("import", "bag-codes", tmp_path)

    assert "series.json, minifigures: Field required" in result.stderr


def test_the_report_names_corrected_series_prices(import_lines, import_catalog):
    names = ["Random Box", "Chef", "Diver", "Pilot", "Series 1 - Complete"]
    import_catalog(sets=[f"7100-{index},{name},2024,1,8," for index, name in enumerate(names)])

    result = import_lines(
        "set-prices",
        PRICE_HEADER,
        "7100-1,2025-02-22,marketA,4,",
        "7100-2,2025-02-22,marketA,50,",
        "7100-3,2025-02-22,marketA,120,",
    )

    assert result.stdout.splitlines() == [
        "Loaded 2, skipped 1.",
        "  1 skipped: one collectible figure at the price of its series or a box (such as 7100-3)",
        "  2 renumbered as a random pack or a complete series (such as 7100, 7100-2)",
    ]


def test_the_report_names_withdrawn_entries(import_catalog):
    import_catalog()

    result = import_catalog(sets=["2000-1,Airport,2018,1,5,"])

    assert "1 withdrawn: absent from this catalog (such as 1000)" in result.stdout


@pytest.mark.parametrize("line", ["7,fig-999999,1", "8,fig-000001,1"])
def test_a_content_row_with_an_unknown_id_is_reported(import_catalog, line):
    result = import_catalog(inventories=["7,1,1000-1"], inventory_minifigs=[line])

    assert "1 skipped: set contents with an unknown id" in result.stdout


def test_the_dates_of_a_file_share_one_order(import_lines, session):
    import_lines(
        "set-prices", PRICE_HEADER, "1000,01/02/2025,marketA,80,", "1000,22/02/2025,marketA,81,"
    )

    assert str(load_sold_observations(session)["date"].min()) == "2025-02-01"


@pytest.mark.parametrize(("options", "expected_exit_code"), [([], 1), (["--allow-drop"], 0)])
def test_a_halved_catalog_needs_allow_drop(import_catalog, options, expected_exit_code):
    import_catalog(sets=["1000-1,Harbour,2018,1,500,", "2000-1,Airport,2018,1,500,"])

    assert import_catalog(*options).exit_code == expected_exit_code
