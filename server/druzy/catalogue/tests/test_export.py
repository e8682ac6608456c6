import codecs
import csv
import io
from datetime import date
from decimal import Decimal
from itertools import cycle

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import SubscriberFactory
from druzy.catalogue.tests.transfers import download_archive, download_csv, import_csv
from druzy.collection.models import CollectionItem
from druzy.collection.tests.factories import (
    CategoryFactory,
    CollectionItemFactory,
    ItemPhotoFactory,
)
from druzy.guide.tests.factories import CrystalFactory
from druzy.photos.tests.storage import interrupt_storage

# Every other field is compared, so a new one fails the round trip until it is exported.
ACCOUNT_SPECIFIC_FIELDS = {"id", "user", "category", "identification", "updated_at"}


def read_records(client):
    return list(csv.DictReader(io.StringIO(download_csv(client).decode("utf-8-sig"))))


def list_portable_values(user):
    names = {field.name for field in CollectionItem._meta.fields} - ACCOUNT_SPECIFIC_FIELDS
    return list(user.items.order_by("catalogue_number").values(*names, "category__name"))


def create_varied_items(user, item_count):
    crystal = CrystalFactory(name="Amethyst")
    field_sets = [
        {},
        {"crystal": crystal, "category": CategoryFactory(user=user, name="=Best; ever")},
        {"crystal": crystal, "custom_crystal_name": "Vera Cruz", "currency": "XAU"},
        {"custom_crystal_name": "Amethyst", "custom_name": "Amethyst", "price": Decimal(0)},
        {"custom_name": "=1+1", "notes": '- one\n"two", three\r\nfour', "intention": "+calm"},
        {"custom_name": "'Tis", "source": "@shop", "storage_location": "'=A1", "notes": "n/a"},
        {"locality": "Příbram 瑶岗仙 💎", "acquired_on": date(2024, 2, 1), "source": "-"},
        {"price": Decimal("1234.50"), "currency": "EUR", "weight_grams": Decimal("1.234")},
        {"custom_name": "Total", "weight_grams": Decimal(1000)},
    ]
    CollectionItem.objects.bulk_create(
        CollectionItem(user=user, catalogue_number=3 * index + 2, **fields)
        for index, fields in zip(range(item_count), cycle(field_sets))
    )


def test_2000_items_round_trip_into_new_paid_account(collector, collector_client):
    create_varied_items(collector, 2000)
    subscriber = SubscriberFactory()

    response = import_csv(create_client(subscriber), download_csv(collector_client))

    assert response.json()["newCount"] == 2000
    assert list_portable_values(subscriber) == list_portable_values(collector)


def test_response_is_an_asynchronous_stream(collector_client):
    assert collector_client.get("/items/export").is_async


def test_csv_starts_with_byte_order_mark(collector_client):
    assert download_csv(collector_client).startswith(codecs.BOM_UTF8 + b"Catalogue number,")


@pytest.mark.parametrize("name", ["=SUM(A1)", "+1", "-1", "@shop"])
def test_formula_is_exported_as_text(collector, collector_client, name):
    CollectionItemFactory(user=collector, custom_name=name)

    assert read_records(collector_client)[0]["Name"] == f"'{name}"


def test_photo_is_stored_at_path_that_csv_gives(collector, collector_client):
    photo = ItemPhotoFactory(item__user=collector).photo

    path = read_records(collector_client)[0]["Photos"]

    with photo.image.open() as file:
        assert download_archive(collector_client).read(path) == file.read()


def test_photo_path_holds_only_safe_characters(collector, collector_client):
    ItemPhotoFactory(item__user=collector, item__catalogue_number=7, item__custom_name="../Géode?")

    assert download_archive(collector_client).namelist()[1] == "photos/0007-geode-1.jpg"


def test_missing_photo_file_is_skipped(collector, collector_client):
    ItemPhotoFactory(item__user=collector).photo.image.delete(save=False)

    assert download_archive(collector_client).namelist() == ["collection.csv"]


def test_other_users_items_are_left_out(collector_client):
    CollectionItemFactory()

    assert read_records(collector_client) == []


def test_export_during_storage_outage_answers_service_unavailable(
    collector, collector_client, media_directory
):
    ItemPhotoFactory(item__user=collector)

    with interrupt_storage(media_directory):
        response = collector_client.get("/items/export")

    assert response.status_code == 503
