"""The release server: `python -m santaku.main`."""

import sys

import httpx
import uvicorn
from fastapi import FastAPI
from pydantic import ValidationError

from santaku.app import create_app
from santaku.auth.apple_client import APPLE_URL, AppleClient, load_private_key
from santaku.auth.identity_tokens import JwksIdentityVerifier
from santaku.auth.mail import SmtpMailSender
from santaku.billing.store import UnavailableReceiptVerifier
from santaku.clock import get_system_time
from santaku.config import ReleaseConfig
from santaku.context import Integrations
from santaku.logs import configure_logging
from santaku.notifications.gorush import GorushSender

# uvicorn's default of 5 seconds kills every worker that is still importing on a busy host.
WORKER_HEALTHCHECK_TIMEOUT_SECONDS = 60


def load_release_config() -> ReleaseConfig:
    """Exit with the names of the missing or invalid settings, and never their values."""
    try:
        return ReleaseConfig()
    except ValidationError as error:
        problems = [
            f"  {str(detail['loc'][0]).upper()}: {detail['msg']}" for detail in error.errors()
        ]
        sys.exit("\n".join(["Cannot start. See docs/deployment.md for these settings:", *problems]))


def create_push_sender(config: ReleaseConfig) -> GorushSender | None:
    if config.push_gateway_url is None:
        return None
    client = httpx.AsyncClient(base_url=str(config.push_gateway_url))
    return GorushSender(client, config.ios_bundle_id)


def create_apple_client(config: ReleaseConfig) -> AppleClient | None:
    if config.apple_key_file is None:
        return None
    return AppleClient(
        httpx.AsyncClient(base_url=APPLE_URL),
        bundle_id=config.ios_bundle_id,
        team_id=config.apple_team_id,
        key_id=config.apple_key_id,
        private_key=load_private_key(config.apple_key_file),
    )


def create_release_app() -> FastAPI:
    configure_logging()
    config = load_release_config()
    return create_app(
        config,
        Integrations(
            clock=get_system_time,
            mail_sender=SmtpMailSender(config),
            identity_verifier=JwksIdentityVerifier(
                {"apple": [config.ios_bundle_id], "google": config.list_google_client_ids()}
            ),
            receipt_verifier=UnavailableReceiptVerifier(),
            push_sender=create_push_sender(config),
            apple_client=create_apple_client(config),
        ),
    )


def run_release_server() -> None:
    # Checked before any worker starts, so that the failure is one message and one exit status.
    config = load_release_config()
    configure_logging()
    uvicorn.run(
        "santaku.main:create_release_app",
        factory=True,
        host=config.listen_address,
        port=config.port,
        workers=config.web_concurrency,
        timeout_worker_healthcheck=WORKER_HEALTHCHECK_TIMEOUT_SECONDS,
        forwarded_allow_ips=config.forwarded_allow_ips,
        log_config=None,
        # The proxy logs requests, at a fraction of the cost.
        access_log=False,
    )


if __name__ == "__main__":
    run_release_server()
