"""Stores the sample through the same functions as a real catalog."""

import random

from sqlalchemy.orm import Session

from dev.sample.rows import Sample, SampleSet
from studbook.catalog.records import (
    BagCodeRecord,
    CatalogRecords,
    ExternalIdRecord,
    ExternalSystem,
    MinifigRecord,
    SetDetailsRecord,
    SetRecord,
)
from studbook.catalog.schemas import ItemKind, SetCategory
from studbook.catalog.series import COMPLETE_SERIES_NAME
from studbook.catalog.store import store_bag_codes, store_catalog, store_set_details


def store_sample_catalog(session: Session, sample: Sample) -> None:
    catalog = CatalogRecords(
        sets=[_build_set_record(row, sample) for row in sample.sets],
        minifigs=[MinifigRecord(fig_id=row.fig_id, name=row.name) for row in sample.minifigs],
        external_ids=_build_bricklink_ids(sample),
    )
    store_catalog(session, catalog, allow_drop=True)
    store_set_details(session, [_build_details_record(row, sample) for row in sample.sets])
    store_bag_codes(session, _build_bag_codes(sample))


def _build_set_record(row: SampleSet, sample: Sample) -> SetRecord:
    return SetRecord(
        set_number=row.set_number,
        name=row.name,
        theme=row.theme,
        subtheme=row.series,
        category=SetCategory.COLLECTIBLE if row.series else SetCategory.SET,
        year=row.launch_date.year,
        pieces=row.pieces,
        minifig_quantities={
            minifig.fig_id: minifig.quantity
            for minifig in sample.minifigs
            if minifig.set_number == row.set_number
        },
        inner_set_quantities=dict.fromkeys(_list_inner_set_numbers(row, sample), 1),
    )


def _list_inner_set_numbers(row: SampleSet, sample: Sample) -> list[str]:
    """A complete series holds each set of its series that has a figure."""
    if not COMPLETE_SERIES_NAME.search(row.name):
        return []
    series_numbers = {other.set_number for other in sample.sets if other.series == row.series}
    return sorted(series_numbers & {minifig.set_number for minifig in sample.minifigs})


def _build_details_record(row: SampleSet, sample: Sample) -> SetDetailsRecord:
    owner_count, wishlist_count = _simulate_collector_counts(row)
    set_codes = [codes for codes in sample.codes if codes.set_number == row.set_number]
    return SetDetailsRecord(
        set_number=row.set_number,
        retail_usd=row.retail_usd,
        retail_gbp=row.retail_gbp,
        retail_eur=row.retail_eur,
        retail_cad=row.retail_cad,
        launch_date=row.launch_date,
        exit_date=row.exit_date,
        barcodes=[code for codes in set_codes for code in (codes.ean, codes.upc) if code],
        owner_count=owner_count,
        wishlist_count=wishlist_count,
    )


def _simulate_collector_counts(row: SampleSet) -> tuple[int | None, int | None]:
    """Returns the owner and wishlist counts. A premium over retail raises the second."""
    if row.reference_price is None or row.retail_usd is None:
        return None, None
    generator = random.Random(row.set_number)
    owner_count = generator.randint(4_000, 30_000)
    premium = min(row.reference_price / float(row.retail_usd), 3)
    return owner_count, round(owner_count * premium * generator.uniform(0.15, 0.4))


def _build_bricklink_ids(sample: Sample) -> list[ExternalIdRecord]:
    return [
        ExternalIdRecord(
            kind=ItemKind.MINIFIG,
            ref_id=row.fig_id,
            external_system=ExternalSystem.BRICKLINK,
            external_id=row.bricklink_id,
        )
        for row in sample.minifigs
        if row.bricklink_id
    ]


def _build_bag_codes(sample: Sample) -> list[BagCodeRecord]:
    bag_codes = {row.set_number: row.bag_code for row in sample.codes if row.bag_code}
    return [
        BagCodeRecord(code=bag_codes[row.set_number], series=row.series, name=row.name)
        for row in sample.sets
        if row.series and row.set_number in bag_codes
    ]
