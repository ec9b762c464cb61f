"""Composes a daily entry from the verse's note and the library's sentences."""

from random import Random

from manhal.corpus.corpus import Corpus
from manhal.corpus.identifiers import JournalStyle
from manhal.corpus.schemas import ProfileText, TopicText
from manhal.generation.daily_text import DailyContext, DailyText
from manhal.generation.errors import GenerationError
from manhal.generation.extractive.rotation import SentenceRotation

# Ages are counted in entries.
MIN_REPEAT_AGE = 14
MIN_PERSONAL_SENTENCE_AGE = 24
# A quality has four practices, so each returns after 16 entries.
ENTRIES_BETWEEN_QUALITY_PRACTICES = 3


def compose_daily_text(corpus: Corpus, context: DailyContext) -> DailyText:
    texts = corpus.texts[context.profile.language]
    topics = [
        texts.topics[topic]
        for topic in corpus.library.rank_topics(context.grounding.verse_key, context.topic)
    ]
    random = Random(context.seed)
    return DailyText(
        reflection=compose_reflection(context, texts.profile, random),
        journal_prompt=choose_journal_prompt(context, topics, random),
        practice=choose_practice(context, topics, texts.profile, random),
        dua=choose_dua(context, topics, random),
    )


def compose_reflection(context: DailyContext, profile_text: ProfileText, random: Random) -> str:
    note = context.grounding.note
    if note is None:
        raise GenerationError(
            f"Verse {context.grounding.verse_key} has no note in {context.profile.language}."
        )
    sentence = choose_personal_sentence(context, profile_text, random)
    return f"{note}\n\n{sentence}" if sentence else note


def choose_personal_sentence(
    context: DailyContext, profile_text: ProfileText, random: Random
) -> str | None:
    """Return a sentence said to the reader, or None rather than one that they would recognize."""
    rotation = SentenceRotation([text.reflection for text in context.recent_texts], random)
    profile = context.profile
    profile_sentences: list[str] = []
    if profile.life_situation:
        profile_sentences += profile_text.life_situation[profile.life_situation]
    if profile.intention:
        profile_sentences += profile_text.intention[profile.intention]

    groups = [context.situation.sentences] if context.situation else []
    # Skipping every other entry spreads the few profile sentences over the weeks.
    if not rotation.was_any_used(profile_sentences, within=1):
        groups.append(profile_sentences)
    return rotation.choose_unused(groups, MIN_PERSONAL_SENTENCE_AGE)


def choose_journal_prompt(context: DailyContext, topics: list[TopicText], random: Random) -> str:
    rotation = SentenceRotation([text.journal_prompt for text in context.recent_texts], random)
    style = context.profile.journal_style
    styles = [style] if style else list(JournalStyle)
    groups = [
        [prompt for style in styles for prompt in topic.journal_prompts[style]] for topic in topics
    ]
    return rotation.choose_required(groups, MIN_REPEAT_AGE)


def choose_practice(
    context: DailyContext, topics: list[TopicText], profile_text: ProfileText, random: Random
) -> str:
    rotation = SentenceRotation([text.practice for text in context.recent_texts], random)
    groups = [topic.practices for topic in topics]
    if context.profile.quality:
        quality_practices = profile_text.quality[context.profile.quality]
        if not rotation.was_any_used(quality_practices, within=ENTRIES_BETWEEN_QUALITY_PRACTICES):
            groups.insert(0, quality_practices)
    return rotation.choose_required(groups, MIN_REPEAT_AGE)


def choose_dua(context: DailyContext, topics: list[TopicText], random: Random) -> str:
    rotation = SentenceRotation([text.dua for text in context.recent_texts], random)
    return rotation.choose_required([topic.personal_duas for topic in topics], MIN_REPEAT_AGE)
