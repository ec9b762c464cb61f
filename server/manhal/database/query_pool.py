"""Runs single read-only queries on the driver, at less than half the CPU time of a session."""

import asyncio
from collections.abc import Mapping
from contextlib import suppress
from functools import cache
from typing import Any

import psycopg
from psycopg.rows import namedtuple_row
from sqlalchemy import Compiled, Select
from sqlalchemy.dialects.postgresql.psycopg import PGDialect_psycopg

from manhal.database.settings import CONNECT_TIMEOUT_SECONDS, POOL_TIMEOUT_SECONDS, DatabaseSettings

Query = Select[*tuple[Any, ...]]
# A named tuple from the driver, or the `Row` that a session returns for the same query.
AnyRow = Any
Connection = psycopg.AsyncConnection[Any]


@cache
def compile_query(query: Query) -> Compiled:
    return query.compile(dialect=PGDialect_psycopg())  # type: ignore[no-untyped-call]


class QueryPool:
    """Unlike `psycopg_pool`, fails at once during an outage and reconnects at once after it."""

    def __init__(self, settings: DatabaseSettings) -> None:
        self._url = settings.driver_url
        self._capacity = asyncio.Semaphore(settings.pool_size)
        self._idle_connections: list[Connection] = []

    async def fetch_rows(self, query: Query, parameters: Mapping[str, object]) -> list[AnyRow]:
        """Return named tuples. `query` must be a constant, because its SQL is cached."""
        compiled = compile_query(query)
        values = compiled.construct_params(parameters) or {}
        try:
            async with asyncio.timeout(POOL_TIMEOUT_SECONDS), self._capacity:
                return await self._execute_with_retry(compiled.string.encode(), values)
        except TimeoutError as error:
            raise psycopg.OperationalError(f"no result in {POOL_TIMEOUT_SECONDS} s") from error

    async def close(self) -> None:
        while self._idle_connections:
            await self._idle_connections.pop().close()

    async def _execute_with_retry(self, sql: bytes, values: Mapping[str, object]) -> list[AnyRow]:
        if self._idle_connections:
            # A retry on a new connection replaces a ping before each query.
            with suppress(psycopg.OperationalError):
                return await self._execute(self._idle_connections.pop(), sql, values)
        connection = await psycopg.AsyncConnection.connect(
            self._url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            row_factory=namedtuple_row,
        )
        return await self._execute(connection, sql, values)

    async def _execute(
        self, connection: Connection, sql: bytes, values: Mapping[str, object]
    ) -> list[AnyRow]:
        try:
            rows = await (await connection.execute(sql, values)).fetchall()
        except BaseException:
            await connection.close()
            raise
        self._idle_connections.append(connection)
        return rows
