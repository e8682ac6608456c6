import struct
from io import BytesIO

import pytest
from PIL import ExifTags, Image, ImageCms
from PIL.Image import Transpose
from PIL.TiffTags import ASCII, SHORT

from druzy.photos.images import SRGB_PROFILE, decode_image, encode_jpeg
from druzy.photos.tests.uploads import build_image_bytes, encode_image

RED, BLUE, GREY, WHITE = (255, 0, 0), (0, 0, 255), (128, 128, 128), (255, 255, 255)
SECOND_FRAME_OPTIONS = {"save_all": True, "append_images": [Image.new("RGB", (8, 8), BLUE)]}


def encode_exif(orientation, unit_type=SHORT):
    """Pack the tags directly, because Pillow cannot write one with the wrong type."""
    header = b"Exif\0\0II*\0" + struct.pack("<IH", 8, 2)
    orientation_tag = struct.pack("<HHII", ExifTags.Base.Orientation, SHORT, 1, orientation)
    unit_tag = struct.pack("<HHII", ExifTags.Base.ResolutionUnit, unit_type, 1, 2)
    return header + orientation_tag + unit_tag + bytes(4)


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


@pytest.mark.parametrize(
    ("exif", "expected_size"),
    [
        pytest.param(encode_exif(orientation=1), (80, 60), id="upright"),
        pytest.param(encode_exif(orientation=0), (80, 60), id="undefined orientation"),
        pytest.param(encode_exif(orientation=6, unit_type=ASCII), (60, 80), id="mistyped tag"),
        pytest.param(encode_exif(orientation=6)[:11], (80, 60), id="truncated"),
        pytest.param(b"Exif\0\0not a TIFF header", (80, 60), id="unreadable"),
    ],
)
@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_only_readable_orientation_rotates_image(image_format, exif, expected_size):
    content = build_image_bytes(image_format, (80, 60), exif=exif, dpi=(72, 72))

    assert decode_bytes(content).size == expected_size


@pytest.mark.parametrize(
    ("image_format", "options"),
    [
        pytest.param("JPEG", {"progressive": True}, id="progressive"),
        pytest.param("MPO", SECOND_FRAME_OPTIONS, id="JPEG with a depth or gain map"),
        pytest.param("PNG", SECOND_FRAME_OPTIONS, id="animated PNG"),
    ],
)
def test_encoding_variant_gives_its_main_image(image_format, options):
    content = encode_image(Image.new("RGB", (8, 8), RED), image_format, **options)

    assert get_first_pixel(content) == RED


def test_metadata_is_removed():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitude: (51.0, 30.0, 0.0)}
    content = build_image_bytes(exif=exif, comment="Bedroom", xmp=b"<Bedroom/>")

    stored_image = Image.open(BytesIO(encode_jpeg(decode_bytes(content), quality=90)))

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
