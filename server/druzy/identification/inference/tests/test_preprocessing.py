import numpy as np
import pytest
from PIL import Image, ImageOps

from druzy.identification.inference.preprocessing import preprocess_image


@pytest.mark.parametrize("mode", ["1", "L", "P", "RGB", "RGBA", "CMYK"])
@pytest.mark.parametrize("size", [(1, 1), (3, 1024), (1024, 768)])
def test_any_image_becomes_a_three_channel_square(mode, size):
    assert preprocess_image(Image.new(mode, size), 32).shape == (3, 32, 32)


def test_pixels_are_normalised_with_imagenet_statistics():
    pixels = preprocess_image(Image.new("RGB", (8, 8), "red"), 1)

    assert pixels.ravel() == pytest.approx([2.249, -2.036, -1.804], abs=0.001)


def test_only_the_centre_square_is_kept():
    square = Image.new("RGB", (32, 32), "purple")
    landscape = ImageOps.expand(square, (16, 0), "white")

    assert np.array_equal(preprocess_image(landscape, 32), preprocess_image(square, 32))
