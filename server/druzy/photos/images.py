import struct
from contextlib import suppress
from io import BytesIO
from typing import IO

from PIL import ExifTags, Image, ImageCms

from druzy.photos.exceptions import InvalidPhotoError, PhotoTooLargeError

SRGB_PROFILE = ImageCms.createProfile("sRGB")
TRANSPOSES_BY_ORIENTATION = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_270,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_90,
}


def decode_image(file: IO[bytes], max_edge_px: int) -> Image.Image:
    """Decode a JPEG or PNG by its content into upright, opaque sRGB pixels with no metadata."""
    try:
        with Image.open(file, formats=["JPEG", "PNG"]) as image:
            # Only the header has been read, so a decompression bomb costs nothing.
            if max(image.size) > max_edge_px:
                raise PhotoTooLargeError
            pixels = flatten_image(image)
            transpose = read_upright_transpose(image)
            return pixels if transpose is None else pixels.transpose(transpose)
    except Image.DecompressionBombError as error:
        raise PhotoTooLargeError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError from error


def read_upright_transpose(image: Image.Image) -> Image.Transpose | None:
    """Return the operation that the EXIF orientation requires. Unreadable EXIF requires none."""
    # Not ImageOps.exif_transpose: it rewrites every tag, and fails on one with the wrong type.
    try:
        return TRANSPOSES_BY_ORIENTATION.get(image.getexif().get(ExifTags.Base.Orientation, 1))
    except (SyntaxError, struct.error):
        return None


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
    scale = min(max_edge_px / max(image.size), 1)
    # Not Image.thumbnail, which rounds the short edge of a very narrow image to 0.
    width, height = (max(round(edge_px * scale), 1) for edge_px in image.size)
    return image.resize((width, height))


def encode_jpeg(image: Image.Image, quality: int) -> bytes:
    buffer = BytesIO()
    image.save(buffer, "JPEG", quality=quality)
    return buffer.getvalue()
