from uuid import uuid4

import pytest
import time_machine
from django.utils import timezone

from druzy.collection.models import CollectionItem
from druzy.collection.tests.factories import (
    CategoryFactory,
    CollectionItemFactory,
    ItemPhotoFactory,
)
from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.tests.factories import IdentificationFactory
from druzy.photos.tests.factories import PhotoFactory


def test_created_item_keeps_every_field(collector, collector_client):
    fields = {
        "crystalId": str(CrystalFactory().id),
        "customCrystalName": "",
        "customName": "Gran's geode",
        "categoryId": str(CategoryFactory(user=collector).id),
        "identificationId": str(IdentificationFactory(user=collector).id),
        "photoIds": [str(PhotoFactory(owner=collector).id)],
        "notes": "From her windowsill.\nChipped at the base.",
        "intention": "calm",
        "storageLocation": "bedroom shelf",
        "acquiredOn": "2026-03-01",
        "source": "Gran",
        "locality": "Artigas, Uruguay",
        "price": "12.50",
        "currency": "GBP",
        "weightGrams": "340.250",
    }

    item_id = collector_client.post("/items", fields).json()["id"]

    assert collector_client.get(f"/items/{item_id}").json().items() >= fields.items()


@pytest.mark.parametrize("field_name", ["customName", "customCrystalName"])
def test_free_text_alone_makes_an_item(collector_client, field_name):
    assert collector_client.post("/items", {field_name: "Beach find"}).status_code == 201


def test_crystal_alone_makes_an_item(collector_client):
    assert collector_client.post("/items", {"crystalId": CrystalFactory().id}).status_code == 201


def test_photo_alone_makes_an_item(collector, collector_client):
    photo = PhotoFactory(owner=collector)

    assert collector_client.post("/items", {"photoIds": [photo.id]}).status_code == 201


def test_item_needs_a_photo_a_crystal_or_a_name(collector_client):
    response = collector_client.post("/items", {"customName": "  ", "notes": "Found it."})

    assert response.json()["fields"] == {"customName": ["Add a photo, a crystal or a name."]}


def test_update_cannot_clear_the_only_name(collector, collector_client):
    item = CollectionItemFactory(user=collector)

    assert collector_client.patch(f"/items/{item.id}", {"customName": ""}).status_code == 400


def test_update_keeps_the_fields_that_it_omits(collector, collector_client):
    item = CollectionItemFactory(user=collector, intention="calm")

    response = collector_client.patch(f"/items/{item.id}", {"notes": "Chipped."})

    assert response.json().items() >= {"intention": "calm", "notes": "Chipped."}.items()


@pytest.mark.parametrize("time_zone", ["Pacific/Honolulu", "Pacific/Tongatapu"])
def test_acquired_date_does_not_shift_with_time_zone(collector_client, time_zone):
    with timezone.override(time_zone):
        collector_client.post("/items", {"customName": "Beach find", "acquiredOn": "2026-03-01"})

    assert collector_client.get("/items").json()["results"][0]["acquiredOn"] == "2026-03-01"


def test_length_limit_counts_an_emoji_as_one_character(collector_client):
    response = collector_client.post("/items", {"customName": "Geode", "intention": "💎" * 280})

    assert response.json()["intention"] == "💎" * 280


def test_text_is_trimmed(collector_client):
    response = collector_client.post("/items", {"customName": "  Beach find "})

    assert response.json()["customName"] == "Beach find"


def test_null_source_is_stored_as_blank(collector_client):
    response = collector_client.post("/items", {"customName": "Beach find", "source": None})

    assert response.json()["source"] == ""


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("notes", "x" * 2001),
        ("intention", "x" * 281),
        ("storageLocation", "x" * 101),
        ("acquiredOn", "2026-02-30"),
        ("acquiredOn", "2026-03-01T23:30:00-10:00"),
        ("price", "-1"),
        ("price", "1.005"),
        ("price", "NaN"),
        ("price", "1e400"),
        ("currency", "£"),
        ("weightGrams", "-0.5"),
        ("crystalId", "00000000-0000-4000-8000-000000000000"),
    ],
    ids=lambda value: value[:16],
)
def test_invalid_value_is_reported_at_its_field(collector_client, field_name, value):
    response = collector_client.post("/items", {"customName": "Beach find", field_name: value})

    assert list(response.json()["fields"]) == [field_name]


def test_repeated_create_yields_one_item(collector_client):
    fields = {"id": uuid4(), "customName": "Beach find"}
    collector_client.post("/items", fields)

    response = collector_client.post("/items", fields)

    assert response.status_code == 201
    assert CollectionItem.objects.count() == 1


def test_create_records_the_chosen_crystal(collector, collector_client):
    identification = IdentificationFactory(user=collector)
    crystal = CrystalFactory()

    collector_client.post(
        "/items", {"identificationId": identification.id, "crystalId": crystal.id}
    )

    identification.refresh_from_db()
    assert identification.chosen_crystal == crystal


def test_changing_the_crystal_corrects_the_chosen_crystal(collector, collector_client):
    identification = IdentificationFactory(user=collector, chosen_crystal=CrystalFactory())
    item = CollectionItemFactory(user=collector, identification=identification)
    expected_crystal = CrystalFactory()

    collector_client.patch(f"/items/{item.id}", {"crystalId": expected_crystal.id})

    identification.refresh_from_db()
    assert identification.chosen_crystal == expected_crystal


def test_crystal_in_a_collection_cannot_be_deleted(editor_client):
    item = CollectionItemFactory(crystal=CrystalFactory())

    response = editor_client.delete(f"/crystals/{item.crystal_id}")

    assert (response.status_code, response.json()["code"]) == (409, "crystal_in_use")


def test_listed_item_equals_retrieved_item(collector, collector_client):
    item = CollectionItemFactory(
        user=collector, crystal=CrystalFactory(), acquired_on="2024-05-01", price=12, weight_grams=0
    )
    ItemPhotoFactory(item=item, position=1)
    ItemPhotoFactory(item=item, position=0)

    # Photo signatures hold the time.
    with time_machine.travel(timezone.now(), tick=False):
        listed_items = collector_client.get("/items").json()["results"]
        retrieved_item = collector_client.get(f"/items/{item.id}").json()

    assert listed_items == [retrieved_item]
