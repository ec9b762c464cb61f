import gc
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager

from fastapi import APIRouter, FastAPI

from manhal.account.router import router as account_router
from manhal.analytics.router import router as analytics_router
from manhal.audio.router import router as audio_router
from manhal.auth.apple.router import router as apple_sign_in_router
from manhal.auth.router import router as auth_router
from manhal.billing.router import router as billing_router
from manhal.chat.router import router as chat_router
from manhal.commentary.router import router as commentary_router
from manhal.daily.router import router as daily_router
from manhal.daily.selection.pool import load_pool
from manhal.dependencies import Dependencies
from manhal.health import router as health_router
from manhal.http.body_limit import BodyLimitMiddleware
from manhal.http.error_handlers import ERROR_RESPONSES, add_error_handlers
from manhal.http.operation_ids import build_operation_id
from manhal.http.request_log import RequestLogMiddleware
from manhal.quota.router import router as quota_router
from manhal.realtime.router import router as realtime_router
from manhal.reports.router import router as reports_router
from manhal.search.router import router as search_router
from manhal.settings import Settings
from manhal.sync.router import router as sync_router

MEBIBYTE = 1024 * 1024

ROUTERS: list[APIRouter] = [
    account_router,
    analytics_router,
    apple_sign_in_router,
    audio_router,
    auth_router,
    billing_router,
    chat_router,
    commentary_router,
    daily_router,
    health_router,
    quota_router,
    realtime_router,
    reports_router,
    search_router,
    sync_router,
]


def create_app(settings: Settings, dependencies: Dependencies) -> FastAPI:
    @asynccontextmanager
    async def manage_resources(_app: FastAPI) -> AsyncIterator[None]:
        async with AsyncExitStack() as stack:
            stack.push_async_callback(dependencies.database.close)
            stack.push_async_callback(dependencies.event_hub.close)
            # Reading the pool here makes a missing corpus fail the start instead of a request.
            load_pool(dependencies.corpus)
            dependencies.corpus.quran.warm_up()
            dependencies.search.warm_up()
            dependencies.chat_retriever.warm_up()
            # Full garbage collections would otherwise rescan what is loaded and stall requests.
            gc.freeze()
            yield

    app = create_routed_app()
    app.router.lifespan_context = manage_resources
    app.state.settings = settings
    app.state.dependencies = dependencies
    add_error_handlers(app)
    app.add_middleware(
        BodyLimitMiddleware, default_limit=MEBIBYTE, limits_by_path={"/reports": 5 * MEBIBYTE}
    )
    app.add_middleware(RequestLogMiddleware)
    return app


def create_routed_app() -> FastAPI:
    """Return the routes alone, which is all that the OpenAPI document needs."""
    app = FastAPI(
        title="Manhal API",
        version="1.0.0",
        responses=ERROR_RESPONSES,
        generate_unique_id_function=build_operation_id,
        # The interactive documentation pages load scripts from a third-party host.
        docs_url=None,
        redoc_url=None,
        # A span holds the request's path, which can reveal what a user reads.
        telemetry={"tracing": False, "metrics": False, "logs": False},
    )
    for router in ROUTERS:
        app.include_router(router)
    return app
