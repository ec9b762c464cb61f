"""A Turkish question gets a wholly Turkish answer, although its grounding holds Arabic tafsir."""

import re
from dataclasses import replace

import pytest

from manhal.corpus.identifiers import KnowledgeLevel
from manhal.generation.factory import build_generator
from tests.generation.model_server import build_text_stream_reply

ARABIC_LETTER = re.compile("[\u0621-\u064a]")
ENGLISH_WORD = re.compile(r"\b(and|is|of|that|the|this|verse|with|you)\b", re.IGNORECASE)
TURKISH_LETTER = re.compile("[çğıöşü]")
TURKISH_SENTENCE = "Allah sabredenlerle beraberdir ve onları yalnız bırakmaz (2:153). "


@pytest.mark.parametrize("level", KnowledgeLevel)
@pytest.mark.parametrize(
    "question",
    [
        "Kur'an sabır hakkında ne diyor?",
        "İşimi kaybettim ve çok üzgünüm",
        "Yusuf'un kıssasını anlatır mısın?",
        "18:65 ne anlama geliyor?",
        "Müzik dinlemek haram mı?",
    ],
)
async def test_composed_answer_is_wholly_turkish(ask_guide, question, level):
    answer = await ask_guide(question, language="tr", knowledgeLevel=level)

    assert TURKISH_LETTER.search(answer.text)
    assert ARABIC_LETTER.findall(answer.text) == []
    assert ENGLISH_WORD.findall(answer.text) == []


class TestLanguageModel:
    @pytest.fixture
    def dependencies(self, dependencies, model_server):
        generator = build_generator(model_server.build_settings(), dependencies.corpus)
        return replace(dependencies, generator=generator)

    @pytest.mark.parametrize(
        "mixed_sentence",
        [
            "واطلبوا العون من الله في كل أموركم. ",
            "Tefsirde bu kelime العون olarak açıklanır ve her işte yardım istemek demektir. ",
        ],
    )
    async def test_sentence_with_arabic_tafsir_is_dropped(
        self, ask_guide, model_server, mixed_sentence
    ):
        model_server.reply = build_text_stream_reply(mixed_sentence, TURKISH_SENTENCE)

        answer = await ask_guide("2:153 ne anlama geliyor?", language="tr")

        assert answer.text.strip() == TURKISH_SENTENCE.strip()
