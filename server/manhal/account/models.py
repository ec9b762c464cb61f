from uuid import UUID, uuid4

from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class PendingRevocation(Base):
    """A deleted account's Apple grant, kept without a link to the user until Apple revokes it."""

    __tablename__ = "pending_revocations"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    refresh_token: Mapped[str]
