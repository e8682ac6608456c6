"""Random changes of framing and light. Hue never changes, because it identifies a stone."""

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageEnhance, ImageFilter, ImageOps

MAX_ASPECT_RATIO = 1.25
BLUR_PROBABILITY = 0.15


def sample_log_uniform(low: float, high: float, rng: Generator) -> float:
    return float(np.exp(rng.uniform(np.log(low), np.log(high))))


def crop_randomly(image: Image.Image, size_px: int, zoom: float, rng: Generator) -> Image.Image:
    """Return a square from near the centre, in one of its eight rotations and reflections."""
    edge = min(image.size) / zoom
    aspect_ratio = sample_log_uniform(1 / MAX_ASPECT_RATIO, MAX_ASPECT_RATIO, rng)
    width = min(edge * aspect_ratio**0.5, image.width)
    height = min(edge / aspect_ratio**0.5, image.height)
    left = (image.width - width) * rng.beta(3, 3)
    top = (image.height - height) * rng.beta(3, 3)
    square = image.resize(
        (size_px, size_px), Image.Resampling.BILINEAR, box=(left, top, left + width, top + height)
    ).rotate(90 * int(rng.integers(4)))
    return ImageOps.mirror(square) if rng.random() < 0.5 else square


def vary_lighting(image: Image.Image, rng: Generator) -> Image.Image:
    """Vary exposure, white balance, haze, saturation and focus.

    The ranges favour darker and duller results: most training photos are retouched catalogue
    shots, and users take theirs indoors.
    """
    levels = np.linspace(0, 1, 256) ** sample_log_uniform(0.75, 1.35, rng)
    black_level = rng.uniform(-0.04, 0.08)
    channel_gains = rng.uniform(0.72, 1.15) * rng.normal(1, [0.04, 0.015, 0.05])
    lookup_table = np.outer(channel_gains, black_level + (1 - black_level) * levels)
    image = image.point((lookup_table.clip(0, 1) * 255).round().astype(int).ravel().tolist())
    image = ImageEnhance.Color(image).enhance(rng.uniform(0.7, 1.15))
    if rng.random() < BLUR_PROBABILITY:
        return image.filter(ImageFilter.GaussianBlur(rng.uniform(0.4, 1.2)))
    return image
