"""Imports every table model, so that `metadata` describes the whole schema."""

from santaku.accounts import models as accounts
from santaku.admin import models as admin
from santaku.attempts import models as attempts
from santaku.auth import models as auth
from santaku.billing import models as billing
from santaku.content import models as content
from santaku.database import Base
from santaku.notifications import models as notifications
from santaku.progress import models as progress
from santaku.reports import models as reports
from santaku.review import models as review

__all__ = [
    "accounts",
    "admin",
    "attempts",
    "auth",
    "billing",
    "content",
    "metadata",
    "notifications",
    "progress",
    "reports",
    "review",
]

metadata = Base.metadata
