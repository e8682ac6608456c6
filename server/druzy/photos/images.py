from contextlib import suppress
from io import BytesIO
from typing import IO

from PIL import Image, ImageCms, ImageOps

from druzy.photos.exceptions import InvalidPhotoError, PhotoTooLargeError

JPEG_QUALITY = 88
SRGB_PROFILE = ImageCms.createProfile("sRGB")


def decode_image(file: IO[bytes], max_edge_px: int) -> Image.Image:
    """Decode a JPEG or PNG by its content into upright, opaque sRGB pixels with no metadata."""
    try:
        with Image.open(file, formats=["JPEG", "PNG"]) as image:
            # Only the header has been read, so a decompression bomb costs nothing.
            if max(image.size) > max_edge_px:
                raise PhotoTooLargeError
            return flatten_image(ImageOps.exif_transpose(image))
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError from error


def flatten_image(image: Image.Image) -> Image.Image:
    """Paste the pixels onto a new white canvas, which leaves EXIF and other metadata behind."""
    alpha = image.convert("RGBA").getchannel("A") if image.has_transparency_data else None
    canvas = Image.new("RGB", image.size, "white")
    canvas.paste(convert_to_srgb(image), mask=alpha)
    return canvas


def convert_to_srgb(image: Image.Image) -> Image.Image:
    if image.mode == "I;16":
        # Pillow's conversion clips 16-bit greys to 255 instead of scaling them.
        image = image.point(lambda value: value / 257).convert("L")
    if image.mode not in ("L", "CMYK"):
        image = image.convert("RGBA").convert("RGB")
    if profile := image.info.get("icc_profile"):
        # Like browsers, treat a photo with an unusable profile as sRGB.
        with suppress(ImageCms.PyCMSError):
            transform = ImageCms.buildTransform(BytesIO(profile), SRGB_PROFILE, image.mode, "RGB")
            return transform.apply(image)
    return image.convert("RGB")


def shrink_image(image: Image.Image, max_edge_px: int) -> Image.Image:
    resized_image = image.copy()
    resized_image.thumbnail((max_edge_px, max_edge_px))
    return resized_image


def encode_jpeg(image: Image.Image) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=JPEG_QUALITY)
    return buffer.getvalue()
