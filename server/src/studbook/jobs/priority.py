"""Orders the items that compete for a market's daily budget."""

import datetime
import math
from collections.abc import Iterable
from dataclasses import dataclass

from studbook.sources.market import MarketItem

NEVER_ATTEMPTED_DAYS = 365
MIN_VALUE_USD = 5
ACTIVE_WEIGHT = 3
INITIAL_BACKOFF_DAYS = 7
MAX_BACKOFF_DAYS = 168


@dataclass(frozen=True, slots=True)
class Attempt:
    """The columns of `MarketAttemptRow` that decide what to fetch and store next."""

    attempted_on: datetime.date | None = None
    miss_count: int = 0
    last_quote_date: datetime.date | None = None


@dataclass(frozen=True, slots=True)
class Candidate:
    item: MarketItem
    value_usd: float
    is_active: bool
    last_attempt: Attempt


def rank_candidates(candidates: Iterable[Candidate], today: datetime.date) -> list[Candidate]:
    """Returns the candidates that are due on `today`, highest priority first."""
    due_candidates = [
        candidate
        for candidate in candidates
        if _count_overdue_days(candidate.last_attempt, today) > 0
    ]
    return sorted(due_candidates, key=lambda candidate: -_compute_priority(candidate, today))


def _compute_priority(candidate: Candidate, today: datetime.date) -> float:
    """Priority grows with time without limit, so no item starves."""
    value_weight = math.sqrt(max(candidate.value_usd, MIN_VALUE_USD))
    activity_weight = ACTIVE_WEIGHT if candidate.is_active else 1
    return _count_overdue_days(candidate.last_attempt, today) * value_weight * activity_weight


def _count_overdue_days(attempt: Attempt, today: datetime.date) -> int:
    if attempt.attempted_on is None:
        return NEVER_ATTEMPTED_DAYS
    return (today - attempt.attempted_on).days - _compute_backoff_days(attempt.miss_count)


def _compute_backoff_days(miss_count: int) -> int:
    """The maximum is below the six months of sales that a market reports, so none is missed."""
    if miss_count == 0:
        return 0
    backoff_days: int = INITIAL_BACKOFF_DAYS * 2 ** (miss_count - 1)
    return min(backoff_days, MAX_BACKOFF_DAYS)
