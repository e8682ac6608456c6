"""Runs the exported network with ONNX Runtime."""

from functools import cached_property
from pathlib import Path

import numpy as np
import onnxruntime
from PIL import Image

from druzy.identification.inference.preprocessing import preprocess_image
from druzy.identification.inference.vectors import Embedding

ENCODER_FILE_NAME = "encoder.onnx"


class Encoder:
    def __init__(self, directory: Path) -> None:
        self._path = directory / ENCODER_FILE_NAME

    @cached_property
    def _session(self) -> onnxruntime.InferenceSession:
        """Created on first use, so that API processes, which only rank, never load the network."""
        options = onnxruntime.SessionOptions()
        # Throughput comes from worker processes; more threads in each would compete for cores.
        options.intra_op_num_threads = 1
        return onnxruntime.InferenceSession(self._path, options, ["CPUExecutionProvider"])

    def embed_image(self, image: Image.Image) -> Embedding:
        (model_input,) = self._session.get_inputs()
        pixels = preprocess_image(image, size_px=model_input.shape[-1])
        (embeddings,) = self._session.run(None, {model_input.name: pixels[np.newaxis]})
        return np.asarray(embeddings).ravel()
