import pytest

from studbook.catalog.records import CatalogRecords, MinifigRecord
from studbook.catalog.store import store_catalog
from studbook.errors import OperatorError
from tests.factories import build_mapping, build_set, load_set


def build_catalog(set_count=100, minifig_count=100, link_count=20, inner_count=20, id_count=20):
    container = build_set(
        "0",
        minifig_quantities={f"fig-{index}": 1 for index in range(link_count)},
        inner_set_quantities={str(index + 1): 1 for index in range(inner_count)},
    )
    return CatalogRecords(
        sets=[container, *(build_set(str(index)) for index in range(1, set_count))],
        minifigs=[
            MinifigRecord(fig_id=f"fig-{index}", name="Chef") for index in range(minifig_count)
        ],
        external_ids=[build_mapping(str(index), "BO", "1") for index in range(id_count)],
    )


@pytest.fixture(autouse=True)
def store_first_catalog(session):
    store_catalog(session, build_catalog())


@pytest.mark.parametrize(
    ("counts", "expected_message"),
    [
        ({"set_count": 94}, "sets would drop from 100 to 94"),
        ({"minifig_count": 94}, "minifigures would drop from 100 to 94"),
        ({"link_count": 18}, "minifigure links would drop from 20 to 18"),
        ({"inner_count": 18}, "inner-set links would drop from 20 to 18"),
        ({"id_count": 18}, "id mappings would drop from 20 to 18"),
    ],
)
def test_a_drop_of_over_5_percent_is_refused(session, counts, expected_message):
    with pytest.raises(OperatorError, match=expected_message):
        store_catalog(session, build_catalog(**counts))


def test_a_drop_of_5_percent_is_stored(session):
    store_catalog(session, build_catalog(set_count=95))

    assert load_set(session, "99")["is_withdrawn"] is True


def test_allow_drop_stores_a_much_smaller_catalog(session):
    store_catalog(session, build_catalog(set_count=30), allow_drop=True)

    assert load_set(session, "30")["is_withdrawn"] is True
