from alembic import context
from sqlalchemy import NullPool, create_engine

from manhal.database.base import load_metadata
from manhal.database.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().sqlalchemy_url

with create_engine(database_url, poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
