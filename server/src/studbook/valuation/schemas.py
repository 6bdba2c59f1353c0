"""Columns of the frames that `value_sets` takes and returns. Every price is in USD."""

import polars as pl

SETS_SCHEMA = pl.Schema(
    {
        "set_number": pl.String(),
        # `theme`, `subtheme`, `category` and `status` hold the values of `CatalogSet`.
        "theme": pl.String(),
        "subtheme": pl.String(),
        "category": pl.String(),
        "status": pl.String(),
        "year": pl.Int64(),
        "pieces": pl.Int64(),
        "minifig_count": pl.Int64(),
        "retail_price": pl.Float64(),
        "launch_date": pl.Date(),
        "exit_date": pl.Date(),
        "owner_count": pl.Int64(),
        "wishlist_count": pl.Int64(),
    }
)

# One row per set, sold-price source and date, outliers included. Asking prices are excluded.
OBSERVATIONS_SCHEMA = pl.Schema(
    {
        "set_number": pl.String(),
        "source": pl.String(),
        "date": pl.Date(),
        "new_price": pl.Float64(),
        "used_price": pl.Float64(),
        "sold_count": pl.Int64(),
        "listed_count": pl.Int64(),
        "weekly_sale_count": pl.Int64(),
    }
)

# Market prices: one row per set and date, from one source and without set-aside prices.
PRICE_SERIES_SCHEMA = pl.Schema(
    {
        "set_number": pl.String(),
        "date": pl.Date(),
        "new_price": pl.Float64(),
        "used_price": pl.Float64(),
    }
)

# Columns are named after the fields of `Valuation`, `ScoreFactors` and `Forecast`.
VALUATIONS_SCHEMA = pl.Schema(
    {
        "set_number": pl.String(),
        "model_new_price": pl.Float64(),
        "model_used_price": pl.Float64(),
        "brick_score": pl.Int64(),
        "retirement_factor": pl.Int64(),
        "growth_factor": pl.Int64(),
        "demand_factor": pl.Int64(),
        "supply_factor": pl.Int64(),
        "theme_factor": pl.Int64(),
        "piece_value_factor": pl.Int64(),
        "unknown_factors": pl.List(pl.String()),
        "confidence": pl.Int64(),
        "trend90": pl.Float64(),
        "volatility": pl.Float64(),
        "tier": pl.String(),
        "growth": pl.Float64(),
        "used_growth": pl.Float64(),
        "low_ratios": pl.List(pl.Float64()),
        "high_ratios": pl.List(pl.Float64()),
        "low_ratio12": pl.Float64(),
        "high_ratio12": pl.Float64(),
        "low_ratio24": pl.Float64(),
        "high_ratio24": pl.Float64(),
        "prediction24": pl.Float64(),
        "used_prediction24": pl.Float64(),
        "comparables": pl.List(pl.String()),
    }
)
