import datetime
from dataclasses import dataclass

import polars as pl
from sqlalchemy.orm import Session

from studbook.catalog.frames import load_bag_codes, load_minifigs, load_sets
from studbook.catalog.schemas import ItemKind
from studbook.prices.frames import ID_COLUMNS, load_fx_rates
from studbook.prices.outliers import mark_set_aside_prices
from studbook.prices.series import build_price_series
from studbook.prices.snapshots import build_snapshots
from studbook.prices.thinning import load_thinned_observations
from studbook.sync.models import CatalogVersionRow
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


def load_publication_inputs(session: Session, version: CatalogVersionRow) -> PublicationInputs:
    today = version.published_at.date()
    # Thinning by `today` would change old prices, and so resend their histories, every day.
    revalued_on = version.revalued_at.date()
    set_observations, set_snapshots = _load_prices(session, ItemKind.SET, revalued_on)
    minifig_observations, minifig_snapshots = _load_prices(session, ItemKind.MINIFIG, revalued_on)
    sets = load_sets(session, today)
    return PublicationInputs(
        sets=sets,
        minifigs=load_minifigs(session, sets),
        bag_codes=load_bag_codes(session),
        set_observations=set_observations,
        set_series=build_price_series(set_observations, today),
        minifig_series=build_price_series(minifig_observations, today, "fig_id"),
        snapshots=pl.concat([set_snapshots, minifig_snapshots]),
        fx_rates=load_fx_rates(session),
        published_rows=load_published_rows(session),
    )


def _load_prices(
    session: Session, kind: ItemKind, today: datetime.date
) -> tuple[pl.DataFrame, pl.DataFrame]:
    """Returns the sold observations with their set-aside marks, and the snapshots."""
    observations = load_thinned_observations(session, kind, today)
    sold_observations = mark_set_aside_prices(observations.remove("is_asking"), ID_COLUMNS[kind])
    snapshots = build_snapshots(kind, sold_observations, observations.filter("is_asking"))
    return sold_observations, snapshots
