import pytest

from druzy.identification.evaluation.metrics import LabelledPrediction, calculate_metrics
from druzy.identification.inference.labels import NOT_A_STONE_LABEL
from druzy.identification.inference.ranking import Prediction

CONFIDENT_PROBABILITIES = {"jade": 0.75, "opal": 0.12, "ruby": 0.08, "jet": 0.05}
UNIFORM_PROBABILITIES = dict.fromkeys(["jade", "opal", "ruby", "jet", "amber", "agate"], 1 / 6)


def build_result(expected_label, probabilities=CONFIDENT_PROBABILITIES, is_stone=True):
    return LabelledPrediction(expected_label, Prediction(probabilities, is_stone))


@pytest.mark.parametrize(
    ("label", "expected_accuracies"), [("jade", (1, 1)), ("ruby", (0, 1)), ("jet", (0, 0))]
)
def test_accuracy_follows_the_rank_of_the_label(label, expected_accuracies):
    metrics = calculate_metrics([build_result(label)])

    assert (metrics["top1"], metrics["top3"]) == expected_accuracies


def test_accuracy_ignores_the_confidence_threshold():
    metrics = calculate_metrics([build_result("jade", UNIFORM_PROBABILITIES)])

    assert (metrics["top1"], metrics["answer_rate"]) == (1, 0)


def test_accuracy_excludes_non_stone_photos():
    metrics = calculate_metrics([build_result("jade"), build_result(NOT_A_STONE_LABEL)])

    assert metrics["top1"] == 1


def test_unknown_label_counts_as_wrong():
    metrics = calculate_metrics([build_result("jade"), build_result("larimar")])

    assert (metrics["top1"], metrics["unknown_label_rate"]) == (0.5, 0.5)


def test_rejected_stone_counts_as_wrong():
    metrics = calculate_metrics([build_result("jade", is_stone=False)])

    assert (metrics["top1"], metrics["stone_rejection_rate"]) == (0, 1)


def test_non_stone_without_candidates_counts_as_rejected():
    metrics = calculate_metrics(
        [
            build_result(NOT_A_STONE_LABEL, is_stone=False),
            build_result(NOT_A_STONE_LABEL, UNIFORM_PROBABILITIES),
            build_result(NOT_A_STONE_LABEL),
        ]
    )

    assert metrics["non_stone_rejection_rate"] == 0.6667


def test_high_confidence_accuracy_excludes_uncertain_predictions():
    metrics = calculate_metrics(
        [build_result("jade"), build_result("opal"), build_result("jet", UNIFORM_PROBABILITIES)]
    )

    assert metrics["high_confidence_accuracy"] == 0.5


def test_calibration_error_is_the_difference_between_confidence_and_accuracy():
    metrics = calculate_metrics([build_result("jade"), build_result("opal")])

    assert metrics["calibration_error"] == 0.25


def test_stone_metrics_are_null_without_stone_photos():
    metrics = calculate_metrics([build_result(NOT_A_STONE_LABEL)])

    assert (metrics["top1"], metrics["calibration_error"]) == (None, None)
