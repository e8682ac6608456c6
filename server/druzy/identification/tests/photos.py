import numpy as np
from PIL import Image, ImageDraw

from dev.sample_data.sample_photos import SAMPLE_IMAGE_DIRECTORY
from druzy.photos.services import create_photo


def read_sample_image(slug):
    with Image.open(SAMPLE_IMAGE_DIRECTORY / f"{slug}.jpg") as image:
        return image.convert("RGB")


def create_amethyst_photo(owner):
    return create_photo(read_sample_image("amethyst"), owner.id)


def create_blank_photo(owner):
    return create_photo(Image.new("RGB", (256, 256), "grey"), owner.id)


def create_spotted_stone_photo(owner, seed):
    """Draw a stone that the model does not know. Each seed gives another specimen."""
    random = np.random.default_rng(seed)
    image = Image.new("RGB", (256, 256), "white")
    draw = ImageDraw.Draw(image)
    draw.ellipse([16, random.integers(16, 40), 240, random.integers(216, 240)], fill="darkorange")
    for _ in range(30):
        centre = (random.integers(64, 192), random.integers(72, 184))
        draw.circle(centre, random.integers(4, 9), fill="navy")
    return create_photo(image, owner.id)
