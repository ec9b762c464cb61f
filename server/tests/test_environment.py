import pytest
from pydantic import ValidationError

from manhal.auth.settings import AuthSettings
from manhal.corpus.settings import CorpusSettings
from manhal.database.settings import DatabaseSettings
from manhal.environment import describe_invalid_variables


@pytest.mark.parametrize(
    ("settings_class", "variable"),
    [
        (AuthSettings, "JWT_SECRET"),
        (CorpusSettings, "CORPUS_DIRECTORY"),
        (DatabaseSettings, "DATABASE_URL"),
    ],
)
def test_required_variable_has_no_default(monkeypatch, settings_class, variable):
    monkeypatch.delenv(variable, raising=False)

    with pytest.raises(ValidationError) as raised:
        settings_class()

    assert describe_invalid_variables(raised.value) == f"{variable}: Field required"


@pytest.mark.parametrize("scheme", ["postgres", "postgresql", "postgresql+psycopg"])
def test_any_postgresql_scheme_uses_psycopg(scheme):
    settings = DatabaseSettings(url=f"{scheme}:///manhal")

    assert str(settings.sqlalchemy_url) == "postgresql+psycopg:///manhal"
