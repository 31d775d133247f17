"""What an entry point hands to the application, and how a route reaches it."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.ext.asyncio import AsyncEngine

from santaku.clock import Clock
from santaku.config import AppConfig
from santaku.content.catalog import CatalogCache


@dataclass(frozen=True)
class Integrations:
    """The server's boundaries with the outside world."""

    clock: Clock


@dataclass(frozen=True)
class AppContext:
    config: AppConfig
    integrations: Integrations
    engine: AsyncEngine
    catalog_cache: CatalogCache


async def get_context(request: Request) -> AppContext:
    context: AppContext = request.app.state.context
    return context


Context = Annotated[AppContext, Depends(get_context)]
