"""`chat-subjects.json`: broad subjects whose key verses a search by words would miss."""

from typing import Literal

from pydantic import Field

from manhal.chat.phrases import load_phrase_matcher
from manhal.chat.starters import list_subject_stems
from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.corpus.json_files import read_json_file
from manhal.generation.chat_text import AnswerKind, Retrieval
from manhal.schemas import ApiModel
from manhal.search.analyzer import Analyzer

# With more words beside the subject, the question is narrower than the prepared answer.
MAX_OTHER_STEM_COUNTS = {"story": 0, "question": 1}


class CommonSubject(ApiModel):
    kind: Literal["story", "question", "ruling"]
    # A story's verses are in the order of its events.
    verse_keys: list[str]
    phrases: list[str]
    texts: dict[Language, str] = Field(default_factory=dict)


class CommonSubjectMatcher:
    def __init__(self, corpus: Corpus) -> None:
        self._phrases = load_phrase_matcher(corpus)
        path = corpus.library.directory / "chat-subjects.json"
        self._subjects = [
            (subject, self._phrases.compile_phrases(subject.phrases))
            for subject in read_json_file(path, list[CommonSubject])
        ]

    def match_question(self, message: str, analyzer: Analyzer) -> Retrieval | None:
        text = self._phrases.fold_text(message)
        for subject, pattern in self._subjects:
            if subject.kind == "ruling" or not pattern.search(text):
                continue
            remainder = self._phrases.remove_phrases("storyTerms", pattern.sub("", text))
            if len(list_subject_stems(analyzer, remainder)) <= MAX_OTHER_STEM_COUNTS[subject.kind]:
                return Retrieval(
                    kind=AnswerKind.STORY if subject.kind == "story" else AnswerKind.QUESTION,
                    verse_keys=subject.verse_keys,
                    summary=subject.texts.get(analyzer.language),
                )
        return None

    def find_ruling_keys(self, message: str) -> list[str]:
        text = self._phrases.fold_text(message)
        for subject, pattern in self._subjects:
            if subject.kind == "ruling" and pattern.search(text):
                return subject.verse_keys
        return []
