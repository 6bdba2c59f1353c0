from decimal import Decimal

import httpx
import pytest

from studbook.service_client import RateLimitError, ServiceUnavailableError
from studbook.sources.ecb import EcbSource
from studbook.sources.files.errors import MalformedFileError
from tests.sources.downloads import build_ecb_download
from tests.sources.responses import HTML_PAGE, MockService, skip_sleep


def fetch_rates(*responses):
    return EcbSource(MockService(*responses).http_client, skip_sleep).fetch_rates()


def test_download_gives_rates_per_usd():
    rates = {rate.currency: rate.per_usd for rate in fetch_rates(build_ecb_download())}

    assert rates == {"GBP": Decimal("0.8"), "EUR": Decimal("0.8")}


def test_redirect_is_followed():
    redirect = httpx.Response(302, headers={"Location": "/moved.zip"})

    assert len(fetch_rates(redirect, build_ecb_download())) == 2


@pytest.mark.parametrize(
    ("response", "expected_error"),
    [
        (httpx.Response(200, html=HTML_PAGE), MalformedFileError),
        (httpx.Response(429), RateLimitError),
        (httpx.ReadTimeout("timeout"), ServiceUnavailableError),
    ],
)
def test_failure_raises_its_error(response, expected_error):
    with pytest.raises(expected_error):
        fetch_rates(response)
