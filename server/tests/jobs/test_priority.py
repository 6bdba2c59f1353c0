import datetime
from collections import Counter
from dataclasses import replace

import pytest

from studbook.catalog.schemas import SetCategory
from studbook.jobs.priority import Attempt, Candidate, rank_candidates
from tests.sources.responses import TODAY, build_item

# The call limits at which no set, and one set, is popular.
NO_POPULAR_SET, ONE_POPULAR_SET = 4, 5


def build_candidate(
    ref_id="1001", value_usd=50, owner_count=0, is_active=False, days_ago=10, miss_count=0, **fields
):
    attempted_on = None if days_ago is None else TODAY - datetime.timedelta(days=days_ago)
    attempt = Attempt(attempted_on, miss_count)
    return Candidate(build_item(ref_id, **fields), value_usd, owner_count, is_active, attempt)


def simulate_year(candidates, items_per_day):
    """Returns the attempt count by id. An id that starts with `unsold` never gives a price."""
    candidates_by_id = {candidate.item.ref_id: candidate for candidate in candidates}
    attempt_counts = Counter()
    for day_index in range(365):
        date = TODAY + datetime.timedelta(days=day_index)
        ranked = rank_candidates(list(candidates_by_id.values()), date, items_per_day)
        for candidate in ranked[:items_per_day]:
            ref_id = candidate.item.ref_id
            attempt_counts[ref_id] += 1
            miss_count = attempt_counts[ref_id] if ref_id.startswith("unsold") else 0
            candidates_by_id[ref_id] = replace(candidate, last_attempt=Attempt(date, miss_count))
    return attempt_counts


@pytest.mark.parametrize(
    "difference", [{"value_usd": 500}, {"is_active": True}, {"days_ago": 20}, {"days_ago": None}]
)
def test_valuable_active_or_stale_item_ranks_first(difference):
    baseline, expected_first = build_candidate(), build_candidate(**difference)

    assert rank_candidates([baseline, expected_first], TODAY, NO_POPULAR_SET) == [
        expected_first,
        baseline,
    ]


@pytest.mark.parametrize(("miss_count", "backoff_days"), [(0, 0), (1, 7), (3, 28), (40, 168)])
def test_item_is_due_on_the_day_after_its_backoff(miss_count, backoff_days):
    paused = build_candidate(days_ago=backoff_days, miss_count=miss_count)
    due = build_candidate(days_ago=backoff_days + 1, miss_count=miss_count)

    assert rank_candidates([paused, due], TODAY, NO_POPULAR_SET) == [due]


def test_popular_set_ranks_before_first_attempts():
    unattempted = build_candidate("1001", value_usd=5000, owner_count=800, days_ago=None)
    popular = build_candidate("1002", value_usd=5, owner_count=900, days_ago=2)

    ranked = rank_candidates([unattempted, popular], TODAY, ONE_POPULAR_SET)

    assert [candidate.item.ref_id for candidate in ranked] == ["1002", "1001"]


def test_popular_set_is_attempted_every_second_day_even_without_sales():
    others = [build_candidate(str(index), value_usd=800) for index in range(100)]
    popular = build_candidate("unsold", value_usd=5, owner_count=900)

    assert simulate_year([*others, popular], items_per_day=10)["unsold"] == 183


def test_about_half_of_the_popular_sets_are_due_each_day():
    popular = [build_candidate(str(index), owner_count=900, days_ago=1) for index in range(1000)]

    assert 450 <= len(rank_candidates(popular, TODAY, daily_call_limit=5000)) <= 550


def test_popular_set_is_not_attempted_twice_a_day():
    popular = [build_candidate(str(index), owner_count=900, days_ago=0) for index in range(10)]

    assert rank_candidates(popular, TODAY, daily_call_limit=5000) == []


def test_first_attempts_go_by_owners_times_value():
    rare = build_candidate("1001", value_usd=500, owner_count=10, days_ago=None)
    common = build_candidate("1002", value_usd=20, owner_count=1000, days_ago=None)

    assert rank_candidates([rare, common], TODAY, NO_POPULAR_SET) == [common, rare]


@pytest.mark.parametrize("category", [SetCategory.GEAR, SetCategory.BOOK])
def test_gear_and_books_are_attempted_last(category):
    merchandise = build_candidate(value_usd=500, owner_count=900, days_ago=None, category=category)
    minifig = build_candidate("fig-000001", value_usd=5, days_ago=None)

    assert rank_candidates([merchandise, minifig], TODAY, ONE_POPULAR_SET) == [minifig, merchandise]


def test_items_that_never_sell_use_under_a_tenth_of_the_budget():
    unsold = [build_candidate(f"unsold{index}", value_usd=5000) for index in range(50)]
    traded = [build_candidate(f"traded{index}", value_usd=5) for index in range(50)]

    attempt_counts = simulate_year(unsold + traded, items_per_day=10)

    assert sum(attempt_counts[f"unsold{index}"] for index in range(50)) < 365


def test_month_old_cheap_price_ranks_before_a_recent_valuable_one():
    valuable = build_candidate("1001", value_usd=800, is_active=True, days_ago=4)
    cheap = build_candidate("1002", value_usd=5, days_ago=30)

    assert rank_candidates([valuable, cheap], TODAY, NO_POPULAR_SET) == [cheap, valuable]


def test_cheapest_item_is_still_repriced():
    valuable = [build_candidate(str(index), value_usd=800, is_active=True) for index in range(20)]
    cheapest = build_candidate("cheapest", value_usd=0)

    assert simulate_year([*valuable, cheapest], items_per_day=10)["cheapest"] >= 4
