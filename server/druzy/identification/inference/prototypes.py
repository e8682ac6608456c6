"""One prototype for each label: the weighted mean of the embeddings of its photos."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from functools import cached_property
from pathlib import Path
from typing import Self

import numpy as np
from numpy.typing import NDArray

from druzy.identification.inference.vectors import Embedding, normalize_vectors

PROTOTYPES_FILE_NAME = "prototypes.npz"
MIN_REFERENCE_PHOTO_COUNT = 5
DEFAULT_PRIOR = 1 / 400
# A mean of few photos is unreliable, so its length is sqrt(weight / (weight + SHRINKAGE_WEIGHT)).
SHRINKAGE_WEIGHT = 0.5


@dataclass(frozen=True, eq=False)
class Prototypes:
    """Row i of each array belongs to `labels[i]`."""

    labels: tuple[str, ...]
    embedding_sums: NDArray[np.float32]
    weight_sums: NDArray[np.float32]
    priors: NDArray[np.float32]

    @classmethod
    def load(cls, directory: Path) -> Self:
        with np.load(directory / PROTOTYPES_FILE_NAME, allow_pickle=False) as arrays:
            return cls(
                labels=tuple(arrays["labels"].tolist()),
                embedding_sums=arrays["embedding_sums"],
                weight_sums=arrays["weight_sums"],
                priors=arrays["priors"],
            )

    def save(self, directory: Path) -> None:
        np.savez_compressed(
            directory / PROTOTYPES_FILE_NAME,
            labels=self.labels,
            embedding_sums=self.embedding_sums,
            weight_sums=self.weight_sums,
            priors=self.priors,
        )

    @cached_property
    def vectors(self) -> NDArray[np.float32]:
        vectors = normalize_vectors(self.embedding_sums)
        vectors *= np.sqrt(self.weight_sums / (self.weight_sums + SHRINKAGE_WEIGHT))[:, np.newaxis]
        return vectors

    def merge_references(self, references: Mapping[str, Sequence[Embedding]]) -> "Prototypes":
        """Return a copy in which each reference embedding counts as one photo of its label.

        A label without a prototype gets one from MIN_REFERENCE_PHOTO_COUNT embeddings.
        """
        new_labels = tuple(
            label
            for label, embeddings in references.items()
            if label not in self.labels and len(embeddings) >= MIN_REFERENCE_PHOTO_COUNT
        )
        labels = self.labels + new_labels
        padding = (0, len(new_labels))
        embedding_sums = np.pad(self.embedding_sums, (padding, (0, 0)))
        weight_sums = np.pad(self.weight_sums, padding)
        for index, label in enumerate(labels):
            for embedding in references.get(label, ()):
                embedding_sums[index] += embedding
                weight_sums[index] += 1
        priors = np.pad(self.priors, padding, constant_values=DEFAULT_PRIOR)
        return Prototypes(labels, embedding_sums, weight_sums, priors)
