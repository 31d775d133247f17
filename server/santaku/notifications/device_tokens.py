from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from santaku.accounts.service import lock_user
from santaku.auth.learner import Learner
from santaku.auth.models import AuthSession
from santaku.errors import SignInRequiredError
from santaku.notifications.models import DeviceToken
from santaku.notifications.schemas import DeviceRegistration


async def save_device_token(learner: Learner, device: DeviceRegistration) -> None:
    connection = learner.connection
    await lock_user(connection, learner.id)
    # A sign-out can arrive at the same time as the registration.
    lock_session = select(AuthSession.id).where(AuthSession.id == learner.session_id)
    if await connection.scalar(lock_session.with_for_update()) is None:
        raise SignInRequiredError

    await connection.execute(
        delete(DeviceToken).where(DeviceToken.session_id == learner.session_id)
    )
    columns = {
        "user_id": learner.id,
        "session_id": learner.session_id,
        "platform": device.platform,
        "updated_at": learner.now,
    }
    await connection.execute(
        insert(DeviceToken)
        .values(token=device.token, **columns)
        .on_conflict_do_update(index_elements=[DeviceToken.token], set_=columns)
    )
