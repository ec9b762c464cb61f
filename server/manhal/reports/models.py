from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class Report(Base):
    __tablename__ = "reports"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    reason: Mapped[str]
    source: Mapped[str | None]
    text: Mapped[str]
    comment: Mapped[str]
    screenshot: Mapped[bytes | None]
    # "png" or "jpeg".
    screenshot_format: Mapped[str | None]
    created_at: Mapped[datetime]
    mailed_at: Mapped[datetime | None] = mapped_column(index=True)
