from fastapi import APIRouter

from manhal.analytics.schemas import UsageEventsRequest
from manhal.analytics.service import store_events
from manhal.dependencies import RequestSession
from manhal.http.rate_limits import ADDRESS_RATE_LIMIT

router = APIRouter(tags=["analytics"])


@router.post("/events", status_code=202, dependencies=[ADDRESS_RATE_LIMIT])
async def record_usage_events(request: UsageEventsRequest, session: RequestSession) -> None:
    """Count usage events. The app sends no account token with them."""
    await store_events(session, request)
