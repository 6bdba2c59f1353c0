from fastapi import APIRouter, HTTPException, status

from studbook.database import RequestEngine, begin_session
from studbook.discover.schemas import DiscoverList, DiscoverListName, SetOfDay
from studbook.discover.service import find_latest_set_of_day, load_discover_list

router = APIRouter(tags=["discover"])


@router.get("/discover/{list_name}")
def get_discover_list(engine: RequestEngine, list_name: DiscoverListName) -> DiscoverList:
    """Returns the whole list in order. `gainers` holds the 100 highest gains."""
    with begin_session(engine) as session:
        return load_discover_list(session, list_name)


@router.get("/set-of-day", responses={404: {"description": "No retired set has a known gain."}})
def get_set_of_day(engine: RequestEngine) -> SetOfDay:
    with begin_session(engine) as session:
        set_of_day = find_latest_set_of_day(session)
    if set_of_day is None:
        raise HTTPException(status.HTTP_404_NOT_FOUND, "There is no Set of the Day yet.")
    return set_of_day
