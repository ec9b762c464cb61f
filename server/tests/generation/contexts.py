from manhal.corpus.identifiers import KnowledgeLevel, Language, Topic
from manhal.generation.daily_text import DailyContext
from manhal.generation.grounding import ReaderProfile, build_grounding


def build_context(
    corpus,
    verse_key="2:153",
    topic=Topic.PATIENCE,
    language=Language.EN,
    situation_id=None,
    recent_texts=(),
    **profile,
):
    return DailyContext(
        grounding=build_grounding(corpus, verse_key, language),
        profile=ReaderProfile(
            language=language, knowledge_level=KnowledgeLevel.BEGINNER, **profile
        ),
        topic=topic,
        situation=corpus.texts[language].situations.get(situation_id),
        recent_texts=recent_texts,
        seed=verse_key,
    )
