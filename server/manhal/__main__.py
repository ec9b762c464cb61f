"""The `manhal` command."""

import argparse
import sys

import uvicorn
from pydantic import ValidationError

from manhal.database.settings import DatabaseSettings
from manhal.dependencies import build_dependencies
from manhal.environment import describe_invalid_variables
from manhal.jobs.job import JobContext
from manhal.jobs.registry import JOBS
from manhal.jobs.worker import run_worker
from manhal.logs import configure_logging
from manhal.settings import Settings


def migrate_database(_arguments: argparse.Namespace) -> None:
    # Alembic is slow to import, and the other commands do not need it.
    from manhal.database.migration import upgrade_database

    upgrade_database(DatabaseSettings().sqlalchemy_url)


def serve_api(arguments: argparse.Namespace) -> None:
    # A missing variable is reported once here instead of by each worker process.
    Settings()
    uvicorn.run(
        "manhal.main:create_production_app",
        factory=True,
        host=arguments.host,
        port=arguments.port,
        workers=arguments.workers,
        access_log=False,
        log_config=None,
    )


def run_jobs(arguments: argparse.Namespace) -> None:
    configure_logging()
    settings = Settings()
    run_worker(JobContext(settings, build_dependencies(settings)), JOBS, arguments.schedule_file)


def build_parser() -> argparse.ArgumentParser:
    parser = argparse.ArgumentParser(prog="manhal")
    commands = parser.add_subparsers(required=True)
    migrate = commands.add_parser("migrate", help="apply the database migrations")
    migrate.set_defaults(run=migrate_database)
    serve = commands.add_parser("serve", help="serve the API")
    serve.add_argument("--host", default="127.0.0.1")
    serve.add_argument("--port", type=int, default=8000)
    serve.add_argument("--workers", type=int, default=1, help="number of processes")
    serve.set_defaults(run=serve_api)
    worker = commands.add_parser("worker", help="run background jobs")
    worker.add_argument(
        "--schedule-file", help="also schedule periodic jobs, with state in this file (one worker)"
    )
    worker.set_defaults(run=run_jobs)
    return parser


def main() -> None:
    arguments = build_parser().parse_args()
    try:
        arguments.run(arguments)
    except ValidationError as error:
        sys.exit(f"Invalid environment: {describe_invalid_variables(error)}")


if __name__ == "__main__":
    main()
