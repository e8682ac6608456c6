"""Draws augmented training batches."""

from collections.abc import Collection, Sequence

import numpy as np
import torch
from numpy.random import Generator
from PIL import Image

from druzy.identification.evaluation.manifest import LabelledPhoto
from druzy.identification.inference.labels import NOT_A_STONE_LABEL
from druzy.identification.inference.preprocessing import preprocess_image
from training.augmentation import crop_randomly, sample_log_uniform, vary_lighting
from training.compositing import composite_stone, draw_plain_background
from training.sampling import calculate_sampling_probabilities, index_labels

MAX_ZOOM = 2.2
COMPOSITE_PROBABILITY = 0.35
EMPTY_BACKGROUND_PROBABILITY = 0.15


class TrainingDataset:
    def __init__(
        self, photos: Sequence[LabelledPhoto], popular_labels: Collection[str], size_px: int
    ) -> None:
        self.photos = photos
        self.size_px = size_px
        self.labels, self.label_indices = index_labels(photos)
        self.background_photos = [photo for photo in photos if photo.label == NOT_A_STONE_LABEL]
        if not self.background_photos:
            raise ValueError(f"photos has no row with label={NOT_A_STONE_LABEL!r}")
        self.photo_probabilities = calculate_sampling_probabilities(photos, popular_labels)
        self.label_probabilities = np.bincount(self.label_indices, self.photo_probabilities)

    def sample_batch(self, batch_size: int, rng: Generator) -> tuple[torch.Tensor, torch.Tensor]:
        """Return preprocessed images and their label indices."""
        indices = rng.choice(len(self.photos), batch_size, p=self.photo_probabilities)
        images = [vary_lighting(self._frame_photo(self.photos[i], rng), rng) for i in indices]
        pixels = np.stack([preprocess_image(image, self.size_px) for image in images])
        return (
            torch.from_numpy(pixels).contiguous(memory_format=torch.channels_last),
            torch.from_numpy(self.label_indices[indices]),
        )

    def _frame_photo(self, photo: LabelledPhoto, rng: Generator) -> Image.Image:
        is_stone = photo.label != NOT_A_STONE_LABEL
        if is_stone and rng.random() < COMPOSITE_PROBABILITY:
            return composite_stone(photo.load_image(), self._sample_background(rng), rng)
        if not is_stone and rng.random() < EMPTY_BACKGROUND_PROBABILITY:
            return self._sample_background(rng)
        zoom = sample_log_uniform(1, MAX_ZOOM, rng)
        return crop_randomly(photo.load_image(), self.size_px, zoom, rng)

    def _sample_background(self, rng: Generator) -> Image.Image:
        if rng.random() < 0.5:
            return draw_plain_background(self.size_px, rng)
        photo = self.background_photos[rng.integers(len(self.background_photos))]
        return crop_randomly(photo.load_image(), self.size_px, rng.uniform(2, 6), rng)
