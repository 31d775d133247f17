import asyncio
from datetime import datetime, time
from zoneinfo import ZoneInfo

import pytest

from santaku.app import create_app
from santaku.notifications import claims
from santaku.notifications.delivery import send_due_notifications
from santaku.notifications.schedule import get_next_occurrence
from tests.support.clock import parse_jst
from tests.support.learners import create_learner

pytestmark = pytest.mark.usefixtures("recipient")


async def test_daily_notification_arrives_at_the_set_time(run_job_at):
    assert await run_job_at("01-22 06:59") == []
    assert await run_job_at("01-22 07:00") == ["phone"]
    assert await run_job_at("01-22 07:01") == []
    assert await run_job_at("01-23 07:00") == ["phone"]


async def test_notifications_are_off_until_enabled(app, run_job_at):
    other = await create_learner(app)
    await other.register_device("other-phone")

    assert await run_job_at("01-22 07:00") == ["phone"]


async def test_switching_off_stops_notifications(recipient, run_job_at):
    await recipient.put("/settings", json={"notifyEnabled": False})

    assert await run_job_at("01-22 07:00") == []


async def test_time_that_has_passed_starts_tomorrow(run_job_at):
    assert await run_job_at("01-21 12:01") == []


async def test_time_later_today_starts_today(recipient, run_job_at):
    await recipient.put("/settings", json={"notifyTime": "18:30"})

    assert await run_job_at("01-21 18:30") == ["phone"]


async def test_time_is_in_the_learners_time_zone(recipient, run_job_at):
    await recipient.put("/settings", json={"timezone": "Europe/London"})

    assert await run_job_at("01-21 15:59") == []
    assert await run_job_at("01-21 16:00") == ["phone"]


async def test_change_of_time_gives_no_second_notification_that_day(recipient, run_job_at):
    await run_job_at("01-22 07:00")
    await recipient.put("/settings", json={"notifyTime": "08:00"})

    assert await run_job_at("01-22 08:00") == []
    assert await run_job_at("01-23 08:00") == ["phone"]


async def test_change_of_time_zone_gives_no_second_notification_that_day(recipient, run_job_at):
    await run_job_at("01-22 07:00")
    await recipient.put("/settings", json={"timezone": "Asia/Bangkok"})

    assert await run_job_at("01-22 09:00") == []
    assert await run_job_at("01-23 09:00") == ["phone"]


async def test_sending_the_same_time_zone_keeps_a_due_notification(recipient, clock, run_job_at):
    clock.now = parse_jst("01-22 07:00:05")
    await recipient.put("/settings", json={"timezone": "Asia/Tokyo"})

    assert await run_job_at("01-22 07:00:10") == ["phone"]


async def test_restart_gives_no_second_notification(
    config, integrations, push_sender, gateway, run_job_at
):
    await run_job_at("01-22 07:00")
    restarted = create_app(config, integrations).state.context

    await send_due_notifications(restarted, push_sender)
    await restarted.close_connections()

    assert gateway.delivered_tokens == ["phone"]


async def test_downtime_of_several_days_gives_only_todays_notification(run_job_at):
    assert await run_job_at("01-25 09:00") == ["phone"]


async def test_downtime_past_midnight_gives_no_notification_at_night(run_job_at):
    assert await run_job_at("01-23 02:00") == []
    assert await run_job_at("01-23 07:00") == ["phone"]


async def test_several_workers_notify_each_learner_once(app, gateway, run_job_at, monkeypatch):
    monkeypatch.setattr(claims, "SELECT_DUE_LEARNERS", claims.SELECT_DUE_LEARNERS.limit(3))
    tokens = [f"phone-{index:02}" for index in range(20)]
    for token in tokens:
        learner = await create_learner(app)
        await learner.register_device(token)
        await learner.put("/settings", json={"notifyEnabled": True})

    await asyncio.gather(*(run_job_at("01-22 07:00") for _ in range(4)))

    assert sorted(gateway.delivered_tokens) == ["phone", *tokens]


@pytest.mark.parametrize(
    ("notify_time", "now", "expected"),
    [
        (time(7), "2027-03-13 12:00", "2027-03-14 11:00"),
        (time(2, 30), "2027-03-13 12:00", "2027-03-14 07:30"),
        (time(1, 30), "2027-11-07 05:45", "2027-11-08 06:30"),
    ],
    ids=["offset changes", "time is skipped", "time occurs twice"],
)
def test_daylight_saving_change_gives_one_occurrence(notify_time, now, expected):
    occurrence = get_next_occurrence(
        notify_time, ZoneInfo("America/New_York"), datetime.fromisoformat(f"{now}Z")
    )

    assert occurrence == datetime.fromisoformat(f"{expected}Z")
