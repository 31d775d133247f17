"""Runs a server as a child process, for tests and benchmarks."""

import os
import subprocess
import sys
import time
from collections.abc import Iterator, Mapping
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path

import httpx

from dev.local_server import find_free_port
from santaku.config import SERVER_DIRECTORY

STARTUP_TIMEOUT_SECONDS = 120
RELEASE_SETTINGS = {
    "SECRET_KEY": "not-secret-and-only-for-development",
    "SMTP_HOST": "127.0.0.1",
    "MAIL_FROM": "no-reply@example.com",
    "OPERATOR_NAME": "Santaku",
    "CONTACT_EMAIL": "support@example.com",
}
"""Every required setting of the release server except DATABASE_URL."""


@dataclass(frozen=True)
class ServerProcess:
    url: str
    process_id: int


def run_release_process(
    settings: Mapping[str, str], log_path: Path
) -> AbstractContextManager[ServerProcess]:
    return run_server_process("santaku.main", {**RELEASE_SETTINGS, **settings}, log_path)


@contextmanager
def run_server_process(
    module: str, settings: Mapping[str, str], log_path: Path
) -> Iterator[ServerProcess]:
    """Run `module`, which serves on PORT, and yield once its /health succeeds."""
    port = find_free_port()
    url = f"http://127.0.0.1:{port}"
    with (
        log_path.open("w") as log,
        subprocess.Popen(
            [sys.executable, "-m", module],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **settings, "PORT": str(port)},
            stdout=log,
            stderr=subprocess.STDOUT,
        ) as process,
    ):
        try:
            wait_until_healthy(process, url, log_path)
            yield ServerProcess(url, process.pid)
        finally:
            process.terminate()


def wait_until_healthy(process: subprocess.Popen[bytes], url: str, log_path: Path) -> None:
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx.HTTPError):
            httpx.get(f"{url}/health").raise_for_status()
            return
        time.sleep(0.2)
    raise RuntimeError(f"The server at {url} did not become healthy:\n{log_path.read_text()}")
