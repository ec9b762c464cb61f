"""Each profile answer is compared with the same users giving no answer."""

from datetime import timedelta
from statistics import mean

import pytest

from manhal.corpus.identifiers import LifeSituation, Mood
from tests.daily.simulation import START_DATE, SimulatedUser, count_topic

TOPICS = ["patience", "gratitude", "hope", "family", "provision"]


def simulate_first_weeks(pool, **profile):
    users = [SimulatedUser(pool, seed, **{"topics": TOPICS, **profile}) for seed in range(8)]
    return [selection for user in users for selection in user.open_days(14)]


def get_verses(pool, selections):
    return [pool.verses[selection.verse_key] for selection in selections]


def count_fitting_verses(pool, selections, situation_ids):
    verses = get_verses(pool, selections)
    return sum(not verse.situation_ids.isdisjoint(situation_ids) for verse in verses)


@pytest.fixture(scope="module")
def baseline(pool):
    return simulate_first_weeks(pool)


def test_primary_topic_opens_the_first_day(pool):
    reason = SimulatedUser(pool, topics=TOPICS, primary_topic="hope").open_day().reason

    assert (reason.kind, reason.topic) == ("primaryTopic", "hope")


def test_primary_topic_comes_more_often(pool, baseline):
    selections = simulate_first_weeks(pool, primary_topic="hope")

    assert count_topic(selections, "hope") >= 1.4 * count_topic(baseline, "hope")


@pytest.mark.parametrize("life_situation", LifeSituation)
def test_life_situation_brings_more_fitting_verses(pool, baseline, life_situation):
    situation_ids = pool.library.profile_situations.life_situation[life_situation]

    selections = simulate_first_weeks(pool, life_situation=life_situation)

    baseline_count = count_fitting_verses(pool, baseline, situation_ids)
    assert count_fitting_verses(pool, selections, situation_ids) >= 1.5 * baseline_count


@pytest.mark.parametrize("mood", Mood)
def test_mood_brings_more_fitting_verses(pool, baseline, mood):
    situation_ids = pool.library.profile_situations.mood[mood]

    selections = simulate_first_weeks(pool, mood=mood)

    baseline_count = count_fitting_verses(pool, baseline, situation_ids)
    assert count_fitting_verses(pool, selections, situation_ids) >= 1.5 * baseline_count


def test_mood_has_no_effect_after_three_weeks(pool, baseline):
    mood_date = START_DATE - timedelta(days=21)

    assert simulate_first_weeks(pool, mood="sad", mood_date=mood_date) == baseline


def test_length_preference_orders_the_mean_length(pool):
    def measure_mean_length(verse_length):
        verses = get_verses(pool, simulate_first_weeks(pool, verse_length=verse_length))
        return mean(verse.arabic_word_count for verse in verses)

    assert measure_mean_length("short") + 4 < measure_mean_length("any")
    assert measure_mean_length("any") + 4 < measure_mean_length("long")


def test_newcomer_starts_with_mostly_familiar_verses(pool):
    verses = get_verses(pool, simulate_first_weeks(pool, relationship_level="new"))

    assert mean(verse.is_familiar for verse in verses) > 0.6


def test_intention_leads_when_no_topic_is_chosen(pool):
    reason = SimulatedUser(pool, intention="healing").open_day().reason

    assert reason.topic in pool.library.profile_situations.intention["healing"]
    assert (reason.kind, reason.intention) == ("intention", "healing")


def test_life_situation_reason_is_given_only_for_a_fitting_verse(pool):
    situation_ids = pool.library.profile_situations.life_situation["grieving"]

    selections = simulate_first_weeks(pool, life_situation="grieving")

    explained = [item for item in selections if item.reason.life_situation == "grieving"]
    assert 0 < len(explained) == count_fitting_verses(pool, explained, situation_ids)
