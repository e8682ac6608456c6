from functools import partial

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import UserFactory
from druzy.collection.services import admit_items
from druzy.core.tests.concurrency import run_concurrently


def post_item(client):
    return client.post("/items", {"customName": "Beach find"}).json()


def test_each_user_starts_at_one(collector_client):
    post_item(create_client(UserFactory()))

    assert post_item(collector_client)["catalogueNumber"] == 1


def test_number_of_a_deleted_item_is_not_reused(collector_client):
    collector_client.delete(f"/items/{post_item(collector_client)['id']}")

    assert post_item(collector_client)["catalogueNumber"] == 2


def test_number_is_not_writable(collector_client):
    item = post_item(collector_client)

    response = collector_client.patch(f"/items/{item['id']}", {"catalogueNumber": 99})

    assert response.json()["catalogueNumber"] == 1


def test_batch_continues_the_sequence(collector):
    admit_items(collector.id, new_item_count=2)

    assert list(admit_items(collector.id, new_item_count=3)) == [3, 4, 5]


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_get_distinct_numbers(collector):
    items = run_concurrently([partial(post_item, create_client(collector)) for _ in range(4)])

    assert sorted(item["catalogueNumber"] for item in items) == [1, 2, 3, 4]
