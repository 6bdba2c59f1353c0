"""The rows that clients hold, and the detection of changes to them."""

import datetime
import hashlib
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum
from typing import TypeVar

import polars as pl
from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from studbook.database import upsert_rows
from studbook.frames import read_frame
from studbook.schemas import ApiModel
from studbook.sync.models import PublishedRow

ROW_ID_COLUMNS = ("section", "row_key")

ModelT = TypeVar("ModelT", bound=ApiModel)


class SectionName(StrEnum):
    """The JSON keys of the row arrays of a CatalogPage."""

    SETS = "sets"
    MINIFIGS = "minifigs"
    BAG_CODES = "bagCodes"
    VALUATIONS = "valuations"
    MINIFIG_PRICES = "minifigPrices"
    PRICES = "prices"
    PRICE_HISTORIES = "priceHistories"
    FX_RATES = "fxRates"


@dataclass(frozen=True)
class Section:
    """Candidate rows for publication. `rows` has a column for each field of `model`.

    A row is published again only if its `input_columns` changed; by default these are all fields.
    """

    name: SectionName
    model: type[ApiModel]
    rows: pl.DataFrame
    key_columns: Sequence[str]
    input_columns: Sequence[str] | None = None


def load_published_rows(session: Session) -> pl.DataFrame:
    return read_frame(session, select(PublishedRow))


def publish_section(
    session: Session,
    section: Section,
    published_rows: pl.DataFrame,
    published_at: datetime.datetime,
) -> pl.DataFrame:
    """Stores the rows that differ from `published_rows`, and returns all rows of the section."""
    stored_rows = published_rows.filter(section=section.name.value)
    fields = list(section.model.model_fields)
    outdated_rows = (
        section.rows.select(
            *fields,
            row_key=_compute_row_key(section),
            input_hash=_hash_rows(section.rows.select(section.input_columns or fields)),
        )
        .join(stored_rows, on="row_key", how="left", suffix="_stored")
        .filter(pl.col("input_hash").ne_missing(pl.col("input_hash_stored")))
        .sort("row_key")
    )
    content = _serialize_rows(outdated_rows.select(fields), section.model)
    updated_rows = outdated_rows.with_columns(
        section=pl.lit(section.name.value),
        published_at=pl.when(pl.col("content") == content)
        .then("published_at")
        .otherwise(published_at),
        content=content,
    ).select(stored_rows.columns)
    for batch in updated_rows.iter_slices():
        upsert_rows(session, PublishedRow, batch.to_dicts())
    return pl.concat([stored_rows, updated_rows]).unique("row_key", keep="last")


def find_obsolete_rows(sections: Sequence[Section], published_rows: pl.DataFrame) -> pl.DataFrame:
    """Returns the ROW_ID_COLUMNS of the published rows that `sections` no longer hold."""
    current_rows = pl.concat(
        section.rows.select(row_key=_compute_row_key(section), section=pl.lit(section.name.value))
        for section in sections
    )
    return published_rows.select(ROW_ID_COLUMNS).join(current_rows, on=ROW_ID_COLUMNS, how="anti")


def delete_published_rows(session: Session, rows: pl.DataFrame) -> None:
    for section, row_keys in rows.group_by("section").agg("row_key").iter_rows():
        session.execute(
            delete(PublishedRow).where(
                PublishedRow.section == section, PublishedRow.row_key.in_(row_keys)
            )
        )


def find_published_row(
    session: Session, section: SectionName, model: type[ModelT], row_key: str | None
) -> ModelT | None:
    row = session.get(PublishedRow, (section, row_key)) if row_key else None
    return model.model_validate_json(row.content) if row else None


def _compute_row_key(section: Section) -> pl.Expr:
    return pl.concat_str(section.key_columns, separator=":")


def _hash_rows(rows: pl.DataFrame) -> pl.Series:
    # Polars' own hash is not stable across its versions.
    texts = rows.to_struct().struct.json_encode()
    hashes = [hashlib.blake2b(text.encode(), digest_size=8).hexdigest() for text in texts]
    return pl.Series(hashes, dtype=pl.String)


def _serialize_rows(rows: pl.DataFrame, model: type[ApiModel]) -> pl.Series:
    texts = [model.model_validate(row).model_dump_json() for row in rows.iter_rows(named=True)]
    return pl.Series(texts, dtype=pl.String)
