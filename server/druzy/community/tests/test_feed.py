import pytest
from django.utils import timezone

from druzy.collection.tests.factories import CollectionItemFactory, ItemPhotoFactory
from druzy.community.services import delete_post
from druzy.community.tests.factories import PostFactory
from druzy.community.tests.requests import get_post, list_ids
from druzy.guide.tests.factories import CrystalFactory


def get_next_cursor(client, page_size):
    return client.get("/posts", {"pageSize": page_size}).json()["next"]


def test_guest_reads_newest_post_first(api_client):
    older_post, newer_post = PostFactory.create_batch(2)

    assert list_ids(api_client) == [newer_post.id, older_post.id]


def test_post_names_its_author(api_client, post):
    assert get_post(api_client, post)["authorName"] == post.user.display_name


def test_feed_does_not_expose_email(api_client, post):
    assert post.user.email not in api_client.get("/posts").text


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("notes", "Insured separately"),
        ("intention", "Letting go"),
        ("storage_location", "Under the bed"),
        ("price", "1234.56"),
    ],
)
def test_feed_does_not_expose_private_field_of_shared_item(api_client, post, field_name, value):
    item = CollectionItemFactory(user=post.user, **{field_name: value})
    ItemPhotoFactory(item=item, photo=post.photo)

    assert value not in api_client.get("/posts").text


def test_new_post_does_not_repeat_one_on_next_page(api_client):
    oldest_post, *_ = PostFactory.create_batch(3)
    cursor = get_next_cursor(api_client, page_size=2)

    PostFactory()

    assert list_ids(api_client, cursor=cursor) == [oldest_post.id]


def test_deleted_post_does_not_skip_one_on_next_page(api_client):
    oldest_post, middle_post, _ = PostFactory.create_batch(3)
    cursor = get_next_cursor(api_client, page_size=2)

    delete_post(middle_post.id)

    assert list_ids(api_client, cursor=cursor) == [oldest_post.id]


def test_posts_with_equal_timestamps_appear_once(api_client):
    posts = PostFactory.create_batch(3, created_at=timezone.now())

    first_ids = list_ids(api_client, pageSize=2)
    second_ids = list_ids(api_client, cursor=get_next_cursor(api_client, page_size=2))

    assert sorted(first_ids + second_ids) == sorted(post.id for post in posts)


def test_feed_filters_by_crystal(api_client, post):
    tagged_post = PostFactory(crystal=CrystalFactory())

    assert list_ids(api_client, crystalId=tagged_post.crystal_id) == [tagged_post.id]


def test_malformed_crystal_filter_is_refused(api_client):
    assert "crystalId" in api_client.get("/posts", {"crystalId": "amethyst"}).json()["fields"]


def test_own_posts_exclude_other_authors(author_client, post):
    PostFactory()

    assert list_ids(author_client, mine=True) == [post.id]


def test_own_posts_need_sign_in(api_client):
    assert api_client.get("/posts", {"mine": True}).json()["code"] == "not_authenticated"


def test_deleting_crystal_leaves_post_untagged(editor_client):
    post = PostFactory(crystal=CrystalFactory())

    editor_client.delete(f"/crystals/{post.crystal_id}")

    assert get_post(editor_client, post)["crystalId"] is None
