from datetime import timedelta

import pytest
from django.core.management import call_command
from django.db import transaction
from django.utils import timezone

from druzy.photos.models import Photo
from druzy.photos.services import delete_unreferenced_photos
from druzy.photos.tests.factories import PhotoFactory


@pytest.mark.django_db(transaction=True)
def test_deleting_photo_removes_row_and_files(collector, collector_client, media_directory):
    photo = PhotoFactory(owner=collector)

    collector_client.delete(f"/photos/{photo.id}")

    assert not Photo.objects.exists()
    assert list(media_directory.rglob("*.jpg")) == []


@pytest.mark.django_db(transaction=True)
def test_rolled_back_deletion_keeps_files(media_directory):
    photo = PhotoFactory()

    with transaction.atomic():
        delete_unreferenced_photos([photo.id])
        transaction.set_rollback(True)

    assert (media_directory / photo.image.name).is_file()


def test_another_users_photo_cannot_be_deleted(collector_client):
    assert collector_client.delete(f"/photos/{PhotoFactory().id}").status_code == 404


@pytest.mark.django_db
@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_abandoned_upload_is_deleted_after_a_day(age_hours, expected_count):
    PhotoFactory(created_at=timezone.now() - timedelta(hours=age_hours))

    call_command("delete_abandoned_photos")

    assert Photo.objects.count() == expected_count
