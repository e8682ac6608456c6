"""The values that belong to one exported model."""

import json
from dataclasses import asdict, dataclass
from pathlib import Path
from typing import Self

METADATA_FILE_NAME = "metadata.json"


@dataclass(frozen=True)
class ModelMetadata:
    # A digest of the encoder. Embeddings of different versions are not comparable.
    version: str
    # Multiplies cosine similarities before the log priors are added.
    logit_scale: float
    # Divides the logits. It calibrates confidence and does not change the ranking.
    temperature: float
    # The probability that is shared equally by all stones, because even a close match can be a
    # variety or a look-alike.
    uniform_fraction: float

    @classmethod
    def load(cls, directory: Path) -> Self:
        return cls(**json.loads((directory / METADATA_FILE_NAME).read_text()))

    def save(self, directory: Path) -> None:
        (directory / METADATA_FILE_NAME).write_text(json.dumps(asdict(self), indent=2) + "\n")
