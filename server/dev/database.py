"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import Iterator
from contextlib import contextmanager
from uuid import uuid4

import psycopg
from psycopg import sql
from pydantic import SecretStr
from sqlalchemy import URL

from manhal.database.migration import upgrade_database
from manhal.database.settings import DatabaseSettings

DEFAULT_DATABASE_URL = "postgresql:///manhal_dev"


def get_database_settings() -> DatabaseSettings:
    return DatabaseSettings(url=SecretStr(os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL))


def render_url(url: URL) -> str:
    return url.set(drivername="postgresql").render_as_string(hide_password=False)


def connect_to_server(url: URL) -> psycopg.Connection:
    maintenance_url = render_url(url.set(database="postgres"))
    return psycopg.connect(maintenance_url, autocommit=True, connect_timeout=5)


def prepare_database(url: URL) -> None:
    create_database_if_absent(url)
    upgrade_database(url)


def create_database_if_absent(url: URL) -> None:
    name = url.database or ""
    with connect_to_server(url) as connection:
        if not connection.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(
                sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0").format(
                    sql.Identifier(name)
                )
            )


@contextmanager
def create_temporary_database() -> Iterator[DatabaseSettings]:
    with create_empty_database() as settings:
        upgrade_database(settings.sqlalchemy_url)
        yield settings


@contextmanager
def create_empty_database() -> Iterator[DatabaseSettings]:
    """Yield a database with a unique name, on the server that `DATABASE_URL` names."""
    name = f"manhal_test_{uuid4().hex}"
    url = get_database_settings().sqlalchemy_url.set(database=name)
    try:
        create_database_if_absent(url)
        yield DatabaseSettings(url=SecretStr(render_url(url)))
    finally:
        with connect_to_server(url) as connection:
            connection.execute(
                sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(sql.Identifier(name))
            )
