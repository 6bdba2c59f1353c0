"""Shapes the catalog and its valuations into the sections of a catalog page.

An estimate can lose its basis on any day. Its rows then stay, with null prices, because a dropped
row makes every client download the whole catalog.
"""

import datetime

import polars as pl

from studbook.catalog.bag_matching import match_bag_codes
from studbook.catalog.schemas import BagCode, CatalogSet, Currency, ItemKind, Minifig
from studbook.prices.changes import align_changes_with_published
from studbook.prices.current import (
    CURRENT_PRICE_COLUMNS,
    compute_market_prices,
    fill_estimated_prices,
    inherit_collectible_prices,
)
from studbook.prices.history import build_price_histories
from studbook.prices.schemas import (
    Forecast,
    FxRate,
    MinifigPrice,
    PriceBasis,
    PriceHistory,
    PriceSnapshot,
    PriceSource,
    ScoreFactors,
    Valuation,
)
from studbook.sync.fingerprints import compute_history_fingerprints, compute_valuation_fingerprints
from studbook.sync.inputs import PublicationInputs
from studbook.sync.models import CatalogVersionRow
from studbook.sync.rows import Section, SectionName
from studbook.valuation.service import value_sets

RETAIL_CURRENCIES = (Currency.USD, Currency.GBP, Currency.EUR, Currency.CAD)


def build_sections(inputs: PublicationInputs, version: CatalogVersionRow) -> list[Section]:
    valued_sets = _value_sets(inputs, version)
    bag_codes = match_bag_codes(inputs.bag_codes, inputs.sets, inputs.minifigs)
    return [
        _build_set_section(inputs.sets, version.published_at),
        Section(SectionName.MINIFIGS, Minifig, inputs.minifigs, ["fig_id"]),
        Section(SectionName.BAG_CODES, BagCode, bag_codes, ["code"]),
        _build_valuation_section(valued_sets),
        _build_minifig_price_section(inputs, valued_sets, version.published_at.date()),
        _build_snapshot_section(inputs, valued_sets, version),
        _build_history_section(inputs.set_series, version),
        Section(SectionName.FX_RATES, FxRate, inputs.fx_rates, ["currency", "date"]),
    ]


def _value_sets(inputs: PublicationInputs, version: CatalogVersionRow) -> pl.DataFrame:
    """Returns the sets with their current prices, model outputs and `fingerprint`."""
    series, today = inputs.set_series, version.published_at.date()
    valuations = value_sets(inputs.sets, series, inputs.set_observations, today)
    market_prices = align_changes_with_published(
        compute_market_prices(series, "set_number"),
        inputs.published_rows.filter(section=SectionName.VALUATIONS.value),
        "set_number",
        today,
    )
    priced_sets = inputs.sets.join(market_prices, on="set_number", how="left").join(
        valuations, on="set_number"
    )
    fingerprints = compute_valuation_fingerprints(priced_sets, series, version.revalued_at)
    return fill_estimated_prices(priced_sets.join(fingerprints, on="set_number"))


def _build_set_section(sets: pl.DataFrame, published_at: datetime.datetime) -> Section:
    retail_columns = {
        f"retail_{currency.lower()}": currency.value for currency in RETAIL_CURRENCIES
    }
    retail_prices = [
        {currency: price for currency, price in row.items() if price}
        for row in sets.select(retail_columns.keys()).rename(retail_columns).iter_rows(named=True)
    ]
    rows = sets.with_columns(
        retail_prices=pl.Series(retail_prices, dtype=pl.Object), updated_at=published_at
    )
    input_columns = [name for name in CatalogSet.model_fields if name in sets.columns]
    return Section(
        SectionName.SETS, CatalogSet, rows, ["set_number"], [*input_columns, *retail_columns]
    )


def _build_valuation_section(valued_sets: pl.DataFrame) -> Section:
    rows = valued_sets.with_columns(
        factors=pl.struct(
            pl.col(f"{name}_factor").alias(name) for name in ScoreFactors.model_fields
        ),
        forecast=pl.struct(*Forecast.model_fields),
    )
    return Section(SectionName.VALUATIONS, Valuation, rows, ["set_number"], ["fingerprint"])


def _build_minifig_price_section(
    inputs: PublicationInputs, valued_sets: pl.DataFrame, today: datetime.date
) -> Section:
    published_rows = inputs.published_rows.filter(section=SectionName.MINIFIG_PRICES.value)
    own_prices = align_changes_with_published(
        compute_market_prices(inputs.minifig_series, "fig_id"), published_rows, "fig_id", today
    ).with_columns(fingerprint=pl.struct(CURRENT_PRICE_COLUMNS).struct.json_encode())
    inherited_prices = inherit_collectible_prices(valued_sets).select(own_prices.columns)
    null_prices = published_rows.select(fig_id="row_key")
    candidates = pl.concat([own_prices, inherited_prices, null_prices], how="diagonal")
    rows = candidates.unique("fig_id", keep="first")
    return Section(SectionName.MINIFIG_PRICES, MinifigPrice, rows, ["fig_id"], ["fingerprint"])


def _build_snapshot_section(
    inputs: PublicationInputs, valued_sets: pl.DataFrame, version: CatalogVersionRow
) -> Section:
    fields = list(PriceSnapshot.model_fields)
    market_rows = inputs.snapshots.select(
        *fields, fingerprint=pl.struct(fields).struct.json_encode()
    )
    # The model's price is only a second opinion on a traded set, so a weekly update is enough.
    is_traded = pl.all_horizontal(
        pl.col("new_price_basis", "used_price_basis") == PriceBasis.MARKET
    )
    weekly_fingerprint = pl.lit(version.revalued_at.isoformat())
    row_key = f"{ItemKind.SET}:" + pl.col("set_number") + f":{PriceSource.MODEL}"
    was_published = row_key.is_in(inputs.published_rows["row_key"].implode())
    has_estimate = pl.col("model_new_price").is_not_null()
    model_rows = valued_sets.filter(has_estimate | was_published).with_columns(
        kind=pl.lit(ItemKind.SET.value),
        ref_id="set_number",
        source=pl.lit(PriceSource.MODEL.value),
        date=version.published_at.date(),
        is_asking=False,
        new_price="model_new_price",
        used_price="model_used_price",
        is_new_price_set_aside=False,
        is_used_price_set_aside=False,
        sold_count=pl.lit(None, pl.Int64),
        fingerprint=pl.when(is_traded).then(weekly_fingerprint).otherwise("fingerprint"),
    )
    rows = pl.concat([market_rows, model_rows.select(market_rows.columns)])
    return Section(
        SectionName.PRICES, PriceSnapshot, rows, ["kind", "ref_id", "source"], ["fingerprint"]
    )


def _build_history_section(series: pl.DataFrame, version: CatalogVersionRow) -> Section:
    rows = build_price_histories(series, version.published_at.date()).join(
        compute_history_fingerprints(series, version.revalued_at), on="set_number"
    )
    return Section(SectionName.PRICE_HISTORIES, PriceHistory, rows, ["set_number"], ["fingerprint"])
