"""Converts an image to the network's input. Training and serving both use this module."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageOps

IMAGENET_MEAN = np.array([0.485, 0.456, 0.406], dtype=np.float32)
IMAGENET_STANDARD_DEVIATION = np.array([0.229, 0.224, 0.225], dtype=np.float32)


def preprocess_image(image: Image.Image, size_px: int) -> NDArray[np.float32]:
    """Return the normalised centre square of `image`, with shape (3, size_px, size_px)."""
    square = ImageOps.fit(image.convert("RGB"), (size_px, size_px), Image.Resampling.BILINEAR)
    pixels = np.array(square, dtype=np.float32)
    pixels /= 255
    pixels -= IMAGENET_MEAN
    pixels /= IMAGENET_STANDARD_DEVIATION
    return pixels.transpose(2, 0, 1)
