import pytest

from druzy.collection.models import CollectionItem, ItemPhoto
from druzy.collection.tests.factories import CategoryFactory, CollectionItemFactory
from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.tests.factories import IdentificationFactory
from druzy.photos.tests.factories import PhotoFactory

# The token with its user, and the items with their photos.
PAGE_QUERY_COUNT = 2


def create_items_with_relations(user, item_count):
    items = CollectionItemFactory.build_batch(
        item_count,
        user=user,
        crystal=CrystalFactory(),
        category=CategoryFactory(user=user),
        identification=IdentificationFactory(user=user),
    )
    CollectionItem.objects.bulk_create(items)
    photo = PhotoFactory(owner=user)
    ItemPhoto.objects.bulk_create(ItemPhoto(item=item, photo=photo, position=0) for item in items)


def get_item_ids(page):
    return [item["id"] for item in page["results"]]


def test_newest_item_comes_first(collector, collector_client):
    older_item, newer_item = CollectionItemFactory.create_batch(2, user=collector)

    page = collector_client.get("/items").json()

    assert get_item_ids(page) == [str(newer_item.id), str(older_item.id)]


def test_item_added_between_pages_repeats_nothing(collector, collector_client):
    oldest_item, *_ = CollectionItemFactory.create_batch(3, user=collector)
    cursor = collector_client.get("/items", {"pageSize": 2}).json()["next"]
    CollectionItemFactory(user=collector)

    page = collector_client.get("/items", {"pageSize": 2, "cursor": cursor}).json()

    assert get_item_ids(page) == [str(oldest_item.id)]


@pytest.mark.parametrize(("item_count", "expected_page_size"), [(2, 2), (2000, 200)])
def test_query_count_is_constant(
    collector, collector_client, django_assert_num_queries, item_count, expected_page_size
):
    create_items_with_relations(collector, item_count)

    with django_assert_num_queries(PAGE_QUERY_COUNT):
        page = collector_client.get("/items", {"pageSize": 200}).json()

    assert len(page["results"]) == expected_page_size
