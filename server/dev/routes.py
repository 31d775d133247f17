"""Routes that show what the stand-ins recorded, to loopback clients only."""

import uuid
from dataclasses import replace
from ipaddress import ip_address

from fastapi import APIRouter, Depends, Request
from pydantic import AwareDatetime

from dev.fakes import FakeMailSender, FakePushSender, RecordedPush
from santaku.accounts.models import UserSettings
from santaku.auth.addresses import normalize_email
from santaku.auth.email_codes import get_ip_address
from santaku.context import Context
from santaku.errors import NotFoundError
from santaku.notifications.delivery import send_due_notifications
from santaku.schemas import ApiModel


class NotificationRun(ApiModel):
    user_id: uuid.UUID
    now: AwareDatetime


async def require_loopback(request: Request) -> None:
    if not ip_address(get_ip_address(request)).is_loopback:
        raise NotFoundError("Routes under /dev answer only loopback clients.")


def create_dev_router(mail_sender: FakeMailSender, push_sender: FakePushSender) -> APIRouter:
    router = APIRouter(
        prefix="/dev", dependencies=[Depends(require_loopback)], include_in_schema=False
    )

    @router.get("/email-codes")
    async def get_email_code(email: str) -> dict[str, str]:
        code = mail_sender.find_code(normalize_email(email))
        if code is None:
            raise NotFoundError("No code has been sent to this address.")
        return {"code": code}

    @router.get("/push-messages")
    async def list_push_messages(token: str | None = None) -> list[RecordedPush]:
        return [message for message in push_sender.messages if token in (None, message.token)]

    @router.post("/notification-runs")
    async def run_notification_job(context: Context, run: NotificationRun) -> list[RecordedPush]:
        """Run the job for one learner as of `run.now`, and return what that run sent."""
        recorder = FakePushSender()
        integrations = replace(context.integrations, clock=lambda: run.now)
        await send_due_notifications(
            replace(context, integrations=integrations),
            recorder,
            UserSettings.user_id == run.user_id,
        )
        push_sender.messages += recorder.messages
        return recorder.messages

    return router
