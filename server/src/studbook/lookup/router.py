from typing import Annotated

from fastapi import APIRouter, HTTPException, Path, status

from studbook.catalog.identifiers import (
    BAG_CODE_LENGTH,
    BAG_TEXT_PATTERN,
    BARCODE_PATTERN,
    normalize_barcode,
)
from studbook.database import RequestEngine, begin_session
from studbook.lookup.schemas import BagMatch, BarcodeMatch
from studbook.lookup.service import find_bag_match, find_barcode_match

router = APIRouter(
    prefix="/catalog", tags=["catalog"], responses={404: {"description": "The code is unknown."}}
)


@router.get("/barcode/{code}")
def get_barcode_match(
    engine: RequestEngine,
    code: Annotated[str, Path(pattern=BARCODE_PATTERN, description="An EAN or UPC-A.")],
) -> BarcodeMatch:
    barcode = normalize_barcode(code)
    with begin_session(engine) as session:
        match = find_barcode_match(session, barcode) if barcode else None
    if match is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "No set has this barcode.")
    return match


@router.get("/bag/{code}")
def get_bag_match(
    engine: RequestEngine,
    code: Annotated[
        str,
        Path(pattern=BAG_TEXT_PATTERN, description="A Data Matrix, or its first seven digits."),
    ],
) -> BagMatch:
    with begin_session(engine) as session:
        match = find_bag_match(session, code[:BAG_CODE_LENGTH])
    if match is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "No collectible has this bag code.")
    return match
