import pytest

from manhal.corpus.identifiers import JournalStyle, Language, Topic
from manhal.generation.extractive.daily import compose_daily_text
from tests.daily.simulation import get_shortest_repeat_gap
from tests.generation.contexts import build_context

PROFILE = {
    "intention": "peace",
    "life_situation": "studying",
    "quality": "courage",
    "journal_style": "practical",
}


def compose_two_months(corpus, topic=Topic.PATIENCE, **options):
    """One topic and one journal style leave the fewest sentences to choose from."""
    keys = [key for key, topics in corpus.library.daily_verses.items() if topic in topics][:60]
    texts = []
    for key in keys:
        context = build_context(corpus, key, topic, recent_texts=texts[::-1], **PROFILE | options)
        texts.append(compose_daily_text(corpus, context))
    return texts


@pytest.mark.parametrize("topic", Topic)
def test_no_prompt_practice_or_dua_repeats_within_two_weeks(corpus, topic):
    texts = compose_two_months(corpus, topic)

    for part in ["journal_prompt", "practice", "dua"]:
        assert get_shortest_repeat_gap([getattr(text, part) for text in texts]) >= 14


@pytest.mark.parametrize("language", Language)
def test_no_reflection_paragraph_repeats_within_24_days(corpus, language):
    texts = compose_two_months(corpus, language=language)

    last_paragraphs = [text.reflection.split("\n\n")[-1] for text in texts]
    assert get_shortest_repeat_gap(last_paragraphs) >= 24


@pytest.mark.parametrize("language", Language)
def test_every_pool_verse_opens_with_its_own_note(corpus, language):
    for key, topics in corpus.library.daily_verses.items():
        text = compose_daily_text(corpus, build_context(corpus, key, topics[0], language))

        assert text.reflection == corpus.texts[language].verse_notes[key]


def test_reflections_speak_to_the_life_situation_and_the_intention(corpus):
    profile_text = corpus.texts[Language.EN].profile

    reflections = " ".join(text.reflection for text in compose_two_months(corpus))

    sentences = profile_text.life_situation["studying"] + profile_text.intention["peace"]
    assert all(sentence in reflections for sentence in sentences)


def test_matched_situation_comes_before_the_profile(corpus):
    text = compose_daily_text(corpus, build_context(corpus, situation_id="money", **PROFILE))

    sentences = corpus.texts[Language.EN].situations["money"].sentences
    assert text.reflection.endswith(tuple(sentences))


@pytest.mark.parametrize("style", JournalStyle)
def test_every_prompt_is_of_the_journal_style(corpus, style):
    topic_texts = corpus.texts[Language.EN].topics.values()

    prompts = {text.journal_prompt for text in compose_two_months(corpus, journal_style=style)}

    assert prompts <= {prompt for item in topic_texts for prompt in item.journal_prompts[style]}


def test_prompt_and_dua_start_with_the_topic_of_the_day(corpus):
    topic_text = corpus.texts[Language.EN].topics["prayer"]

    text = compose_daily_text(corpus, build_context(corpus, topic=Topic.PRAYER, **PROFILE))

    assert text.journal_prompt in topic_text.journal_prompts["practical"]
    assert text.dua in topic_text.personal_duas


def test_every_fourth_practice_grows_the_chosen_quality(corpus):
    quality_practices = corpus.texts[Language.EN].profile.quality["courage"]

    texts = compose_two_months(corpus)

    assert all(text.practice in quality_practices for text in texts[::4])
