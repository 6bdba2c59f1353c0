from decimal import Decimal

from hypothesis import HealthCheck, given, seed, settings
from hypothesis import strategies as st

from dev.temporary_database import delete_all_rows
from studbook.prices.records import FxRateRecord
from studbook.prices.store import store_fx_rates
from studbook.sync.service import find_pinned_page
from tests.factories import build_set, get_date, store_new_prices, store_sets
from tests.sync_client import ROW_KEYS, fetch_catalog

SET_NUMBERS = ["1000", "2000", "3000", "4000"]

sets = st.builds(
    build_set,
    st.sampled_from(SET_NUMBERS),
    name=st.sampled_from(["Castle", "Harbour"]),
    category=st.sampled_from(["set", "collectible"]),
    minifig_quantities=st.sampled_from([{}, {"fig-1": 1}]),
)
prices = st.fixed_dictionaries(
    {
        "ref_id": st.sampled_from([*SET_NUMBERS, "fig-1"]),
        "source": st.sampled_from(["marketA", "marketB"]),
        "age_days": st.sampled_from([0, 3, 200]),
        "amount": st.integers(1, 500),
    }
)
versions = st.fixed_dictionaries(
    {
        "elapsed_days": st.sampled_from([0, 1, 8, 40]),
        "sets": st.lists(sets, min_size=1, unique_by=lambda record: record.set_number),
        "prices": st.lists(prices, max_size=4),
        "fx_rate": st.sampled_from([Decimal("0.75"), Decimal("0.8")]),
        "is_synced": st.booleans(),
    }
)


def store_version_inputs(session, version, day_offset):
    store_sets(session, *version["sets"])
    for price in version["prices"]:
        amounts = {day_offset - price["age_days"]: price["amount"]}
        store_new_prices(session, amounts, price["ref_id"], source=price["source"])
    rate = FxRateRecord(currency="GBP", date=get_date(day_offset), per_usd=version["fx_rate"])
    store_fx_rates(session, [rate])


@seed(20250616)
@settings(
    max_examples=15,
    deadline=None,
    database=None,
    # Each example empties the database itself.
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
@given(history=st.lists(versions, min_size=3, max_size=6))
def test_any_series_of_deltas_equals_one_full_sync(
    engine, session, publish_version, client, monkeypatch, history
):
    monkeypatch.setattr("studbook.sync.pages.PAGE_ROW_COUNT", 5)
    monkeypatch.setattr("studbook.sync.pages.SEPARATE_VERSION_COUNT", 1)
    delete_all_rows(engine)
    # Unlike real versions, those of different examples can share a published_at.
    find_pinned_page.cache_clear()
    cache = {section: {} for section in ROW_KEYS}
    since, day_offset = "2000-01-01", -300

    for version in history:
        day_offset += version["elapsed_days"]
        store_version_inputs(session, version, day_offset)
        published_at = publish_version(day_offset)
        if version["is_synced"] or version is history[-1]:
            for section, rows in fetch_catalog(client, since=since).items():
                cache[section].update(rows)
            since = published_at

    assert cache == fetch_catalog(client)
