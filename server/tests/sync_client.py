"""Follows the sync protocol as the app does."""

ROW_KEYS = {
    "sets": lambda row: row["setNumber"],
    "minifigs": lambda row: row["figId"],
    "bagCodes": lambda row: row["code"],
    "valuations": lambda row: row["setNumber"],
    "minifigPrices": lambda row: row["figId"],
    "prices": lambda row: (row["refId"], row["source"]),
    "priceHistories": lambda row: row["setNumber"],
    "fxRates": lambda row: (row["currency"], row["date"]),
}


def fetch_pages(client, **parameters):
    pages = [client.get("/catalog", params=parameters).raise_for_status().json()]
    while cursor := pages[-1]["nextCursor"]:
        response = client.get("/catalog", params=parameters | {"cursor": cursor})
        pages.append(response.raise_for_status().json())
    return pages


def fetch_catalog(client, **parameters):
    """Returns the rows of each section by key."""
    pages = fetch_pages(client, **parameters)
    return {
        section: {get_key(row): row for page in pages for row in page[section]}
        for section, get_key in ROW_KEYS.items()
    }


def fetch_rows(client, section):
    return [row for page in fetch_pages(client) for row in page[section]]


class CachingClient:
    """Applies deltas to `rows`, and replaces them when `catalogId` differs."""

    def __init__(self, client):
        self._client = client
        self._catalog_id = None

    def sync_catalog(self):
        page = self._client.get("/catalog").raise_for_status().json()
        if page["catalogId"] == self._catalog_id:
            for section, rows in fetch_catalog(self._client, since=self._since).items():
                self.rows[section].update(rows)
        else:
            self.rows = fetch_catalog(self._client)
        self._catalog_id, self._since = page["catalogId"], page["publishedAt"]
        return self.rows
