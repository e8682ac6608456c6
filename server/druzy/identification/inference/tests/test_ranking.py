import pytest

from druzy.identification.inference.ranking import Prediction, select_candidates


@pytest.mark.parametrize(
    ("probabilities", "expected_labels"),
    [
        pytest.param({"jade": 0.3, "opal": 0.7}, ["opal", "jade"], id="most probable first"),
        pytest.param({"jade": 0.8, "opal": 0.2}, ["jade", "opal"], id="at the threshold"),
        pytest.param({"jade": 0.81, "opal": 0.19}, ["jade"], id="below the threshold"),
        pytest.param(
            {"jade": 0.28, "opal": 0.26, "ruby": 0.24, "jet": 0.22},
            ["jade", "opal", "ruby"],
            id="at most three",
        ),
    ],
)
def test_candidates_are_the_leading_labels(probabilities, expected_labels):
    candidates = select_candidates(Prediction(probabilities, is_stone=True))

    assert [candidate.label for candidate in candidates] == expected_labels


def test_non_stone_has_no_candidates():
    assert select_candidates(Prediction({"jade": 1.0}, is_stone=False)) == []
