"""Sends push messages through a self-hosted gorush gateway."""

import re
from dataclasses import dataclass
from http import HTTPStatus

import httpx
import structlog
from pydantic import BaseModel, ValidationError

from santaku.notifications.push import DeliveryFailure, PushMessage
from santaku.notifications.schemas import DevicePlatform

PLATFORM_NUMBERS: dict[DevicePlatform, int] = {"ios": 1, "android": 2}
MAX_TOKENS_PER_REQUEST = 500
TIMEOUT = httpx.Timeout(30, connect=5)

# gorush passes on the error text of APNs and FCM.
INVALID_TOKEN_PATTERN = re.compile(
    r"BadDeviceToken|ExpiredToken|Unregistered|not.?registered|entity was not found"
    r"|not a valid FCM registration token",
    re.IGNORECASE,
)
# The provider may have accepted the message before its connection to gorush failed.
UNKNOWN_OUTCOME_PATTERN = re.compile(
    r"timeout|timed out|deadline exceeded|\bEOF\b|connection (reset|lost)", re.IGNORECASE
)

logger = structlog.get_logger()


class GorushLogEntry(BaseModel):
    type: str
    token: str
    error: str = ""


class GorushResponse(BaseModel):
    logs: list[GorushLogEntry] | None = None

    def get_failures(self) -> dict[str, DeliveryFailure]:
        return {
            entry.token: (
                "invalid_token" if INVALID_TOKEN_PATTERN.search(entry.error) else "not_delivered"
            )
            for entry in self.logs or []
            if entry.type == "failed-push" and not UNKNOWN_OUTCOME_PATTERN.search(entry.error)
        }


@dataclass(frozen=True)
class GorushSender:
    client: httpx.AsyncClient
    """A client whose base URL is the gateway's."""
    ios_bundle_id: str

    async def send_message(
        self, message: PushMessage, platform: DevicePlatform, tokens: list[str]
    ) -> dict[str, DeliveryFailure]:
        failures: dict[str, DeliveryFailure] = {}
        for start in range(0, len(tokens), MAX_TOKENS_PER_REQUEST):
            chunk = tokens[start : start + MAX_TOKENS_PER_REQUEST]
            failures |= await self.post_notification(message, platform, chunk)
        return failures

    async def post_notification(
        self, message: PushMessage, platform: DevicePlatform, tokens: list[str]
    ) -> dict[str, DeliveryFailure]:
        notification = {
            "tokens": tokens,
            "platform": PLATFORM_NUMBERS[platform],
            "title": message.title,
            "message": message.body,
            # expo-notifications reads a notification's data from the key "body".
            "data": {"body": {"questionId": message.question_id}},
        }
        # On Android a topic would be a broadcast.
        if platform == "ios":
            notification["topic"] = self.ios_bundle_id
        try:
            response = await self.client.post(
                "/api/push", json={"notifications": [notification]}, timeout=TIMEOUT
            )
            content = response.raise_for_status().content
            return GorushResponse.model_validate_json(content).get_failures()
        except (httpx.HTTPError, ValidationError) as error:
            is_definite = is_definite_failure(error)
            logger.error("push_failed", error_type=type(error).__name__, will_retry=is_definite)
            return dict.fromkeys(tokens, "not_delivered") if is_definite else {}


def is_definite_failure(error: Exception) -> bool:
    """Return whether the gateway certainly sent nothing."""
    if isinstance(error, httpx.HTTPStatusError):
        response = error.response
        return not response.is_server_error or (
            response.status_code == HTTPStatus.SERVICE_UNAVAILABLE
        )
    return isinstance(error, httpx.ConnectError | httpx.ConnectTimeout | httpx.PoolTimeout)
