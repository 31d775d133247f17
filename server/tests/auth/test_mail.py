from dataclasses import replace

import pytest

from santaku.auth.mail import MailMessage, MailUnavailableError, SmtpMailSender
from santaku.config import SmtpConfig
from tests.support.sign_in import EMAIL, get_error

MAIL_UNAVAILABLE = (503, "mail_unavailable")
MESSAGE = MailMessage(EMAIL, "確認コード", "本文\n")


def create_sender(smtp_server, **settings):
    return SmtpMailSender(
        SmtpConfig(
            smtp_host="127.0.0.1",
            smtp_port=smtp_server.port,
            mail_from="no-reply@example.com",
            **settings,
        )
    )


@pytest.fixture
def mail_sender(smtp_server):
    return create_sender(smtp_server, smtp_security="none")


async def test_japanese_message_arrives_intact(mail_sender, smtp_server):
    await mail_sender.send_message(MESSAGE)

    (message,) = smtp_server.messages
    assert (message["From"], message["To"]) == ("Santaku <no-reply@example.com>", EMAIL)
    assert (message["Subject"], message.get_content().strip()) == ("確認コード", "本文")


async def test_code_sent_by_smtp_signs_in(email_sign_in, smtp_server):
    await email_sign_in.request_code()

    assert (await email_sign_in.verify_code(smtp_server.get_latest_code())).is_success


async def test_default_security_refuses_a_server_without_starttls(smtp_server):
    with pytest.raises(MailUnavailableError):
        await create_sender(smtp_server).send_message(MESSAGE)

    assert smtp_server.messages == []


@pytest.mark.parametrize("security", ["starttls", "tls"])
async def test_sender_authenticates_over_an_encrypted_connection(
    smtp_server, tls_context, security
):
    smtp_server.enable_encryption(security, tls_context)
    sender = create_sender(
        smtp_server, smtp_security=security, smtp_username="santaku", smtp_password="password"
    )

    await sender.send_message(MESSAGE)

    assert smtp_server.logins == [("santaku", "password")]
    assert len(smtp_server.messages) == 1


async def test_outage_gives_503_and_the_next_request_succeeds(email_sign_in, smtp_server):
    smtp_server.stop()
    assert get_error(await email_sign_in.request_code()) == MAIL_UNAVAILABLE

    smtp_server.start()
    assert (await email_sign_in.request_code()).is_success


async def test_failed_resend_keeps_the_previous_code(email_sign_in, smtp_server, clock):
    await email_sign_in.request_code()
    clock.advance(minutes=1)
    smtp_server.recipient_refusal = "451 4.3.0 Try again later"
    assert get_error(await email_sign_in.request_code()) == MAIL_UNAVAILABLE

    assert (await email_sign_in.verify_code(smtp_server.get_latest_code())).is_success


async def test_stalled_server_times_out(mail_sender, smtp_server):
    smtp_server.delay_seconds = 60

    with pytest.raises(MailUnavailableError):
        await replace(mail_sender, timeout_seconds=0.2).send_message(MESSAGE)


@pytest.mark.parametrize(
    ("refusal", "expected_error"),
    [
        ("550 5.1.1 User unknown", (422, "invalid_request")),
        ("554 5.7.1 Relay access denied", MAIL_UNAVAILABLE),
    ],
)
async def test_only_an_unknown_mailbox_is_reported_as_a_bad_address(
    email_sign_in, smtp_server, refusal, expected_error
):
    smtp_server.recipient_refusal = refusal

    assert get_error(await email_sign_in.request_code()) == expected_error
