"""The development job worker, with the scheduler: `python -m dev.worker`."""

import time

import psycopg
from sqlalchemy import URL

from dev.app import build_dev_dependencies
from dev.database import render_url
from dev.settings import DATA_DIRECTORY, build_dev_settings
from manhal.jobs.job import JobContext
from manhal.jobs.registry import JOBS
from manhal.jobs.worker import run_worker
from manhal.logs import configure_logging


def wait_for_database(url: URL) -> None:
    """The API process starts alongside, creates the database and reports any problem with it."""
    while True:
        try:
            psycopg.connect(render_url(url), connect_timeout=5).close()
            return
        except psycopg.OperationalError:
            time.sleep(1)


def main() -> None:
    settings = build_dev_settings()
    wait_for_database(settings.database.sqlalchemy_url)
    configure_logging()
    context = JobContext(settings, build_dev_dependencies(settings))
    print("Starting the Manhal job worker", flush=True)
    run_worker(context, JOBS, schedule_path=str(DATA_DIRECTORY / "job-schedule"))


if __name__ == "__main__":
    main()
