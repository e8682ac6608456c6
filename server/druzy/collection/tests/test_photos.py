import pytest

from druzy.collection.tests.factories import CollectionItemFactory, ItemPhotoFactory
from druzy.identification.tests.factories import IdentificationFactory
from druzy.photos.models import Photo
from druzy.photos.tests.factories import PhotoFactory


@pytest.fixture
def item(collector):
    return CollectionItemFactory(user=collector)


@pytest.fixture
def cover(item):
    return ItemPhotoFactory(item=item).photo


@pytest.mark.parametrize(("photo_count", "expected_status"), [(5, 201), (6, 400)])
def test_item_holds_up_to_five_photos(collector, collector_client, photo_count, expected_status):
    photo_ids = [photo.id for photo in PhotoFactory.create_batch(photo_count, owner=collector)]

    assert collector_client.post("/items", {"photoIds": photo_ids}).status_code == expected_status


def test_repeated_photo_is_refused(collector_client, cover):
    response = collector_client.post("/items", {"photoIds": [cover.id, cover.id]})

    assert response.json()["fields"] == {"photoIds": ["Add each photo only once."]}


def test_photo_order_chooses_the_cover(collector, collector_client, item, cover):
    expected_ids = [str(PhotoFactory(owner=collector).id), str(cover.id)]

    response = collector_client.patch(f"/items/{item.id}", {"photoIds": expected_ids})

    assert [photo["id"] for photo in response.json()["photos"]] == expected_ids


def test_update_without_photo_ids_keeps_the_photos(collector_client, item, cover):
    response = collector_client.patch(f"/items/{item.id}", {"notes": "Chipped."})

    assert response.json()["photoIds"] == [str(cover.id)]


def test_thumbnail_url_needs_no_token(api_client, collector_client, item, cover):
    (photo,) = collector_client.get(f"/items/{item.id}").json()["photos"]

    assert api_client.get(photo["thumbnailUrl"]).status_code == 200


def test_removed_photo_is_deleted(collector_client, item, cover):
    collector_client.patch(f"/items/{item.id}", {"photoIds": []})

    assert not Photo.objects.filter(id=cover.id).exists()


def test_photo_of_an_item_cannot_be_deleted(collector_client, cover):
    assert collector_client.delete(f"/photos/{cover.id}").json()["code"] == "photo_in_use"


def test_deleting_an_item_deletes_its_photo_files(
    collector_client, item, cover, media_directory, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        collector_client.delete(f"/items/{item.id}")

    assert list(media_directory.rglob("*.jpg")) == []


def test_identification_does_not_keep_the_photo_of_a_deleted_item(
    collector, collector_client, item, cover
):
    IdentificationFactory(user=collector, photo=cover)

    collector_client.delete(f"/items/{item.id}")

    assert not Photo.objects.filter(id=cover.id).exists()


def test_deleting_an_item_keeps_a_photo_that_another_item_uses(
    collector, collector_client, item, cover
):
    ItemPhotoFactory(item__user=collector, photo=cover)

    collector_client.delete(f"/items/{item.id}")

    assert Photo.objects.filter(id=cover.id).exists()
