"""Identifiers that the API, the app and the content library share."""

from enum import StrEnum


class Language(StrEnum):
    EN = "en"
    AR = "ar"
    TR = "tr"
    FR = "fr"
    UR = "ur"
    BN = "bn"
    ID = "id"
    MS = "ms"
    HA = "ha"


class Topic(StrEnum):
    PATIENCE = "patience"
    GRATITUDE = "gratitude"
    MERCY = "mercy"
    FORGIVENESS = "forgiveness"
    HOPE = "hope"
    TRUST = "trust"
    PEACE = "peace"
    PRAYER = "prayer"
    FAMILY = "family"
    CHARACTER = "character"
    GENEROSITY = "generosity"
    JUSTICE = "justice"
    KNOWLEDGE = "knowledge"
    PROVISION = "provision"
    CREATION = "creation"
    PURPOSE = "purpose"


class Intention(StrEnum):
    CLOSENESS = "closeness"
    PEACE = "peace"
    UNDERSTANDING = "understanding"
    HABIT = "habit"
    GUIDANCE = "guidance"
    HEALING = "healing"


class RelationshipLevel(StrEnum):
    NEW = "new"
    RETURNING = "returning"
    OCCASIONAL = "occasional"
    REGULAR = "regular"


class KnowledgeLevel(StrEnum):
    BEGINNER = "beginner"
    INTERMEDIATE = "intermediate"
    ADVANCED = "advanced"


class LifeSituation(StrEnum):
    STUDYING = "studying"
    WORKING = "working"
    SEEKING_WORK = "seekingWork"
    MARRIED = "married"
    PARENTING = "parenting"
    CAREGIVING = "caregiving"
    ILLNESS = "illness"
    GRIEVING = "grieving"
    NEW_MUSLIM = "newMuslim"
    TRANSITION = "transition"
    RETIRED = "retired"


class Mood(StrEnum):
    GRATEFUL = "grateful"
    CALM = "calm"
    HOPEFUL = "hopeful"
    ANXIOUS = "anxious"
    SAD = "sad"
    TIRED = "tired"
    LONELY = "lonely"
    DISTANT = "distant"


class Quality(StrEnum):
    PATIENCE = "patience"
    GRATITUDE = "gratitude"
    HUMILITY = "humility"
    HONESTY = "honesty"
    KINDNESS = "kindness"
    DISCIPLINE = "discipline"
    CONTENTMENT = "contentment"
    COURAGE = "courage"


class JournalStyle(StrEnum):
    REFLECTIVE = "reflective"
    GRATEFUL = "grateful"
    PRACTICAL = "practical"


class VerseLength(StrEnum):
    SHORT = "short"
    LONG = "long"
    ANY = "any"
