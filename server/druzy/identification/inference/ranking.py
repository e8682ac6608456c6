"""Turns probabilities into the candidates that a user sees."""

from collections.abc import Mapping
from dataclasses import dataclass

MAX_CANDIDATE_COUNT = 3
MIN_CONFIDENCE = 0.2


@dataclass(frozen=True)
class Prediction:
    # Every stone label's probability, given that the photos show a stone. The sum is 1.
    probabilities: Mapping[str, float]
    is_stone: bool


@dataclass(frozen=True)
class Candidate:
    label: str
    confidence: float


def rank_labels(probabilities: Mapping[str, float]) -> list[Candidate]:
    """Return every label, the most probable first."""
    candidates = [Candidate(label, probability) for label, probability in probabilities.items()]
    return sorted(candidates, key=lambda candidate: candidate.confidence, reverse=True)


def select_candidates(prediction: Prediction) -> list[Candidate]:
    if not prediction.is_stone:
        return []
    leading_candidates = rank_labels(prediction.probabilities)[:MAX_CANDIDATE_COUNT]
    return [candidate for candidate in leading_candidates if candidate.confidence >= MIN_CONFIDENCE]
