import datetime

import polars as pl
import pytest

from dev.sample.rows import read_sample
from dev.simulation import list_traded_items, simulate_new_price
from dev.subscriptions import StandInVerifier
from studbook.catalog.status import compute_status

TODAY = datetime.date(2027, 1, 8)
SAMPLE = read_sample(TODAY)


def has_valid_check_digit(barcode):
    digits = [int(digit) for digit in barcode.zfill(13)]
    return (sum(digits[0::2]) + 3 * sum(digits[1::2])) % 10 == 0


def test_every_barcode_has_a_valid_check_digit():
    barcodes = [barcode for row in SAMPLE.codes for barcode in (row.ean, row.upc) if barcode]

    assert {has_valid_check_digit(barcode) for barcode in barcodes} == {True}


@pytest.mark.parametrize("today", [TODAY, datetime.date(2035, 7, 31)], ids=str)
def test_every_status_occurs_on_any_date(today):
    sets = pl.DataFrame(
        {"year": row.launch_date.year, "launch_date": row.launch_date, "exit_date": row.exit_date}
        for row in read_sample(today).sets
    )

    statuses = sets.select(compute_status(today)).to_series()

    assert set(statuses) == {"upcoming", "available", "retiring", "retired"}


def test_set_numbers_are_unique():
    assert len({row.set_number for row in SAMPLE.sets}) == len(SAMPLE.sets)


def test_figures_and_codes_refer_to_sample_sets():
    referenced = {row.set_number for row in [*SAMPLE.minifigs, *SAMPLE.codes]}

    assert referenced - {row.set_number for row in SAMPLE.sets} == set()


def test_daily_price_changes_are_small_and_in_both_directions():
    yesterday = TODAY - datetime.timedelta(days=1)

    changes = [
        simulate_new_price(item, TODAY) / simulate_new_price(item, yesterday) - 1
        for item in list_traded_items(SAMPLE)
    ]

    assert -0.05 < min(changes) < 0 < max(changes) < 0.05


@pytest.mark.parametrize(
    ("purchase_token", "expected_status"),
    [
        ("test-active", "active"),
        ("test-pending", "pending"),
        ("test-expired", "expired"),
        ("other", "refused"),
    ],
)
def test_stand_in_verifier_answers_by_token(purchase_token, expected_status):
    now = datetime.datetime(2027, 1, 8, tzinfo=datetime.UTC)

    assert StandInVerifier().verify_purchase(purchase_token, now).status == expected_status
