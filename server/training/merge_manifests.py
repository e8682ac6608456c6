"""Adds the training photos of a second manifest, without duplicates of any known photo."""

import argparse
import csv
import logging
from pathlib import Path

import numpy as np
from numpy.typing import NDArray

from druzy.identification.evaluation.manifest import LabelledPhoto, read_manifest
from druzy.identification.inference.preprocessing import preprocess_image

logger = logging.getLogger(__name__)

FINGERPRINT_SIZE_PX = 24
# Resized and re-encoded copies correlate above this value.
MIN_DUPLICATE_CORRELATION = 0.9


def calculate_fingerprint(photo: LabelledPhoto) -> NDArray[np.float32]:
    """Return the unit-length brightness gradients of a thumbnail."""
    brightness = preprocess_image(photo.load_image(), FINGERPRINT_SIZE_PX).mean(axis=0)
    gradients: NDArray[np.float32] = np.append(np.diff(brightness), np.diff(brightness.T))
    gradients /= np.linalg.norm(gradients) + np.finfo(np.float32).eps
    return gradients


def remove_duplicates(
    photos: list[LabelledPhoto], known_photos: list[LabelledPhoto]
) -> list[LabelledPhoto]:
    known_fingerprints = np.stack([calculate_fingerprint(photo) for photo in known_photos])
    return [
        photo
        for photo in photos
        if (known_fingerprints @ calculate_fingerprint(photo)).max() < MIN_DUPLICATE_CORRELATION
    ]


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("manifest", type=Path)
    parser.add_argument("extra_manifest", type=Path)
    parser.add_argument("--test-splits", nargs="+", required=True)
    parser.add_argument("--output", type=Path, required=True)
    arguments = parser.parse_args()
    logging.basicConfig(level=logging.INFO)

    training_photos = read_manifest(arguments.manifest, "train")
    known_photos = training_photos.copy()
    for split in arguments.test_splits:
        known_photos += read_manifest(arguments.manifest, split)
    extra_photos = read_manifest(arguments.extra_manifest, "train")
    new_photos = remove_duplicates(extra_photos, known_photos)
    logger.info("extra_photo_count=%d new_photo_count=%d", len(extra_photos), len(new_photos))

    with arguments.output.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(["path", "label", "split", "source", "form"])
        for photo in training_photos + new_photos:
            writer.writerow([photo.path.resolve(), photo.label, "train", photo.source, photo.form])


if __name__ == "__main__":
    main()
