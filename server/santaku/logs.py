"""JSON logs on standard output that hold no code, token or e-mail address."""

import logging
import re
import sys
import traceback

import structlog
from structlog.typing import EventDict, WrappedLogger

# An e-mail address, plain or percent-encoded, or a JWT.
SENSITIVE_PATTERN = re.compile(r"[^\s/]{1,64}(@|%40)[^\s/]+|eyJ[\w.-]+")
QUIET_LOGGERS = ("apscheduler", "httpx")


def list_exceptions(error: BaseException) -> list[BaseException]:
    """Return `error` followed by its causes."""
    errors = [error]
    while (cause := errors[-1].__cause__ or errors[-1].__context__) and cause not in errors:
        errors.append(cause)
    return errors


def describe_exception(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Keep types and frames and drop messages, in which libraries quote the offending value."""
    if exc_info := event.pop("exc_info", None):
        event["exceptions"] = [
            {
                "type": f"{type(error).__module__}.{type(error).__qualname__}",
                "frames": [
                    f"{frame.filename}:{frame.lineno} in {frame.name}"
                    for frame in traceback.extract_tb(error.__traceback__)
                ],
            }
            for error in list_exceptions(exc_info[1])
        ]
    return event


def drop_color_message(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    """Remove the copy with terminal escape codes that uvicorn attaches to some messages."""
    event.pop("color_message", None)
    return event


def redact_text(_logger: WrappedLogger, _method: str, event: EventDict) -> EventDict:
    return {
        key: SENSITIVE_PATTERN.sub("[redacted]", value) if isinstance(value, str) else value
        for key, value in event.items()
    }


def configure_logging() -> None:
    """Route structlog and the standard library, uvicorn included, through one formatter."""
    structlog.configure(
        processors=[structlog.stdlib.render_to_log_kwargs],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler(sys.stdout)
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processors=[
                structlog.stdlib.add_log_level,
                structlog.stdlib.add_logger_name,
                structlog.stdlib.ExtraAdder(),
                structlog.processors.TimeStamper(fmt="iso"),
                describe_exception,
                drop_color_message,
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                redact_text,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.INFO, force=True)
    logging.captureWarnings(True)
    # The report of a failed log call would print its arguments unredacted.
    logging.raiseExceptions = False
    for name in QUIET_LOGGERS:
        logging.getLogger(name).setLevel(logging.WARNING)
