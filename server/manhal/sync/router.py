from fastapi import APIRouter

from manhal.auth.current_user import CurrentUser
from manhal.dependencies import AppDependencies
from manhal.sync.schemas import SyncRequest, SyncResponse
from manhal.sync.service import exchange_changes

router = APIRouter(tags=["sync"])


@router.post("/sync")
async def sync_records(
    request: SyncRequest, user: CurrentUser, dependencies: AppDependencies
) -> SyncResponse:
    """Apply the phone's changes, and return one page of the account's. Guests get 403."""
    return await exchange_changes(dependencies.database, user, request)
