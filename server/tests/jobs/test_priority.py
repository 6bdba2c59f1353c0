import datetime
from collections import Counter
from dataclasses import replace

import pytest

from studbook.jobs.priority import Attempt, Candidate, rank_candidates
from tests.sources.responses import TODAY, build_item


def build_candidate(ref_id="1001", value_usd=50, is_active=False, days_ago=10, miss_count=0):
    attempted_on = None if days_ago is None else TODAY - datetime.timedelta(days=days_ago)
    return Candidate(build_item(ref_id), value_usd, is_active, Attempt(attempted_on, miss_count))


def simulate_year(candidates, items_per_day):
    """Returns the attempt count by id. An id that starts with `unsold` never gives a price."""
    candidates_by_id = {candidate.item.ref_id: candidate for candidate in candidates}
    attempt_counts = Counter()
    for day_index in range(365):
        date = TODAY + datetime.timedelta(days=day_index)
        for candidate in rank_candidates(candidates_by_id.values(), date)[:items_per_day]:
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

    assert rank_candidates([baseline, expected_first], TODAY) == [expected_first, baseline]


@pytest.mark.parametrize(("miss_count", "backoff_days"), [(0, 0), (1, 7), (3, 28), (40, 168)])
def test_item_is_due_on_the_day_after_its_backoff(miss_count, backoff_days):
    paused = build_candidate(days_ago=backoff_days, miss_count=miss_count)
    due = build_candidate(days_ago=backoff_days + 1, miss_count=miss_count)

    assert rank_candidates([paused, due], TODAY) == [due]


def test_items_that_never_sell_use_under_a_tenth_of_the_budget():
    unsold = [build_candidate(f"unsold{index}", value_usd=5000) for index in range(50)]
    traded = [build_candidate(f"traded{index}", value_usd=5) for index in range(50)]

    attempt_counts = simulate_year(unsold + traded, items_per_day=10)

    assert sum(attempt_counts[f"unsold{index}"] for index in range(50)) < 365


def test_cheapest_item_is_still_repriced():
    valuable = [build_candidate(str(index), value_usd=800, is_active=True) for index in range(20)]
    cheapest = build_candidate("cheapest", value_usd=0)

    assert simulate_year([*valuable, cheapest], items_per_day=10)["cheapest"] >= 4
