from contextlib import AbstractAsyncContextManager

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from manhal.database.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10


class Database:
    """The connection pool of one process."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = create_async_engine(
            settings.sqlalchemy_url,
            pool_size=settings.pool_size,
            max_overflow=0,
            pool_timeout=POOL_TIMEOUT_SECONDS,
            pool_pre_ping=True,
            hide_parameters=True,
            connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        )
        self._sessions = async_sessionmaker(self.engine, expire_on_commit=False)
        self._read_sessions = async_sessionmaker(
            self.engine.execution_options(isolation_level="AUTOCOMMIT")
        )

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        return self._sessions.begin()

    def read(self) -> AsyncSession:
        """Open a session without a transaction, which saves a single query two round trips."""
        return self._read_sessions()

    async def close(self) -> None:
        await self.engine.dispose()
