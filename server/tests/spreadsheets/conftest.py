import pytest

from santaku.content.storage import ContentSnapshot, StoredSection
from santaku.spreadsheets.importing import apply_import, preview_import
from santaku.spreadsheets.plan import build_plan
from santaku.spreadsheets.tables import read_table

SECTIONS = {
    "01-1": StoredSection("01-1", 1, "現在形", "Present", 1, "時制", "Tense"),
    "02-1": StoredSection("02-1", 1, "受動態の基本", "Basics", 2, "態", "Voice"),
}


@pytest.fixture
def plan_file(clock):
    """Plans a file against two empty sections, with no database."""
    return lambda data: build_plan(read_table(data), ContentSnapshot(SECTIONS, {}), clock.now)


@pytest.fixture
def read_question(plan_file):
    def read_only_question(data):
        plan = plan_file(data)
        assert plan.errors == []
        (question,) = plan.questions
        return question

    return read_only_question


@pytest.fixture
def preview_file(engine, clock):
    async def run_preview(data):
        async with engine.begin() as connection:
            return await preview_import(connection, data, clock.now)

    return run_preview


@pytest.fixture
def apply_file(engine, clock):
    async def run_apply(data, fingerprint=None):
        async with engine.begin() as connection:
            return await apply_import(connection, data, clock.now, fingerprint)

    return run_apply
