from uuid import uuid4

import pytest

from druzy.collection.models import CatalogueCounter, Category, CollectionItem
from druzy.collection.services import create_item
from druzy.collection.tests.factories import (
    CategoryFactory,
    CollectionItemFactory,
    ItemPhotoFactory,
)
from druzy.identification.tests.factories import IdentificationFactory
from druzy.photos.models import Photo
from druzy.photos.tests.factories import PhotoFactory

for_each_resource = pytest.mark.parametrize(
    ("path", "create_row"), [("/items", CollectionItemFactory), ("/categories", CategoryFactory)]
)


@pytest.mark.parametrize("path", ["/items", "/categories"])
def test_guest_must_sign_in(api_client, path):
    assert api_client.get(path).status_code == 401


@for_each_resource
@pytest.mark.parametrize("method", ["get", "patch", "put", "delete"])
def test_row_of_another_user_is_not_found(collector_client, path, create_row, method):
    response = getattr(collector_client, method)(f"{path}/{create_row().id}")

    assert response.status_code == 404


@for_each_resource
def test_create_cannot_reuse_an_id_of_another_user(collector_client, path, create_row):
    fields = {"id": create_row().id, "name": "Mine", "customName": "Mine"}

    assert list(collector_client.post(path, fields).json()["fields"]) == ["id"]


def test_item_list_omits_other_users(collector_client):
    CollectionItemFactory()

    assert collector_client.get("/items").json()["results"] == []


def test_category_list_omits_other_users(collector_client):
    CategoryFactory()

    assert collector_client.get("/categories").json() == []


@pytest.mark.parametrize(
    ("field_name", "create_row"),
    [("categoryId", CategoryFactory), ("identificationId", IdentificationFactory)],
)
def test_related_id_of_another_user_is_answered_like_a_missing_one(
    collector_client, field_name, create_row
):
    expected_error = collector_client.post("/items", {"customName": "Mine", field_name: uuid4()})

    response = collector_client.post("/items", {"customName": "Mine", field_name: create_row().id})

    assert (response.status_code, response.json()) == (400, expected_error.json())


def test_photo_of_another_user_is_answered_like_a_missing_one(collector_client):
    expected_error = collector_client.post("/items", {"photoIds": [uuid4()]})

    response = collector_client.post("/items", {"photoIds": [PhotoFactory().id]})

    assert (response.status_code, response.json()) == (400, expected_error.json())


def test_item_photo_is_private(collector_client):
    assert collector_client.get(f"/photos/{ItemPhotoFactory().photo_id}").status_code == 404


@pytest.mark.parametrize("model", [CollectionItem, Category, CatalogueCounter, Photo])
def test_account_deletion_removes_the_collection(collector, collector_client, model):
    create_item(
        collector, category=CategoryFactory(user=collector), photos=[PhotoFactory(owner=collector)]
    )

    collector_client.delete("/account")

    assert not model.objects.exists()
