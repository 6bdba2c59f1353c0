"""Minimal Rebrickable and ECB downloads."""

import gzip
import io
import zipfile

import httpx

REBRICKABLE_FILES = {
    "sets": "set_num,name,year,theme_id,num_parts,img_url\n75192-1,Falcon,2017,1,7541,\n",
    "themes": "id,name,parent_id\n1,Star Wars,\n",
    "minifigs": "fig_num,name,num_parts,img_url\nfig-000001,Pilot,4,\n",
    "inventories": "id,version,set_num\n7,1,75192-1\n",
    "inventory_minifigs": "inventory_id,fig_num,quantity\n7,fig-000001,2\n",
    "inventory_sets": "inventory_id,set_num,quantity\n",
    "set_mappings": "set_num,ext_system,ext_id\nfig-000001,BL,sw0001\n",
}
ECB_HISTORY = "Date,USD,GBP,ILS,\n2026-12-15,1.25,1.0,N/A,\n"


def serve_rebrickable_file(request):
    name = request.url.path.removeprefix("/media/downloads/").removesuffix(".csv.gz")
    return httpx.Response(200, content=gzip.compress(REBRICKABLE_FILES[name].encode()))


def build_ecb_download():
    buffer = io.BytesIO()
    with zipfile.ZipFile(buffer, "w") as archive:
        archive.writestr("eurofxref-hist.csv", ECB_HISTORY)
    return httpx.Response(200, content=buffer.getvalue())
