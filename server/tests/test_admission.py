import asyncio

import pytest

from santaku.admission import AdmissionQueue
from santaku.errors import ServiceUnavailableError


async def test_new_request_does_not_overtake_a_waiting_one():
    queue = AdmissionQueue(slot_count=1, timeout_seconds=60)
    admitted_names = []

    async def record_admission(name):
        async with queue.acquire_slot():
            admitted_names.append(name)

    async with queue.acquire_slot():
        waiting_request = asyncio.create_task(record_admission("waiting"))
        await asyncio.sleep(0)
    await record_admission("new")
    await waiting_request

    assert admitted_names == ["waiting", "new"]


async def test_request_is_refused_when_no_slot_is_freed():
    queue = AdmissionQueue(slot_count=1, timeout_seconds=0.01)

    async with queue.acquire_slot():
        with pytest.raises(ServiceUnavailableError, match="No database connection"):
            await queue.acquire_slot().__aenter__()
