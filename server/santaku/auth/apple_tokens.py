"""Keeps Apple's refresh tokens in order to revoke them when their account is deleted."""

import uuid

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from santaku.accounts.models import User
from santaku.auth.apple_client import AppleClient
from santaku.auth.models import AppleToken
from santaku.context import AppContext


async def store_refresh_token(
    context: AppContext, apple_client: AppleClient, user_id: uuid.UUID, authorization_code: str
) -> None:
    refresh_token = await apple_client.fetch_refresh_token(authorization_code)
    if refresh_token is None:
        return
    # Null if the account was deleted while Apple answered.
    owner_id = select(User.id).where(User.id == user_id).with_for_update(read=True, key_share=True)
    columns = {"user_id": owner_id.scalar_subquery()}
    async with context.engine.begin() as connection:
        await connection.execute(
            insert(AppleToken)
            .values(refresh_token=refresh_token, **columns)
            .on_conflict_do_update(index_elements=[AppleToken.refresh_token], set_=columns)
        )


async def revoke_orphaned_tokens(context: AppContext, apple_client: AppleClient) -> None:
    """Revocation is idempotent, so several processes may handle the same token."""
    async with context.engine.connect() as connection:
        refresh_tokens = await connection.scalars(
            select(AppleToken.refresh_token).where(AppleToken.user_id.is_(None))
        )
    for refresh_token in refresh_tokens:
        if await apple_client.revoke_token(refresh_token):
            async with context.engine.begin() as connection:
                await connection.execute(
                    delete(AppleToken).where(AppleToken.refresh_token == refresh_token)
                )
