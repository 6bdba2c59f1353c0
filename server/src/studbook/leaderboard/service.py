"""Leaderboard reads and writes. A write must be the first statement of its transaction."""

import uuid

from sqlalchemy import func, select, update
from sqlalchemy.dialects import mysql
from sqlalchemy.orm import Session

from studbook.database import upsert_rows
from studbook.leaderboard.models import BandTotalRow, EntryRow, ScoreTotalRow
from studbook.leaderboard.schemas import BAND_COUNT, LeaderboardEntry, LeaderboardRank


def save_entry(session: Session, entry: LeaderboardEntry) -> None:
    _lock_leaderboard(session)
    row = session.get(EntryRow, entry.anon_id)
    if row is None:
        row = EntryRow(anon_id=entry.anon_id)
        session.add(row)
    elif (row.value_band, row.set_count) == (entry.value_band, entry.set_count):
        return
    else:
        _adjust_totals(session, row, -1)
    row.value_band = entry.value_band
    row.set_count = entry.set_count
    _adjust_totals(session, row, +1)


def delete_entry(session: Session, anon_id: uuid.UUID) -> None:
    _lock_leaderboard(session)
    if row := session.get(EntryRow, anon_id):
        _adjust_totals(session, row, -1)
        session.delete(row)


def compute_rank(session: Session, entry: LeaderboardEntry) -> LeaderboardRank:
    band_counts = count_entries_by_band(session)
    higher_band_count = sum(band_counts[entry.value_band + 1 :])
    same_band_higher_count = session.scalar(
        select(func.sum(ScoreTotalRow.entry_count)).where(
            ScoreTotalRow.value_band == entry.value_band,
            ScoreTotalRow.set_count > entry.set_count,
        )
    )
    return LeaderboardRank(
        rank=1 + higher_band_count + (same_band_higher_count or 0), of=sum(band_counts)
    )


def count_entries_by_band(session: Session) -> list[int]:
    rows = session.execute(select(BandTotalRow.value_band, BandTotalRow.entry_count))
    counts = {row.value_band: row.entry_count for row in rows}
    return [counts.get(value_band, 0) for value_band in range(BAND_COUNT)]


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
