"""Reads one series of the blind-box table of github.com/le0pard/lego-scanner."""

import codecs
from typing import Annotated

from pydantic import AfterValidator, Field, ValidationError

from studbook.catalog.records import BagCodeRecord
from studbook.schemas import ApiModel
from studbook.sources.files.errors import MalformedFileError
from studbook.sources.files.values import normalize_whitespace

_Name = Annotated[str, AfterValidator(normalize_whitespace), Field(min_length=1)]


class _Identifier(ApiModel):
    code: str = Field(pattern=r"^[0-9]{7}$", coerce_numbers_to_str=True)


class _Figure(ApiModel):
    name: _Name
    identifiers: list[_Identifier]


class _Series(ApiModel):
    display_name: _Name
    release_year: int | None = None
    minifigures: list[_Figure]


def parse_bag_codes(content: bytes, file_name: str) -> list[BagCodeRecord]:
    try:
        series = _Series.model_validate_json(content.removeprefix(codecs.BOM_UTF8))
    except ValidationError as error:
        detail = error.errors()[0]
        location = ".".join(map(str, detail["loc"])) or "top level"
        raise MalformedFileError(f"{file_name}, {location}: {detail['msg']}.") from None
    return [
        BagCodeRecord(
            code=identifier.code,
            series=series.display_name,
            name=figure.name,
            release_year=series.release_year,
        )
        for figure in series.minifigures
        for identifier in figure.identifiers
    ]
