import unicodedata
from http import HTTPStatus

from email_validator import EmailNotValidError, validate_email

from santaku.errors import AppError


class InvalidEmailError(AppError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = "invalid_request"

    def __init__(self) -> None:
        super().__init__("email: expected an e-mail address that can receive mail")


def normalize_input(text: str) -> str:
    """Remove differences of letter case, surrounding spaces and character width."""
    return unicodedata.normalize("NFKC", text).strip().lower()


def normalize_email(text: str) -> str:
    """Return the one form in which the address `text` is stored and compared."""
    try:
        address = validate_email(
            normalize_input(text), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError as error:
        raise InvalidEmailError from error
    return f"{address.local_part}@{address.ascii_domain}"
