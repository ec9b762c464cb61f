"""The application's collaborators, and how routes receive them."""

from collections.abc import AsyncIterator
from dataclasses import dataclass
from typing import Annotated, cast

from fastapi import Depends
from fastapi.requests import HTTPConnection
from sqlalchemy.ext.asyncio import AsyncSession

from manhal.audio.library import AudioLibrary, RecitationLibrary
from manhal.auth.apple.client import build_apple_sign_in
from manhal.auth.apple.gateway import AppleSignInGateway
from manhal.billing.factory import build_store_gateways
from manhal.billing.gateway import StoreGateways
from manhal.chat.retrieval import ChatRetriever
from manhal.corpus.corpus import Corpus
from manhal.database.engine import Database
from manhal.generation.factory import build_generator
from manhal.generation.generator import GuidanceGenerator
from manhal.http.rate_limiter import RateLimiter
from manhal.jobs.broker import create_celery_app
from manhal.jobs.queue import JobQueue
from manhal.realtime.hub import EventHub
from manhal.search.index.cache import SearchIndex
from manhal.search.service import SearchService
from manhal.search.situations import SituationMatcher
from manhal.settings import Settings


@dataclass(frozen=True, kw_only=True)
class Dependencies:
    """The dev entry point and the tests substitute members with `dataclasses.replace`."""

    apple_sign_in: AppleSignInGateway
    audio_library: AudioLibrary
    chat_retriever: ChatRetriever
    corpus: Corpus
    database: Database
    event_hub: EventHub
    job_queue: JobQueue
    generator: GuidanceGenerator
    rate_limiter: RateLimiter
    search: SearchService
    situation_matcher: SituationMatcher
    store_gateways: StoreGateways


def build_dependencies(settings: Settings) -> Dependencies:
    corpus = Corpus(settings.corpus.directory)
    database = Database(settings.database)
    search_index = SearchIndex(corpus.directory, settings.search.index_directory)
    situation_matcher = SituationMatcher(corpus, search_index)
    search = SearchService(corpus, search_index, situation_matcher)
    return Dependencies(
        apple_sign_in=build_apple_sign_in(settings.apple_sign_in),
        audio_library=RecitationLibrary(settings.audio),
        chat_retriever=ChatRetriever(corpus, search, situation_matcher),
        corpus=corpus,
        database=database,
        event_hub=EventHub(settings.database),
        job_queue=JobQueue(create_celery_app(settings.jobs, settings.database)),
        generator=build_generator(settings.llm, corpus),
        rate_limiter=RateLimiter(settings.rate_limit.storage_url),
        search=search,
        situation_matcher=situation_matcher,
        store_gateways=build_store_gateways(settings.app_store, settings.google_play),
    )


# The getters are coroutines because FastAPI runs a plain function in its thread pool.
async def get_settings(connection: HTTPConnection) -> Settings:
    return cast(Settings, connection.app.state.settings)


async def get_dependencies(connection: HTTPConnection) -> Dependencies:
    return cast(Dependencies, connection.app.state.dependencies)


AppSettings = Annotated[Settings, Depends(get_settings)]
AppDependencies = Annotated[Dependencies, Depends(get_dependencies)]


async def begin_request_session(dependencies: AppDependencies) -> AsyncIterator[AsyncSession]:
    async with dependencies.database.begin() as session:
        yield session


RequestSession = Annotated[AsyncSession, Depends(begin_request_session, scope="function")]
"""One transaction, committed before the response is sent.

A route that waits on another server or streams must not hold a pooled connection meanwhile, so
it opens short transactions with `Database.begin` instead.
"""
