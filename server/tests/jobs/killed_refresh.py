"""A program that runs the job on the database URL in its argument, and dies at the 150th set."""

import signal
import sys

from studbook.database import create_database_engine
from studbook.jobs.refresh import run_refresh
from studbook.sources.protocols import Sources
from tests.jobs.fakes import NOW, FakeMarket


class KillingMarket(FakeMarket):
    def fetch_quotes(self, item, context):
        quotes = super().fetch_quotes(item, context)
        if len(self.requested_ids) == 150:
            signal.raise_signal(signal.SIGKILL)
        return quotes


if __name__ == "__main__":
    run_refresh(create_database_engine(sys.argv[1]), Sources(markets=[KillingMarket()]), NOW)
