from alembic import context
from sqlalchemy import NullPool, create_engine

from manhal.database.base import load_metadata
from manhal.database.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().sqlalchemy_url


def is_own_object(name: str | None, _type: str, _parent_names: object) -> bool:
    """The PostgreSQL job broker creates and owns the `kombu_*` tables."""
    return not (name or "").startswith("kombu_")


with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(
        connection=connection, target_metadata=load_metadata(), include_name=is_own_object
    )
    with context.begin_transaction():
        context.run_migrations()
