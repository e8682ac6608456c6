"""Draws augmented training batches."""

from collections.abc import Collection, Sequence
from concurrent.futures import ThreadPoolExecutor
from functools import cache
from itertools import repeat

import numpy as np
import torch
from numpy.random import Generator
from numpy.typing import NDArray
from PIL import Image, ImageOps
from torch.nn import functional

from druzy.identification.evaluation.manifest import LabelledPhoto
from druzy.identification.inference.labels import NOT_A_STONE_LABEL
from druzy.identification.inference.preprocessing import preprocess_image
from training.augmentation import crop_randomly, sample_log_uniform, vary_lighting
from training.compositing import composite_stone, draw_plain_background
from training.embedding import INPUT_SIZE_PX
from training.sampling import calculate_balanced_probabilities, index_labels

MAX_ZOOM = 2.2
COMPOSITE_PROBABILITY = 0.35
EMPTY_BACKGROUND_PROBABILITY = 0.15
# With balanced sampling alone, a long run memorises the small sources and hardly sees the large.
UNIFORM_SAMPLING_FRACTION = 0.3
SPLICED_FRACTION = 0.4


@cache
def load_cached_image(photo: LabelledPhoto) -> Image.Image:
    """Decode `photo` once, at about 0.35 MB of memory for each photo."""
    return ImageOps.cover(photo.load_image(), (INPUT_SIZE_PX, INPUT_SIZE_PX))


def splice_stones(
    pixels: torch.Tensor, targets: torch.Tensor, rows: NDArray[np.intp], rng: Generator
) -> None:
    """Give each of `rows` the left part and that share of the target of another (CutMix)."""
    left_fraction = rng.uniform(0.35, 0.65)
    width = round(pixels.shape[-1] * left_fraction)
    source_rows = np.roll(rows, 1)
    pixels[rows, :, :, :width] = pixels[source_rows, :, :, :width]
    targets[rows] = targets[rows].lerp(targets[source_rows], left_fraction)


class TrainingDataset:
    def __init__(self, photos: Sequence[LabelledPhoto], popular_labels: Collection[str]) -> None:
        self.photos = photos
        self.labels, self.label_indices = index_labels(photos)
        self.background_photos = [photo for photo in photos if photo.label == NOT_A_STONE_LABEL]
        if not self.background_photos:
            raise ValueError(f"photos has no row with label={NOT_A_STONE_LABEL!r}")
        self.photo_probabilities = calculate_balanced_probabilities(photos, popular_labels)
        self.photo_probabilities *= 1 - UNIFORM_SAMPLING_FRACTION
        self.photo_probabilities += UNIFORM_SAMPLING_FRACTION / len(photos)
        self.label_probabilities = np.bincount(self.label_indices, self.photo_probabilities)

    def sample_batch(
        self, batch_size: int, size_px: int, rng: Generator
    ) -> tuple[torch.Tensor, torch.Tensor]:
        """Return preprocessed images, and each one's target distribution over the labels."""
        indices = rng.choice(len(self.photos), batch_size, p=self.photo_probabilities)
        photos = [self.photos[index] for index in indices]
        with ThreadPoolExecutor(torch.get_num_threads()) as executor:
            images = executor.map(
                self._augment_photo, photos, repeat(size_px), rng.spawn(batch_size)
            )
        pixels = torch.from_numpy(np.stack(list(images)))
        label_indices = torch.from_numpy(self.label_indices[indices])
        targets = functional.one_hot(label_indices, len(self.labels)).float()

        stone_rows = np.flatnonzero([photo.label != NOT_A_STONE_LABEL for photo in photos])
        splice_stones(pixels, targets, stone_rows[: round(batch_size * SPLICED_FRACTION)], rng)
        return pixels.contiguous(memory_format=torch.channels_last), targets

    def _augment_photo(
        self, photo: LabelledPhoto, size_px: int, rng: Generator
    ) -> NDArray[np.float32]:
        return preprocess_image(vary_lighting(self._frame_photo(photo, size_px, rng), rng), size_px)

    def _frame_photo(self, photo: LabelledPhoto, size_px: int, rng: Generator) -> Image.Image:
        is_stone = photo.label != NOT_A_STONE_LABEL
        if is_stone and rng.random() < COMPOSITE_PROBABILITY:
            background = self._sample_background(size_px, rng)
            return composite_stone(load_cached_image(photo), background, rng)
        if not is_stone and rng.random() < EMPTY_BACKGROUND_PROBABILITY:
            return self._sample_background(size_px, rng)
        zoom = sample_log_uniform(1, MAX_ZOOM, rng)
        return crop_randomly(load_cached_image(photo), size_px, zoom, rng)

    def _sample_background(self, size_px: int, rng: Generator) -> Image.Image:
        if rng.random() < 0.5:
            return draw_plain_background(size_px, rng)
        photo = self.background_photos[rng.integers(len(self.background_photos))]
        return crop_randomly(load_cached_image(photo), size_px, rng.uniform(2, 6), rng)
