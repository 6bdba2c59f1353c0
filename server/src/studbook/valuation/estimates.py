"""The model's own price of each set, from its attributes and the prices of similar sets."""

import polars as pl
from sklearn.model_selection import KFold
from sklearn.preprocessing import TargetEncoder

from studbook.catalog.schemas import SetCategory, SetStatus
from studbook.valuation.features import compute_wishlist_ratio
from studbook.valuation.regression import BoostingParameters, fit_regressor
from studbook.valuation.retirement import (
    NEW_TO_RETAIL_CURVE,
    USED_TO_NEW_CURVE,
    interpolate_curve,
)

MIN_TRADED_SETS = 300
# An unknown retail price in USD is taken as a base price plus a price per piece.
RETAIL_BASE_PRICE = 4.0
RETAIL_PRICE_PER_PIECE = 0.1
# The share of one condition's log distance from its estimate that the other condition repeats.
CROSS_CONDITION_WEIGHT = 0.7
# An estimate keeps the used price within these shares of the new price.
MIN_USED_TO_NEW_RATIO = 0.15
MAX_USED_TO_NEW_RATIO = 0.9
# A set with more wishlists per owner than this is priced by its rarity.
RARE_WISHLIST_RATIO = 2.5
# For this many years after release, a retail price is a basis even for a set in high demand.
RETAIL_BASIS_YEARS = 3
# A set with fewer pieces per minifigure holds nothing else, so its size says nothing of its price.
MAX_PIECES_PER_MINIFIG = 10
MIN_PRICE = 0.01

ESTIMATE_PARAMETERS = BoostingParameters(
    "squared_error", tree_count=120, learning_rate=0.1, leaf_count=31, min_leaf_rows=20
)
ATTRIBUTE_NAMES = ("year", "retirement_age", "pieces", "minifig_count", "retail_price")
GROUP_KEYS = {
    "category_mean": ("category",),
    "theme_mean": ("theme",),
    "subtheme_mean": ("theme", "subtheme"),
    "subtheme_year_mean": ("theme", "subtheme", "year"),
}


def add_estimates(snapshot: pl.DataFrame) -> pl.DataFrame:
    """Adds `model_new_price`, `model_used_price`, and the current `base_price`, `used_base_price`.

    `is_estimated` marks a `base_price` that is neither a market price nor a retail price.
    """
    curve_new_prices, curve_used_prices = estimate_from_curves(snapshot)
    new_estimate = pl.lit(_refine_estimates(snapshot, curve_new_prices, "new_price"))
    used_estimate = pl.lit(_refine_estimates(snapshot, curve_used_prices, "used_price"))
    new_price, used_price = pl.col("new_price"), pl.col("used_price")
    new_correction = (used_price / used_estimate).fill_null(1) ** CROSS_CONDITION_WEIGHT
    used_correction = (new_price / new_estimate).fill_null(1) ** CROSS_CONDITION_WEIGHT
    on_sale_price = pl.when(pl.col("status") != SetStatus.RETIRED.value, new_price.is_null()).then(
        "retail_price"
    )
    corrected_new_price = (new_estimate * new_correction).clip(
        used_price, used_price / MIN_USED_TO_NEW_RATIO
    )
    current_new_price = pl.coalesce(new_price, on_sale_price, corrected_new_price)
    model_used_price = (used_estimate * used_correction).clip(
        MIN_USED_TO_NEW_RATIO * current_new_price, MAX_USED_TO_NEW_RATIO * current_new_price
    )
    model_new_price = pl.coalesce(
        on_sale_price,
        pl.max_horizontal(corrected_new_price, model_used_price / MAX_USED_TO_NEW_RATIO),
    )
    return snapshot.with_columns(
        model_new_price=pl.when(_has_basis()).then(round_price(model_new_price)),
        model_used_price=pl.when(_has_basis()).then(round_price(model_used_price)),
        is_estimated=new_price.is_null() & on_sale_price.is_null(),
    ).with_columns(
        base_price=pl.coalesce(new_price, "model_new_price"),
        used_base_price=pl.coalesce(used_price, "model_used_price"),
    )


def round_price(price: pl.Expr) -> pl.Expr:
    return price.round(2).clip(lower_bound=MIN_PRICE)


def estimate_retail_price() -> pl.Expr:
    assumed_price = RETAIL_BASE_PRICE + RETAIL_PRICE_PER_PIECE * pl.col("pieces").fill_null(0)
    return pl.col("retail_price").fill_null(assumed_price)


def estimate_piece_count() -> pl.Expr:
    """A new set is often listed with a retail price before it has a piece count."""
    assumed_count = (estimate_retail_price() - RETAIL_BASE_PRICE) / RETAIL_PRICE_PER_PIECE
    return pl.coalesce("pieces", assumed_count.clip(lower_bound=0))


def estimate_from_curves(snapshot: pl.DataFrame) -> tuple[pl.Series, pl.Series]:
    """Returns new and used prices from the retail price and the retirement age alone."""
    retail_prices = snapshot.select(estimate_retail_price()).to_series()
    new_prices = retail_prices * interpolate_curve(NEW_TO_RETAIL_CURVE, snapshot["retirement_age"])
    return new_prices, new_prices * interpolate_curve(USED_TO_NEW_CURVE, snapshot["retirement_age"])


def _has_basis() -> pl.Expr:
    """Whether a sale, or attributes that are known to explain prices, support an estimate."""
    has_retail_price = pl.col("retail_price").is_not_null()
    is_in_high_demand = compute_wishlist_ratio() > RARE_WISHLIST_RATIO
    # Only collector counts tell a common giveaway minifigure from a rare one.
    is_uncounted_giveaway = pl.all_horizontal(
        pl.col("category") == SetCategory.SET.value,
        pl.col("pieces") < MAX_PIECES_PER_MINIFIG * pl.col("minifig_count"),
        pl.col("retail_price", "owner_count").is_null(),
    )
    may_be_rare = (is_in_high_demand | is_uncounted_giveaway).fill_null(False)
    return pl.any_horizontal(
        pl.col("new_price", "used_price").is_not_null(),
        has_retail_price & (pl.col("status") != SetStatus.RETIRED.value),
        has_retail_price & (pl.col("release_age") < RETAIL_BASIS_YEARS),
        ~may_be_rare & (has_retail_price | pl.col("pieces").is_not_null()),
    )


def _refine_estimates(
    snapshot: pl.DataFrame, curve_prices: pl.Series, price_column: str
) -> pl.Series:
    """Learns how far market prices lie from `curve_prices`, if enough sets were traded."""
    rows = snapshot.select(
        *ATTRIBUTE_NAMES,
        *(
            pl.concat_str(keys, separator="/", ignore_nulls=True).alias(name)
            for name, keys in GROUP_KEYS.items()
        ),
        target=(pl.col(price_column) / curve_prices).log(),
    )
    traded_rows = rows.drop_nulls("target")
    if traded_rows.height < MIN_TRADED_SETS:
        return curve_prices

    group_names, targets = list(GROUP_KEYS), traded_rows["target"]
    encoder = TargetEncoder(target_type="continuous", cv=KFold(10, shuffle=True, random_state=0))
    encoder.set_output(transform="polars")
    # fit_transform is cross-fitted: no row's group means contain its own target.
    traded_rows = traded_rows.with_columns(encoder.fit_transform(traded_rows[group_names], targets))
    feature_names = [*ATTRIBUTE_NAMES, *group_names]
    regressor = fit_regressor(traded_rows, feature_names, ESTIMATE_PARAMETERS, targets)
    log_ratios = regressor.predict(rows.with_columns(encoder.transform(rows[group_names])))
    return curve_prices * log_ratios.exp()
