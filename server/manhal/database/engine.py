from contextlib import AbstractAsyncContextManager

from sqlalchemy.ext.asyncio import AsyncSession, async_sessionmaker, create_async_engine

from manhal.database.query_pool import QueryPool
from manhal.database.settings import CONNECT_TIMEOUT_SECONDS, POOL_TIMEOUT_SECONDS, DatabaseSettings


class Database:
    """The connection pools of one process: one for transactions, and one for single queries."""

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
        self.queries = QueryPool(settings)
        self._sessions = async_sessionmaker(self.engine, expire_on_commit=False)

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        return self._sessions.begin()

    async def close(self) -> None:
        await self.engine.dispose()
        await self.queries.close()
