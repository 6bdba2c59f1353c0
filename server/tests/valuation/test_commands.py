import pytest

from tests.factories import TODAY, build_set, get_date, store_details, store_new_prices, store_sets
from tests.valuation.factories import get_exit_date


def store_rising_sets(session):
    """Stores 20 sets whose price rose from $100 to $110 in the year up to TODAY."""
    sets = [build_set(str(1000 + index), year=2000 + index) for index in range(20)]
    store_sets(session, *sets)
    for record in sets:
        store_new_prices(session, {-365: 100, 0: 110}, ref_id=record.set_number)


def test_forecast_prints_csv_with_set_variants(session, run_command):
    store_sets(session, build_set("1000"), build_set("2000"))
    store_details(session, "1000", exit_date=get_exit_date(6))
    store_new_prices(session, {0: 100, 30: 150})

    result = run_command("forecast", "--as-of", TODAY, "--until", get_date(1461))

    assert result.stdout.splitlines() == [
        "set_number,base_price,mid,low,high",
        "1000-1,100.00,116.99,77.93,175.61",
    ]


def test_forecast_from_a_past_date_ignores_a_later_exit_date(session, run_command):
    store_sets(session, build_set())
    store_new_prices(session, {0: 100})
    arguments = ("forecast", "--as-of", TODAY, "--until", get_date(365))
    expected_output = run_command(*arguments).stdout

    store_details(session, exit_date=get_date(30))

    assert run_command(*arguments).stdout == expected_output


@pytest.mark.parametrize("options", [(), ("--window", get_date(-365), TODAY)])
def test_backtest_prints_the_baselines_of_each_window(session, run_command, options):
    store_rising_sets(session)

    result = run_command("backtest", *options)

    assert "2024-06-16 2025-06-16 20 0.095 0.047" in " ".join(result.stdout.split())


def test_backtest_prints_the_return_of_each_score_band(session, run_command):
    store_rising_sets(session)

    result = run_command("backtest")

    assert "2024-06-16 2025-06-16 +10.0% +10.0% +10.0%" in " ".join(result.stdout.split())


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (("forecast", "--as-of", TODAY, "--until", TODAY), "must be after --as-of"),
        (("forecast", "--as-of", TODAY, "--until", get_date(1)), "No set has a sold new price"),
        (("backtest", "--window", TODAY, TODAY), "END must be after START"),
        (("backtest", "--window", TODAY, get_date(365)), "Too little price history"),
        (("backtest",), "Too little price history"),
    ],
)
def test_command_explains_why_it_has_no_result(run_command, arguments, expected_message):
    result = run_command(*arguments)

    assert result.exit_code == 1
    assert expected_message in result.stderr
