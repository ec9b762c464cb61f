from enum import StrEnum
from uuid import UUID

from pydantic import Field

from manhal.schemas import ApiModel


class UsageEventName(StrEnum):
    """A closed list, so that an event cannot carry text, a topic or a verse key."""

    APP_OPENED = "appOpened"
    TODAY_OPENED = "todayOpened"
    QURAN_OPENED = "quranOpened"
    SEARCH_OPENED = "searchOpened"
    CHAT_OPENED = "chatOpened"
    LIBRARY_OPENED = "libraryOpened"
    SETTINGS_OPENED = "settingsOpened"
    PAYWALL_OPENED = "paywallOpened"


class UsageEventsRequest(ApiModel):
    events: list[UsageEventName] = Field(min_length=1, max_length=100)
    country: str | None = Field(
        default=None, pattern="^[A-Z]{2}$", description="The region of the phone's locale."
    )
    advertising_id: UUID | None = Field(
        default=None, repr=False, description="Sent only with the user's consent to tracking."
    )
