import json
import logging

import pytest
import structlog

from santaku.logs import configure_logging
from tests.support.sign_in import EMAIL


@pytest.fixture
def read_entry(capsys, monkeypatch):
    """Return a function that parses the one line logged. Restores the logging set-up afterwards."""
    monkeypatch.setattr(logging.root, "handlers", [])
    monkeypatch.setattr(logging.root, "level", logging.root.level)
    monkeypatch.setattr(logging, "raiseExceptions", True)
    yield lambda: json.loads(capsys.readouterr().out)
    logging.captureWarnings(False)
    structlog.reset_defaults()


def test_event_is_one_json_object_with_its_fields(read_entry):
    configure_logging()

    structlog.get_logger().info("notifications_sent", learner_count=3)

    entry = read_entry()
    assert (entry["event"], entry["level"]) == ("notifications_sent", "info")
    assert entry["learner_count"] == 3


@pytest.mark.parametrize("value", [EMAIL, "hana%40example.com", "eyJhbGciOi.eyJzaWQi.c2ln"])
def test_address_or_token_in_a_library_message_is_redacted(read_entry, value):
    configure_logging()

    logging.getLogger("library").warning("refused %s today", value)

    assert read_entry()["event"] == "refused [redacted] today"


@pytest.mark.parametrize("logger", [logging.getLogger("uvicorn.error"), structlog.get_logger()])
def test_exception_is_logged_by_type_and_frames_without_its_text(read_entry, logger):
    configure_logging()

    try:
        raise RuntimeError("device-token") from ValueError("code 918273")
    except RuntimeError:
        logger.exception("failed")

    entry = read_entry()
    types = [error["type"] for error in entry["exceptions"]]
    assert types == ["builtins.RuntimeError", "builtins.ValueError"]
    assert __file__ in entry["exceptions"][0]["frames"][0]
    assert "device-token" not in str(entry)
    assert "code 918273" not in str(entry)
