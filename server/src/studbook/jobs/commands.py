import datetime
import logging
import signal
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy import Engine

from studbook.jobs.daily import run_daily_job
from studbook.jobs.scheduler import create_scheduler
from studbook.jobs.settings import ScheduleSettings
from studbook.migrations import open_migrated_engine
from studbook.push.expo import ExpoPushClient
from studbook.push.settings import PushSettings
from studbook.service_client import create_http_client
from studbook.settings import load_settings
from studbook.sources.factory import create_sources
from studbook.sources.files.commands import AllowDrop
from studbook.sources.protocols import Sources
from studbook.sources.settings import SourceSettings

logger = logging.getLogger(__name__)

app = typer.Typer()


@app.command("refresh")
def refresh_catalog(allow_drop: AllowDrop = False) -> None:
    """Run the daily job once: read the enabled sources, then value and publish the catalog."""
    with _open_job_resources() as (engine, sources, push_client):
        run_daily_job(engine, sources, push_client, allow_drop=allow_drop)


@app.command("run-scheduler")
def run_scheduler() -> None:
    """Run the daily job every day at REFRESH_TIME_UTC, until this process is stopped."""
    refresh_time = load_settings(ScheduleSettings).refresh_time_utc
    with _open_job_resources() as (engine, sources, push_client):
        now = datetime.datetime.now(datetime.UTC)
        scheduler = create_scheduler(engine, sources, push_client, refresh_time, now)
        # KeyboardInterrupt would wait hours for a running job, which is safe to kill.
        signal.signal(signal.SIGINT, signal.SIG_DFL)
        logger.info("The daily job runs at %s UTC", f"{refresh_time:%H:%M}")
        scheduler.start()


@contextmanager
def _open_job_resources() -> Iterator[tuple[Engine, Sources, ExpoPushClient]]:
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(levelname)s %(message)s")
    for library_name in ("alembic", "apscheduler"):
        logging.getLogger(library_name).setLevel(logging.WARNING)
    with open_migrated_engine() as engine, create_http_client() as http_client:
        sources = create_sources(load_settings(SourceSettings), http_client)
        if sources == Sources():
            logger.warning("No source is enabled, so only stored data is published")
        yield engine, sources, ExpoPushClient(http_client, load_settings(PushSettings))
