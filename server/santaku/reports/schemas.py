from typing import Annotated, Literal

from pydantic import StringConstraints

from santaku.schemas import NO_NUL_PATTERN, ApiModel

MAX_COMMENT_LENGTH = 1000

ReportCategory = Literal["answer", "explanation", "translation", "audio", "other"]


class ProblemReport(ApiModel):
    category: ReportCategory
    comment: Annotated[
        str,
        StringConstraints(
            strip_whitespace=True, max_length=MAX_COMMENT_LENGTH, pattern=NO_NUL_PATTERN
        ),
    ] = ""
