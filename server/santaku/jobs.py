"""Background jobs. Every API process runs all of them, and PostgreSQL divides the work."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import UTC

import structlog
from apscheduler.schedulers.asyncio import AsyncIOScheduler

from santaku.auth.apple_tokens import revoke_orphaned_tokens
from santaku.billing.renewals import verify_due_subscriptions
from santaku.clock import get_system_time
from santaku.context import AppContext
from santaku.notifications.delivery import send_due_notifications
from santaku.notifications.push import PushSender
from santaku.purge import purge_expired_rows

NOTIFICATION_INTERVAL_SECONDS = 10

logger = structlog.get_logger()


@asynccontextmanager
async def run_jobs(context: AppContext) -> AsyncIterator[None]:
    sending_lock = asyncio.Lock()

    async def send_notifications(sender: PushSender) -> None:
        async with sending_lock:
            await send_due_notifications(context, sender)

    # Each job runs at startup, and late rather than never when the event loop is busy.
    scheduler = AsyncIOScheduler(timezone=UTC, job_defaults={"misfire_grace_time": None})
    options = {"trigger": "interval", "next_run_time": get_system_time()}
    scheduler.add_job(purge_expired_rows, args=[context], hours=1, **options)
    scheduler.add_job(verify_due_subscriptions, args=[context], minutes=1, **options)
    if apple_client := context.integrations.apple_client:
        scheduler.add_job(
            revoke_orphaned_tokens, args=[context, apple_client], minutes=1, **options
        )
    if sender := context.integrations.push_sender:
        scheduler.add_job(
            send_notifications, args=[sender], seconds=NOTIFICATION_INTERVAL_SECONDS, **options
        )
    else:
        logger.warning("notification_job_not_scheduled", reason="PUSH_GATEWAY_URL is not set")

    scheduler.start()
    try:
        yield
    finally:
        # Shutdown cancels running jobs, which would lose a batch that is claimed but not sent.
        async with sending_lock:
            scheduler.shutdown()
