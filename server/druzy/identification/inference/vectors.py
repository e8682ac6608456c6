import numpy as np
from numpy.typing import NDArray

Embedding = NDArray[np.float32]


def normalize_vectors(vectors: NDArray[np.floating]) -> NDArray[np.float32]:
    """Scale each vector along the last axis to unit length."""
    return np.asarray(vectors / np.linalg.norm(vectors, axis=-1, keepdims=True), dtype=np.float32)
