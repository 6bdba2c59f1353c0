"""Corrects imported BrickLink prices that carry BrickLink's numbers for a blind-packed series.

On BrickLink, variant 1 of a series is the random pack, variant 2 the complete series, and variants
3 and 4 are boxes. In the catalog they are the first four figures. One file can use both numberings,
so each series is classified on each date by its prices.
"""

import datetime
from collections import defaultdict
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field, replace
from decimal import Decimal
from statistics import median

from studbook.catalog.identifiers import RANDOM_PACK_SUFFIX, get_base_number, get_variant
from studbook.catalog.series import COMPLETE_SERIES_NAME
from studbook.prices.records import PriceObservation
from studbook.prices.schemas import PriceSource

PACK_VARIANT = 1
COMPLETE_SERIES_VARIANT = 2
FIRST_BOX_VARIANT = 3
LAST_BOX_VARIANT = 4
# A price of this many times one figure's is the price of several figures.
MIN_BULK_PRICE_RATIO = 6
DEFAULT_FIGURE_PRICE = Decimal(5)

_Snapshot = Sequence[PriceObservation]
"""The observations of one series on one date."""


@dataclass
class CorrectedPrices:
    """`renumbered_ids` and `skipped_ids` hold set numbers as the file gave them."""

    observations: list[PriceObservation] = field(default_factory=list)
    renumbered_ids: list[str] = field(default_factory=list)
    skipped_ids: list[str] = field(default_factory=list)


def correct_series_prices(
    observations: Sequence[PriceObservation], series_entry_names: Mapping[str, str]
) -> CorrectedPrices:
    """Renumbers a pack and a complete series, and skips any other bulk price of a figure."""
    result = CorrectedPrices()
    snapshots: dict[tuple[str, datetime.date], list[PriceObservation]] = defaultdict(list)
    for observation in observations:
        if observation.source == PriceSource.MARKET_A and observation.ref_id in series_entry_names:
            snapshots[get_base_number(observation.ref_id), observation.date].append(observation)
        else:
            result.observations.append(observation)

    complete_series_numbers = {
        get_base_number(set_number): set_number
        for set_number, name in series_entry_names.items()
        if COMPLETE_SERIES_NAME.search(name)
    }
    for (base_number, _), snapshot in snapshots.items():
        for observation in snapshot:
            if _has_bricklink_numbers(snapshot):
                corrected = _renumber_observation(
                    observation, complete_series_numbers.get(base_number)
                )
            else:
                corrected = None if _is_bulk_price(observation, snapshot) else observation
            if corrected is None:
                result.skipped_ids.append(observation.ref_id)
                continue
            result.observations.append(corrected)
            if corrected.ref_id != observation.ref_id:
                result.renumbered_ids.append(observation.ref_id)
    return result


def _has_bricklink_numbers(snapshot: _Snapshot) -> bool:
    new_prices = {get_variant(entry.ref_id): entry.new_price or 0 for entry in snapshot}
    pack_price = new_prices.get(PACK_VARIANT, 0)
    complete_series_price = new_prices.get(COMPLETE_SERIES_VARIANT, 0)
    return (
        all(PACK_VARIANT <= variant <= LAST_BOX_VARIANT for variant in new_prices)
        and 0 < MIN_BULK_PRICE_RATIO * pack_price <= complete_series_price
    )


def _renumber_observation(
    observation: PriceObservation, complete_series_number: str | None
) -> PriceObservation | None:
    """Returns None for a box, whose size is unknown."""
    variant = get_variant(observation.ref_id)
    if variant == PACK_VARIANT:
        # A random pack is unopened, so a used sale under its number is of something else.
        pack_number = get_base_number(observation.ref_id) + RANDOM_PACK_SUFFIX
        return replace(observation, ref_id=pack_number, used_price=None)
    if variant == COMPLETE_SERIES_VARIANT and complete_series_number:
        return replace(observation, ref_id=complete_series_number)
    return None


def _is_bulk_price(observation: PriceObservation, snapshot: _Snapshot) -> bool:
    figure_prices = [
        _get_highest_price(entry)
        for entry in snapshot
        if get_variant(entry.ref_id) > LAST_BOX_VARIANT and _get_highest_price(entry) > 0
    ]
    # Few series have a second box, so among priced figures a costly variant 4 is a figure too.
    last_variant = FIRST_BOX_VARIANT if figure_prices else LAST_BOX_VARIANT
    figure_price = median(figure_prices or [DEFAULT_FIGURE_PRICE])
    return (
        PACK_VARIANT <= get_variant(observation.ref_id) <= last_variant
        and _get_highest_price(observation) >= MIN_BULK_PRICE_RATIO * figure_price
    )


def _get_highest_price(observation: PriceObservation) -> Decimal:
    return max(observation.new_price or Decimal(0), observation.used_price or Decimal(0))
