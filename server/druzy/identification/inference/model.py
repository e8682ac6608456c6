"""The identification model: an image encoder and the prototypes that it is compared with."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from functools import cache
from pathlib import Path
from typing import Self

import numpy as np
from PIL import Image

from druzy.identification.inference.encoder import Encoder
from druzy.identification.inference.labels import NOT_A_STONE_LABEL
from druzy.identification.inference.metadata import ModelMetadata
from druzy.identification.inference.prototypes import Prototypes
from druzy.identification.inference.ranking import Prediction
from druzy.identification.inference.vectors import Embedding, normalize_vectors

MODEL_DIRECTORY = Path(__file__).parent / "artifacts"


@dataclass(frozen=True)
class IdentificationModel:
    metadata: ModelMetadata
    encoder: Encoder
    prototypes: Prototypes

    @property
    def version(self) -> str:
        return self.metadata.version

    @property
    def labels(self) -> tuple[str, ...]:
        """The slugs of the identifiable crystals."""
        return tuple(label for label in self.prototypes.labels if label != NOT_A_STONE_LABEL)

    def embed_image(self, image: Image.Image) -> Embedding:
        return self.encoder.embed_image(image)

    def merge_references(self, references: Mapping[str, Sequence[Embedding]]) -> Self:
        """Return a copy whose prototypes include the reference embeddings of each label."""
        return replace(self, prototypes=self.prototypes.merge_references(references))

    def predict_labels(self, embeddings: Sequence[Embedding]) -> Prediction:
        """Classify one stone from the embeddings of one or more photos of it.

        Photos that show no stone are ignored if any other photo does.
        """
        stone_embeddings = [embedding for embedding in embeddings if self._is_stone(embedding)]
        mean_embedding = normalize_vectors(np.stack(stone_embeddings or embeddings).mean(axis=0))
        scores = self._score_labels(mean_embedding)
        del scores[NOT_A_STONE_LABEL]
        return Prediction(self._normalize_scores(scores), is_stone=bool(stone_embeddings))

    def _normalize_scores(self, scores: Mapping[str, float]) -> dict[str, float]:
        scale = (1 - self.metadata.uniform_fraction) / sum(scores.values())
        min_probability = self.metadata.uniform_fraction / len(scores)
        return {label: min_probability + scale * score for label, score in scores.items()}

    def _is_stone(self, embedding: Embedding) -> bool:
        scores = self._score_labels(embedding)
        return scores[NOT_A_STONE_LABEL] < sum(scores.values()) / 2

    def _score_labels(self, embedding: Embedding) -> dict[str, float]:
        """Return each label's unnormalised posterior probability."""
        similarities = self.prototypes.vectors @ embedding
        logits = self.metadata.logit_scale * similarities + np.log(self.prototypes.priors)
        scores = np.exp(logits / self.metadata.temperature)
        return dict(zip(self.prototypes.labels, scores.tolist(), strict=True))


@cache
def load_model(directory: Path = MODEL_DIRECTORY) -> IdentificationModel:
    """Load the model in `directory`, once for each process."""
    return IdentificationModel(
        ModelMetadata.load(directory), Encoder(directory), Prototypes.load(directory)
    )
