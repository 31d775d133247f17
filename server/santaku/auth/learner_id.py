"""Authentication for routes that wait on another service and must not hold a connection."""

import uuid
from contextlib import asynccontextmanager
from typing import Annotated

from fastapi import Depends, Request

from santaku.auth.learner import Credentials, LearnerAuthenticator


async def get_learner_id(request: Request, credentials: Credentials) -> uuid.UUID:
    authenticate = asynccontextmanager(LearnerAuthenticator(autocommit=True))
    async with authenticate(request, credentials) as learner:
        return learner.id


CurrentLearnerId = Annotated[uuid.UUID, Depends(get_learner_id)]
