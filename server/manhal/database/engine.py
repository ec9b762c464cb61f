from collections.abc import Mapping, Sequence
from contextlib import AbstractAsyncContextManager
from typing import Any

from sqlalchemy import Executable, Row
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

from manhal.database.settings import DatabaseSettings

CONNECT_TIMEOUT_SECONDS = 5
POOL_TIMEOUT_SECONDS = 10

AnyRow = Row[*tuple[Any, ...]]


class Database:
    """The connection pools of one process: one for transactions, and one for single queries."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self.engine = _create_engine(settings, pool_pre_ping=True)
        self._read_engine = _create_engine(
            settings, isolation_level="AUTOCOMMIT", skip_autocommit_rollback=True
        )
        self._sessions = async_sessionmaker(self.engine, expire_on_commit=False)

    def begin(self) -> AbstractAsyncContextManager[AsyncSession]:
        """Open a transaction that commits on exit and rolls back on an exception."""
        return self._sessions.begin()

    async def fetch_rows(
        self, query: Executable, parameters: Mapping[str, object] | None = None
    ) -> Sequence[AnyRow]:
        """Run a read-only `query` in one round trip, where a transaction needs four.

        A lost connection invalidates the whole pool, so one retry replaces a ping at each checkout.
        """
        try:
            return await self._execute_query(query, parameters)
        except DBAPIError as error:
            if not error.connection_invalidated:
                raise
        return await self._execute_query(query, parameters)

    async def close(self) -> None:
        await self.engine.dispose()
        await self._read_engine.dispose()

    async def _execute_query(
        self, query: Executable, parameters: Mapping[str, object] | None
    ) -> Sequence[AnyRow]:
        async with self._read_engine.connect() as connection:
            return (await connection.execute(query, parameters)).all()


def _create_engine(settings: DatabaseSettings, **options: object) -> AsyncEngine:
    return create_async_engine(
        settings.sqlalchemy_url,
        pool_size=settings.pool_size,
        max_overflow=0,
        pool_timeout=POOL_TIMEOUT_SECONDS,
        hide_parameters=True,
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        **options,
    )
