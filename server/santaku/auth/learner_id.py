"""Authentication for routes that wait on another service and must not hold a connection."""

import uuid
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from santaku.auth.learner import authenticate_learner


async def get_learner_id(
    request: Request,
    credentials: Annotated[
        HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
    ],
) -> uuid.UUID:
    async with asynccontextmanager(authenticate_learner)(request, credentials) as learner:
        return learner.id


CurrentLearnerId = Annotated[uuid.UUID, Depends(get_learner_id)]
