from http import HTTPStatus

from fastapi import APIRouter

from santaku.accounts import service
from santaku.accounts.schemas import Settings, SettingsUpdate
from santaku.auth.learner import CurrentLearner

router = APIRouter()


@router.get("/settings")
async def get_settings(learner: CurrentLearner) -> Settings:
    return await service.load_settings(learner.connection, learner.id)


@router.put("/settings")
async def update_settings(learner: CurrentLearner, changes: SettingsUpdate) -> Settings:
    return await service.save_settings(learner.connection, learner.id, changes, learner.now)


@router.delete("/account", status_code=HTTPStatus.NO_CONTENT)
async def delete_account(learner: CurrentLearner) -> None:
    """Delete the account and all its data. The store subscription is not cancelled."""
    await service.delete_user(learner.connection, learner.id)
