from functools import partial
from uuid import uuid4

import pytest

from druzy.accounts.models import FREE_ITEM_LIMIT, PlanStatus
from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import SubscriberFactory
from druzy.collection.exceptions import CollectionLimitExceededError
from druzy.collection.services import admit_items
from druzy.collection.tests.factories import CollectionItemFactory
from druzy.core.tests.concurrency import run_concurrently

NEW_ITEM = {"customName": "Beach find"}


@pytest.mark.parametrize(("item_count", "expected_status"), [(24, 201), (25, 402), (30, 402)])
def test_free_user_adds_only_below_the_limit(
    collector, collector_client, item_count, expected_status
):
    CollectionItemFactory.create_batch(item_count, user=collector)

    assert collector_client.post("/items", NEW_ITEM).status_code == expected_status


def test_refusal_creates_no_item(collector, collector_client):
    CollectionItemFactory.create_batch(FREE_ITEM_LIMIT, user=collector)

    response = collector_client.post("/items", NEW_ITEM)

    assert response.json()["code"] == "collection_limit_exceeded"
    assert collector.items.count() == FREE_ITEM_LIMIT


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("plan_status", "expected_status"),
    [(PlanStatus.ACTIVE, 201), (PlanStatus.PAST_DUE, 201), (PlanStatus.CANCELED, 402)],
)
def test_plan_status_decides_whether_the_limit_applies(plan_status, expected_status):
    subscriber = SubscriberFactory(plan_status=plan_status)
    CollectionItemFactory.create_batch(FREE_ITEM_LIMIT, user=subscriber)

    assert create_client(subscriber).post("/items", NEW_ITEM).status_code == expected_status


def test_items_over_the_limit_stay_readable(collector, collector_client):
    CollectionItemFactory.create_batch(28, user=collector)

    assert len(collector_client.get("/items").json()["results"]) == 28


def test_items_over_the_limit_stay_editable(collector, collector_client):
    *_, last_item = CollectionItemFactory.create_batch(28, user=collector)

    response = collector_client.patch(f"/items/{last_item.id}", {"notes": "Chipped."})

    assert response.json()["notes"] == "Chipped."


def test_deleting_an_item_at_the_limit_allows_a_new_one(collector, collector_client):
    first_item, *_ = CollectionItemFactory.create_batch(FREE_ITEM_LIMIT, user=collector)

    collector_client.delete(f"/items/{first_item.id}")

    assert collector_client.post("/items", NEW_ITEM).status_code == 201


def test_repeat_of_the_last_allowed_create_succeeds(collector, collector_client):
    CollectionItemFactory.create_batch(FREE_ITEM_LIMIT - 1, user=collector)
    fields = {"id": uuid4(), **NEW_ITEM}
    collector_client.post("/items", fields)

    assert collector_client.post("/items", fields).status_code == 201


def test_batch_is_refused_unless_all_of_it_fits(collector):
    CollectionItemFactory.create_batch(FREE_ITEM_LIMIT - 2, user=collector)

    with pytest.raises(CollectionLimitExceededError):
        admit_items(collector.id, new_item_count=3)


@pytest.mark.django_db(transaction=True)
def test_concurrent_creates_cannot_exceed_the_limit(collector):
    CollectionItemFactory.create_batch(FREE_ITEM_LIMIT - 1, user=collector)
    requests = [partial(create_client(collector).post, "/items", NEW_ITEM) for _ in range(4)]

    responses = run_concurrently(requests)

    assert sorted(response.status_code for response in responses) == [201, 402, 402, 402]
