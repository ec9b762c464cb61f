from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from manhal.database.base import Base


class Subscription(Base):
    """A subscription's store state. It outlives its user, so that a refund stays recorded."""

    __tablename__ = "subscriptions"

    store: Mapped[str] = mapped_column(primary_key=True)
    environment: Mapped[str] = mapped_column(primary_key=True)
    store_id: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )

    product_id: Mapped[str]
    period_started_at: Mapped[datetime]
    period_expires_at: Mapped[datetime] = mapped_column(index=True)
    period_observed_at: Mapped[datetime]
    is_revoked: Mapped[bool]

    renewal_state: Mapped[str | None]
    renewal_observed_at: Mapped[datetime | None]
    will_renew: Mapped[bool]
    grace_expires_at: Mapped[datetime | None]

    needs_acknowledgement: Mapped[bool] = mapped_column(index=True)
    is_replaced: Mapped[bool] = mapped_column(default=False)

    # Derived from the columns above on each save.
    state: Mapped[str]
    access_ends_at: Mapped[datetime | None] = mapped_column(index=True)

    # The previous user's quota day, kept for the next user while the subscription is unlinked.
    carried_ai_calls: Mapped[int | None]
    carried_resets_at: Mapped[datetime | None]
    carried_timezone: Mapped[str | None]
