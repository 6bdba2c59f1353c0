"""Leaderboard reads and writes. A write must be the first statement of its transaction."""

import datetime
import uuid

from sqlalchemy import Engine, Select, func, select, update
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Session

from studbook.database import begin_session, upsert_rows
from studbook.leaderboard.models import BandTotalRow, EntryRow, ScoreTotalRow
from studbook.leaderboard.schemas import BAND_COUNT, LeaderboardEntry, LeaderboardRank

ENTRY_LIFETIME = datetime.timedelta(days=180)
# Posts wait while a batch holds the lock.
EXPIRY_BATCH_SIZE = 200


def save_entry(session: Session, entry: LeaderboardEntry) -> None:
    _lock_leaderboard(session)
    row = session.get(EntryRow, entry.anon_id)
    if row is None:
        row = EntryRow(anon_id=entry.anon_id)
        session.add(row)
    else:
        _adjust_totals(session, row, -1)
    row.value_band = entry.value_band
    row.set_count = entry.set_count
    row.posted_on = datetime.datetime.now(datetime.UTC).date()
    _adjust_totals(session, row, +1)


def delete_entry(session: Session, anon_id: uuid.UUID) -> None:
    _delete_entries(session, select(EntryRow).where(EntryRow.anon_id == anon_id))


def delete_expired_entries(engine: Engine, today: datetime.date) -> int:
    """Deletes the entries without a post for ENTRY_LIFETIME, and returns their count."""
    is_expired = EntryRow.posted_on <= today - ENTRY_LIFETIME
    batch_query = select(EntryRow).where(is_expired).limit(EXPIRY_BATCH_SIZE)
    total_count = 0
    while True:
        with begin_session(engine) as session:
            batch_count = _delete_entries(session, batch_query)
        if batch_count == 0:
            return total_count
        total_count += batch_count


def compute_rank(session: Session, entry: LeaderboardEntry) -> LeaderboardRank:
    """`entry` must be stored."""
    band_counts = count_entries_by_band(session)
    higher_band_count = sum(band_counts[entry.value_band + 1 :])
    same_band_higher_count = session.scalar(
        select(func.sum(ScoreTotalRow.entry_count)).where(
            ScoreTotalRow.value_band == entry.value_band,
            ScoreTotalRow.set_count > entry.set_count,
        )
    )
    same_score_total = session.get_one(ScoreTotalRow, (entry.value_band, entry.set_count))
    return LeaderboardRank(
        rank=1 + higher_band_count + (same_band_higher_count or 0),
        of=sum(band_counts),
        tied_count=same_score_total.entry_count - 1,
    )


def count_entries_by_band(session: Session) -> list[int]:
    rows = session.execute(select(BandTotalRow.value_band, BandTotalRow.entry_count))
    counts = {row.value_band: row.entry_count for row in rows}
    return [counts.get(value_band, 0) for value_band in range(BAND_COUNT)]


def _delete_entries(session: Session, query: Select[EntryRow]) -> int:
    _lock_leaderboard(session)
    rows = session.scalars(query).all()
    for row in rows:
        _adjust_totals(session, row, -1)
        session.delete(row)
    return len(rows)


def _lock_leaderboard(session: Session) -> None:
    """Serialises writers, so the totals match the entries and no two writers deadlock.

    The upsert creates any missing band total, and locks all of them until the commit.
    """
    upsert_rows(session, BandTotalRow, [{"value_band": band} for band in range(BAND_COUNT)])


def _adjust_totals(session: Session, row: EntryRow, delta: int) -> None:
    session.execute(
        update(BandTotalRow)
        .where(BandTotalRow.value_band == row.value_band)
        .values(entry_count=BandTotalRow.entry_count + delta)
    )
    session.execute(
        mysql.insert(ScoreTotalRow)
        .values(value_band=row.value_band, set_count=row.set_count, entry_count=delta)
        .on_duplicate_key_update(entry_count=ScoreTotalRow.entry_count + delta)
    )
