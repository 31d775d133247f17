"""Generates requests from the OpenAPI description and checks the server's answers."""

import asyncio
import socket
import sys

import pytest
import uvicorn

from tests.support.clock import TODAY
from tests.support.content import WRONG_INDEX

CHECKS = "not_a_server_error,content_type_conformance,response_schema_conformance"
SESSION_ENDING_PATHS = "^/(auth/logout|account)$"


@pytest.fixture
async def server_url(app):
    server = uvicorn.Server(uvicorn.Config(app, lifespan="off", log_config=None, ws="none"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        serving = asyncio.create_task(server.serve([listener]))
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        await serving


# The routes that end the session run apart, so that the others stay signed in.
@pytest.mark.parametrize("path_filter", ["--exclude-path-regex", "--include-path-regex"])
async def test_no_generated_request_fails(server_url, subscriber, content, tmp_path, path_filter):
    await subscriber.answer_questions(await content.add_questions(5), WRONG_INDEX)
    await content.add_daily_question(TODAY)

    process = await asyncio.create_subprocess_exec(
        sys.executable,
        "-m",
        "schemathesis.cli",
        "run",
        f"{server_url}/openapi.json",
        f"--header=Authorization: {subscriber.headers['Authorization']}",
        f"{path_filter}={SESSION_ENDING_PATHS}",
        f"--checks={CHECKS}",
        "--phases=coverage,fuzzing",
        "--max-examples=40",
        "--generation-deterministic",
        "--suppress-health-check=all",
        cwd=tmp_path,
        stdout=asyncio.subprocess.PIPE,
    )
    report, _ = await process.communicate()

    assert process.returncode == 0, report.decode()
