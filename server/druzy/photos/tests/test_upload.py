from functools import partial
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image

from druzy.core.tests.concurrency import run_concurrently
from druzy.photos.models import Photo
from druzy.photos.services import MAX_PHOTO_BYTE_COUNT
from druzy.photos.tests.factories import PhotoFactory
from druzy.photos.tests.uploads import build_image_bytes, upload_photo

JPEG = build_image_bytes()


@pytest.mark.parametrize("image_format", ["JPEG", "PNG"])
def test_upload_returns_dimensions(collector_client, image_format):
    photo = upload_photo(collector_client, build_image_bytes(image_format, (1024, 768))).json()

    assert (photo["width"], photo["height"]) == (1024, 768)


def test_storage_ref_names_stored_file(collector_client, media_directory):
    photo = upload_photo(collector_client, JPEG).json()

    assert (media_directory / photo["storageRef"]).is_file()


@pytest.mark.parametrize(
    ("size", "expected_size"),
    [((1024, 768), (720, 540)), ((80, 60), (80, 60)), ((1024, 1), (720, 1))],
)
def test_upload_stores_thumbnail(collector_client, size, expected_size):
    photo = upload_photo(collector_client, build_image_bytes(size=size)).json()

    thumbnail = Image.open(BytesIO(collector_client.get(photo["thumbnailUrl"]).content))
    assert thumbnail.size == expected_size


def test_guest_cannot_upload(api_client):
    assert upload_photo(api_client, JPEG).status_code == 401


def test_upload_requires_file(collector_client):
    response = collector_client.post("/photos", {}, format="multipart")

    assert list(response.json()["fields"]) == ["file"]


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(b"", id="empty"),
        pytest.param(b"not an image", id="text"),
        pytest.param(build_image_bytes("GIF"), id="GIF"),
        pytest.param(build_image_bytes("WEBP"), id="WebP"),
        pytest.param(JPEG[:-40], id="truncated JPEG"),
        pytest.param(build_image_bytes("PNG")[:-60], id="truncated PNG"),
    ],
)
def test_unreadable_file_answers_invalid_photo(collector_client, content):
    response = upload_photo(collector_client, content)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_photo")


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(JPEG.ljust(MAX_PHOTO_BYTE_COUNT + 1, b"\0"), id="bytes"),
        pytest.param(build_image_bytes(size=(10, 1025)), id="pixels"),
        pytest.param(build_image_bytes("PNG", (2000, 2000))[:100], id="header only"),
    ],
)
def test_oversized_file_answers_photo_too_large(collector_client, content):
    response = upload_photo(collector_client, content)

    assert (response.status_code, response.json()["code"]) == (413, "photo_too_large")


def test_storage_outage_creates_no_photo(collector_client, media_directory):
    media_directory.write_text("A file where storage expects a directory.")

    response = upload_photo(collector_client, JPEG)

    assert response.json()["code"] == "service_unavailable"
    assert not Photo.objects.exists()


def test_repeated_upload_returns_first_photo(collector_client):
    photo_id = uuid4()
    first_photo = upload_photo(collector_client, JPEG, id=photo_id).json()

    second_photo = upload_photo(collector_client, JPEG, id=photo_id).json()

    assert second_photo["storageRef"] == first_photo["storageRef"]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_repeats_create_one_photo(collector_client):
    responses = run_concurrently([partial(upload_photo, collector_client, JPEG, id=uuid4())] * 4)

    assert [response.status_code for response in responses] == [201] * 4
    assert Photo.objects.count() == 1


def test_upload_cannot_reuse_another_users_id(collector_client):
    response = upload_photo(collector_client, JPEG, id=PhotoFactory().id)

    assert list(response.json()["fields"]) == ["id"]
