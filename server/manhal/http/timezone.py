from typing import Annotated
from zoneinfo import ZoneInfo, available_timezones

from fastapi import Depends, Header

from manhal.errors import InvalidRequestError

TIMEZONE_NAMES = frozenset(available_timezones())


async def get_timezone(
    name: Annotated[str, Header(alias="X-Timezone", description="IANA time zone name.")] = "UTC",
) -> ZoneInfo:
    if name not in TIMEZONE_NAMES:
        raise InvalidRequestError("header.X-Timezone: not an IANA time zone name")
    return ZoneInfo(name)


ClientTimezone = Annotated[ZoneInfo, Depends(get_timezone)]
