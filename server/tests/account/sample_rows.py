"""Fills tables from their metadata, so that a new domain's tables are covered unasked."""

from datetime import UTC, date, datetime
from uuid import UUID, uuid4

from sqlalchemy import JSON, Text, cast, func, literal_column, select

from manhal.database.base import load_metadata

VALUE_FACTORIES = {
    bool: lambda: False,
    bytes: lambda: b"sample",
    date: lambda: datetime.now(UTC).date(),
    datetime: lambda: datetime.now(UTC),
    float: lambda: 1.0,
    int: lambda: 1,
    list: list,
    str: lambda: uuid4().hex,
    UUID: uuid4,
}


def create_value(column):
    return {} if isinstance(column.type, JSON) else VALUE_FACTORIES[column.type.python_type]()


async def insert_user_rows(session, user_id):
    """Add a row to each table that refers to the user, directly or not. Return those tables."""
    rows_by_table = {"users": {"id": user_id}}
    for table in load_metadata().sorted_tables:
        references = {
            key.parent.name: rows_by_table[key.column.table.name][key.column.name]
            for key in table.foreign_keys
            if key.column.table.name in rows_by_table
        }
        if references and table.name != "users":
            required_columns = [column for column in table.columns if not column.nullable]
            row = {column.name: create_value(column) for column in required_columns} | references
            await session.execute(table.insert().values(row))
            rows_by_table[table.name] = row
    return set(rows_by_table)


async def list_filled_tables(session, text=""):
    """Return the names of the tables that have a row with `text` in any column."""
    return {
        table.name
        for table in load_metadata().sorted_tables
        if await session.scalar(
            select(func.count())
            .select_from(table)
            .where(cast(literal_column(table.name), Text).contains(text))
        )
    }
