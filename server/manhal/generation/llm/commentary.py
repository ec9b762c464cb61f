from typing import Annotated

from pydantic import BaseModel, ConfigDict, Field

from manhal.corpus.identifiers import KnowledgeLevel
from manhal.corpus.verse_keys import expand_verse_range
from manhal.generation.commentary_text import CommentaryContext, CommentaryText
from manhal.generation.llm.client import LlmClient
from manhal.generation.llm.output_checks import check_generated_text
from manhal.generation.llm.prompting import build_data_message, build_system_message, describe_verse
from manhal.generation.llm.quran_detector import QuranTextDetector

MAX_TOKENS = 2000
WORDS_PER_PART = {
    KnowledgeLevel.BEGINNER: 40,
    KnowledgeLevel.INTERMEDIATE: 70,
    KnowledgeLevel.ADVANCED: 110,
}

Part = Annotated[str, Field(min_length=20, max_length=1800)]


class CommentaryOutput(BaseModel):
    model_config = ConfigDict(extra="forbid", str_strip_whitespace=True)

    meaning: Part
    context: Part
    practical_advice: Part


async def generate_commentary_text(
    client: LlmClient, detector: QuranTextDetector, context: CommentaryContext
) -> CommentaryText:
    grounding, profile = context.grounding, context.profile
    data = {
        "verse": describe_verse(grounding),
        "wordsPerPart": WORDS_PER_PART[profile.knowledge_level],
    }
    messages = [build_system_message("commentary", profile), build_data_message(data)]
    output = await client.complete_json(messages, CommentaryOutput, MAX_TOKENS)
    given_keys = {*expand_verse_range(grounding.passage_range), *grounding.neighbor_translations}
    for part in output.model_dump().values():
        check_generated_text(part, profile.language, given_keys, detector)
    return CommentaryText(**output.model_dump())
