import uuid
from typing import Annotated, Literal

from pydantic import AwareDatetime, Field

from santaku.schemas import ApiModel, ContentId

MAX_BATCH_SIZE = 200
MAX_MS_TAKEN = 2**31 - 1

AttemptMode = Literal["order", "random", "review", "daily"]
AttemptStatus = Literal["stored", "duplicate", "rejected"]


class Attempt(ApiModel):
    id: uuid.UUID
    """Created once by the client, so that a repeated upload stores nothing."""
    question_id: ContentId
    chosen_index: Annotated[int, Field(ge=0, le=2)] | None
    """Null is a timeout."""
    chosen_text: str | None = None
    """Finds the choice again if an editor has reordered the choices since the app loaded them."""
    ms_taken: Annotated[int, Field(ge=0, le=MAX_MS_TAKEN)]
    mode: AttemptMode
    created_at: AwareDatetime
    is_retry: bool = False
    """True in "Retry wrong ones", which does not move the chapter's resume index."""


class AttemptBatch(ApiModel):
    attempts: Annotated[list[Attempt], Field(max_length=MAX_BATCH_SIZE)]


class AttemptResult(ApiModel):
    id: uuid.UUID
    status: AttemptStatus
    """Every status is final. "rejected" means that learners never had this question."""
