"""Exchange rates from the euro reference rates of the European Central Bank."""

import time

import httpx

from studbook.prices.records import FxRateRecord
from studbook.service_client import ServiceClient, Sleep
from studbook.sources.credits import ECB_CREDIT
from studbook.sources.files.ecb import parse_ecb_rates

# The full history, since a purchase converts at the rate of its own date.
HISTORY_URL = "https://www.ecb.europa.eu/stats/eurofxref/eurofxref-hist.zip"


class EcbSource:
    credit = ECB_CREDIT

    def __init__(self, http_client: httpx.Client, sleep: Sleep = time.sleep) -> None:
        self._client = ServiceClient(self.credit.name, http_client, sleep)

    def fetch_rates(self) -> list[FxRateRecord]:
        response = self._client.send_request("GET", HISTORY_URL, follow_redirects=True)
        return parse_ecb_rates(response.content)
