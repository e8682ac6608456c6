"""Builds the served model files from a fine-tuned checkpoint and the `train` split."""

import argparse
import hashlib
from pathlib import Path

import numpy as np
import onnx
import torch
from torch import nn

from druzy.identification.evaluation.manifest import LabelledPhoto, read_manifest
from druzy.identification.inference.encoder import ENCODER_FILE_NAME, Encoder
from druzy.identification.inference.labels import NOT_A_STONE_LABEL
from druzy.identification.inference.metadata import ModelMetadata
from druzy.identification.inference.model import MODEL_DIRECTORY
from druzy.identification.inference.prototypes import DEFAULT_PRIOR, Prototypes
from training.network import FEATURE_COUNT, load_backbone
from training.sampling import calculate_photo_weights, index_labels

SIZE_PX = 192
LOGIT_SCALE = 12
MIN_PHOTO_COUNT = 3


def export_encoder(checkpoint_path: Path, output_path: Path) -> None:
    state = torch.load(checkpoint_path, weights_only=True)
    embedding_norm = nn.BatchNorm1d(FEATURE_COUNT, affine=False)
    embedding_norm.running_mean = state["embedding_norm.running_mean"]
    embedding_norm.running_var = state["embedding_norm.running_var"]
    network = nn.Sequential(
        load_backbone(checkpoint_path), nn.AdaptiveAvgPool2d(1), nn.Flatten(), embedding_norm
    ).eval()
    example = torch.zeros(1, 3, SIZE_PX, SIZE_PX)
    torch.onnx.export(network, (example,), output_path, external_data=False, verbose=False)
    model = onnx.load(output_path)
    # The exporter records local source paths on each node.
    for node in model.graph.node:
        node.ClearField("metadata_props")
    onnx.save(model, output_path)


def build_prototypes(
    encoder: Encoder, photos: list[LabelledPhoto], popular_labels: list[str]
) -> Prototypes:
    labels, label_indices = index_labels(photos)
    embeddings = np.stack([encoder.embed_image(photo.load_image()) for photo in photos])
    sums = np.zeros((len(labels), FEATURE_COUNT), dtype=np.float32)
    np.add.at(sums, label_indices, embeddings * calculate_photo_weights(photos)[:, np.newaxis])
    priors = {label: 1 / (index + 15) for index, label in enumerate(popular_labels)}
    priors[NOT_A_STONE_LABEL] = 1 / 10
    indices = np.flatnonzero(np.bincount(label_indices) >= MIN_PHOTO_COUNT)
    return Prototypes(
        tuple(labels[index] for index in indices),
        sums[indices],
        np.array([priors.get(labels[index], DEFAULT_PRIOR) for index in indices], np.float32),
    )


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--manifest", type=Path, required=True)
    parser.add_argument("--popular-labels", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    arguments = parser.parse_args()

    directory = arguments.output_directory
    export_encoder(arguments.checkpoint, directory / ENCODER_FILE_NAME)
    photos = read_manifest(arguments.manifest, "train")
    popular_labels = arguments.popular_labels.read_text().split()
    build_prototypes(Encoder(directory), photos, popular_labels).save(directory)
    version = hashlib.sha256((directory / ENCODER_FILE_NAME).read_bytes()).hexdigest()[:12]
    ModelMetadata(version, LOGIT_SCALE).save(directory)


if __name__ == "__main__":
    main()
