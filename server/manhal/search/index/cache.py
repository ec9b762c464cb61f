"""Keeps one built index on disk, named after the hash of everything that shapes it."""

import hashlib
import re
import shutil
import subprocess
import sys
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path

from manhal.search.index.model import SearchModel, load_model

PACKAGE_DIRECTORY = Path(__file__).parents[1]
TRAINING_CODE_PATTERNS = (
    "index/*.py",
    "analyzer.py",
    "arabic.py",
    "arrays.py",
    "folding.py",
    "phrases.py",
    "situation_features.py",
    "stemming.py",
)
HASH_LENGTH = 24
HASH_PATTERN = re.compile(f"[0-9a-f]{{{HASH_LENGTH}}}")


def get_model_directory(corpus_directory: Path, index_directory: Path) -> Path:
    patterns = [(corpus_directory, "build/**/*.json"), (corpus_directory, "content/**/*.json")]
    patterns += [(PACKAGE_DIRECTORY, pattern) for pattern in TRAINING_CODE_PATTERNS]
    digest = hashlib.sha256()
    for directory, pattern in patterns:
        for path in sorted(directory.glob(pattern)):
            digest.update(path.relative_to(directory).as_posix().encode())
            digest.update(path.read_bytes())
    return index_directory / digest.hexdigest()[:HASH_LENGTH]


def remove_other_models(model_directory: Path) -> None:
    for path in model_directory.parent.iterdir():
        if path != model_directory and HASH_PATTERN.fullmatch(path.name):
            shutil.rmtree(path)


def ensure_model(corpus_directory: Path, index_directory: Path) -> Path:
    """Return the current model's directory, building the model first if it is stale."""
    model_directory = get_model_directory(corpus_directory, index_directory)
    if not model_directory.exists():
        # Training needs several times the memory of serving, so it runs in its own process.
        command = [sys.executable, "-m", "manhal.search.build"]
        command += ["--corpus-directory", str(corpus_directory.resolve())]
        command += ["--index-directory", str(index_directory.resolve())]
        subprocess.run(command, check=True, cwd=PACKAGE_DIRECTORY.parents[1])
    return model_directory


@dataclass
class SearchIndex:
    """Loads on first use, so that a process that never searches does not pay for it."""

    corpus_directory: Path
    index_directory: Path

    @cached_property
    def model(self) -> SearchModel:
        return load_model(ensure_model(self.corpus_directory, self.index_directory))
