"""Builds messages: instructions come from `prompts/`, and everything else is JSON data."""

import json
import textwrap
from collections.abc import Mapping
from functools import cache
from importlib.resources import files
from string import Template

from openai.types.chat import ChatCompletionMessageParam

from manhal.corpus.identifiers import Language
from manhal.generation.grounding import ReaderProfile, VerseGrounding

LANGUAGE_NAMES = {
    Language.EN: "English",
    Language.AR: "Arabic",
    Language.TR: "Turkish",
    Language.FR: "French",
    Language.UR: "Urdu",
    Language.BN: "Bengali",
    Language.ID: "Indonesian",
    Language.MS: "Malay",
    Language.HA: "Hausa",
}
# Supporting texts are shortened because Ollama silently truncates a prompt above its context.
MAX_NEIGHBOR_LENGTH = 400
MAX_TAFSIR_LENGTH = 1000


@cache
def read_prompt(name: str) -> str:
    return (files("manhal.generation.llm") / "prompts" / f"{name}.md").read_text(encoding="utf-8")


def build_system_message(prompt_name: str, profile: ReaderProfile) -> ChatCompletionMessageParam:
    """Return a task's prompt, always followed by the reader's level, language and the rules."""
    template = "\n".join(map(read_prompt, [prompt_name, "reader", "religious_care"]))
    content = Template(template).substitute(
        language=LANGUAGE_NAMES[profile.language], knowledge_level=profile.knowledge_level
    )
    return {"role": "system", "content": content}


def build_data_message(data: Mapping[str, object]) -> ChatCompletionMessageParam:
    """Return `data` as JSON, whose quoting keeps any text inside it from ending its field."""
    # Escaping "<" stops text from spelling a chat template's control token, such as <|im_end|>.
    content = json.dumps(data, ensure_ascii=False).replace("<", "\\u003c")
    return {"role": "user", "content": content}


def describe_reader(profile: ReaderProfile) -> dict[str, object]:
    fields = {
        "intention": profile.intention,
        "topics": profile.topics,
        "lifeSituation": profile.life_situation,
        "qualityToGrow": profile.quality,
        "journalStyle": profile.journal_style,
    }
    return {name: value for name, value in fields.items() if value}


def describe_verse(grounding: VerseGrounding) -> dict[str, object]:
    return {
        "key": grounding.verse_key,
        "translation": grounding.translation,
        "note": grounding.note,
        "neighbors": {
            key: textwrap.shorten(text, MAX_NEIGHBOR_LENGTH)
            for key, text in grounding.neighbor_translations.items()
        },
        "passageSummary": grounding.passage_summary,
        "tafsirAlMuyassar": textwrap.shorten(grounding.muyassar, MAX_TAFSIR_LENGTH),
    }
