import pytest


@pytest.mark.parametrize(
    ("language", "exact_query", "variant_query"),
    [
        ("tr", "iyilik ve sabır", "İYİLİK VE SABIR"),
        ("tr", "İbrahim'in duası", "İBRAHİM'İN DUASI"),
        ("tr", "işimi kaybettim", "İŞİMİ KAYBETTİM"),
        ("fr", "miséricorde et prière", "misericorde et priere"),
        ("fr", "les cœurs apaisés", "les coeurs apaises"),
        ("fr", "je suis désespéré", "je suis desespere"),
        ("ha", "haƙuri", "hakuri"),
        ("ha", "Rãnar Ƙiyãma", "ranar kiyama"),
        ("ha", "ɓarna a cikin ƙasa", "barna a cikin kasa"),
        ("ha", "ɗan Maryama", "dan maryama"),
    ],
)
def test_variant_finds_the_results_of_the_exact_spelling(
    find_keys, language, exact_query, variant_query
):
    expected_keys = find_keys(exact_query, language)

    assert expected_keys
    assert find_keys(variant_query, language) == expected_keys
