"""Builds the FastAPI application from a configuration and a set of integrations."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from importlib.metadata import version

from fastapi import FastAPI
from pydantic.alias_generators import to_camel

from santaku import health
from santaku.accounts import router as accounts
from santaku.admin.app import create_console
from santaku.admin.page import CONSOLE_PATH
from santaku.admission import AdmissionQueue
from santaku.attempts import router as attempts
from santaku.audio import router as audio
from santaku.auth import router as auth
from santaku.billing import router as billing
from santaku.body_limit import BodyLimitMiddleware
from santaku.cache_control import NoStoreMiddleware
from santaku.config import AppConfig
from santaku.content import router as content
from santaku.content.catalog import CatalogCache
from santaku.context import AppContext, Integrations
from santaku.daily import router as daily
from santaku.database import POOL_SIZE, POOL_TIMEOUT_SECONDS, create_database_engine
from santaku.errors import add_error_handlers
from santaku.jobs import run_jobs
from santaku.legal import router as legal
from santaku.notifications import router as notifications
from santaku.progress import router as progress
from santaku.reports import router as reports
from santaku.review import router as review
from santaku.schemas import ErrorResponse

MAX_API_BODY_BYTES = 256 * 1024
# Routers are matched in order, so the busiest come first.
API_ROUTERS = (
    content.router,
    attempts.router,
    audio.router,
    auth.router,
    accounts.router,
    notifications.router,
    billing.router,
    daily.router,
    review.router,
    progress.router,
    reports.router,
    health.router,
    legal.router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with run_jobs(context):
        yield
    await context.close_connections()


def create_api() -> FastAPI:
    """Return the learners' API without a context, which is enough to describe it."""
    app = FastAPI(
        title="Santaku",
        version=version("santaku"),
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: to_camel(route.name),
        responses={"4XX": {"model": ErrorResponse}, "5XX": {"model": ErrorResponse}},
        # The documentation pages load their scripts from a CDN.
        docs=None,
    )
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware, max_bytes=MAX_API_BODY_BYTES, exempt_path_prefixes=("/admin/",)
    )
    app.add_middleware(NoStoreMiddleware)
    for router in API_ROUTERS:
        app.include_router(router)
    return app


def create_app(config: AppConfig, integrations: Integrations) -> FastAPI:
    app = create_api()
    app.state.context = AppContext(
        config=config,
        integrations=integrations,
        engine=create_database_engine(config.database_url),
        autocommit_engine=create_database_engine(config.database_url, autocommit=True),
        admission_queue=AdmissionQueue(POOL_SIZE, POOL_TIMEOUT_SECONDS),
        catalog_cache=CatalogCache(),
    )
    app.mount(CONSOLE_PATH, create_console(app.state.context))
    return app
