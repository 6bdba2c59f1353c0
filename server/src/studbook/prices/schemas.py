import datetime
from enum import StrEnum

from pydantic import Field

from studbook.catalog.schemas import Currency, ItemKind
from studbook.schemas import ApiModel, JsonDecimal


class PriceSource(StrEnum):
    """`marketA` is BrickLink, `marketB` Brick Owl, `auctions` eBay and `model` our own."""

    MARKET_A = "marketA"
    MARKET_B = "marketB"
    AUCTIONS = "auctions"
    MODEL = "model"


class PriceBasis(StrEnum):
    """`market` comes from sales; `retail` (still on sale) and `model` are estimates."""

    MARKET = "market"
    RETAIL = "retail"
    MODEL = "model"


class Tier(StrEnum):
    A = "A"
    B = "B"
    C = "C"
    D = "D"


class CurrentPrices(ApiModel):
    """An item's current prices in USD. Only a `market` price has a date and a source."""

    new_price: JsonDecimal | None
    new_price_basis: PriceBasis | None
    new_price_date: datetime.date | None
    new_price_source: PriceSource | None
    used_price: JsonDecimal | None
    used_price_basis: PriceBasis | None
    used_price_date: datetime.date | None
    used_price_source: PriceSource | None
    changed_on: datetime.date | None = Field(
        description="The UTC date of the latest change between two market prices of one source."
    )
    previous_new_price: JsonDecimal | None = Field(
        description="Null unless the new price changed on `changedOn`."
    )
    previous_used_price: JsonDecimal | None = Field(
        description="Null unless the used price changed on `changedOn`."
    )


class MinifigPrice(CurrentPrices):
    fig_id: str


class ScoreFactor(StrEnum):
    RETIREMENT = "retirement"
    GROWTH = "growth"
    DEMAND = "demand"
    SUPPLY = "supply"
    THEME = "theme"
    PIECE_VALUE = "pieceValue"


class ScoreFactors(ApiModel):
    """Each from 0 to 100; higher favours buying. A factor in `unknownFactors` is 50."""

    retirement: int
    growth: int
    demand: int
    supply: int
    theme: int
    piece_value: int


class Forecast(ApiModel):
    """Parameters of the new-price forecast. Each ratio is an 80% band edge over the mid value."""

    growth: float = Field(description="Expected change over 12 months; 0.05 is +5%.")
    used_growth: float = Field(description="The same for the used price.")
    low_ratios: list[float] = Field(description="The lower edge after 1 to 12 months.")
    high_ratios: list[float] = Field(description="The upper edge after 1 to 12 months.")
    low_ratio12: float
    high_ratio12: float
    low_ratio24: float
    high_ratio24: float


class Valuation(CurrentPrices):
    set_number: str
    brick_score: int
    factors: ScoreFactors
    unknown_factors: list[ScoreFactor] = Field(description="The factors without data.")
    confidence: int
    trend90: float | None = Field(description="Percent change of the new price over 90 days.")
    volatility: float | None = Field(description="Annualised, in percent.")
    tier: Tier
    forecast: Forecast
    prediction24: JsonDecimal | None = Field(description="New price in 24 months, in USD.")
    used_prediction24: JsonDecimal | None
    comparables: list[str]


class PriceSnapshot(ApiModel):
    """The latest USD prices of one item at one source."""

    kind: ItemKind
    ref_id: str = Field(description="A `setNumber` or a `figId`.")
    source: PriceSource
    date: datetime.date
    is_asking: bool = Field(description="Asking prices never enter a value.")
    new_price: JsonDecimal | None
    used_price: JsonDecimal | None
    is_new_price_set_aside: bool = Field(
        description="Other prices contradict `newPrice`, so it enters no value."
    )
    is_used_price_set_aside: bool
    sold_count: int | None


class PriceHistory(ApiModel):
    """A set's market prices in USD as parallel arrays, oldest first."""

    set_number: str
    start_date: datetime.date
    day_steps: list[int] = Field(description="Days since the previous point; the first is 0.")
    new_prices: list[JsonDecimal | None]
    used_prices: list[JsonDecimal | None]


class FxRate(ApiModel):
    currency: Currency
    date: datetime.date
    per_usd: JsonDecimal = Field(description="Rounded to six decimal places.")
