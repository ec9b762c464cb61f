"""The development entry point: `python -m dev`."""

import os
import sys

import psycopg
import uvicorn
from sqlalchemy import URL

from dev.app import create_dev_app
from dev.database import prepare_database
from dev.settings import build_dev_settings
from manhal.logs import configure_logging


def prepare_database_or_exit(url: URL) -> None:
    try:
        prepare_database(url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0]
        sys.exit(
            f"Cannot use PostgreSQL at {url.set(drivername='postgresql')} ({reason}). "
            "Start PostgreSQL, or set DATABASE_URL to a server where you can create databases."
        )


def main() -> None:
    settings = build_dev_settings()
    if not (settings.corpus.directory / "build" / "manifest.json").exists():
        sys.exit("The corpus is not built. Run `npm run build -w corpus`.")
    prepare_database_or_exit(settings.database.sqlalchemy_url)
    configure_logging()
    port = int(os.environ.get("PORT") or 8000)
    app = create_dev_app(settings)
    print(f"Starting the Manhal API on port {port}", flush=True)
    # All interfaces, so that a phone on the same network can connect.
    uvicorn.run(
        app,
        host="0.0.0.0",
        port=port,
        access_log=False,
        log_config=None,
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    main()
