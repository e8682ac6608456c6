from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms
from PIL.Image import Transpose

from druzy.photos.images import SRGB_PROFILE, decode_image, encode_jpeg
from druzy.photos.tests.uploads import build_image_bytes, encode_image

RED, BLUE, GREY, WHITE = (255, 0, 0), (0, 0, 255), (128, 128, 128), (255, 255, 255)


def decode_bytes(content):
    return decode_image(BytesIO(content), max_edge_px=1024)


def get_first_pixel(content):
    return pytest.approx(decode_bytes(content).getpixel((0, 0)), abs=3)


@pytest.mark.parametrize(
    ("orientation", "sensor_transpose"),
    [
        (2, Transpose.FLIP_LEFT_RIGHT),
        (3, Transpose.ROTATE_180),
        (4, Transpose.FLIP_TOP_BOTTOM),
        (5, Transpose.TRANSPOSE),
        (6, Transpose.ROTATE_90),
        (7, Transpose.TRANSVERSE),
        (8, Transpose.ROTATE_270),
    ],
)
def test_exif_orientation_comes_out_upright(orientation, sensor_transpose):
    upright_image = Image.new("RGB", (64, 96), WHITE)
    upright_image.paste(RED, (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation

    content = encode_image(upright_image.transpose(sensor_transpose), exif=exif)

    assert decode_bytes(content).size == (64, 96)
    assert get_first_pixel(content) == RED


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    content = build_image_bytes(exif=exif, comment="Bedroom", xmp=b"<Bedroom/>")

    stored_image = Image.open(BytesIO(encode_jpeg(decode_bytes(content))))

    assert stored_image.info.keys().isdisjoint({"exif", "comment", "xmp"})


@pytest.mark.parametrize(
    ("image_format", "mode", "colour", "expected_colour"),
    [
        ("JPEG", "L", 128, GREY),
        ("JPEG", "CMYK", (0, 255, 255, 0), RED),
        ("PNG", "1", 1, WHITE),
        ("PNG", "P", RED, RED),
        ("PNG", "I;16", 128 * 257, GREY),
        ("PNG", "LA", (128, 255), GREY),
        ("PNG", "RGBA", (0, 0, 0, 0), WHITE),
    ],
)
def test_colour_mode_is_converted_to_rgb(image_format, mode, colour, expected_colour):
    content = encode_image(Image.new(mode, (8, 8), colour), image_format)

    assert get_first_pixel(content) == expected_colour


def test_colour_profile_is_converted_to_srgb():
    profile = ImageCms.ImageCmsProfile(SRGB_PROFILE).tobytes()
    red_blue_swapped_profile = (
        profile.replace(b"rXYZ", b"temp").replace(b"bXYZ", b"rXYZ").replace(b"temp", b"bXYZ")
    )

    content = encode_image(Image.new("RGB", (8, 8), RED), icc_profile=red_blue_swapped_profile)

    assert get_first_pixel(content) == BLUE


def test_unusable_colour_profile_is_ignored():
    content = encode_image(Image.new("RGB", (8, 8), RED), icc_profile=b"damaged")

    assert get_first_pixel(content) == RED
