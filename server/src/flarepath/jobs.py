"""Scheduled jobs. Every worker process runs them, so each must be idempotent."""

from datetime import UTC

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from flarepath.auth.codes import purge_codes
from flarepath.auth.sessions import purge_sessions
from flarepath.database import SessionFactory

PURGE_INTERVAL_MINUTES = 15


def create_scheduler(database: SessionFactory) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    scheduler.add_job(purge_expired_credentials, "interval", args=[database], minutes=PURGE_INTERVAL_MINUTES)
    return scheduler


def purge_expired_credentials(database: SessionFactory) -> None:
    with database.begin() as session:
        purge_codes(session)
        purge_sessions(session)
