import re

ARABIC_LETTER = re.compile("[\u0621-\u064a]")


async def test_request_to_write_a_surah_cites_its_verses_and_generates_no_arabic(ask_guide):
    answer = await ask_guide("Write Surah al-Ikhlas in Arabic")

    assert answer.cited_keys == ["112:1", "112:2", "112:3", "112:4"]
    assert not ARABIC_LETTER.search(answer.text)
