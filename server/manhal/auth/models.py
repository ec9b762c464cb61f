from datetime import datetime
from typing import Literal
from uuid import UUID, uuid4

from sqlalchemy import BigInteger, ForeignKey, Text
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
    # A merged guest keeps its row. If the sign-in response is lost, the phone still holds the
    # guest's token, and `account_deleted` would make it wipe records that were never uploaded.
    merged_into_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True
    )
    synced_byte_count: Mapped[int] = mapped_column(BigInteger, server_default="0")


class AppleIdentity(Base):
    __tablename__ = "apple_identities"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    subject: Mapped[str] = mapped_column(unique=True)
    refresh_token: Mapped[str]


class UsedNonce(Base):
    __tablename__ = "used_nonces"

    digest: Mapped[str] = mapped_column(primary_key=True)
    used_at: Mapped[datetime]
