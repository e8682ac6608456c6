"""Synthesises the photos that the data lacks: tumbled stones, and stones on household surfaces."""

import numpy as np
from numpy.random import Generator
from PIL import Image, ImageChops, ImageDraw, ImageFilter, ImageOps

from training.augmentation import crop_randomly

# A pixel is foreground when a channel differs from the border colour by more than this (0-255).
FOREGROUND_THRESHOLD = 24
MAX_BORDER_FOREGROUND_FRACTION = 0.1
MIN_FOREGROUND_FRACTION = 0.1
PEBBLE_COUNTS = (1, 1, 1, 2, 3, 5, 9)


def draw_plain_background(size_px: int, rng: Generator) -> Image.Image:
    """Return a gradient between two similar muted colours."""
    start_colour = rng.uniform(0, 280) + rng.normal(0, rng.uniform(0, 25), 3)
    end_colour = start_colour * rng.uniform(0.7, 1)
    colours = np.array([[start_colour, end_colour]]).clip(0, 255).astype(np.uint8)
    gradient = Image.fromarray(colours).resize((size_px, size_px), Image.Resampling.BILINEAR)
    return gradient.rotate(90 * int(rng.integers(4)))


def segment_stone(image: Image.Image) -> Image.Image | None:
    """Return the stone as a tightly cropped RGBA image, or None if the background is not plain."""
    pixels = np.asarray(image.reduce(2), dtype=np.int16)
    border = np.concatenate([pixels[0], pixels[-1], pixels[:, 0], pixels[:, -1]])
    border_colour = np.median(border, axis=0).astype(np.int16)
    border_mask = (np.abs(border - border_colour) > FOREGROUND_THRESHOLD).any(axis=-1)
    if border_mask.mean() > MAX_BORDER_FOREGROUND_FRACTION:
        return None
    mask = (np.abs(pixels - border_colour) > FOREGROUND_THRESHOLD).any(axis=-1)
    if mask.mean() < MIN_FOREGROUND_FRACTION:
        return None
    # Pixels with foreground on all four sides are parts of the stone that match the background.
    filled_mask = (
        np.maximum.accumulate(mask, axis=0)
        & np.maximum.accumulate(mask, axis=1)
        & np.maximum.accumulate(mask[::-1], axis=0)[::-1]
        & np.maximum.accumulate(mask[:, ::-1], axis=1)[:, ::-1]
    )
    alpha = Image.fromarray(filled_mask).convert("L").resize(image.size, Image.Resampling.BILINEAR)
    return Image.merge("RGBA", (*image.split(), alpha)).crop(alpha.getbbox())


def draw_pebble(image: Image.Image, size_px: int, rng: Generator) -> Image.Image:
    """Return an RGBA tumbled stone with the texture of the middle of `image`."""
    angles = np.linspace(0, 2 * np.pi, 48, endpoint=False)
    radii = np.ones_like(angles)
    for frequency in (2, 3, 4):
        amplitude = rng.uniform(0, 0.8 / frequency**2)
        radii += amplitude * np.cos(frequency * angles + rng.uniform(0, 2 * np.pi))
    outline = (1 + radii / radii.max() * np.array([np.cos(angles), np.sin(angles)])) * size_px / 2
    alpha = Image.new("L", (size_px, size_px))
    ImageDraw.Draw(alpha).polygon(outline.T.ravel().tolist(), fill=255)

    highlights = Image.new("L", alpha.size)
    for _ in range(rng.integers(4)):
        left, top = rng.uniform(0.2, 0.7, 2) * size_px
        width, height = rng.uniform(0.02, 0.16, 2) * size_px
        box = (left, top, left + width, top + height)
        ImageDraw.Draw(highlights).ellipse(box, fill=int(rng.integers(80, 256)))

    texture = crop_randomly(image, size_px, rng.uniform(1.5, 2.8), rng)
    shading = ImageOps.colorize(alpha.filter(ImageFilter.BoxBlur(size_px / 8)), "dimgrey", "white")
    pebble = ImageChops.multiply(texture, shading)
    pebble.paste("white", mask=highlights.filter(ImageFilter.BoxBlur(rng.uniform(0.5, 2.5))))
    pebble.putalpha(alpha.filter(ImageFilter.BoxBlur(0.7)))
    return pebble


def paste_stone(background: Image.Image, stone: Image.Image, rng: Generator) -> None:
    """Paste the RGBA image `stone` and its shadow at a random angle and position."""
    stone = stone.rotate(rng.uniform(0, 360), Image.Resampling.BICUBIC, expand=True)
    stone = stone.crop(stone.getbbox())
    left = round((background.width - stone.width) * rng.beta(1.5, 1.5))
    top = round((background.height - stone.height) * rng.beta(1.5, 1.5))
    shadow = Image.new("L", background.size)
    shadow_position = (left + int(rng.integers(-6, 7)), top + int(rng.integers(-2, 9)))
    shadow.paste(int(rng.integers(160)), shadow_position, stone)
    background.paste("black", mask=shadow.filter(ImageFilter.BoxBlur(4)))
    background.paste(stone, (left, top), stone)


def composite_stone(image: Image.Image, background: Image.Image, rng: Generator) -> Image.Image:
    """Return `background` with the stone of `image` on it, either whole or as pebbles."""
    composite = background.copy()
    stone = segment_stone(image)
    if stone is not None and rng.random() < 0.6:
        size_px = round(background.width * rng.uniform(0.35, 0.95))
        paste_stone(composite, ImageOps.contain(stone, (size_px, size_px)), rng)
        return composite
    texture = image if stone is None else stone.convert("RGB")
    pebble_count = int(rng.choice(PEBBLE_COUNTS))
    for _ in range(pebble_count):
        size_px = round(background.width * rng.uniform(0.45, 1) / pebble_count**0.25)
        paste_stone(composite, draw_pebble(texture, size_px, rng), rng)
    return composite
