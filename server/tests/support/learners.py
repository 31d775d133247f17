import uuid

import httpx
from sqlalchemy import insert, update
from sqlalchemy.dialects.postgresql import insert as upsert

from santaku.accounts.models import User, UserSettings
from santaku.auth.sessions import create_session
from santaku.billing.models import UserEntitlement
from tests.support.content import CORRECT_INDEX


class ApiClient(httpx.AsyncClient):
    def __init__(self, app, **options):
        super().__init__(transport=httpx.ASGITransport(app), base_url="http://test", **options)

    async def get_json(self, path):
        return (await self.get(path)).raise_for_status().json()


class LearnerClient(ApiClient):
    """An API client that is signed in as the learner `user_id`."""

    def __init__(self, app, user_id, token):
        super().__init__(app, headers={"Authorization": f"Bearer {token}"})
        self.context = app.state.context
        self.user_id = user_id

    def build_attempt(self, question_id, chosen_index=CORRECT_INDEX, created_at=None, **fields):
        return {
            "id": str(uuid.uuid4()),
            "questionId": question_id,
            "chosenIndex": chosen_index,
            "msTaken": 2500,
            "mode": "order",
            "createdAt": (created_at or self.context.integrations.clock()).isoformat(),
            **fields,
        }

    async def upload_attempts(self, *attempts):
        """Upload one batch and return its statuses."""
        response = await self.post("/attempts", json={"attempts": attempts})
        return [result["status"] for result in response.raise_for_status().json()]

    async def answer_question(self, question_id, chosen_index=CORRECT_INDEX, **fields):
        (status,) = await self.upload_attempts(
            self.build_attempt(question_id, chosen_index, **fields)
        )
        return status

    async def answer_questions(self, question_ids, chosen_index=CORRECT_INDEX, **fields):
        return await self.upload_attempts(
            *(
                self.build_attempt(question_id, chosen_index, **fields)
                for question_id in question_ids
            )
        )

    async def submit_receipt(self, receipt):
        return await self.post("/entitlement/receipt", json={"receipt": receipt})

    async def register_device(self, token, platform="ios"):
        return await self.put("/device-token", json={"token": token, "platform": platform})

    async def grant_access(self, until):
        async with self.context.engine.begin() as connection:
            await connection.execute(
                upsert(UserEntitlement)
                .values(user_id=self.user_id, granted_until=until)
                .on_conflict_do_update(index_elements=["user_id"], set_={"granted_until": until})
            )

    async def set_timezone(self, timezone):
        async with self.context.engine.begin() as connection:
            await connection.execute(
                update(UserSettings)
                .where(UserSettings.user_id == self.user_id)
                .values(timezone=timezone)
            )


async def sign_in(app, user_id):
    """Return a client with a new session, as on another device."""
    context = app.state.context
    async with context.engine.begin() as connection:
        token = await create_session(
            connection, user_id, context.integrations.clock(), context.config.secret_key
        )
    return LearnerClient(app, user_id, token)


async def create_learner(app, email=None):
    context = app.state.context
    user_id = uuid.uuid4()
    async with context.engine.begin() as connection:
        await connection.execute(
            insert(User).values(id=user_id, email=email, created_at=context.integrations.clock())
        )
        await connection.execute(insert(UserSettings).values(user_id=user_id))
    return await sign_in(app, user_id)
