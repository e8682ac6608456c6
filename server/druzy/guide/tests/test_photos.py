from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from druzy.guide.tests.editing import patch_crystal
from druzy.guide.tests.factories import CrystalFactory, CrystalPhotoFactory
from druzy.photos.models import Photo
from druzy.photos.tests.factories import PhotoFactory


def set_photos(client, crystal, photos):
    credits = [{"id": photo.id, "author": "Edie", "licence": "CC0"} for photo in photos]
    return patch_crystal(client, crystal, photos=credits)


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_guest_url_does_not_expire(api_client, time_machine, url_field):
    CrystalPhotoFactory()
    [entry] = api_client.get("/crystals").json()
    time_machine.move_to(timezone.now() + timedelta(days=365))

    assert api_client.get(entry["photos"][0][url_field]).status_code == 200


def test_photos_keep_submitted_order(editor, editor_client):
    older_photo, newer_photo = PhotoFactory.create_batch(2, owner=editor)

    entry = set_photos(editor_client, CrystalFactory(), [newer_photo, older_photo]).json()

    assert [photo["id"] for photo in entry["photos"]] == [str(newer_photo.id), str(older_photo.id)]


def test_editor_changes_credit_of_imported_photo(editor_client):
    crystal_photo = CrystalPhotoFactory()

    entry = set_photos(editor_client, crystal_photo.crystal, [crystal_photo.photo]).json()

    assert entry["photos"][0]["author"] == "Edie"


def test_collectors_photo_cannot_be_attached(editor_client):
    response = set_photos(editor_client, CrystalFactory(), [PhotoFactory()])

    assert list(response.json()["fields"]) == ["photos"]


def test_photo_requires_credit(editor, editor_client):
    photo = PhotoFactory(owner=editor)

    response = patch_crystal(editor_client, CrystalFactory(), photos=[{"id": photo.id}])

    assert list(response.json()["fields"]) == ["photos"]


def test_photo_cannot_be_attached_twice(editor, editor_client):
    response = set_photos(editor_client, CrystalFactory(), [PhotoFactory(owner=editor)] * 2)

    assert list(response.json()["fields"]) == ["photos"]


def test_entry_holds_at_most_ten_photos(editor, editor_client):
    photos = PhotoFactory.create_batch(11, owner=editor)

    assert list(set_photos(editor_client, CrystalFactory(), photos).json()["fields"]) == ["photos"]


def test_detached_photo_is_deleted(editor_client):
    set_photos(editor_client, CrystalPhotoFactory().crystal, [])

    assert not Photo.objects.exists()


def test_deleting_entry_deletes_its_photos(editor_client):
    editor_client.delete(f"/crystals/{CrystalPhotoFactory().crystal_id}")

    assert not Photo.objects.exists()


def test_deleting_attached_photo_answers_photo_in_use(editor, editor_client):
    crystal_photo = CrystalPhotoFactory(photo__owner=editor)

    response = editor_client.delete(f"/photos/{crystal_photo.photo_id}")

    assert (response.status_code, response.json()["code"]) == (409, "photo_in_use")


def test_photo_survives_uploaders_account_deletion(api_client, editor, editor_client):
    crystal_photo = CrystalPhotoFactory(photo__owner=editor)

    editor_client.delete("/account")

    assert api_client.get(f"/photos/{crystal_photo.photo_id}").status_code == 200


@pytest.mark.django_db
def test_attached_photo_is_not_deleted_as_abandoned():
    CrystalPhotoFactory(photo__created_at=timezone.now() - timedelta(days=2))

    call_command("delete_abandoned_photos")

    assert Photo.objects.exists()
