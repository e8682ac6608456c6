"""Weights that stop large sources and common labels from dominating."""

from collections import Counter
from collections.abc import Collection, Sequence

import numpy as np
from numpy.typing import NDArray

from druzy.identification.evaluation.manifest import LabelledPhoto
from druzy.identification.inference.labels import NOT_A_STONE_LABEL

# Users mostly hold tumbled and polished stones, and rarely cut gems. Other forms have weight 1.
FORM_WEIGHTS = {"tumbled": 2.0, "polished": 2.0, "palm": 2.0, "cut": 0.5}
POPULAR_LABEL_WEIGHT = 2.5
NOT_A_STONE_PROBABILITY = 0.06


def index_labels(photos: Sequence[LabelledPhoto]) -> tuple[list[str], NDArray[np.intp]]:
    """Return the sorted distinct labels, and each photo's index into them."""
    labels, label_indices = np.unique([photo.label for photo in photos], return_inverse=True)
    return labels.tolist(), label_indices


def calculate_photo_weights(photos: Sequence[LabelledPhoto]) -> NDArray[np.float64]:
    """Weight photos so that n photos of one label from one source count as sqrt(n)."""
    photo_counts = Counter((photo.label, photo.source) for photo in photos)
    return np.array(
        [
            FORM_WEIGHTS.get(photo.form, 1) / photo_counts[photo.label, photo.source] ** 0.5
            for photo in photos
        ]
    )


def calculate_balanced_probabilities(
    photos: Sequence[LabelledPhoto], popular_labels: Collection[str]
) -> NDArray[np.float64]:
    """Return each photo's probability. A label's share is the square root of its total weight."""
    _, label_indices = index_labels(photos)
    weights = calculate_photo_weights(photos)
    weights /= np.sqrt(np.bincount(label_indices, weights))[label_indices]
    weights[[photo.label in popular_labels for photo in photos]] *= POPULAR_LABEL_WEIGHT
    is_stone = np.array([photo.label != NOT_A_STONE_LABEL for photo in photos])
    weights[is_stone] /= weights[is_stone].sum() / (1 - NOT_A_STONE_PROBABILITY)
    weights[~is_stone] /= weights[~is_stone].sum() / NOT_A_STONE_PROBABILITY
    weights /= weights.sum()
    return weights
