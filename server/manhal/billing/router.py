from typing import Annotated

from fastapi import APIRouter, Header
from fastapi.security.utils import get_authorization_scheme_param

from manhal.auth.current_user import CurrentUser
from manhal.billing.entitlement import load_entitlement
from manhal.billing.gateway import get_gateway
from manhal.billing.schemas import (
    AppleNotificationRequest,
    Entitlement,
    GoogleNotificationRequest,
    VerifyPurchaseRequest,
)
from manhal.billing.service import process_notification, redeem_receipt
from manhal.billing.subscription import Store
from manhal.dependencies import AppDependencies, RequestSession
from manhal.http.rate_limits import ADDRESS_RATE_LIMIT

router = APIRouter(prefix="/purchase", tags=["billing"])


@router.post("/verify")
async def verify_purchase(
    request: VerifyPurchaseRequest, user: CurrentUser, dependencies: AppDependencies
) -> Entitlement:
    """Record a purchase or restore. A genuine receipt that grants no access also gets 200."""
    gateway = get_gateway(dependencies.store_gateways, request.store)
    return await redeem_receipt(dependencies.database, gateway, user.id, request.receipt)


@router.get("/entitlement")
async def get_entitlement(user: CurrentUser, session: RequestSession) -> Entitlement:
    return await load_entitlement(session, user.id)


@router.post("/notifications/apple", dependencies=[ADDRESS_RATE_LIMIT])
async def receive_apple_notification(
    request: AppleNotificationRequest, dependencies: AppDependencies
) -> None:
    """App Store Server Notifications V2, authenticated by their signature."""
    gateway = get_gateway(dependencies.store_gateways, Store.APPLE)
    await process_notification(dependencies.database, gateway, request.signed_payload)


@router.post("/notifications/google", dependencies=[ADDRESS_RATE_LIMIT])
async def receive_google_notification(
    request: GoogleNotificationRequest,
    dependencies: AppDependencies,
    authorization: Annotated[str | None, Header(include_in_schema=False)] = None,
) -> None:
    """Real-time developer notifications, authenticated by Pub/Sub's bearer token."""
    gateway = get_gateway(dependencies.store_gateways, Store.GOOGLE)
    _scheme, token = get_authorization_scheme_param(authorization)
    await process_notification(dependencies.database, gateway, request.message.data, token or None)
