"""Recognizes a starter question or a bare topic, for which the library has a direct answer."""

from dataclasses import replace

from manhal.corpus.corpus import Corpus
from manhal.generation.chat_text import AnswerKind, Retrieval
from manhal.generation.guide_texts import load_guide_texts
from manhal.search.analyzer import Analyzer

MIN_SIMILARITY = 0.6


def list_subject_stems(analyzer: Analyzer, text: str) -> set[str]:
    words = [word for word in analyzer.split_words(text) if word not in analyzer.framing_words]
    return set(analyzer.stem_content_words(words))


class StarterMatcher:
    def __init__(self, corpus: Corpus, analyzer: Analyzer) -> None:
        self._analyzer = analyzer
        self._candidates: list[tuple[set[str], Retrieval]] = []
        self._retrievals_by_words: dict[tuple[str, ...], Retrieval] = {}
        for topic, answers in load_guide_texts(corpus).starter_answers.items():
            text = corpus.texts[analyzer.language].topics[topic]
            retrievals = [
                Retrieval(
                    kind=AnswerKind.QUESTION,
                    verse_keys=answer.verse_keys,
                    summary=answer.texts[analyzer.language],
                )
                for answer in answers
            ]
            self._add_candidate(text.name, replace(retrievals[0], topic=topic))
            for question, retrieval in zip(text.starter_questions, retrievals, strict=True):
                self._add_candidate(question, retrieval)

    def _add_candidate(self, question: str, retrieval: Retrieval) -> None:
        self._candidates.append((list_subject_stems(self._analyzer, question), retrieval))
        self._retrievals_by_words[tuple(self._analyzer.split_words(question))] = retrieval

    def match_question(self, message: str) -> Retrieval | None:
        # Two questions can have the same stems, so the exact wording decides first.
        if exact := self._retrievals_by_words.get(tuple(self._analyzer.split_words(message))):
            return exact
        stems = list_subject_stems(self._analyzer, message)

        def score_similarity(other_stems: set[str]) -> float:
            return len(stems & other_stems) / max(len(stems | other_stems), 1)

        best_stems, retrieval = max(self._candidates, key=lambda item: score_similarity(item[0]))
        return retrieval if score_similarity(best_stems) >= MIN_SIMILARITY else None
