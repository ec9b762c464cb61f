import asyncio

TIMEOUT_SECONDS = 60
POLL_SECONDS = 0.02


async def wait_until(is_met):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while not is_met():  # noqa: ASYNC110
            await asyncio.sleep(POLL_SECONDS)
