from dataclasses import replace

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from dev.apple_sign_in import DevAppleSignIn
from dev.audio import build_dev_audio_library
from dev.settings import DATA_DIRECTORY
from dev.stores import DEV_STORE_GATEWAYS
from dev.usage import router as usage_router
from manhal.app import create_app
from manhal.dependencies import Dependencies, build_dependencies
from manhal.settings import Settings


def build_dev_dependencies(settings: Settings) -> Dependencies:
    """Return the production collaborators, with stand-ins for the outside services."""
    return replace(
        build_dependencies(settings),
        apple_sign_in=DevAppleSignIn(),
        audio_library=build_dev_audio_library(settings.audio, DATA_DIRECTORY),
        store_gateways=DEV_STORE_GATEWAYS,
    )


def create_dev_app(settings: Settings) -> FastAPI:
    app = create_app(settings, build_dev_dependencies(settings))
    app.include_router(usage_router)
    # The browser preview is served from another port. Phones need no CORS.
    app.add_middleware(
        CORSMiddleware,
        allow_origins=["*"],
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["*"],
    )
    return app
