import importlib
from datetime import datetime
from pathlib import Path

from sqlalchemy import DateTime, MetaData, Text
from sqlalchemy.orm import DeclarativeBase, registry

PACKAGE_DIRECTORY = Path(__file__).parents[1]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={
                "pk": "pk_%(table_name)s",
                "fk": "fk_%(table_name)s_%(column_0_N_name)s",
                "uq": "uq_%(table_name)s_%(column_0_N_name)s",
                "ix": "ix_%(table_name)s_%(column_0_N_name)s",
                "ck": "ck_%(table_name)s_%(constraint_name)s",
            }
        ),
        type_annotation_map={str: Text, datetime: DateTime(timezone=True)},
    )


def load_metadata() -> MetaData:
    """Import every domain's `models.py` and return the metadata of all tables."""
    for path in sorted(PACKAGE_DIRECTORY.glob("*/models.py")):
        importlib.import_module(f"manhal.{path.parent.name}.models")
    return Base.metadata
