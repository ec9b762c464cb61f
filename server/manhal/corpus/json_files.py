from pathlib import Path
from typing import TypeVar

from pydantic import TypeAdapter

Content = TypeVar("Content")


def read_json_file(path: Path, content_type: type[Content]) -> Content:
    return TypeAdapter(content_type).validate_json(path.read_bytes())
