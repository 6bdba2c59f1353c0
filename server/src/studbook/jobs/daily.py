import datetime
import logging

from sqlalchemy import Engine

from studbook.errors import OperatorError
from studbook.jobs.refresh import run_refresh
from studbook.leaderboard.service import delete_expired_entries
from studbook.push.digest import send_new_set_digest
from studbook.push.expo import ExpoPushClient
from studbook.service_client import ServiceError
from studbook.sources.protocols import Sources

logger = logging.getLogger(__name__)


def run_daily_job(
    engine: Engine, sources: Sources, push_client: ExpoPushClient, *, allow_drop: bool = False
) -> None:
    """Refreshes, publishes and announces new sets. Raises OperatorError if a service failed."""
    expired_count = delete_expired_entries(engine, datetime.datetime.now(datetime.UTC).date())
    logger.info("Deleted %d expired leaderboard entries", expired_count)
    failed_names = list(run_refresh(engine, sources, allow_drop=allow_drop).failed_source_names)
    try:
        logger.info("Announced new sets to %d devices", send_new_set_digest(engine, push_client))
    except ServiceError as error:
        logger.error("The new-set digest failed: %s", error)
        failed_names.append("Expo push")
    if failed_names:
        raise OperatorError(
            f"A catalog version was published, but these failed: {', '.join(failed_names)}."
        )
