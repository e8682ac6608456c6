from functools import partial

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.collection.tests.factories import ItemPhotoFactory
from druzy.community.tests.factories import LikeFactory, ReportFactory
from druzy.community.tests.requests import list_ids
from druzy.core.tests.concurrency import run_concurrently
from druzy.photos.models import Photo


@pytest.fixture
def shared_item(post):
    """The author's item whose photo `post` shows."""
    return ItemPhotoFactory(item__user=post.user, photo=post.photo).item


@pytest.mark.parametrize("client_fixture", ["api_client", "author_client", "editor_client"])
def test_deleted_post_is_not_found(request, author_client, post, client_fixture):
    author_client.delete(f"/posts/{post.id}")

    assert request.getfixturevalue(client_fixture).get(f"/posts/{post.id}").status_code == 404


def test_deleting_post_erases_caption(author_client, post):
    author_client.delete(f"/posts/{post.id}")

    post.refresh_from_db()
    assert post.caption == ""


def test_deleting_post_deletes_photo_that_nothing_else_uses(author_client, post):
    author_client.delete(f"/posts/{post.id}")

    assert not Photo.objects.exists()


def test_deleting_post_keeps_photo_that_item_uses(author_client, post, shared_item):
    author_client.delete(f"/posts/{post.id}")

    assert author_client.get(f"/photos/{post.photo_id}").status_code == 200


def test_items_photo_is_private_again_after_deletion(api_client, author_client, post, shared_item):
    author_client.delete(f"/posts/{post.id}")

    assert api_client.get(f"/photos/{post.photo_id}").status_code == 404


def test_deleting_item_keeps_photo_that_post_uses(api_client, author_client, post, shared_item):
    author_client.delete(f"/items/{shared_item.id}")

    assert api_client.get(f"/photos/{post.photo_id}").status_code == 200


@pytest.mark.django_db(transaction=True)
def test_deleting_item_and_post_concurrently_deletes_photo(author, post, shared_item):
    run_concurrently(
        [
            partial(create_client(author).delete, f"/items/{shared_item.id}"),
            partial(create_client(author).delete, f"/posts/{post.id}"),
        ]
    )

    assert not Photo.objects.exists()


def test_photo_that_post_uses_cannot_be_deleted(author_client, post):
    assert author_client.delete(f"/photos/{post.photo_id}").json()["code"] == "photo_in_use"


def test_deleting_account_removes_posts_from_feed(api_client, author_client, post):
    LikeFactory(post=post)
    ReportFactory(post=post)

    author_client.delete("/account")

    assert list_ids(api_client) == []


def test_deleting_account_deletes_shared_photo(author_client, shared_item):
    author_client.delete("/account")

    assert not Photo.objects.exists()


def test_collector_cannot_delete_another_users_post(collector_client, post):
    assert collector_client.delete(f"/posts/{post.id}").json()["code"] == "permission_denied"
