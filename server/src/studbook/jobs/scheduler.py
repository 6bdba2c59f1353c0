import datetime
import logging
import time

from apscheduler.schedulers.blocking import BlockingScheduler
from apscheduler.triggers.cron import CronTrigger
from apscheduler.triggers.interval import IntervalTrigger
from sqlalchemy import Engine, func, select
from tenacity import Retrying, before_sleep_log, stop_after_attempt, wait_exponential

from studbook.database import begin_session
from studbook.jobs.daily import run_daily_job
from studbook.push.expo import ExpoPushClient
from studbook.push.receipts import RECEIPT_DELAY, process_push_receipts
from studbook.service_client import Sleep
from studbook.sources.protocols import Sources
from studbook.sync.models import CatalogVersionRow

logger = logging.getLogger(__name__)

MAX_ATTEMPT_COUNT = 4
# The delay doubles after each attempt.
FIRST_RETRY_DELAY_SECONDS = 30 * 60


def create_scheduler(
    engine: Engine,
    sources: Sources,
    push_client: ExpoPushClient,
    refresh_time: datetime.time,
    now: datetime.datetime,
) -> BlockingScheduler:
    """The daily job starts at once if its latest scheduled run published nothing."""
    scheduler = BlockingScheduler(
        timezone=datetime.UTC, job_defaults={"coalesce": True, "misfire_grace_time": None}
    )
    daily_trigger = CronTrigger(
        hour=refresh_time.hour, minute=refresh_time.minute, timezone=datetime.UTC
    )
    with begin_session(engine) as session:
        published_at = session.scalar(select(func.max(CatalogVersionRow.published_at)))
    due_at = daily_trigger.get_next_fire_time(None, published_at) if published_at else now
    scheduler.add_job(
        run_daily_job_with_retries,
        daily_trigger,
        args=(engine, sources, push_client),
        id="daily-job",
        next_run_time=max(due_at, now),
    )
    scheduler.add_job(
        process_push_receipts,
        IntervalTrigger(seconds=RECEIPT_DELAY.total_seconds(), timezone=datetime.UTC),
        args=(engine, push_client),
        id="push-receipts",
    )
    return scheduler


def run_daily_job_with_retries(
    engine: Engine, sources: Sources, push_client: ExpoPushClient, sleep: Sleep = time.sleep
) -> None:
    """A repeated run exceeds no quota, because each source's calls of the day are stored."""
    retrying = Retrying(
        stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
        wait=wait_exponential(FIRST_RETRY_DELAY_SECONDS),
        sleep=sleep,
        before_sleep=before_sleep_log(logger, logging.ERROR),
        reraise=True,
    )
    retrying(run_daily_job, engine, sources, push_client)
