"""Reads query results into Polars."""

import datetime
from decimal import Decimal
from typing import TypeVarTuple

import polars as pl
from sqlalchemy import Select
from sqlalchemy.orm import Session

BATCH_ROW_COUNT = 20_000

ColumnTypes = TypeVarTuple("ColumnTypes")

_POLARS_TYPES: dict[type, pl.DataType] = {
    str: pl.String(),
    int: pl.Int64(),
    bool: pl.Boolean(),
    Decimal: pl.Float64(),
    datetime.date: pl.Date(),
    datetime.datetime: pl.Datetime(time_zone="UTC"),
}


def read_frame(session: Session, query: Select[*ColumnTypes]) -> pl.DataFrame:
    """Streams the result in batches, which bounds memory. DECIMAL columns become Float64."""
    schema = {
        name: _POLARS_TYPES[column.type.python_type]
        for name, column in query.selected_columns.items()
    }
    result = session.connection().execute(query, execution_options={"stream_results": True})
    batches = [
        pl.DataFrame(list(zip(*rows, strict=True)), schema=schema, orient="col")
        for rows in result.partitions(BATCH_ROW_COUNT)
    ]
    return pl.concat([pl.DataFrame(schema=schema), *batches]).rechunk()
