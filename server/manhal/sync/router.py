from fastapi import APIRouter

from manhal.auth.current_user import CurrentUser
from manhal.dependencies import RequestSession
from manhal.sync.schemas import SyncRequest, SyncResponse
from manhal.sync.service import exchange_changes

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def sync_records(
    request: SyncRequest, user: CurrentUser, session: RequestSession
) -> SyncResponse:
    """Apply the phone's changes, and return one page of the account's. Guests get 403."""
    return await exchange_changes(session, user, request)
