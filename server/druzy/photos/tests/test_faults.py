from contextlib import contextmanager

import pytest
from django.core.management import call_command

from druzy.accounts.services import delete_account
from druzy.photos import serializers
from druzy.photos.services import decode_upload
from druzy.photos.tests.factories import PhotoFactory
from druzy.photos.tests.uploads import build_image_bytes, upload_photo


@contextmanager
def interrupt_storage(media_directory):
    """Put a file where storage expects its directory, so that every operation fails."""
    moved_directory = media_directory.rename(media_directory.with_name("moved"))
    media_directory.touch()
    yield
    media_directory.unlink()
    moved_directory.rename(media_directory)


@pytest.fixture
def photo(collector):
    return PhotoFactory(owner=collector)


def test_read_during_storage_outage_answers_service_unavailable(
    collector_client, photo, media_directory
):
    with interrupt_storage(media_directory):
        response = collector_client.get(f"/photos/{photo.id}")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


@pytest.mark.django_db(transaction=True)
def test_storage_outage_does_not_fail_account_deletion(collector_client, photo, media_directory):
    with interrupt_storage(media_directory):
        response = collector_client.delete("/account")

    assert response.status_code == 204


@pytest.mark.django_db(transaction=True)
def test_daily_command_removes_files_that_storage_outage_left(
    collector_client, photo, media_directory
):
    with interrupt_storage(media_directory):
        collector_client.delete("/account")

    call_command("delete_abandoned_photos")

    assert list(media_directory.rglob("*.jpg")) == []


def test_account_deleted_during_upload_leaves_no_files(
    collector, collector_client, media_directory, monkeypatch
):
    def delete_account_then_decode(file):
        delete_account(collector.id)
        return decode_upload(file)

    monkeypatch.setattr(serializers, "decode_upload", delete_account_then_decode)

    response = upload_photo(collector_client, build_image_bytes())

    assert (response.status_code, list(media_directory.rglob("*.jpg"))) == (401, [])
