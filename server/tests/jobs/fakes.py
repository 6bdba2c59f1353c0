import datetime
from decimal import Decimal

from studbook.catalog.records import CatalogRecords, SetRecord
from studbook.catalog.store import store_catalog
from studbook.prices.schemas import PriceSource
from studbook.sources.market import MarketQuote
from studbook.sync.schemas import SourceCredit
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


def build_set(set_number, **overrides):
    defaults = {"name": "Example", "theme": "City", "year": 2015, "pieces": 500}
    return SetRecord(set_number=set_number, **{**defaults, **overrides})


def store_numbered_sets(session, set_count):
    """Store sets of equal priority, which the job requests in order: 1001, 1002 and so on."""
    set_numbers = [str(1001 + index) for index in range(set_count)]
    store_catalog(session, CatalogRecords(sets=[build_set(number) for number in set_numbers]))
    return set_numbers


def download_rows(client, section):
    page = client.get("/catalog").json()
    rows = page[section]
    while page["nextCursor"]:
        page = client.get("/catalog", params={"cursor": page["nextCursor"]}).json()
        rows += page[section]
    return rows
