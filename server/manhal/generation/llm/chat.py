import textwrap
from collections.abc import AsyncGenerator, Sequence
from contextlib import aclosing

from openai.types.chat import ChatCompletionMessageParam

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import Language
from manhal.generation.chat_text import AnswerKind, ChatContext
from manhal.generation.citations import find_cited_keys, format_citation, group_consecutive_keys
from manhal.generation.errors import GenerationError
from manhal.generation.grounding import VerseGrounding, build_grounding
from manhal.generation.guide_texts import load_guide_texts
from manhal.generation.llm.client import LlmClient
from manhal.generation.llm.output_checks import check_generated_text
from manhal.generation.llm.prompting import (
    build_data_message,
    build_system_message,
    describe_reader,
    describe_verse,
)
from manhal.generation.llm.quran_detector import (
    QuranTextDetector,
    iterate_phrases,
    split_folded_words,
)
from manhal.generation.llm.sentences import has_open_quotation, split_sentences

MAX_TOKENS = 1200
# These bounds keep the prompt within the context of a small model.
FULLY_DESCRIBED_VERSE_COUNT = 2
MAX_TURN_COUNT = 6
MAX_TURN_LENGTH = 400
COPIED_WORD_COUNT = 7


def build_messages(
    context: ChatContext, verses: Sequence[VerseGrounding]
) -> list[ChatCompletionMessageParam]:
    """The history is data too: the client supplies it, so it must not speak as the model."""
    data = {
        "verses": [
            describe_verse(verse)
            if index < FULLY_DESCRIBED_VERSE_COUNT
            else {"key": verse.verse_key, "translation": verse.translation}
            for index, verse in enumerate(verses)
        ],
        "reader": describe_reader(context.profile),
        "history": [
            {"role": turn.role, "text": textwrap.shorten(turn.text, MAX_TURN_LENGTH)}
            for turn in context.history[-MAX_TURN_COUNT:]
        ],
        "message": context.message,
    }
    return [build_system_message("chat", context.profile), build_data_message(data)]


def list_long_phrases(text: str) -> set[str]:
    return set(iterate_phrases(split_folded_words(text), COPIED_WORD_COUNT))


class SentenceFilter:
    def __init__(
        self, detector: QuranTextDetector, verses: Sequence[VerseGrounding], language: Language
    ) -> None:
        self._detector = detector
        self._language = language
        self._verse_keys = {verse.verse_key for verse in verses}
        # The Arabic "translation" is a tafsir, which a model may echo.
        translations = [] if language == Language.AR else [verse.translation for verse in verses]
        self._translated_phrases = set[str]().union(*map(list_long_phrases, translations))

    def is_fit(self, sentence: str) -> bool:
        try:
            check_generated_text(sentence, self._language, self._verse_keys, self._detector)
        except GenerationError:
            return False
        return not has_open_quotation(sentence) and self._translated_phrases.isdisjoint(
            list_long_phrases(sentence)
        )


def cite_missing_verses(corpus: Corpus, context: ChatContext, answer: str) -> str:
    """Cite every verse that the reader asked for, or the best one if the model cited none."""
    retrieval, language = context.retrieval, context.profile.language
    cited_keys = find_cited_keys(answer)
    missing_keys = [] if cited_keys else retrieval.verse_keys[:1]
    if retrieval.kind == AnswerKind.REFERENCE:
        missing_keys = [key for key in retrieval.verse_keys if key not in cited_keys]
    lead = load_guide_texts(corpus).chat[language].reference_lead
    return " ".join(
        lead.format(reference=format_citation(corpus.texts[language], keys))
        for keys in group_consecutive_keys(missing_keys)
    )


async def stream_chat_text(
    client: LlmClient, detector: QuranTextDetector, corpus: Corpus, context: ChatContext
) -> AsyncGenerator[str, None]:
    """Yield the model's sentences, without those that quote the Quran or cite another verse."""
    language = context.profile.language
    verses = [build_grounding(corpus, key, language) for key in context.retrieval.verse_keys]
    sentence_filter = SentenceFilter(detector, verses, language)
    answer = ""
    async with (
        aclosing(client.stream_text(build_messages(context, verses), MAX_TOKENS)) as fragments,
        aclosing(split_sentences(fragments)) as sentences,
    ):
        async for sentence in sentences:
            if sentence_filter.is_fit(sentence):
                answer += sentence
                yield sentence
    # For a request to write out verses, the stored verses are the whole answer.
    if not answer and context.retrieval.kind != AnswerKind.REFERENCE:
        raise GenerationError("No sentence of the model's answer is fit to show.")
    if citations := cite_missing_verses(corpus, context, answer):
        yield f"\n\n{citations}" if answer else citations
