"""The content and the accounts of a development database."""

import uuid
from datetime import datetime, timedelta

from sqlalchemy import select

from dev.fake_store import FakeReceipt
from dev.fakes import FREE_EMAIL, HISTORY_EMAIL
from dev.sample_history import HISTORY_DAY_COUNT, store_history
from santaku.accounts.models import User
from santaku.accounts.service import find_or_create_user
from santaku.admin.editors import add_editor
from santaku.billing.subscriptions import accept_receipt
from santaku.clock import get_jst_date
from santaku.content.seed import seed_content
from santaku.context import AppContext

EDITOR_EMAIL = "editor@example.com"
FREE_ACCOUNT_AGE = timedelta(days=6)


async def seed_sample_data(context: AppContext) -> None:
    """Add what is missing. An account that already exists is left as it is."""
    now = context.integrations.clock()
    started_at = now - timedelta(days=HISTORY_DAY_COUNT)
    async with context.engine.begin() as connection:
        await seed_content(
            connection, context.config.audio_directory, get_jst_date(started_at), now
        )
        await add_editor(connection, EDITOR_EMAIL)
        await find_or_create_user(connection, FREE_EMAIL, now - FREE_ACCOUNT_AGE)
        if await connection.scalar(select(User.id).where(User.email == HISTORY_EMAIL)):
            return
        user_id = await find_or_create_user(connection, HISTORY_EMAIL, started_at)
        await store_history(context, connection, user_id)
    await accept_receipt(context, user_id, build_receipt(started_at))


def build_receipt(started_at: datetime) -> str:
    receipt = FakeReceipt(
        transaction_id=str(uuid.uuid4()), started_at=started_at, with_trial=True, auto_renew=True
    )
    return receipt.model_dump_json(by_alias=True)
