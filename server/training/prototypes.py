"""Builds each label's prototype and prior from the embeddings of the training photos."""

from collections import Counter
from collections.abc import Sequence
from math import fsum

import numpy as np
from numpy.typing import NDArray

from druzy.identification.evaluation.manifest import LabelledPhoto
from druzy.identification.inference.labels import NOT_A_STONE_LABEL
from druzy.identification.inference.prototypes import DEFAULT_PRIOR, Prototypes
from training.sampling import calculate_photo_weights, index_labels

# Popular labels get a prototype even from one photo.
MIN_PHOTO_COUNT = 2
# Flattens the Zipf prior, so that the first popular label is 8 times as likely as the 100th.
POPULARITY_RANK_OFFSET = 15
# Large because non-stones are so varied that each is only slightly similar to their prototype.
NOT_A_STONE_PRIOR = 1.5


def calculate_priors(
    photos: Sequence[LabelledPhoto], popular_labels: Sequence[str]
) -> dict[str, float]:
    """Average two estimates of how common each stone is: its rank, and its number of sources."""
    stone_sources = {
        (photo.label, photo.source) for photo in photos if photo.label != NOT_A_STONE_LABEL
    }
    source_counts = Counter(label for label, _ in stone_sources)
    rank_priors = dict.fromkeys(source_counts, DEFAULT_PRIOR) | {
        label: 1 / (rank + POPULARITY_RANK_OFFSET) for rank, label in enumerate(popular_labels)
    }
    prior_per_source = fsum(rank_priors.values()) / source_counts.total()
    stone_priors = {
        label: (rank_priors[label] + prior_per_source * source_count) / 2
        for label, source_count in source_counts.items()
    }
    return {**stone_priors, NOT_A_STONE_LABEL: NOT_A_STONE_PRIOR}


def build_prototypes(
    photos: Sequence[LabelledPhoto], embeddings: NDArray[np.float32], popular_labels: Sequence[str]
) -> Prototypes:
    labels, label_indices = index_labels(photos)
    photo_counts = np.bincount(label_indices)
    required_labels = {*popular_labels, NOT_A_STONE_LABEL}
    included_labels = {
        index: label
        for index, label in enumerate(labels)
        if label in required_labels or photo_counts[index] >= MIN_PHOTO_COUNT
    }
    weights = np.equal.outer(list(included_labels), label_indices) * calculate_photo_weights(photos)
    priors = calculate_priors(photos, popular_labels)
    return Prototypes(
        labels=tuple(included_labels.values()),
        embedding_sums=(weights @ embeddings).astype(np.float32),
        weight_sums=weights.sum(axis=1).astype(np.float32),
        priors=np.array([priors[label] for label in included_labels.values()], np.float32),
    )
