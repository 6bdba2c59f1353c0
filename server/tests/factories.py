"""Builders of valid records. A test passes only the fields that matter to it."""

import datetime
from decimal import Decimal

import polars as pl

from studbook.catalog.frames import load_minifigs, load_sets
from studbook.catalog.records import (
    CatalogRecords,
    ExternalIdRecord,
    MinifigRecord,
    SetDetailsRecord,
    SetRecord,
)
from studbook.catalog.schemas import ItemKind
from studbook.catalog.store import store_catalog, store_set_details
from studbook.prices.records import PriceObservation
from studbook.prices.schemas import PriceSource
from studbook.prices.store import store_price_observations
from studbook.valuation.schemas import OBSERVATIONS_SCHEMA

NOW = datetime.datetime(2025, 6, 16, 3, 0, tzinfo=datetime.UTC)
TODAY = NOW.date()


def get_date(day_offset):
    return TODAY + datetime.timedelta(days=day_offset)


def build_set(set_number="1000", **fields):
    defaults = {"name": f"Set {set_number}", "theme": "City", "year": 2018, "pieces": 500}
    return SetRecord(set_number=set_number, **defaults | fields)


def build_series(base_number="7100", single_names=("Harpy",), name="Series 1", **fields):
    """Returns a random pack, and singles from variant 2."""
    names = {0: f"{name} - Random Box"} | dict(enumerate(single_names, start=2))
    defaults = {"category": "collectible", "theme": "Collectible Minifigures", "pieces": 8}
    return [
        build_set(f"{base_number}-{variant}", name=set_name, **defaults | fields)
        for variant, set_name in names.items()
    ]


def build_mapping(set_number, external_system, external_id):
    return ExternalIdRecord(
        kind=ItemKind.SET,
        ref_id=set_number,
        external_system=external_system,
        external_id=external_id,
    )


def build_observation(day_offset=0, new_price=None, used_price=None, ref_id="1000", **fields):
    return PriceObservation(
        kind=ItemKind.MINIFIG if ref_id.startswith("fig-") else ItemKind.SET,
        ref_id=ref_id,
        date=get_date(day_offset),
        new_price=None if new_price is None else Decimal(str(new_price)),
        used_price=None if used_price is None else Decimal(str(used_price)),
        **{"source": PriceSource.MARKET_A} | fields,
    )


def build_observation_frame(*observations):
    rows = [vars(observation) | {"set_number": observation.ref_id} for observation in observations]
    columns = {name: [row[name] for row in rows] for name in OBSERVATIONS_SCHEMA}
    return pl.DataFrame(columns, schema=OBSERVATIONS_SCHEMA)


def store_sets(session, *sets, minifig_names=None, external_ids=()):
    """Replaces the catalog with `sets` and the figures that they refer to."""
    fig_ids = {fig_id for record in sets for fig_id in record.minifig_quantities}
    names = {fig_id: f"Figure {fig_id}" for fig_id in fig_ids} | (minifig_names or {})
    minifigs = [MinifigRecord(fig_id=fig_id, name=name) for fig_id, name in names.items()]
    catalog = CatalogRecords(sets=sets, minifigs=minifigs, external_ids=external_ids)
    store_catalog(session, catalog, allow_drop=True)


def store_details(session, set_number="1000", **fields):
    return store_set_details(session, [SetDetailsRecord(set_number=set_number, **fields)])


def store_new_prices(session, prices_by_day_offset, ref_id="1000", **fields):
    observations = [
        build_observation(day_offset, price, ref_id=ref_id, **fields)
        for day_offset, price in prices_by_day_offset.items()
    ]
    return store_price_observations(session, observations)


def load_set(session, set_number):
    return load_sets(session, TODAY).filter(set_number=set_number).row(0, named=True)


def load_minifig(session, fig_id):
    minifigs = load_minifigs(session, load_sets(session, TODAY))
    return minifigs.filter(fig_id=fig_id).row(0, named=True)
