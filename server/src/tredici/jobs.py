"""Periodic jobs. Every worker runs them; database locks make each effect happen once."""

from datetime import UTC, datetime

from apscheduler.schedulers.asyncio import AsyncIOScheduler

from tredici.auth.service import purge_expired_rows
from tredici.coupons.closing import close_overdue_coupons_in_all_leagues
from tredici.reminders.delivery import send_due_reminders
from tredici.runtime import Runtime

INTERVAL_SECONDS_BY_JOB = {
    close_overdue_coupons_in_all_leagues: 5,
    send_due_reminders: 15,
    purge_expired_rows: 600,
}


def create_scheduler(runtime: Runtime) -> AsyncIOScheduler:
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    for job, seconds in INTERVAL_SECONDS_BY_JOB.items():
        scheduler.add_job(
            job, "interval", [runtime], seconds=seconds, next_run_time=datetime.now(UTC)
        )
    return scheduler
