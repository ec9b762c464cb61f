"""Building blocks of request and response schemas."""

import re
from typing import Annotated

from pydantic import AfterValidator, BaseModel, ConfigDict
from pydantic.alias_generators import to_camel

# PostgreSQL cannot store NUL, and UTF-8 cannot encode a lone surrogate. JSON allows both.
UNSTORABLE_CHARACTER = re.compile("[\x00\ud800-\udfff]")


class ApiModel(BaseModel):
    """A schema whose fields are snake_case in Python and camelCase in JSON."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        serialize_by_alias=True,
        hide_input_in_errors=True,
        json_schema_serialization_defaults_required=True,
    )


def validate_storable_text(text: str) -> str:
    if UNSTORABLE_CHARACTER.search(text):
        raise ValueError("text must not contain NUL or a lone surrogate")
    return text


SafeText = Annotated[str, AfterValidator(validate_storable_text)]
"""Free text from a client. Bound it with `Annotated[SafeText, Field(max_length=...)]`."""
