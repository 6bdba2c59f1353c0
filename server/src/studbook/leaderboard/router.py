import uuid

from fastapi import status

from studbook.database import RequestEngine, begin_session
from studbook.leaderboard import service
from studbook.leaderboard.schemas import LeaderboardBands, LeaderboardEntry, LeaderboardRank
from studbook.request_limits import create_limited_router

router = create_limited_router(prefix="/leaderboard", tag="leaderboard")


@router.post("")
def post_entry(entry: LeaderboardEntry, engine: RequestEngine) -> LeaderboardRank:
    """Create or replace the entry of `anonId`, and return its rank."""
    with begin_session(engine) as session:
        service.save_entry(session, entry)
        return service.compute_rank(session, entry)


@router.get("/bands")
def get_bands(engine: RequestEngine) -> LeaderboardBands:
    with begin_session(engine) as session:
        return LeaderboardBands(band_counts=service.count_entries_by_band(session))


@router.delete("/{anon_id}", status_code=status.HTTP_204_NO_CONTENT)
def delete_entry(anon_id: uuid.UUID, engine: RequestEngine) -> None:
    """Succeeds whether or not the entry exists."""
    with begin_session(engine) as session:
        service.delete_entry(session, anon_id)
