import pytest

from tests.quota.routes import router


@pytest.fixture
def app(app):
    app.include_router(router)
    return app
