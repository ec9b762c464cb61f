from fastapi import APIRouter

from manhal.account.service import erase_account
from manhal.auth.current_user import CurrentUser
from manhal.dependencies import AppDependencies

router = APIRouter(tags=["account"])


@router.delete("/account", status_code=204)
async def delete_account(user: CurrentUser, dependencies: AppDependencies) -> None:
    """Erase the caller's data and revoke their Apple grant. A store subscription continues."""
    await erase_account(dependencies, user.id)
