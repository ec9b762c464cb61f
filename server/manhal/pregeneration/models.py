from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class PregeneratedText(Base):
    """The text for a user's next planned verse. It is neither shown nor charged until fetched."""

    __tablename__ = "pregenerated_texts"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    context_digest: Mapped[str]
    # A `DailyText`.
    text: Mapped[dict[str, str]] = mapped_column(JSONB)
