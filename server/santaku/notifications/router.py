from http import HTTPStatus

from fastapi import APIRouter

from santaku.auth.learner import CurrentLearner
from santaku.notifications.device_tokens import save_device_token
from santaku.notifications.schemas import DeviceRegistration

router = APIRouter()


@router.put("/device-token", status_code=HTTPStatus.NO_CONTENT)
async def register_device_token(learner: CurrentLearner, device: DeviceRegistration) -> None:
    """Store this session's push token, and take it from any account that had it before."""
    await save_device_token(learner, device)
