"""Counts each source's calls per UTC day in the database, so that a restart resets nothing."""

import datetime

from sqlalchemy import Engine

from studbook.database import begin_session, upsert_rows
from studbook.jobs.models import SourceCallCountRow


class BudgetExhaustedError(Exception):
    pass


class CallBudget:
    """Use it only under the refresh lock, which makes it the only writer of its row."""

    def __init__(
        self, engine: Engine, source_name: str, date: datetime.date, call_limit: int
    ) -> None:
        self._engine = engine
        self._key = {"source_name": source_name, "date": date}
        self._call_limit = call_limit
        with begin_session(engine) as session:
            row = session.get(SourceCallCountRow, self._key)
        self._call_count = row.call_count if row else 0

    @property
    def is_exhausted(self) -> bool:
        return self._call_count >= self._call_limit

    def record_call(self) -> None:
        """Commits the count at once, so that a call is counted even if the process dies in it."""
        if self.is_exhausted:
            raise BudgetExhaustedError
        self._call_count += 1
        row = {**self._key, "call_count": self._call_count}
        with begin_session(self._engine) as session:
            upsert_rows(session, SourceCallCountRow, [row])

    def describe_usage(self) -> str:
        return f"{self._call_count:,} of {self._call_limit:,} calls used today"
