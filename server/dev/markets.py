"""Stand-ins for the three markets, which the real daily job queries."""

import datetime
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, field
from decimal import Decimal

from dev.simulation import (
    HISTORY_DAYS,
    TradedItem,
    draw_constant,
    simulate_fluctuation,
    simulate_new_price,
    simulate_used_ratio,
)
from studbook.catalog.schemas import ItemKind
from studbook.credits.schemas import SourceCredit
from studbook.prices.money import round_to_cents
from studbook.prices.records import PriceObservation
from studbook.prices.schemas import PriceSource
from studbook.sources.market import FetchContext, MarketItem, MarketQuote, convert_quote

SIMULATION_CREDIT = SourceCredit(
    name="Simulated prices",
    notice="This is a sample catalogue. Its prices, exchange rates and recent dates are made up.",
    url=None,
    is_simulated=True,
)
WEEKS_PER_HALF_YEAR = 26
DAILY_HISTORY_DAYS = 14
THIN_TRADE_INTERVAL_DAYS = 420


@dataclass
class SimulatedMarket:
    source: PriceSource
    items: Mapping[str, TradedItem]
    history_days: int
    price_ratio: float = 1
    is_asking: bool = False
    credit: SourceCredit = field(default_factory=SIMULATION_CREDIT.model_copy)
    # No call is ever recorded, so the job prices every item.
    daily_call_limit: int = 1

    def supports_item(self, item: MarketItem) -> bool:
        return item.ref_id in self.items

    def fetch_quotes(self, item: MarketItem, context: FetchContext) -> list[MarketQuote]:
        return self._simulate_history(self.items[item.ref_id], context.today)

    def fetch_listed_count(self, item: MarketItem, context: FetchContext) -> None:
        """Each quote already carries its `listed_count`."""

    def list_missed_observations(
        self, last_run_date: datetime.date, today: datetime.date
    ) -> list[PriceObservation]:
        """Returns what the job would have stored had it run on the days between the two dates."""
        return [
            convert_quote(self, item.kind, item.ref_id, quote)
            for item in self.items.values()
            for quote in self._simulate_history(item, today)
            if last_run_date < quote.date < today
        ]

    def _simulate_history(self, item: TradedItem, today: datetime.date) -> list[MarketQuote]:
        history_days = self.history_days
        if item.kind is ItemKind.MINIFIG:
            history_days = min(history_days, DAILY_HISTORY_DAYS)
        dates = _list_trade_dates(item, today, history_days)
        return [self._simulate_quote(item, date) for date in dates]

    def _simulate_quote(self, item: TradedItem, date: datetime.date) -> MarketQuote:
        seed = f"{item.ref_id} {self.source}"
        source_ratio = self.price_ratio + 0.4 * simulate_fluctuation(seed, date)
        new_price = simulate_new_price(item, date) * source_ratio
        sold_count = self._simulate_sold_count(item)
        return MarketQuote(
            date=date,
            new_price=round_to_cents(Decimal(new_price)),
            used_price=round_to_cents(Decimal(new_price * simulate_used_ratio(item, date))),
            sold_count=None if self.is_asking else sold_count,
            weekly_sale_count=None if self.is_asking else round(sold_count / WEEKS_PER_HALF_YEAR),
            listed_count=round(sold_count * draw_constant(f"{item.ref_id} listed", 0.5, 4)),
        )

    def _simulate_sold_count(self, item: TradedItem) -> int:
        if item.is_thinly_traded:
            return 1
        market_share = 1 if self.source is PriceSource.MARKET_A else 0.2
        return round(market_share * draw_constant(f"{item.ref_id} sold", 15, 140))


def create_simulated_markets(items: Sequence[TradedItem]) -> list[SimulatedMarket]:
    all_items = {item.ref_id: item for item in items}
    liquid_items = {item.ref_id: item for item in items if not item.is_thinly_traded}
    return [
        SimulatedMarket(PriceSource.MARKET_A, all_items, history_days=HISTORY_DAYS),
        SimulatedMarket(PriceSource.MARKET_B, liquid_items, history_days=180, price_ratio=1.01),
        SimulatedMarket(
            PriceSource.AUCTIONS, liquid_items, history_days=0, price_ratio=1.13, is_asking=True
        ),
    ]


def _list_trade_dates(
    item: TradedItem, today: datetime.date, history_days: int
) -> list[datetime.date]:
    first_age = min(history_days, (today - item.launch_date).days)
    return [
        today - datetime.timedelta(days=age)
        for age in range(first_age, -1, -1)
        if (today.toordinal() - age) % _get_interval_days(item, age) == 0
    ]


def _get_interval_days(item: TradedItem, age_days: int) -> int:
    if item.is_thinly_traded:
        return round(THIN_TRADE_INTERVAL_DAYS * draw_constant(item.ref_id, 0.5, 2))
    if age_days <= DAILY_HISTORY_DAYS:
        return 1
    return 7 if age_days <= 365 else 28
