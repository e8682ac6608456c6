from unittest.mock import Mock

import pytest
from django.core.files.storage import FileSystemStorage
from django.core.management import call_command
from django.db import connection
from django.utils import timezone
from kombu.exceptions import OperationalError

from druzy.accounts.services import delete_account
from druzy.photos import services, tasks, views
from druzy.photos.services import ABANDONED_UPLOAD_AGE, decode_upload
from druzy.photos.tests.factories import PhotoFactory
from druzy.photos.tests.storage import interrupt_storage
from druzy.photos.tests.uploads import build_image_bytes, upload_photo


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

    monkeypatch.setattr(views, "decode_upload", delete_account_then_decode)

    response = upload_photo(collector_client, build_image_bytes())

    assert (response.status_code, list(media_directory.rglob("*.jpg"))) == (401, [])


@pytest.mark.django_db(transaction=True)
def test_account_deletion_leaves_files_to_worker(
    collector_client, photo, media_directory, monkeypatch
):
    monkeypatch.setattr(services, "delete_due_files", Mock())

    collector_client.delete("/account")

    assert len(list(media_directory.rglob("*.jpg"))) == 2


@pytest.mark.django_db(transaction=True)
def test_worker_deletes_every_batch_of_files(collector_client, photo, media_directory, monkeypatch):
    monkeypatch.setattr(tasks, "FILE_BATCH_SIZE", 1)

    collector_client.delete("/account")

    assert list(media_directory.rglob("*.jpg")) == []


@pytest.mark.django_db(transaction=True)
def test_redis_outage_does_not_fail_deletion(collector_client, photo, monkeypatch):
    monkeypatch.setattr(tasks.delete_due_files, "apply_async", Mock(side_effect=OperationalError))

    assert collector_client.delete(f"/photos/{photo.id}").status_code == 204


@pytest.mark.django_db(transaction=True)
def test_upload_holds_no_connection_while_storing(collector_client, monkeypatch):
    connections = []
    monkeypatch.setattr(
        FileSystemStorage, "save", lambda *arguments: connections.append(connection.connection)
    )

    upload_photo(collector_client, build_image_bytes())

    assert connections == [None, None]


@pytest.mark.parametrize(
    ("elapsed_time", "expected_file_count"),
    [(ABANDONED_UPLOAD_AGE / 2, 1), (ABANDONED_UPLOAD_AGE * 2, 0)],
)
def test_daily_command_removes_file_of_failed_upload_after_a_day(
    collector_client, media_directory, monkeypatch, time_machine, elapsed_time, expected_file_count
):
    monkeypatch.setattr(services, "encode_jpeg", Mock(side_effect=[b"photo", OSError]))
    upload_photo(collector_client, build_image_bytes())
    time_machine.move_to(timezone.now() + elapsed_time)

    call_command("delete_abandoned_photos")

    assert len(list(media_directory.rglob("*.jpg"))) == expected_file_count
