"""Base class and field types that the API's request and response bodies share."""

from typing import Annotated, Literal

from pydantic import BaseModel, ConfigDict, StringConstraints
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL in a text column.
NO_NUL_PATTERN = r"^[^\x00]*$"
ID_PATTERN = r"^[A-Za-z0-9][A-Za-z0-9_-]*$"

ContentId = Annotated[str, StringConstraints(pattern=ID_PATTERN, max_length=64)]
Locale = Literal["ja", "en"]


class ApiModel(BaseModel):
    """A JSON body whose field names are camelCase."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        use_attribute_docstrings=True,
    )


class ErrorResponse(ApiModel):
    code: str
    """Stable identifier that a client can branch on."""
    message: str
    """Technical description, not meant for learners."""
