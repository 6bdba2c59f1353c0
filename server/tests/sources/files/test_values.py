import datetime
from decimal import Decimal

import pytest

from studbook.sources.files.values import create_date_parser, parse_count, parse_date, parse_money


@pytest.mark.parametrize(
    "text",
    [
        "1299.5",
        "1.2995E+03",
        "1,299.50",
        "1299,50",
        "1.299,50",
        "1 299,50",
        "$1,299.50",
        "1299.5000 USD",
    ],
)
def test_money_is_read_in_any_common_notation(text):
    assert parse_money(text) == Decimal("1299.50")


@pytest.mark.parametrize("text", ["1,299", "1.299"])
def test_an_ambiguous_amount_is_rejected(text):
    with pytest.raises(ValueError, match="ambiguous"):
        parse_money(text)


@pytest.mark.parametrize("text", ["€49.99", "-5", "free", "1,2,3", "Infinity"])
def test_text_that_is_not_a_dollar_amount_is_rejected(text):
    with pytest.raises(ValueError, match="not a non-negative number"):
        parse_money(text)


@pytest.mark.parametrize("text", ["1135", "1,135", "1.135", "1 135", "1135.0"])
def test_a_count_is_read_with_any_grouping(text):
    assert parse_count(text) == 1135


@pytest.mark.parametrize(
    "text",
    [
        "2025-02-22",
        "2025-02-22T23:30:00-05:00",
        "2025/2/22",
        "22.02.2025",
        "22/02/2025",
        "2/22/2025 0:00",
        "22 February 2025",
        "Feb 22, 2025",
        "22-Feb-25",
    ],
)
def test_a_date_is_read_in_any_unambiguous_notation(text):
    assert parse_date(text) == datetime.date(2025, 2, 22)


def test_an_ambiguous_date_is_rejected():
    with pytest.raises(ValueError, match="day-first or month-first"):
        parse_date("01/02/2025")


@pytest.mark.parametrize(
    ("other_text", "expected_month"), [("22/02/2025", 2), ("2/22/2025 0:00", 1)]
)
def test_another_date_of_the_file_resolves_an_ambiguous_one(other_text, expected_month):
    assert create_date_parser(["01/02/2025", other_text])("01/02/2025").month == expected_month


@pytest.mark.parametrize(
    "other_texts", [["03/04/2025", "2025-02-22", "22.02.2025"], ["22/02/2025", "2/22/2025"]]
)
def test_a_date_stays_ambiguous_without_one_proven_order(other_texts):
    with pytest.raises(ValueError, match="day-first or month-first"):
        create_date_parser(other_texts)("01/02/2025")
