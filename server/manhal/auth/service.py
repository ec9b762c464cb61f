from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import bindparam, select, update
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.auth.errors import AccountDeletedError
from manhal.auth.models import AuthProvider, User
from manhal.auth.schemas import AuthSession
from manhal.auth.settings import AuthSettings
from manhal.auth.tokens import decode_access_token, encode_access_token
from manhal.database.engine import Database

USER_QUERY = select(User.id, User.auth_provider, User.created_at).where(
    User.id == bindparam("user_id")
)
# FOR NO KEY UPDATE still lets other transactions insert rows that reference the user.
LOCK_USER_QUERY = USER_QUERY.with_for_update(key_share=True)


@dataclass(frozen=True)
class AuthenticatedUser:
    id: UUID
    auth_provider: AuthProvider
    created_at: datetime


async def create_user(session: AsyncSession, auth_provider: AuthProvider) -> User:
    now = datetime.now(UTC)
    user = User(auth_provider=auth_provider, created_at=now, token_issued_at=now)
    session.add(user)
    await session.flush()
    return user


async def issue_session(
    session: AsyncSession, user_id: UUID, settings: AuthSettings
) -> AuthSession:
    now = datetime.now(UTC)
    await session.execute(update(User).where(User.id == user_id).values(token_issued_at=now))
    return AuthSession(access_token=encode_access_token(user_id, now, settings), user_id=user_id)


async def authenticate_token(
    database: Database, token: str, settings: AuthSettings
) -> AuthenticatedUser:
    """Return the token's user, or raise `UnauthorizedError`."""
    rows = await database.queries.fetch_rows(
        USER_QUERY, {"user_id": decode_access_token(token, settings)}
    )
    if not rows:
        raise AccountDeletedError
    return AuthenticatedUser(*rows[0])


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize the user's transactions that call this, until `session` commits."""
    if await session.scalar(LOCK_USER_QUERY, {"user_id": user_id}) is None:
        raise AccountDeletedError
