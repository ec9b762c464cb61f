import pytest

from manhal.corpus.identifiers import Language


@pytest.fixture(scope="session")
def search_service(base_dependencies):
    return base_dependencies.search


@pytest.fixture
def find_keys(search_service):
    return lambda query, language="en", limit=10, **options: search_service.find_verse_keys(
        query, Language(language), limit, **options
    )
