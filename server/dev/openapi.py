"""Writes `openapi.json`, from which the app's client is generated: `python -m dev.openapi`."""

import json

from dev.settings import SERVER_DIRECTORY
from manhal.app import create_routed_app

OPENAPI_PATH = SERVER_DIRECTORY / "openapi.json"


def render_openapi_document() -> str:
    return json.dumps(create_routed_app().openapi(), indent=2, ensure_ascii=False) + "\n"


if __name__ == "__main__":
    OPENAPI_PATH.write_text(render_openapi_document(), encoding="utf-8")
