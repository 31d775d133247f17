"""Three-way merge of a submitted form with changes that were stored while it was open.

A form sends back the values that it was opened with. Unlike a version number, they tell which
fields changed, and they ignore changes that the form does not cover, such as new audio.
"""

from collections.abc import Iterable
from dataclasses import dataclass, field
from http import HTTPStatus
from typing import Annotated

from fastapi import Form, Request
from pydantic import Json

from santaku.content.question_input import normalize_text

FormValues = dict[str, str]
BaseField = Annotated[Json[FormValues], Form()]


@dataclass(frozen=True)
class FormState:
    """What a form shows. Every mapping is keyed by field name."""

    values: FormValues
    base: FormValues
    """The stored values that `values` started from."""
    errors: FormValues = field(default_factory=dict)
    concurrent_changes: FormValues = field(default_factory=dict)

    @property
    def status(self) -> HTTPStatus:
        if self.concurrent_changes:
            return HTTPStatus.CONFLICT
        return HTTPStatus.UNPROCESSABLE_ENTITY if self.errors else HTTPStatus.OK


async def read_form_values(request: Request, names: Iterable[str]) -> FormValues:
    form = await request.form()
    return {name: normalize_text(str(form.get(name, ""))) for name in names}


def merge_form(base: FormValues, submitted: FormValues, stored: FormValues) -> FormState:
    """Keep each field that the editor changed, and take the stored value of every other."""
    values = {
        name: stored_value if submitted[name] == base.get(name) else submitted[name]
        for name, stored_value in stored.items()
    }
    concurrent_changes = {
        name: stored_value
        for name, stored_value in stored.items()
        if stored_value not in (base.get(name), submitted[name])
    }
    return FormState(values, stored, concurrent_changes=concurrent_changes)
