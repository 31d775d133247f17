"""Answers POST /api/push as gorush does with `core.sync: true` and `log.hide_token: false`."""

from http import HTTPStatus
from typing import Literal

from pydantic import BaseModel, JsonValue

from dev.local_server import LocalServer

MAX_NOTIFICATIONS_PER_REQUEST = 100
MAX_ANDROID_TOKENS = 500
PLATFORM_NAMES = {1: "ios", 2: "android"}


class Notification(BaseModel):
    tokens: list[str]
    platform: Literal[1, 2]
    title: str
    message: str
    data: JsonValue
    topic: str | None = None


class PushRequest(BaseModel):
    notifications: list[Notification]


class FakeGateway(LocalServer):
    def __init__(self) -> None:
        super().__init__(self.handle_push)
        self.notifications: list[Notification] = []
        self.delivered_tokens: list[str] = []
        self.errors_by_token: dict[str, str] = {}
        """The provider's error text for each token that is to fail."""
        self.refusal_status: int | None = None
        self.is_dropping_responses = False

    def handle_push(self, path: str, body: bytes) -> tuple[int, object] | None:
        if path != "/api/push":
            return HTTPStatus.NOT_FOUND, {}
        if self.refusal_status:
            return self.refusal_status, {"code": self.refusal_status, "message": "refused"}
        notifications = PushRequest.model_validate_json(body).notifications
        if len(notifications) > MAX_NOTIFICATIONS_PER_REQUEST:
            return HTTPStatus.BAD_REQUEST, {"code": 400, "message": "over limit"}
        logs = [entry for item in notifications for entry in self.deliver_notification(item)]
        token_count = sum(len(item.tokens) for item in notifications)
        if self.is_dropping_responses:
            return None
        return HTTPStatus.OK, {"success": "ok", "counts": token_count, "logs": logs}

    def deliver_notification(self, notification: Notification) -> list[dict[str, str]]:
        """Record the deliveries and return a log entry for each failure."""
        self.notifications.append(notification)
        platform = PLATFORM_NAMES[notification.platform]
        errors = self.errors_by_token
        if platform == "android" and len(notification.tokens) > MAX_ANDROID_TOKENS:
            errors = dict.fromkeys(notification.tokens, "too many tokens")
        self.delivered_tokens.extend(
            [token for token in notification.tokens if token not in errors]
        )
        entry = {"type": "failed-push", "platform": platform, "message": notification.message}
        return [
            entry | {"token": token, "error": errors[token]}
            for token in notification.tokens
            if token in errors
        ]
