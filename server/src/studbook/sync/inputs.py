import datetime
from dataclasses import dataclass

import polars as pl
from sqlalchemy.orm import Session

from studbook.catalog.frames import load_bag_codes, load_minifigs, load_sets
from studbook.catalog.schemas import ItemKind
from studbook.prices.frames import load_fx_rates, load_latest_snapshots, load_sold_observations
from studbook.prices.series import build_price_series
from studbook.sync.rows import load_published_rows


@dataclass(frozen=True)
class PublicationInputs:
    sets: pl.DataFrame
    minifigs: pl.DataFrame
    bag_codes: pl.DataFrame
    set_observations: pl.DataFrame
    set_series: pl.DataFrame
    minifig_series: pl.DataFrame
    snapshots: pl.DataFrame
    fx_rates: pl.DataFrame
    published_rows: pl.DataFrame


def load_publication_inputs(session: Session, today: datetime.date) -> PublicationInputs:
    set_observations = load_sold_observations(session, ItemKind.SET)
    minifig_observations = load_sold_observations(session, ItemKind.MINIFIG)
    sets = load_sets(session, today)
    return PublicationInputs(
        sets=sets,
        minifigs=load_minifigs(session, sets),
        bag_codes=load_bag_codes(session),
        set_observations=set_observations,
        set_series=build_price_series(set_observations, "set_number"),
        minifig_series=build_price_series(minifig_observations, "fig_id"),
        snapshots=load_latest_snapshots(session),
        fx_rates=load_fx_rates(session),
        published_rows=load_published_rows(session),
    )
