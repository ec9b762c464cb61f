"""Builds the search index unless it is current: `python -m manhal.search.build`."""

import argparse
import fcntl
import os
import shutil
from pathlib import Path

from manhal.corpus.corpus import Corpus
from manhal.search.index.cache import get_model_directory, remove_other_models
from manhal.search.index.model import save_model
from manhal.search.index.training import train_model
from manhal.search.settings import SearchSettings


def build_index(corpus_directory: Path, index_directory: Path) -> None:
    model_directory = get_model_directory(corpus_directory, index_directory)
    if model_directory.exists():
        return
    index_directory.mkdir(parents=True, exist_ok=True)
    with (index_directory / "build.lock").open("w") as lock_file:
        # Processes that start together wait for the first one's build.
        fcntl.flock(lock_file, fcntl.LOCK_EX)
        if model_directory.exists():
            return
        partial_directory = index_directory / "partial"
        shutil.rmtree(partial_directory, ignore_errors=True)
        partial_directory.mkdir()
        save_model(train_model(Corpus(corpus_directory)), partial_directory)
        partial_directory.rename(model_directory)
        remove_other_models(model_directory)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument(
        "--corpus-directory", type=Path, default=os.environ.get("CORPUS_DIRECTORY") or "../corpus"
    )
    parser.add_argument("--index-directory", type=Path, default=SearchSettings().index_directory)
    arguments = parser.parse_args()
    if not (arguments.corpus_directory / "build" / "manifest.json").exists():
        parser.error(f"no built corpus in {arguments.corpus_directory}; set CORPUS_DIRECTORY")
    build_index(arguments.corpus_directory, arguments.index_directory)


if __name__ == "__main__":
    main()
