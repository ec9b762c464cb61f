from datetime import UTC, datetime
from uuid import UUID

from sqlalchemy import select, update
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.auth.errors import AccountDeletedError
from manhal.auth.models import AuthProvider, User
from manhal.auth.schemas import AuthSession
from manhal.auth.settings import AuthSettings
from manhal.auth.tokens import decode_access_token, encode_access_token
from manhal.database.engine import Database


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


async def authenticate_token(database: Database, token: str, settings: AuthSettings) -> User:
    """Return the token's user, detached from any session, or raise `UnauthorizedError`."""
    user_id = decode_access_token(token, settings)
    async with database.read() as session:
        user = await session.get(User, user_id)
    if user is None:
        raise AccountDeletedError
    return user


async def lock_user(session: AsyncSession, user_id: UUID) -> None:
    """Serialize the user's transactions that call this, until `session` commits."""
    # FOR NO KEY UPDATE still lets other transactions insert rows that reference the user.
    query = select(User.id).where(User.id == user_id).with_for_update(key_share=True)
    if await session.scalar(query) is None:
        raise AccountDeletedError
