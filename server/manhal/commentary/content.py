"""Generates a commentary's text, and adds the verses and editions that its level calls for."""

from manhal.commentary.schemas import (
    CommentaryContent,
    CommentaryRequest,
    CommentarySource,
    Quotation,
)
from manhal.commentary.topics import find_verse_topic
from manhal.corpus.identifiers import KnowledgeLevel, Language
from manhal.corpus.quran import MUYASSAR_EDITION_ID, Quran
from manhal.dependencies import Dependencies
from manhal.generation.commentary_text import CommentaryContext
from manhal.generation.grounding import ReaderProfile, build_grounding

RELATED_VERSE_COUNT = 3
QUOTED_EDITION_IDS = {
    Language.EN: ["en/pickthall", "en/yusufali", "en/itani", "ar/jalalayn"],
    Language.TR: ["tr/yazir", "tr/yildirim", "tr/ates", "ar/jalalayn"],
    Language.UR: ["ur/junagarhi", "ur/maududi", "ur/kanzuliman", "ar/jalalayn"],
    Language.ID: ["id/jalalayn"],
}
DEFAULT_QUOTED_EDITION_IDS = ["ar/jalalayn"]


def describe_source(quran: Quran, edition_id: str) -> CommentarySource:
    edition = quran.editions[edition_id]
    return CommentarySource(
        id=edition.id, kind=edition.kind, language=edition.language, author=edition.translator
    )


def list_quotations(quran: Quran, request: CommentaryRequest) -> list[Quotation]:
    if request.level != KnowledgeLevel.ADVANCED:
        return []
    return [
        Quotation(
            source=describe_source(quran, edition_id),
            text=quran.get_edition_text(request.verse_key, edition_id),
        )
        for edition_id in QUOTED_EDITION_IDS.get(request.language, DEFAULT_QUOTED_EDITION_IDS)
    ]


def find_related_keys(dependencies: Dependencies, verse_key: str) -> list[str]:
    return dependencies.search.find_related_verse_keys(verse_key, RELATED_VERSE_COUNT)


async def generate_content(
    dependencies: Dependencies, request: CommentaryRequest
) -> CommentaryContent:
    corpus, quran, verse_key = dependencies.corpus, dependencies.corpus.quran, request.verse_key
    text = await dependencies.generator.generate_commentary(
        CommentaryContext(
            grounding=build_grounding(corpus, verse_key, request.language),
            profile=ReaderProfile(language=request.language, knowledge_level=request.level),
            topic=find_verse_topic(corpus, verse_key),
        )
    )
    quotations = list_quotations(quran, request)
    source_ids = [
        text.meaning_edition_id,
        MUYASSAR_EDITION_ID,
        quran.displayed_editions[request.language].id,
        *(quotation.source.id for quotation in quotations),
    ]
    sources = {key: describe_source(quran, key) for key in source_ids if key}
    is_beginner = request.level == KnowledgeLevel.BEGINNER
    english_note = corpus.texts[Language.EN].verse_notes[verse_key]
    return CommentaryContent(
        meaning=text.meaning,
        context=text.context,
        practical_advice=text.practical_advice,
        meaning_source=sources[text.meaning_edition_id] if text.meaning_edition_id else None,
        scope="verse" if text.is_about_verse else "passage",
        english_note=None if text.is_about_verse else english_note,
        related_verse_keys=[] if is_beginner else find_related_keys(dependencies, verse_key),
        quotations=quotations,
        sources=list(sources.values()),
    )
