"""Builds the served model files from fine-tuned checkpoints and the `train` split."""

import argparse
import hashlib
from collections.abc import Sequence
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path
from tempfile import TemporaryDirectory

import numpy as np
import torch

from druzy.identification.evaluation.manifest import LabelledPhoto, read_manifest
from druzy.identification.inference.encoder import ENCODER_FILE_NAME, Encoder
from druzy.identification.inference.metadata import ModelMetadata
from druzy.identification.inference.model import MODEL_DIRECTORY
from druzy.identification.inference.vectors import normalize_vectors
from training.embedding import EmbeddingNetwork, FeatureExtractor
from training.network import fold_batch_norms, load_backbone
from training.onnx_file import save_encoder
from training.projection import fit_projection
from training.prototypes import build_prototypes
from training.sampling import calculate_balanced_probabilities, index_labels

LOGIT_SCALE = 12
# At these values, 85% of the validation answers with a confidence of 0.7 or more are right.
TEMPERATURE = 1.2
UNIFORM_FRACTION = 0.15
VERSION_LENGTH = 12


def extract_features(extractor: FeatureExtractor, photos: Sequence[LabelledPhoto]) -> torch.Tensor:
    """Run `extractor` through the serving code, which is also faster than PyTorch on a CPU."""
    with TemporaryDirectory() as directory, ThreadPoolExecutor(torch.get_num_threads()) as executor:
        save_encoder(extractor, Path(directory))
        encoder = Encoder(Path(directory))
        features = list(executor.map(lambda photo: encoder.embed_image(photo.load_image()), photos))
    return torch.from_numpy(np.stack(features))


def export_model(
    checkpoints: Sequence[Path], manifest: Path, popular_labels: Path, output_directory: Path
) -> None:
    ranked_labels = popular_labels.read_text().split()
    photos = read_manifest(manifest, "train")
    extractor = FeatureExtractor([fold_batch_norms(load_backbone(path)) for path in checkpoints])
    features = extract_features(extractor, photos)

    _, label_indices = index_labels(photos)
    weights = calculate_balanced_probabilities(photos, ranked_labels)
    projection = fit_projection(
        features, torch.from_numpy(label_indices), torch.from_numpy(weights).float()
    )
    embeddings = normalize_vectors(projection(features).detach().numpy())

    output_directory.mkdir(parents=True, exist_ok=True)
    save_encoder(EmbeddingNetwork(extractor, projection), output_directory)
    build_prototypes(photos, embeddings, ranked_labels).save(output_directory)
    digest = hashlib.sha256((output_directory / ENCODER_FILE_NAME).read_bytes()).hexdigest()
    metadata = ModelMetadata(digest[:VERSION_LENGTH], LOGIT_SCALE, TEMPERATURE, UNIFORM_FRACTION)
    metadata.save(output_directory)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoints", type=Path, nargs="+")
    parser.add_argument("--manifest", type=Path, required=True)
    parser.add_argument("--popular-labels", type=Path, required=True)
    parser.add_argument("--output-directory", type=Path, default=MODEL_DIRECTORY)
    export_model(**vars(parser.parse_args()))


if __name__ == "__main__":
    main()
