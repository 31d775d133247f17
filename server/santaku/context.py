"""What an entry point hands to the application, and how a route reaches it."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from santaku.admission import AdmissionQueue
from santaku.auth.apple_client import AppleClient
from santaku.auth.identity_tokens import IdentityVerifier
from santaku.auth.mail import MailSender
from santaku.billing.store import ReceiptVerifier
from santaku.clock import Clock
from santaku.config import AppConfig
from santaku.content.catalog import CatalogCache
from santaku.notifications.push import PushSender


@dataclass(frozen=True)
class Integrations:
    """The server's boundaries with the outside world."""

    clock: Clock
    mail_sender: MailSender
    identity_verifier: IdentityVerifier
    receipt_verifier: ReceiptVerifier
    push_sender: PushSender | None
    """None when no gateway is configured, which leaves the notification job unscheduled."""
    apple_client: AppleClient | None = None
    """None when no key is configured, which leaves Apple sign-ins unrevoked on deletion."""


@dataclass(frozen=True)
class AppContext:
    config: AppConfig
    integrations: Integrations
    engine: AsyncEngine
    autocommit_engine: AsyncEngine
    """A pool of its own, because switching a pooled connection costs as much as it saves."""
    admission_queue: AdmissionQueue
    catalog_cache: CatalogCache

    async def close_connections(self) -> None:
        await self.engine.dispose()
        await self.autocommit_engine.dispose()


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
