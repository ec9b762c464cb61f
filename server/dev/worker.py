"""The development job worker, with the scheduler: `python -m dev.worker`."""

from dev.app import build_dev_dependencies
from dev.settings import DATA_DIRECTORY, build_dev_settings
from manhal.jobs.job import JobContext
from manhal.jobs.registry import JOBS
from manhal.jobs.worker import run_worker
from manhal.logs import configure_logging


def main() -> None:
    settings = build_dev_settings()
    configure_logging()
    context = JobContext(settings, build_dev_dependencies(settings))
    print("Starting the Manhal job worker", flush=True)
    run_worker(context, JOBS, schedule_path=str(DATA_DIRECTORY / "job-schedule"))


if __name__ == "__main__":
    main()
