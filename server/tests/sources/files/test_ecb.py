import codecs

import pytest

from studbook.sources.files.ecb import parse_ecb_rates
from studbook.sources.files.errors import MalformedFileError
from tests.sources.downloads import create_zip

HISTORY_CSV = b"Date,USD,JPY,GBP,ILS,\n2025-06-13,1.2,170.5,0.85,N/A,\n"
DAILY_CSV = b"Date, USD, JPY, GBP, \n13 June 2025, 1.2, 170.5, 0.85, \n"
XML = b"""<Envelope xmlns="http://www.ecb.int/vocabulary/2002-08-01/eurofxref"><Cube>
<Cube time="2025-06-13"><Cube currency="USD" rate="1.2"/><Cube currency="GBP" rate="0.85"/></Cube>
</Cube></Envelope>"""


@pytest.mark.parametrize(
    "content",
    [HISTORY_CSV, DAILY_CSV, XML, codecs.BOM_UTF8 + XML, create_zip(HISTORY_CSV)],
    ids=["history", "daily", "xml", "xml-with-bom", "zip"],
)
def test_rates_per_euro_become_rates_per_dollar(content):
    rates = [
        (rate.currency, str(rate.date), str(rate.per_usd)) for rate in parse_ecb_rates(content)
    ]

    assert rates == [("GBP", "2025-06-13", "0.708333"), ("EUR", "2025-06-13", "0.833333")]


@pytest.mark.parametrize(
    "content",
    [b"<html><p>Sign in</p></html>", XML[:-20], create_zip(HISTORY_CSV)[:40], b"Date,USD\n"],
    ids=["html", "truncated-xml", "truncated-zip", "no-rows"],
)
def test_a_file_without_rates_is_rejected(content):
    with pytest.raises(MalformedFileError):
        parse_ecb_rates(content)
