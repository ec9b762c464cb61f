from alembic import command
from alembic.config import Config
from sqlalchemy import URL

from manhal.database.base import PACKAGE_DIRECTORY


def build_alembic_config(database_url: URL) -> Config:
    # The wheel holds the migrations inside the package; a checkout holds them beside it.
    directory = PACKAGE_DIRECTORY / "migrations"
    if not directory.is_dir():
        directory = PACKAGE_DIRECTORY.parent / "migrations"
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", str(directory).replace("%", "%%"))
    return config


def upgrade_database(database_url: URL) -> None:
    command.upgrade(build_alembic_config(database_url), "head")
