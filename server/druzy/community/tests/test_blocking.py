from uuid import uuid4

from druzy.community.tests.factories import BlockFactory
from druzy.community.tests.requests import list_ids


def test_blocked_authors_posts_leave_feed(collector_client, post):
    collector_client.post(f"/authors/{post.user_id}/block")

    assert list_ids(collector_client) == []


def test_blocked_authors_post_is_not_found_by_id(collector, collector_client, post):
    BlockFactory(user=collector, author=post.user)

    assert collector_client.get(f"/posts/{post.id}").status_code == 404


def test_block_does_not_affect_other_users(collector_client, post):
    BlockFactory(author=post.user)

    assert list_ids(collector_client) == [post.id]


def test_repeated_block_succeeds(author, collector, collector_client):
    BlockFactory(user=collector, author=author)

    assert collector_client.post(f"/authors/{author.id}/block").status_code == 204


def test_unblocking_returns_posts_to_feed(collector, collector_client, post):
    BlockFactory(user=collector, author=post.user)

    collector_client.delete(f"/authors/{post.user_id}/block")

    assert list_ids(collector_client) == [post.id]


def test_list_names_only_authors_that_user_blocked(author, collector, collector_client):
    BlockFactory(user=collector, author=author)
    BlockFactory()

    assert collector_client.get("/authors/blocked").json()["results"] == [
        {"id": str(author.id), "displayName": author.display_name}
    ]


def test_user_cannot_block_themselves(collector, collector_client):
    assert collector_client.post(f"/authors/{collector.id}/block").status_code == 400


def test_unknown_author_is_not_found(collector_client):
    assert collector_client.post(f"/authors/{uuid4()}/block").status_code == 404
