"""Rate limits for routes without a user. `CurrentUser` limits all the others."""

from ipaddress import IPv6Address, IPv6Network, ip_address

from fastapi import Depends
from fastapi.requests import HTTPConnection

from manhal.dependencies import AppDependencies, AppSettings


def get_client_key(connection: HTTPConnection) -> str:
    host = connection.client.host if connection.client else ""
    try:
        address = ip_address(host)
    except ValueError:
        return host
    if isinstance(address, IPv6Address):
        # One IPv6 subscriber controls a whole /64 network.
        return str(address.ipv4_mapped or IPv6Network((int(address), 64), strict=False))
    return host


async def limit_address_rate(
    connection: HTTPConnection, settings: AppSettings, dependencies: AppDependencies
) -> None:
    await dependencies.rate_limiter.count_request(
        settings.rate_limit.per_address, "address", get_client_key(connection)
    )


async def limit_sign_in_rate(
    connection: HTTPConnection, settings: AppSettings, dependencies: AppDependencies
) -> None:
    await dependencies.rate_limiter.count_request(
        settings.rate_limit.sign_in, "sign_in", get_client_key(connection)
    )


ADDRESS_RATE_LIMIT = Depends(limit_address_rate)
SIGN_IN_RATE_LIMIT = Depends(limit_sign_in_rate)
