"""The boundary with the push services."""

from dataclasses import dataclass
from typing import Literal, Protocol

from santaku.notifications.schemas import DevicePlatform

DeliveryFailure = Literal["invalid_token", "not_delivered"]


@dataclass(frozen=True)
class PushMessage:
    title: str
    body: str
    question_id: str


class PushSender(Protocol):
    async def send_message(
        self, message: PushMessage, platform: DevicePlatform, tokens: list[str]
    ) -> dict[str, DeliveryFailure]:
        """Return the tokens that definitely failed. A token that may have received it is absent."""
