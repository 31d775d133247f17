"""Commands that work on the shipped question bank."""

from concurrent.futures import ThreadPoolExecutor
from datetime import datetime
from typing import Annotated

import typer

from santaku.audio.generation import generate_audio_file, is_audio_current
from santaku.audio.synthesis import is_synthesizer_installed
from santaku.clock import get_jst_date, get_system_time
from santaku.command_line import (
    exit_with_error,
    load_storage_config,
    report_errors,
    run_in_transaction,
)
from santaku.config import CONTENT_DIRECTORY
from santaku.content.bank import load_bank
from santaku.content.seed import seed_content


def seed_database(
    first_date: Annotated[
        datetime | None,
        typer.Option(
            formats=["%Y-%m-%d"],
            help="First date for newly added daily questions.",
            show_default="today in Japan",
        ),
    ] = None,
) -> None:
    """Load the shipped questions and audio. Editors' changes and assigned dates are kept."""
    audio_directory = load_storage_config().audio_directory
    now = get_system_time()
    first_daily_date = first_date.date() if first_date else get_jst_date(now)
    result = run_in_transaction(
        lambda connection: seed_content(connection, audio_directory, first_daily_date, now)
    )
    typer.echo(
        f"Questions: {result.added_count} added, {result.updated_count} updated, "
        f"{result.unchanged_count} unchanged, {result.edited_count} kept as edited."
    )


def generate_audio(
    id_prefix: Annotated[
        str, typer.Argument(help="Only questions whose id starts with this.", show_default=False)
    ] = "",
    force: Annotated[bool, typer.Option("--force", help="Also replace current files.")] = False,
    jobs: Annotated[int, typer.Option(min=1, help="Files to synthesise in parallel.")] = 2,
) -> None:
    """Synthesise the missing and stale files of content/audio/. Needs flite and ffmpeg."""
    with report_errors():
        bank = load_bank(CONTENT_DIRECTORY)
        selected = [entry for entry in bank.questions.values() if entry.id.startswith(id_prefix)]
        if not selected:
            exit_with_error(f"No question id starts with {id_prefix!r}.")
        pending = [entry for entry in selected if force or not is_audio_current(entry)]
        if pending and not is_synthesizer_installed():
            exit_with_error("Install flite and ffmpeg to generate audio.")
        with (
            ThreadPoolExecutor(jobs) as executor,
            typer.progressbar(length=len(pending), label="Generating", show_pos=True) as progress,
        ):
            for _ in executor.map(generate_audio_file, pending):
                progress.update(1)
    typer.echo(f"Audio files: {len(pending)} generated, {len(selected) - len(pending)} current.")
