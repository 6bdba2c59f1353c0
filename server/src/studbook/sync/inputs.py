from dataclasses import dataclass

import polars as pl
from sqlalchemy.orm import Session

from studbook.catalog.frames import load_bag_codes, load_minifigs, load_sets
from studbook.catalog.schemas import ItemKind
from studbook.prices.frames import (
    ID_COLUMNS,
    load_fx_rates,
    load_latest_snapshots,
    load_thinned_observations,
)
from studbook.prices.outliers import SET_ASIDE_COLUMNS, mark_set_aside_prices
from studbook.prices.series import build_price_series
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
    set_observations = mark_set_aside_prices(
        load_thinned_observations(session, ItemKind.SET, revalued_on)
    )
    minifig_observations = mark_set_aside_prices(
        load_thinned_observations(session, ItemKind.MINIFIG, revalued_on), "fig_id"
    )
    observations = {ItemKind.SET: set_observations, ItemKind.MINIFIG: minifig_observations}
    sets = load_sets(session, today)
    return PublicationInputs(
        sets=sets,
        minifigs=load_minifigs(session, sets),
        bag_codes=load_bag_codes(session),
        set_observations=set_observations,
        set_series=build_price_series(set_observations, today),
        minifig_series=build_price_series(minifig_observations, today, "fig_id"),
        snapshots=_mark_snapshots(load_latest_snapshots(session), observations),
        fx_rates=load_fx_rates(session),
        published_rows=load_published_rows(session),
    )


def _mark_snapshots(
    snapshots: pl.DataFrame, observations_by_kind: dict[ItemKind, pl.DataFrame]
) -> pl.DataFrame:
    """Adds the SET_ASIDE_COLUMNS of each snapshot's observation."""
    marks = pl.concat(
        observations.filter(pl.any_horizontal(SET_ASIDE_COLUMNS)).select(
            "source",
            "date",
            *SET_ASIDE_COLUMNS,
            kind=pl.lit(kind.value),
            ref_id=ID_COLUMNS[kind],
            is_asking=False,
        )
        for kind, observations in observations_by_kind.items()
    )
    key_columns = ["kind", "ref_id", "source", "is_asking", "date"]
    return snapshots.join(marks, on=key_columns, how="left").with_columns(
        pl.col(SET_ASIDE_COLUMNS).fill_null(False)
    )
