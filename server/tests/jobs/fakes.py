import datetime
from decimal import Decimal

from studbook.credits.schemas import SourceCredit
from studbook.prices.schemas import PriceSource
from studbook.sources.market import MarketQuote
from tests.factories import build_set, store_sets
from tests.sources.responses import TODAY

NOW = datetime.datetime.combine(TODAY, datetime.time(3), datetime.UTC)


class FakeMarket:
    """Quotes $100 for one call. `results` replaces an item's quotes, or gives an error to raise."""

    is_asking = False

    def __init__(self, results=None, daily_call_limit=1000, source=PriceSource.MARKET_A):
        self.source = source
        self.credit = SourceCredit(name=source.value, notice="Notice", url=None, is_simulated=True)
        self.daily_call_limit = daily_call_limit
        self.requested_ids = []
        self.counted_ids = []
        self._results = results or {}

    def supports_item(self, item):
        return True

    def fetch_quotes(self, item, context):
        context.record_call()
        self.requested_ids.append(item.ref_id)
        result = self._results.get(item.ref_id, [MarketQuote(context.today, Decimal(100), None)])
        if isinstance(result, BaseException):
            raise result
        return result

    def fetch_listed_count(self, item, context):
        context.record_call()
        self.counted_ids.append(item.ref_id)
        return 40


def store_numbered_sets(session, set_count):
    """Store sets of equal priority, which the job requests in order: 1001, 1002 and so on."""
    set_numbers = [str(1001 + index) for index in range(set_count)]
    store_sets(session, *map(build_set, set_numbers))
    return set_numbers
