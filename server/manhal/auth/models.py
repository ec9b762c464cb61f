from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import Text
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base

AuthProvider = Literal["guest", "apple"]


class User(Base):
    """A table that holds a user's data references `users.id` with `ondelete="CASCADE"`."""

    __tablename__ = "users"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    auth_provider: Mapped[AuthProvider] = mapped_column(Text)
    created_at: Mapped[datetime]
    # An unexpired token without a row means `account_deleted`, on which the app wipes its data.
    # An inactive user may therefore be purged only after the last issued token has expired.
    token_issued_at: Mapped[datetime]
