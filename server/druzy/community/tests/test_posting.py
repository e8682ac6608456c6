from uuid import uuid4

import pytest
from rest_framework.throttling import ScopedRateThrottle

from druzy.accounts.tests.clients import create_client
from druzy.community.tests.factories import AuthorFactory
from druzy.community.tests.requests import list_ids
from druzy.guide.tests.factories import CrystalFactory
from druzy.photos.tests.factories import PhotoFactory


@pytest.fixture
def photo(author):
    return PhotoFactory(owner=author)


@pytest.fixture
def _limit_writes_to_one_per_hour(monkeypatch):
    monkeypatch.setitem(ScopedRateThrottle.THROTTLE_RATES, "community_write", "1/hour")


def send_post(client, photo, **fields):
    return client.post("/posts", {"photoId": photo.id, **fields})


def test_new_post_appears_in_feed(api_client, author_client, photo):
    response = send_post(author_client, photo, caption="Blue flash", crystalId=CrystalFactory().id)

    assert api_client.get("/posts").json()["results"] == [response.json()]


def test_caption_is_trimmed(author_client, photo):
    assert send_post(author_client, photo, caption=" Blue \n").json()["caption"] == "Blue"


@pytest.mark.parametrize(("length", "expected_status"), [(0, 201), (500, 201), (501, 400)])
def test_caption_has_at_most_500_characters(author_client, photo, length, expected_status):
    assert send_post(author_client, photo, caption="a" * length).status_code == expected_status


def test_post_needs_photo(author_client):
    assert "photoId" in author_client.post("/posts", {"caption": "Blue"}).json()["fields"]


def test_other_users_photo_is_answered_like_missing_one(author_client):
    expected_error = author_client.post("/posts", {"photoId": uuid4()}).json()

    assert send_post(author_client, PhotoFactory()).json() == expected_error


def test_repeated_create_yields_one_post(author_client, photo):
    post_id = uuid4()
    send_post(author_client, photo, id=post_id)

    send_post(author_client, photo, id=post_id)

    assert list_ids(author_client) == [post_id]


def test_repeated_create_does_not_recreate_deleted_post(author_client, post, photo):
    author_client.delete(f"/posts/{post.id}")

    send_post(author_client, photo, id=post.id)

    assert list_ids(author_client) == []


@pytest.mark.django_db
@pytest.mark.parametrize("fields", [{"has_accepted_guidelines": False}, {"is_suspended": True}])
def test_user_who_may_not_post_is_refused(fields):
    user = AuthorFactory(**fields)

    response = send_post(create_client(user), PhotoFactory(owner=user))

    assert response.json()["code"] == "permission_denied"


def test_accepting_guidelines_allows_first_post(collector, collector_client):
    collector_client.patch("/account", {"hasAcceptedGuidelines": True})

    assert send_post(collector_client, PhotoFactory(owner=collector)).status_code == 201


def test_hidden_posts_photo_cannot_be_posted_again(author_client, hidden_post):
    assert send_post(author_client, hidden_post.photo).json()["code"] == "validation_error"


@pytest.mark.usefixtures("_limit_writes_to_one_per_hour")
def test_posting_is_throttled(author_client, photo):
    send_post(author_client, photo)

    assert send_post(author_client, photo).json()["code"] == "throttled"


@pytest.mark.usefixtures("_limit_writes_to_one_per_hour")
def test_like_does_not_count_against_posting_rate(author_client, post, photo):
    author_client.post(f"/posts/{post.id}/like")

    assert send_post(author_client, photo).status_code == 201
