"""Measures predictions against the labels of a manifest."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property

import numpy as np

from druzy.identification.inference.labels import NOT_A_STONE_LABEL
from druzy.identification.inference.ranking import (
    Candidate,
    Prediction,
    rank_labels,
    select_candidates,
)

HIGH_CONFIDENCE = 0.7
CALIBRATION_BIN_COUNT = 10
DECIMAL_PLACES = 4


@dataclass(frozen=True)
class LabelledPrediction:
    expected_label: str
    prediction: Prediction

    @cached_property
    def ranking(self) -> list[Candidate]:
        """Empty for a photo that was called a non-stone, so that it counts as wrong."""
        return rank_labels(self.prediction.probabilities) if self.prediction.is_stone else []

    @property
    def confidence(self) -> float:
        return self.ranking[0].confidence if self.ranking else 0

    @property
    def is_answered(self) -> bool:
        return bool(select_candidates(self.prediction))

    def is_in_top(self, label_count: int) -> bool:
        return self.expected_label in {candidate.label for candidate in self.ranking[:label_count]}


def calculate_rate(outcomes: Iterable[bool]) -> float | None:
    """Return the fraction of true outcomes, or None if there are no outcomes."""
    values = list(outcomes)
    return round(sum(values) / len(values), DECIMAL_PLACES) if values else None


def calculate_calibration_error(results: Sequence[LabelledPrediction]) -> float | None:
    """Return the expected calibration error of the first label."""
    if not results:
        return None
    error_sums, _ = np.histogram(
        [result.confidence for result in results],
        bins=CALIBRATION_BIN_COUNT,
        range=(0, 1),
        weights=[result.confidence - result.is_in_top(1) for result in results],
    )
    return round(float(np.abs(error_sums).sum()) / len(results), DECIMAL_PLACES)


def calculate_metrics(results: Sequence[LabelledPrediction]) -> dict[str, float | None]:
    stones = [result for result in results if result.expected_label != NOT_A_STONE_LABEL]
    non_stones = [result for result in results if result.expected_label == NOT_A_STONE_LABEL]
    confident_stones = [result for result in stones if result.confidence >= HIGH_CONFIDENCE]
    return {
        "stone_photo_count": len(stones),
        "non_stone_photo_count": len(non_stones),
        "top1": calculate_rate(result.is_in_top(1) for result in stones),
        "top3": calculate_rate(result.is_in_top(3) for result in stones),
        "unknown_label_rate": calculate_rate(
            result.expected_label not in result.prediction.probabilities for result in stones
        ),
        "answer_rate": calculate_rate(result.is_answered for result in stones),
        "high_confidence_photo_count": len(confident_stones),
        "high_confidence_accuracy": calculate_rate(
            result.is_in_top(1) for result in confident_stones
        ),
        "calibration_error": calculate_calibration_error(stones),
        "non_stone_rejection_rate": calculate_rate(not result.is_answered for result in non_stones),
        "stone_rejection_rate": calculate_rate(not result.prediction.is_stone for result in stones),
    }
