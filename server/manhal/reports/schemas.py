from enum import StrEnum
from typing import Annotated

from fastapi import UploadFile
from pydantic import Field, WithJsonSchema

from manhal.schemas import ApiModel, SafeText


class ReportReason(StrEnum):
    INACCURATE = "inaccurate"
    DISRESPECTFUL = "disrespectful"
    HARMFUL = "harmful"
    UNHELPFUL = "unhelpful"
    OTHER = "other"


class ReportSource(StrEnum):
    DAILY = "daily"
    COMMENTARY = "commentary"
    CHAT = "chat"


class ReportForm(ApiModel):
    reason: ReportReason
    text: Annotated[SafeText, Field(min_length=1, max_length=20_000)] = Field(
        description="The generated text that is reported."
    )
    source: ReportSource | None = None
    comment: Annotated[SafeText, Field(max_length=1000)] = ""
    # The app's client generator recognizes a file only by this format.
    screenshot: Annotated[
        UploadFile | None, WithJsonSchema({"type": "string", "format": "binary"})
    ] = Field(default=None, description="A PNG or JPEG image.")
