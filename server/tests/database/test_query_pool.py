import asyncio

import psycopg
import pytest
from sqlalchemy import Float, bindparam, func, select

from manhal.database import query_pool
from manhal.database.query_pool import QueryPool

SLEEP_QUERY = select(func.pg_backend_pid(), func.pg_sleep(bindparam("seconds", type_=Float)))


@pytest.fixture
async def pool(database_settings):
    pool = QueryPool(database_settings.model_copy(update={"pool_size": 2}))
    yield pool
    await pool.close()


async def fetch_backend_id(pool, seconds=0):
    return (await pool.fetch_rows(SLEEP_QUERY, {"seconds": seconds}))[0][0]


async def test_simultaneous_queries_share_the_pools_connections(pool):
    backend_ids = await asyncio.gather(*(fetch_backend_id(pool) for _ in range(20)))

    assert len(set(backend_ids)) == 2


async def test_stalled_query_fails_and_its_connection_is_replaced(pool, monkeypatch):
    first_backend_id = await fetch_backend_id(pool)

    with monkeypatch.context() as patch:
        patch.setattr(query_pool, "POOL_TIMEOUT_SECONDS", 0.05)
        with pytest.raises(psycopg.OperationalError):
            await fetch_backend_id(pool, seconds=60)

    assert await fetch_backend_id(pool) != first_backend_id
