"""The catalog from Rebrickable's daily downloads."""

import logging
import time

import httpx

from studbook.catalog.records import CatalogRecords
from studbook.service_client import ServiceClient, ServiceError, Sleep
from studbook.sources.credits import REBRICKABLE_CREDIT
from studbook.sources.files.rebrickable import (
    OPTIONAL_FILE_NAMES,
    REQUIRED_FILE_NAMES,
    parse_rebrickable_catalog,
)

logger = logging.getLogger(__name__)

DOWNLOADS_URL = "https://cdn.rebrickable.com/media/downloads"


class RebrickableSource:
    credit = REBRICKABLE_CREDIT

    def __init__(self, http_client: httpx.Client, sleep: Sleep = time.sleep) -> None:
        self._client = ServiceClient(self.credit.name, http_client, sleep)

    def fetch_catalog(self) -> CatalogRecords:
        files = {name: self._download_file(name) for name in REQUIRED_FILE_NAMES}
        for name in OPTIONAL_FILE_NAMES:
            try:
                files[name] = self._download_file(name)
            except ServiceError as error:
                logger.warning("Skipped the optional %s file: %s", name, error)
        return parse_rebrickable_catalog(files)

    def _download_file(self, name: str) -> bytes:
        url = f"{DOWNLOADS_URL}/{name}.csv.gz"
        return self._client.send_request("GET", url, follow_redirects=True).content
