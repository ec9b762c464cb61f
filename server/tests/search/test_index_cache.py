import pytest

from manhal.search.build import build_index
from manhal.search.index.cache import get_model_directory, remove_other_models


@pytest.fixture
def corpus_directory(tmp_path):
    content_directory = tmp_path / "corpus" / "content" / "en"
    content_directory.mkdir(parents=True)
    (content_directory / "passages.json").write_text("{}")
    return tmp_path / "corpus"


def test_changed_content_names_another_model(corpus_directory, tmp_path):
    old_directory = get_model_directory(corpus_directory, tmp_path)

    (corpus_directory / "content" / "en" / "passages.json").write_text('{"1:1-7": "Praise"}')

    assert get_model_directory(corpus_directory, tmp_path) != old_directory


def test_current_model_is_not_built_again(corpus_directory, tmp_path):
    model_directory = get_model_directory(corpus_directory, tmp_path / "index")
    model_directory.mkdir(parents=True)

    build_index(corpus_directory, tmp_path / "index")

    assert list(model_directory.iterdir()) == []


def test_failed_build_leaves_no_model(corpus_directory, tmp_path):
    with pytest.raises(FileNotFoundError):
        build_index(corpus_directory, tmp_path / "index")

    assert not get_model_directory(corpus_directory, tmp_path / "index").exists()


def test_cleanup_removes_only_other_models(tmp_path):
    for name in ("a" * 24, "b" * 24, "audio"):
        (tmp_path / name).mkdir()

    remove_other_models(tmp_path / ("a" * 24))

    assert {path.name for path in tmp_path.iterdir()} == {"a" * 24, "audio"}
