"""Applies what the stores report. No database connection is held during a store request."""

from dataclasses import replace
from datetime import UTC, datetime
from uuid import UUID

import structlog
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.auth.models import User
from manhal.billing.entitlement import load_entitlement
from manhal.billing.errors import StoreUnavailableError
from manhal.billing.gateway import StoreGateway
from manhal.billing.models import Subscription
from manhal.billing.ownership import assign_subscription, inherit_owner
from manhal.billing.repository import read_snapshot, record_snapshot
from manhal.billing.schemas import Entitlement
from manhal.billing.subscription import Period, Snapshot
from manhal.database.engine import Database

logger = structlog.get_logger()


async def redeem_receipt(
    database: Database, gateway: StoreGateway, user_id: UUID, receipt: str
) -> Entitlement:
    """Record a purchase or a restore, and return the user's resulting entitlement."""
    verified_receipt = await gateway.verify_receipt(receipt)
    async with database.begin() as session:
        subscription = await _record_with_replacement(session, verified_receipt.snapshot)
        if verified_receipt.current_snapshot:
            await record_snapshot(session, verified_receipt.current_snapshot)
        if _proves_ownership(verified_receipt.snapshot.period, subscription):
            await assign_subscription(session, subscription, user_id)
        entitlement = await load_entitlement(session, user_id)
    await _acknowledge_if_delivered(database, gateway, subscription)
    return entitlement


async def process_notification(
    database: Database, gateway: StoreGateway, payload: str, bearer_token: str | None = None
) -> None:
    if snapshot := await gateway.verify_notification(payload, bearer_token):
        await apply_snapshot(database, gateway, snapshot)


async def apply_snapshot(database: Database, gateway: StoreGateway, snapshot: Snapshot) -> None:
    """Record a change that the store reported without the app's involvement."""
    async with database.begin() as session:
        subscription = await _record_with_replacement(session, snapshot)
        # The buyer gets access even if the app never sends the receipt.
        if subscription.user_id is None and snapshot.buyer_id:
            key_share_lock = {"read": True, "key_share": True}
            if buyer := await session.get(User, snapshot.buyer_id, with_for_update=key_share_lock):
                await assign_subscription(session, subscription, buyer.id)
    await _acknowledge_if_delivered(database, gateway, subscription)


async def _record_with_replacement(session: AsyncSession, snapshot: Snapshot) -> Subscription:
    subscription = await record_snapshot(session, snapshot)
    if snapshot.replaced_key:
        # The row is created even for an unknown token, which is then void when it is presented.
        replaced_subscription = await record_snapshot(
            session, replace(snapshot, key=snapshot.replaced_key), is_replaced=True
        )
        await inherit_owner(session, subscription, replaced_subscription)
    return subscription


def _proves_ownership(period: Period, subscription: Subscription) -> bool:
    """An expired receipt of an earlier period cannot take over a subscription that has renewed."""
    is_latest_period = period.started_at == subscription.period_started_at
    return is_latest_period or (period.expires_at > datetime.now(UTC) and not period.is_revoked)


async def _acknowledge_if_delivered(
    database: Database, gateway: StoreGateway, subscription: Subscription
) -> None:
    # A purchase that entitles nobody stays unacknowledged, so that Google refunds it.
    if not (
        subscription.needs_acknowledgement and subscription.user_id and subscription.access_ends_at
    ):
        return
    snapshot = read_snapshot(subscription)
    try:
        await gateway.acknowledge_purchase(snapshot)
    except StoreUnavailableError as error:
        # Access is already granted, and the reconciliation job retries.
        logger.warning("purchase_acknowledgement_failed", reason=error.message)
        return
    async with database.begin() as session:
        await record_snapshot(session, replace(snapshot, needs_acknowledgement=False))
