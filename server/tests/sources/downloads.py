"""Minimal Rebrickable and ECB downloads."""

import gzip
import io
import zipfile

import httpx

from tests.sources.files.rebrickable_files import build_rebrickable_files

REBRICKABLE_FILES = build_rebrickable_files(
    sets=["75192-1,Falcon,2017,1,7541,"],
    inventories=["7,1,75192-1"],
    inventory_minifigs=["7,fig-000001,2"],
    set_mappings=["fig-000001,BL,sw0001"],
)
ECB_HISTORY = "Date,USD,GBP,ILS,\n2026-12-15,1.25,1.0,N/A,\n"


def serve_rebrickable_file(request):
    name = request.url.path.removeprefix("/media/downloads/").removesuffix(".csv.gz")
    return httpx.Response(200, content=gzip.compress(REBRICKABLE_FILES[name]))


def create_zip(content):
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr("eurofxref-hist.csv", content)
    return buffer.getvalue()


def build_ecb_download():
    return httpx.Response(200, content=create_zip(ECB_HISTORY))
