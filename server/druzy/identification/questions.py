"""Compares what a user observes of a stone with the guide's physical data."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import TypedDict

from druzy.guide.choices import Lustre, Magnetism, Streak, Transparency
from druzy.guide.models import Crystal
from druzy.identification.choices import Observation, PhysicalTest

FINGERNAIL_HARDNESS = 2.5
STEEL_HARDNESS = 5.5

# The chance that a user reports something that the guide does not list for the stone. It is never
# zero, so a mismatch lowers a label without removing it.
JUDGEMENT_ERROR_RATE = 0.25
MEASUREMENT_ERROR_RATE = 0.1

PHYSICAL_FIELDS = [
    "hardness_max",
    "hardness_min",
    "lustres",
    "magnetism",
    "specific_gravity_max",
    "specific_gravity_min",
    "streak",
    "transparencies",
]

Predicate = Callable[[Crystal], bool]


class Answer(TypedDict):
    test: PhysicalTest
    observation: Observation


@dataclass(frozen=True)
class Question:
    test: PhysicalTest
    predicates: Mapping[Observation, Predicate]
    error_rate: float
    can_mark_stone: bool = False

    @property
    def observations(self) -> list[Observation]:
        return [*self.predicates, Observation.NOT_SURE]


def match_transparency(transparency: Transparency) -> Predicate:
    return lambda crystal: transparency in crystal.transparencies


def match_lustre(*lustres: Lustre) -> Predicate:
    return lambda crystal: any(lustre in crystal.lustres for lustre in lustres)


def match_specific_gravity(minimum: float, maximum: float) -> Predicate:
    return lambda crystal: (
        crystal.specific_gravity_min <= maximum and crystal.specific_gravity_max >= minimum
    )


def match_magnetism(*grades: Magnetism) -> Predicate:
    return lambda crystal: crystal.magnetism in grades


def match_hardness(minimum: float, maximum: float) -> Predicate:
    return lambda crystal: crystal.hardness_min <= maximum and crystal.hardness_max >= minimum


def match_streak(*streaks: Streak) -> Predicate:
    return lambda crystal: crystal.streak in (*streaks, Streak.UNKNOWN)


QUESTIONS = [
    Question(
        PhysicalTest.TRANSPARENCY,
        {
            Observation.TRANSPARENT: match_transparency(Transparency.TRANSPARENT),
            Observation.TRANSLUCENT: match_transparency(Transparency.TRANSLUCENT),
            Observation.OPAQUE: match_transparency(Transparency.OPAQUE),
        },
        JUDGEMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.LUSTRE,
        {
            Observation.GLASSY: match_lustre(Lustre.VITREOUS, Lustre.ADAMANTINE),
            Observation.METALLIC: match_lustre(Lustre.METALLIC),
            Observation.PEARLY: match_lustre(Lustre.PEARLY, Lustre.SILKY),
            Observation.WAXY: match_lustre(Lustre.WAXY, Lustre.GREASY, Lustre.RESINOUS),
            Observation.DULL: match_lustre(Lustre.DULL),
        },
        JUDGEMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.HEFT,
        # The ranges overlap, because a hand cannot tell 3.3 from 3.5. Quartz is 2.65.
        {
            Observation.LIGHT: match_specific_gravity(0, 2.35),
            Observation.AVERAGE_WEIGHT: match_specific_gravity(2.1, 3.5),
            Observation.HEAVY: match_specific_gravity(3.3, 23),
        },
        JUDGEMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.MAGNET,
        # A weak pull is easy to miss, so it agrees with both observations.
        {
            Observation.MAGNETIC: match_magnetism(Magnetism.STRONG, Magnetism.WEAK),
            Observation.NOT_MAGNETIC: match_magnetism(Magnetism.NONE, Magnetism.WEAK),
        },
        MEASUREMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.SCRATCH,
        {
            Observation.SCRATCHED_BY_FINGERNAIL: match_hardness(1, FINGERNAIL_HARDNESS),
            Observation.SCRATCHED_BY_STEEL: match_hardness(FINGERNAIL_HARDNESS, STEEL_HARDNESS),
            Observation.HARDER_THAN_STEEL: match_hardness(STEEL_HARDNESS, 10),
        },
        MEASUREMENT_ERROR_RATE,
        can_mark_stone=True,
    ),
    Question(
        PhysicalTest.STREAK,
        {
            Observation.WHITE_STREAK: match_streak(Streak.WHITE),
            Observation.DARK_STREAK: match_streak(Streak.GREY, Streak.BLACK),
            Observation.RED_STREAK: match_streak(
                Streak.RED, Streak.BROWN, Streak.PINK, Streak.PURPLE
            ),
            Observation.YELLOW_STREAK: match_streak(Streak.YELLOW, Streak.ORANGE),
            Observation.GREEN_OR_BLUE_STREAK: match_streak(Streak.GREEN, Streak.BLUE),
        },
        MEASUREMENT_ERROR_RATE,
        can_mark_stone=True,
    ),
]
QUESTIONS_BY_TEST: dict[str, Question] = {question.test: question for question in QUESTIONS}
