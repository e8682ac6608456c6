"""Writes a network as the ONNX file that the server loads."""

from pathlib import Path

import numpy as np
import onnx
import torch
from onnx import helper, numpy_helper
from torch import nn

from druzy.identification.inference.encoder import ENCODER_FILE_NAME
from training.embedding import INPUT_SIZE_PX

# Smaller tensors include biases and constants such as epsilon, which need full precision.
MIN_FLOAT16_VALUE_COUNT = 10_000


def store_weights_as_float16(graph: onnx.GraphProto) -> None:
    """Halve the file. ONNX Runtime casts the weights back to float32 once, when it loads them."""
    for tensor in graph.initializer:
        values = numpy_helper.to_array(tensor)
        if values.dtype == np.float32 and values.size >= MIN_FLOAT16_VALUE_COUNT:
            stored_name = f"{tensor.name}_float16"
            cast = helper.make_node("Cast", [stored_name], [tensor.name], to=onnx.TensorProto.FLOAT)
            graph.node.insert(0, cast)
            tensor.CopyFrom(numpy_helper.from_array(values.astype(np.float16), stored_name))


def save_encoder(network: nn.Module, directory: Path) -> None:
    path = directory / ENCODER_FILE_NAME
    example_pixels = torch.zeros(1, 3, INPUT_SIZE_PX, INPUT_SIZE_PX)
    torch.onnx.export(network.eval(), (example_pixels,), path, external_data=False, verbose=False)
    model = onnx.load(path)
    # The exporter records local source paths on each node.
    for node in model.graph.node:
        node.ClearField("metadata_props")
    store_weights_as_float16(model.graph)
    onnx.save(model, path)
