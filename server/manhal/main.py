"""The production entry point: `uvicorn --factory manhal.main:create_production_app`."""

from fastapi import FastAPI

from manhal.app import create_app
from manhal.dependencies import build_dependencies
from manhal.logs import configure_logging
from manhal.settings import Settings


def create_production_app() -> FastAPI:
    configure_logging()
    settings = Settings()
    return create_app(settings, build_dependencies(settings))
