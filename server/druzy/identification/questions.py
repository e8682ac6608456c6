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


def build_transparency_predicate(transparency: Transparency) -> Predicate:
    return lambda crystal: transparency in crystal.transparencies


def build_lustre_predicate(*lustres: Lustre) -> Predicate:
    return lambda crystal: any(lustre in crystal.lustres for lustre in lustres)


def build_specific_gravity_predicate(minimum: float, maximum: float) -> Predicate:
    return lambda crystal: (
        crystal.specific_gravity_min <= maximum and crystal.specific_gravity_max >= minimum
    )


def build_magnetism_predicate(*grades: Magnetism) -> Predicate:
    return lambda crystal: crystal.magnetism in grades


def build_hardness_predicate(minimum: float, maximum: float) -> Predicate:
    return lambda crystal: crystal.hardness_min <= maximum and crystal.hardness_max >= minimum


def build_streak_predicate(*streaks: Streak) -> Predicate:
    return lambda crystal: crystal.streak in (*streaks, Streak.UNKNOWN)


QUESTIONS = [
    Question(
        PhysicalTest.TRANSPARENCY,
        {
            Observation.TRANSPARENT: build_transparency_predicate(Transparency.TRANSPARENT),
            Observation.TRANSLUCENT: build_transparency_predicate(Transparency.TRANSLUCENT),
            Observation.OPAQUE: build_transparency_predicate(Transparency.OPAQUE),
        },
        JUDGEMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.LUSTRE,
        {
            Observation.GLASSY: build_lustre_predicate(Lustre.VITREOUS, Lustre.ADAMANTINE),
            Observation.METALLIC: build_lustre_predicate(Lustre.METALLIC),
            Observation.PEARLY: build_lustre_predicate(Lustre.PEARLY, Lustre.SILKY),
            Observation.WAXY: build_lustre_predicate(Lustre.WAXY, Lustre.GREASY, Lustre.RESINOUS),
            Observation.DULL: build_lustre_predicate(Lustre.DULL),
        },
        JUDGEMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.HEFT,
        # The ranges overlap, because a hand cannot tell 3.3 from 3.5. Quartz is 2.65.
        {
            Observation.LIGHT: build_specific_gravity_predicate(0, 2.35),
            Observation.AVERAGE_WEIGHT: build_specific_gravity_predicate(2.1, 3.5),
            Observation.HEAVY: build_specific_gravity_predicate(3.3, 23),
        },
        JUDGEMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.MAGNET,
        # A weak pull is easy to miss, so it agrees with both observations.
        {
            Observation.MAGNETIC: build_magnetism_predicate(Magnetism.STRONG, Magnetism.WEAK),
            Observation.NOT_MAGNETIC: build_magnetism_predicate(Magnetism.NONE, Magnetism.WEAK),
        },
        MEASUREMENT_ERROR_RATE,
    ),
    Question(
        PhysicalTest.SCRATCH,
        {
            Observation.SCRATCHED_BY_FINGERNAIL: build_hardness_predicate(1, FINGERNAIL_HARDNESS),
            Observation.SCRATCHED_BY_STEEL: build_hardness_predicate(
                FINGERNAIL_HARDNESS, STEEL_HARDNESS
            ),
            Observation.HARDER_THAN_STEEL: build_hardness_predicate(STEEL_HARDNESS, 10),
        },
        MEASUREMENT_ERROR_RATE,
        can_mark_stone=True,
    ),
    Question(
        PhysicalTest.STREAK,
        {
            Observation.WHITE_STREAK: build_streak_predicate(Streak.WHITE),
            Observation.DARK_STREAK: build_streak_predicate(Streak.GREY, Streak.BLACK),
            Observation.RED_STREAK: build_streak_predicate(
                Streak.RED, Streak.BROWN, Streak.PINK, Streak.PURPLE
            ),
            Observation.YELLOW_STREAK: build_streak_predicate(Streak.YELLOW, Streak.ORANGE),
            Observation.GREEN_OR_BLUE_STREAK: build_streak_predicate(Streak.GREEN, Streak.BLUE),
        },
        MEASUREMENT_ERROR_RATE,
        can_mark_stone=True,
    ),
]
QUESTIONS_BY_TEST: dict[str, Question] = {question.test: question for question in QUESTIONS}
