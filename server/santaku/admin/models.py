import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Identity
from sqlalchemy.orm import Mapped, mapped_column

from santaku.database import Base


class EditorRecord(Base):
    """An address that may sign in to the console. It is unrelated to any learner account."""

    __tablename__ = "editors"

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    email: Mapped[str] = mapped_column(unique=True)


class EditorSession(Base):
    """A signed-in browser. Deleting the row, or its editor, revokes the cookie."""

    __tablename__ = "editor_sessions"

    token_hash: Mapped[str] = mapped_column(primary_key=True)
    editor_id: Mapped[int] = mapped_column(ForeignKey("editors.id", ondelete="CASCADE"), index=True)
    expires_at: Mapped[datetime]


class PendingImport(Base):
    """An uploaded spreadsheet between its preview and its apply, which any process may serve."""

    __tablename__ = "pending_imports"

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4)
    editor_id: Mapped[int] = mapped_column(ForeignKey("editors.id", ondelete="CASCADE"), index=True)
    filename: Mapped[str]
    content: Mapped[bytes]
    expires_at: Mapped[datetime]
