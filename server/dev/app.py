"""The application with stand-ins for every outside service."""

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from pydantic import SecretStr

from dev.fake_store import FakeReceiptVerifier
from dev.fakes import FakeIdentityVerifier, FakeMailSender, FakePushSender
from dev.routes import create_dev_router
from santaku.app import create_app
from santaku.clock import Clock, get_system_time
from santaku.config import AppConfig
from santaku.context import Integrations


def create_dev_config(database_url: str) -> AppConfig:
    return AppConfig(
        database_url=database_url,
        secret_key=SecretStr("not-secret-and-only-for-development"),
        operator_name="Santaku",
        contact_email="support@example.com",
    )


def create_dev_app(config: AppConfig, clock: Clock = get_system_time) -> FastAPI:
    mail_sender = FakeMailSender()
    push_sender = FakePushSender()
    app = create_app(
        config,
        Integrations(
            clock=clock,
            mail_sender=mail_sender,
            identity_verifier=FakeIdentityVerifier(),
            receipt_verifier=FakeReceiptVerifier(clock),
            push_sender=push_sender,
        ),
    )
    app.include_router(create_dev_router(mail_sender, push_sender))
    # The browser preview is served from another port.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After"],
    )
    return app
