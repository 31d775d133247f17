"""The job that sends the daily question to each learner whose time has come."""

from collections import defaultdict

import structlog
from sqlalchemy import ColumnElement, delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from santaku.clock import get_jst_date
from santaku.content.models import ContentRevision
from santaku.content.schemas import Question
from santaku.context import AppContext
from santaku.notifications.claims import Claim, claim_batch, release_claims
from santaku.notifications.models import DeviceToken
from santaku.notifications.push import DeliveryFailure, PushMessage, PushSender
from santaku.notifications.schemas import DevicePlatform
from santaku.schemas import Locale

TITLES: dict[Locale, str] = {"ja": "今日の1問が届きました", "en": "Today's question is here"}

logger = structlog.get_logger()


async def send_due_notifications(
    context: AppContext, sender: PushSender, *filters: ColumnElement[bool]
) -> None:
    """Notify each due learner that matches `filters`. Any number of processes can run this."""
    while True:
        async with context.engine.begin() as connection:
            question = await find_daily_question(context, connection)
            if question is None:
                return
            claims = await claim_batch(connection, context.integrations.clock(), *filters)
        if claims is None:
            return
        failures = await send_batch(sender, claims, question)
        logger.info("notifications_sent", learner_count=len(claims), failure_count=len(failures))
        if failures:
            await record_failures(context, claims, failures)
            # The gateway is probably down. The remaining learners stay due for the next run.
            if all(is_undelivered(claim, failures) for claim in claims):
                return


async def find_daily_question(context: AppContext, connection: AsyncConnection) -> Question | None:
    revision = (await connection.execute(select(ContentRevision.revision))).scalar_one()
    catalog = await context.catalog_cache.get_catalog(connection, revision)
    shown = catalog.find_daily_question(get_jst_date(context.integrations.clock()))
    return shown.question if shown else None


async def send_batch(
    sender: PushSender, claims: list[Claim], question: Question
) -> dict[str, DeliveryFailure]:
    token_groups: defaultdict[tuple[Locale, DevicePlatform], list[str]] = defaultdict(list)
    for claim in claims:
        for token, platform in claim.platforms_by_token.items():
            token_groups[claim.locale, platform].append(token)

    failures: dict[str, DeliveryFailure] = {}
    for (locale, platform), tokens in token_groups.items():
        message = PushMessage(TITLES[locale], question.sentence, question.id)
        failures |= await sender.send_message(message, platform, tokens)
    return failures


def is_undelivered(claim: Claim, failures: dict[str, DeliveryFailure]) -> bool:
    return claim.platforms_by_token.keys() <= failures.keys()


async def record_failures(
    context: AppContext, claims: list[Claim], failures: dict[str, DeliveryFailure]
) -> None:
    """Prune invalid tokens, and retry the learners whom no device can have notified."""
    undelivered = [claim for claim in claims if is_undelivered(claim, failures)]
    invalid_tokens = [token for token, failure in failures.items() if failure == "invalid_token"]
    async with context.engine.begin() as connection:
        await release_claims(connection, undelivered, context.integrations.clock())
    async with context.engine.begin() as connection:
        await connection.execute(delete(DeviceToken).where(DeviceToken.token.in_(invalid_tokens)))
