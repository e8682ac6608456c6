"""Converts an image to the network's input. Training and serving both use this module."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

IMAGENET_MEAN = np.array([0.485, 0.456, 0.406], dtype=np.float32)
IMAGENET_STANDARD_DEVIATION = np.array([0.229, 0.224, 0.225], dtype=np.float32)


def preprocess_image(image: Image.Image, size_px: int) -> NDArray[np.float32]:
    """Return the normalised centre square of `image`, with shape (3, size_px, size_px)."""
    square = ImageOps.fit(image.convert("RGB"), (size_px, size_px), Image.Resampling.BILINEAR)
    pixels = np.asarray(square, dtype=np.float32) / np.float32(255)
    return ((pixels - IMAGENET_MEAN) / IMAGENET_STANDARD_DEVIATION).transpose(2, 0, 1)
