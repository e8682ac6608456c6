"""Re-ranks the model's labels by a user's answers, and chooses what to ask next."""

from collections.abc import Mapping, Sequence
from math import prod

from druzy.guide.models import Crystal
from druzy.identification.choices import Observation
from druzy.identification.questions import QUESTIONS, QUESTIONS_BY_TEST, Answer, Question


def apply_answers(
    probabilities: Mapping[str, float], crystals: Mapping[str, Crystal], answers: Sequence[Answer]
) -> dict[str, float]:
    """Return each label's posterior probability. `crystals` holds the labels' guide entries."""
    scores = {
        label: prior * prod(calculate_likelihood(answer, crystals.get(label)) for answer in answers)
        for label, prior in probabilities.items()
    }
    total_score = sum(scores.values())
    return {label: score / total_score for label, score in scores.items()}


def calculate_likelihood(answer: Answer, crystal: Crystal | None) -> float:
    if answer["observation"] == Observation.NOT_SURE:
        return 1
    question = QUESTIONS_BY_TEST[answer["test"]]
    # A label without a guide entry counts as a mismatch, or every answer would promote it.
    is_match = crystal is not None and question.predicates[answer["observation"]](crystal)
    return 1 if is_match else question.error_rate


def order_questions(probabilities: Mapping[Crystal, float]) -> list[Question]:
    """Sort the questions by how well they separate the crystals. Harmless tests come first."""
    return sorted(
        QUESTIONS,
        key=lambda question: (
            question.can_mark_stone,
            -calculate_separation(question, probabilities),
        ),
    )


def calculate_separation(question: Question, probabilities: Mapping[Crystal, float]) -> float:
    """Return a score that is highest when an observation splits the probability in half."""
    total_probability = sum(probabilities.values())
    matching_probabilities = [
        sum(probability for crystal, probability in probabilities.items() if predicate(crystal))
        for predicate in question.predicates.values()
    ]
    return max(matching * (total_probability - matching) for matching in matching_probabilities)
