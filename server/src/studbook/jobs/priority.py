"""Orders the items that compete for a market's daily budget."""

import datetime
import math
import zlib
from collections.abc import Sequence
from dataclasses import dataclass, replace

from studbook.catalog.schemas import LISTED_CATEGORIES
from studbook.sources.market import MarketItem

# One popular set per this many daily calls: 1,000 sets, for a fifth of BrickLink's 5,000 calls.
DAILY_CALLS_PER_POPULAR_SET = 5
POPULAR_INTERVAL_DAYS = 2

MIN_VALUE_USD = 5
ACTIVE_WEIGHT = 3
MERCHANDISE_WEIGHT = 1 / 3
INITIAL_BACKOFF_DAYS = 7
MAX_BACKOFF_DAYS = 168


@dataclass(frozen=True, slots=True)
class Attempt:
    """The columns of `MarketAttemptRow` that decide what to fetch and store next."""

    attempted_on: datetime.date | None = None
    miss_count: int = 0
    last_quote_date: datetime.date | None = None
    listed_count: int | None = None
    listed_count_date: datetime.date | None = None


@dataclass(frozen=True, slots=True)
class Candidate:
    item: MarketItem
    value_usd: float
    owner_count: int
    is_active: bool
    last_attempt: Attempt


def rank_candidates(
    candidates: Sequence[Candidate], today: datetime.date, daily_call_limit: int
) -> list[Candidate]:
    """Returns what is due on `today`: popular sets, then first attempts, then other repricing."""
    popular = _select_popular_sets(candidates, daily_call_limit // DAILY_CALLS_PER_POPULAR_SET)
    popular_items = {candidate.item for candidate in popular}
    others = [candidate for candidate in candidates if candidate.item not in popular_items]
    return [
        *(candidate for candidate in popular if _is_popular_set_due(candidate, today)),
        *_rank_first_attempts(others),
        *_rank_repricing(others, today),
    ]


def _select_popular_sets(candidates: Sequence[Candidate], set_count: int) -> list[Candidate]:
    """Returns the `set_count` most-owned sets, all marked as active."""
    owned_sets = [
        candidate
        for candidate in candidates
        if candidate.owner_count > 0 and candidate.item.category in LISTED_CATEGORIES
    ]
    owned_sets.sort(key=lambda candidate: -candidate.owner_count)
    return [replace(candidate, is_active=True) for candidate in owned_sets[:set_count]]


def _is_popular_set_due(candidate: Candidate, today: datetime.date) -> bool:
    """A checksum of `ref_id` spreads the sets over the interval, so that each day has changes."""
    attempted_on = candidate.last_attempt.attempted_on
    day_offset = zlib.crc32(candidate.item.ref_id.encode())
    days_since_scheduled = (today.toordinal() + day_offset) % POPULAR_INTERVAL_DAYS
    return attempted_on is None or (today - attempted_on).days > days_since_scheduled


def _rank_first_attempts(candidates: Sequence[Candidate]) -> list[Candidate]:
    """Puts the highest total value held by collectors first, and gear and books last."""

    def get_sort_key(candidate: Candidate) -> tuple[bool, float]:
        held_value = (candidate.owner_count + 1) * max(candidate.value_usd, MIN_VALUE_USD)
        return candidate.item.is_merchandise, -held_value

    unattempted = (candidate for candidate in candidates if not candidate.last_attempt.attempted_on)
    return sorted(unattempted, key=get_sort_key)


def _rank_repricing(candidates: Sequence[Candidate], today: datetime.date) -> list[Candidate]:
    due = (candidate for candidate in candidates if _count_overdue_days(candidate, today) > 0)
    return sorted(due, key=lambda candidate: -_compute_priority(candidate, today))


def _compute_priority(candidate: Candidate, today: datetime.date) -> float:
    """The days are squared, so that even a cheap item is repriced while its price is live."""
    weight = math.sqrt(max(candidate.value_usd, MIN_VALUE_USD))
    if candidate.item.is_merchandise:
        weight *= MERCHANDISE_WEIGHT
    elif candidate.is_active:
        weight *= ACTIVE_WEIGHT
    return _count_overdue_days(candidate, today) ** 2 * weight


def _count_overdue_days(candidate: Candidate, today: datetime.date) -> int:
    attempt = candidate.last_attempt
    if attempt.attempted_on is None:
        return 0
    return (today - attempt.attempted_on).days - _compute_backoff_days(attempt.miss_count)


def _compute_backoff_days(miss_count: int) -> int:
    """The maximum is below the six months of sales that a market reports, so none is missed."""
    if miss_count == 0:
        return 0
    backoff_days: int = INITIAL_BACKOFF_DAYS * 2 ** (miss_count - 1)
    return min(backoff_days, MAX_BACKOFF_DAYS)
