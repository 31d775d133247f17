from datetime import timedelta

from santaku.auth.mail import MailMessage
from santaku.schemas import Locale

SUBJECTS: dict[Locale, str] = {
    "ja": "【三択英文法】確認コード {code}",
    "en": "{code} is your Santaku code",
}
BODIES: dict[Locale, str] = {
    "ja": (
        "三択英文法の確認コードは次のとおりです。\n\n"
        "{code}\n\n"
        "このコードは{minutes}分間、1回だけ使えます。ほかの人には教えないでください。\n"
        "心当たりがない場合は、このメールを破棄してください。\n"
    ),
    "en": (
        "Your Santaku sign-in code is:\n\n"
        "{code}\n\n"
        "It works once, for the next {minutes} minutes. Don't share it with anyone.\n"
        "If you didn't ask for it, you can ignore this e-mail.\n"
    ),
}


def build_code_message(email: str, code: str, lifetime: timedelta, locale: Locale) -> MailMessage:
    return MailMessage(
        recipient=email,
        subject=SUBJECTS[locale].format(code=code),
        body=BODIES[locale].format(code=code, minutes=lifetime // timedelta(minutes=1)),
    )
