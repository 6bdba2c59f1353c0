import gzip

import httpx
import pytest

from studbook.service_client import RateLimitError, RequestRejectedError, ServiceUnavailableError
from studbook.sources.files.errors import MalformedFileError
from studbook.sources.rebrickable import RebrickableSource
from tests.sources.downloads import REBRICKABLE_FILES, serve_rebrickable_file
from tests.sources.responses import HTML_PAGE, skip_sleep

TRUNCATED_SETS = gzip.compress(REBRICKABLE_FILES["sets"])[:-10]


def fetch_catalog(**responses_by_name):
    def handle_request(request):
        for name, response in responses_by_name.items():
            if request.url.path.endswith(f"/{name}.csv.gz"):
                return response
        return serve_rebrickable_file(request)

    http_client = httpx.Client(transport=httpx.MockTransport(handle_request))
    return RebrickableSource(http_client, skip_sleep).fetch_catalog()


def test_downloads_form_a_catalog():
    [record] = fetch_catalog().sets

    assert (record.set_number, record.minifig_quantities) == ("75192", {"fig-000001": 2})


@pytest.mark.parametrize("status", [403, 404, 503])
def test_catalog_loads_without_the_mappings_file(status):
    catalog = fetch_catalog(set_mappings=httpx.Response(status))

    assert (len(catalog.sets), len(catalog.external_ids)) == (1, 0)


@pytest.mark.parametrize(
    ("name", "response", "expected_error"),
    [
        ("sets", httpx.Response(404), RequestRejectedError),
        ("sets", httpx.Response(429), RateLimitError),
        ("sets", httpx.Response(200, html=HTML_PAGE), MalformedFileError),
        ("sets", httpx.Response(200, content=TRUNCATED_SETS), MalformedFileError),
        ("minifigs", httpx.Response(503), ServiceUnavailableError),
    ],
)
def test_failed_download_gives_no_partial_catalog(name, response, expected_error):
    with pytest.raises(expected_error):
        fetch_catalog(**{name: response})
