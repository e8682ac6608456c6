from functools import partial

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.community.tests.factories import LikeFactory
from druzy.community.tests.requests import create_clients, get_post
from druzy.core.tests.concurrency import run_concurrently


def like_concurrently(clients, post):
    return run_concurrently([partial(client.post, f"/posts/{post.id}/like") for client in clients])


def test_like_returns_updated_post(collector_client, post):
    body = collector_client.post(f"/posts/{post.id}/like").json()

    assert (body["isLiked"], body["likeCount"]) == (True, 1)


def test_author_cannot_like_own_post_twice(author, author_client, post):
    LikeFactory(post=post, user=author)

    assert author_client.post(f"/posts/{post.id}/like").json()["likeCount"] == 1


def test_unlike_returns_updated_post(collector, collector_client, post):
    LikeFactory(post=post, user=collector)

    body = collector_client.delete(f"/posts/{post.id}/like").json()

    assert (body["isLiked"], body["likeCount"]) == (False, 0)


def test_unlike_without_like_changes_nothing(collector_client, post):
    LikeFactory(post=post)

    assert collector_client.delete(f"/posts/{post.id}/like").json()["likeCount"] == 1


@pytest.mark.parametrize("client_fixture", ["api_client", "collector_client"])
def test_other_users_like_is_not_viewers(request, post, client_fixture):
    LikeFactory(post=post)

    assert get_post(request.getfixturevalue(client_fixture), post)["isLiked"] is False


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_likes_count_exactly_20(api_client, post):
    like_concurrently(create_clients(20), post)

    assert get_post(api_client, post)["likeCount"] == 20


@pytest.mark.django_db(transaction=True)
def test_one_users_concurrent_likes_count_once(collector, post):
    responses = like_concurrently([create_client(collector), create_client(collector)], post)

    assert [response.json()["likeCount"] for response in responses] == [1, 1]


def test_deleted_accounts_like_is_not_counted(api_client, collector, collector_client, post):
    LikeFactory(post=post)
    LikeFactory(post=post, user=collector)

    collector_client.delete("/account")

    assert get_post(api_client, post)["likeCount"] == 1
