from http import HTTPStatus

from fastapi import APIRouter, BackgroundTasks, Request

from santaku.auth import service
from santaku.auth.apple_tokens import store_refresh_token
from santaku.auth.email_codes import RESEND_LIMIT, CodeTarget, get_ip_address, request_code
from santaku.auth.learner import CurrentLearner
from santaku.auth.schemas import (
    EmailCodeRequest,
    EmailCodeSent,
    EmailSignInRequest,
    ProviderSignInRequest,
    Session,
)
from santaku.auth.sessions import revoke_session
from santaku.context import Context

router = APIRouter(prefix="/auth")


@router.post("/email/request")
async def request_email_code(
    context: Context, request: Request, body: EmailCodeRequest
) -> EmailCodeSent:
    """Send a code. The response is the same for known and unknown addresses."""
    target = CodeTarget.from_request(request, body.email, "learner")
    await request_code(context, target, body.locale)
    return EmailCodeSent(resend_after_seconds=RESEND_LIMIT.window.seconds)


@router.post("/email/verify")
async def verify_email_code(
    context: Context, request: Request, body: EmailSignInRequest
) -> Session:
    target = CodeTarget.from_request(request, body.email, "learner")
    return await service.sign_in_by_email(context, target, body)


@router.post("/oauth")
async def sign_in_with_provider(
    context: Context, request: Request, body: ProviderSignInRequest, tasks: BackgroundTasks
) -> Session:
    session = await service.sign_in_by_provider(context, body, get_ip_address(request))
    apple_client = context.integrations.apple_client
    if apple_client and body.provider == "apple" and body.authorization_code:
        tasks.add_task(
            store_refresh_token, context, apple_client, session.user.id, body.authorization_code
        )
    return session


@router.post("/logout", status_code=HTTPStatus.NO_CONTENT)
async def sign_out(learner: CurrentLearner) -> None:
    """Revoke this session and remove its device token."""
    await revoke_session(learner.connection, learner.session_id)
