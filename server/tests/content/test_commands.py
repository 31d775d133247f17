import pytest

from dev.databases import create_temporary_database, replace_database_name
from tests.support import commands
from tests.support.banks import write_bank, write_bank_audio
from tests.support.questions import load_questions
from tests.support.spreadsheets import ROW, build_csv


@pytest.fixture
def run_command(config, monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)
    monkeypatch.setenv("AUDIO_DIRECTORY", str(config.audio_directory))

    def invoke_command(*arguments, database_url=config.database_url):
        return commands.run_command(database_url, *arguments, catch_exceptions=False)

    return invoke_command


@pytest.fixture
async def import_path(content, tmp_path):
    await content.add_section()
    path = tmp_path / "questions.csv"
    path.write_bytes(build_csv(ROW))
    return path


@pytest.fixture
def bank_directory(monkeypatch, tmp_path):
    monkeypatch.setattr("santaku.content.commands.CONTENT_DIRECTORY", tmp_path)
    return write_bank(tmp_path)


def get_error_line(result):
    assert result.exit_code == 1
    (line,) = result.stderr.splitlines()
    return line


@pytest.mark.usefixtures("engine")
async def test_seed_reports_what_it_added(run_command):
    assert (await run_command("seed")).stdout.startswith("Questions: 660 added, 0 updated")


async def test_generate_audio_skips_current_files_without_a_database(run_command, bank_directory):
    write_bank_audio(bank_directory, "01-1-01", "He lives in flat 01-1-01.")

    result = await run_command("generate-audio", "01-", database_url=None)

    assert result.stdout.endswith("Audio files: 0 generated, 1 current.\n")


@pytest.mark.usefixtures("bank_directory")
async def test_generate_audio_names_the_missing_programs(run_command, monkeypatch, tmp_path):
    monkeypatch.setenv("PATH", str(tmp_path))

    assert "flite and ffmpeg" in get_error_line(await run_command("generate-audio"))


async def test_import_adds_the_questions(run_command, import_path, engine):
    await run_command("import-questions", import_path.name)

    assert list(await load_questions(engine)) == ["new-1"]


async def test_dry_run_lists_the_changes_and_writes_nothing(run_command, import_path, engine):
    result = await run_command("import-questions", import_path.name, "--dry-run")

    assert "Row 2: add new-1" in result.stdout
    assert await load_questions(engine) == {}


async def test_failed_import_names_the_row_and_column(run_command, import_path):
    import_path.write_bytes(build_csv(ROW | {"正解": "4"}))

    result = await run_command("import-questions", import_path.name)

    assert result.exit_code == 1
    assert result.stderr.startswith('Row 2, 正解: "4" matches no choice.')


@pytest.mark.parametrize("filename", ["questions.csv", "questions.XLSX"])
async def test_exported_file_imports_as_unchanged(run_command, content, filename):
    await content.add_question()

    await run_command("export-questions", filename)

    result = await run_command("import-questions", filename)
    assert result.stdout == "Questions: 0 added, 0 changed, 1 unchanged.\n"


@pytest.mark.parametrize(
    ("arguments", "expected_text"),
    [
        (("import-questions", "missing.csv"), "missing.csv: No such file"),
        (("export-questions", "questions.pdf"), "must end in .xlsx or .csv"),
        (("export-questions", "missing/questions.csv"), "No such file"),
    ],
)
async def test_wrong_path_is_one_line(run_command, arguments, expected_text):
    assert expected_text in get_error_line(await run_command(*arguments))


@pytest.mark.parametrize("address", [None, "not an address"])
async def test_missing_or_invalid_database_url_is_one_line(run_command, address):
    assert "DATABASE_URL" in get_error_line(await run_command("seed", database_url=address))


async def test_missing_database_is_one_line(run_command, database_url):
    address = replace_database_name(database_url, "santaku_missing")

    assert "santaku_missing" in get_error_line(await run_command("seed", database_url=address))


async def test_database_without_tables_names_the_migration_command(run_command):
    with create_temporary_database("santaku_test") as address:
        result = await run_command("export-questions", "questions.csv", database_url=address)

    assert "alembic upgrade head" in get_error_line(result)
