import numpy as np
import pytest

from druzy.identification.inference.prototypes import DEFAULT_PRIOR, Prototypes

JADE_EMBEDDING, OPAL_EMBEDDING = np.eye(2, dtype=np.float32)


@pytest.fixture
def prototypes():
    """One label, built from five photos."""
    return Prototypes(
        labels=("jade",),
        embedding_sums=np.array([5 * JADE_EMBEDDING]),
        weight_sums=np.array([5], np.float32),
        priors=np.array([DEFAULT_PRIOR], np.float32),
    )


@pytest.mark.parametrize(
    ("reference_count", "expected_labels"), [(0, ("jade",)), (4, ("jade",)), (5, ("jade", "opal"))]
)
def test_new_label_needs_five_references(prototypes, reference_count, expected_labels):
    merged = prototypes.merge_references({"opal": [OPAL_EMBEDDING] * reference_count})

    assert merged.labels == expected_labels


def test_new_label_scores_like_a_trained_label_with_as_many_photos(prototypes):
    merged = prototypes.merge_references({"opal": [OPAL_EMBEDDING] * 5})

    assert merged.vectors[1] @ OPAL_EMBEDDING == merged.vectors[0] @ JADE_EMBEDDING
    assert merged.priors[1] == merged.priors[0]


def test_one_reference_refines_a_known_label(prototypes):
    merged = prototypes.merge_references({"jade": [OPAL_EMBEDDING]})

    assert 0 < merged.vectors[0] @ OPAL_EMBEDDING < merged.vectors[0] @ JADE_EMBEDDING


def test_more_photos_raise_the_similarity(prototypes):
    merged = prototypes.merge_references({"jade": [JADE_EMBEDDING]})

    assert merged.vectors[0] @ JADE_EMBEDDING > prototypes.vectors[0] @ JADE_EMBEDDING


def test_merging_does_not_change_the_original(prototypes):
    prototypes.merge_references({"jade": [OPAL_EMBEDDING]})

    assert prototypes.embedding_sums.tolist() == [[5, 0]]
