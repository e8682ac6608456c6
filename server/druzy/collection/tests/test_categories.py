from functools import partial
from uuid import uuid4

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.collection.tests.factories import CategoryFactory, CollectionItemFactory
from druzy.core.tests.concurrency import run_concurrently


def test_categories_are_listed_by_name(collector, collector_client):
    CategoryFactory(user=collector, name="Quartz")
    CategoryFactory(user=collector, name="altar")

    categories = collector_client.get("/categories").json()

    assert [category["name"] for category in categories] == ["altar", "Quartz"]


@pytest.mark.parametrize(
    ("name", "expected_status"), [(" ", 400), ("x" * 30, 201), ("x" * 31, 400)]
)
def test_name_has_1_to_30_characters(collector_client, name, expected_status):
    assert collector_client.post("/categories", {"name": name}).status_code == expected_status


def test_name_is_unique_whatever_its_case(collector, collector_client):
    CategoryFactory(user=collector, name="Quartz")

    response = collector_client.post("/categories", {"name": " quartz "})

    assert response.json()["fields"] == {"name": ["You already have a category with this name."]}


def test_two_users_can_use_one_name(collector_client):
    CategoryFactory(name="Quartz")

    assert collector_client.post("/categories", {"name": "Quartz"}).status_code == 201


def test_rename_can_change_only_the_case(collector, collector_client):
    category = CategoryFactory(user=collector, name="quartz")

    response = collector_client.patch(f"/categories/{category.id}", {"name": "Quartz"})

    assert response.json()["name"] == "Quartz"


def test_repeated_create_returns_the_same_category(collector_client):
    fields = {"id": uuid4(), "name": "Quartz"}
    expected_category = collector_client.post("/categories", fields).json()

    assert collector_client.post("/categories", fields).json() == expected_category


def test_deleting_a_category_leaves_its_items_uncategorised(collector, collector_client):
    item = CollectionItemFactory(user=collector, category=CategoryFactory(user=collector))

    collector_client.delete(f"/categories/{item.category_id}")

    assert collector_client.get(f"/items/{item.id}").json()["categoryId"] is None


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_of_one_name_yield_one_category(collector):
    fields = {"name": "Quartz"}
    requests = [partial(create_client(collector).post, "/categories", fields) for _ in range(3)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201, 400, 400]
