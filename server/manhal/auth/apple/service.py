"""Signs in with Apple. No database connection is held during a request to Apple."""

from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.auth.apple.errors import InvalidAppleCredentialError
from manhal.auth.apple.gateway import AppleGrant
from manhal.auth.apple.identity_token import hash_nonce
from manhal.auth.apple.schemas import AppleSignInRequest
from manhal.auth.errors import UnauthorizedError
from manhal.auth.models import AppleIdentity, UsedNonce, User
from manhal.auth.schemas import AuthSession
from manhal.auth.service import create_user, issue_session
from manhal.auth.settings import AuthSettings
from manhal.auth.tokens import decode_access_token
from manhal.billing.ownership import transfer_subscriptions_and_usage
from manhal.dependencies import Dependencies


async def sign_in_with_apple(
    dependencies: Dependencies,
    settings: AuthSettings,
    credential: AppleSignInRequest,
    guest_token: str,
) -> AuthSession:
    grant = await dependencies.apple_sign_in.verify_credential(credential)
    async with dependencies.database.begin() as session:
        await _consume_nonce(session, credential.nonce)
        guest = await _lock_guest(session, guest_token, settings)
        user_id = await _resolve_account(session, grant, guest)
        return await issue_session(session, user_id, settings)


async def _consume_nonce(session: AsyncSession, nonce: str) -> None:
    statement = insert(UsedNonce).values(digest=hash_nonce(nonce), used_at=datetime.now(UTC))
    if await session.scalar(statement.on_conflict_do_nothing().returning(UsedNonce.digest)) is None:
        raise InvalidAppleCredentialError("nonce was already used")


async def _lock_guest(session: AsyncSession, token: str, settings: AuthSettings) -> User | None:
    """An absent or expired `token`, or one of another Apple account, does not block sign-in."""
    try:
        user_id = decode_access_token(token, settings)
    except UnauthorizedError:
        return None
    query = select(User).filter_by(id=user_id, auth_provider="guest")
    return await session.scalar(query.with_for_update(key_share=True))


async def _resolve_account(session: AsyncSession, grant: AppleGrant, guest: User | None) -> UUID:
    # Before the first sign-in there is no row to lock, and two phones can attempt it at once.
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext(grant.subject))))
    query = select(AppleIdentity).filter_by(subject=grant.subject).with_for_update()
    identity = await session.scalar(query)
    if identity is None:
        user = guest or await create_user(session, "apple")
        user.auth_provider, user.merged_into_id = "apple", None
        identity = AppleIdentity(user_id=user.id, subject=grant.subject)
        session.add(identity)
    elif guest:
        await transfer_subscriptions_and_usage(session, guest.id, identity.user_id)
        guest.merged_into_id = identity.user_id
    identity.refresh_token = grant.refresh_token
    return identity.user_id
