import pytest

from druzy.community.services import hide_post
from druzy.community.tests.requests import get_post, list_ids, send_report


@pytest.mark.parametrize(
    ("client_fixture", "expected_status"),
    [
        ("api_client", 404),
        ("collector_client", 404),
        ("author_client", 200),
        ("editor_client", 200),
    ],
)
def test_only_author_and_editors_reach_hidden_post(
    request, hidden_post, client_fixture, expected_status
):
    client = request.getfixturevalue(client_fixture)

    assert client.get(f"/posts/{hidden_post.id}").status_code == expected_status


@pytest.mark.parametrize("client_fixture", ["api_client", "author_client", "editor_client"])
def test_hidden_post_is_in_no_feed(request, hidden_post, client_fixture):
    assert list_ids(request.getfixturevalue(client_fixture)) == []


def test_hidden_post_stays_among_own_posts(author_client, hidden_post):
    assert list_ids(author_client, mine=True) == [hidden_post.id]


def test_hidden_post_cannot_be_liked(collector_client, hidden_post):
    assert collector_client.post(f"/posts/{hidden_post.id}/like").status_code == 404


def test_hidden_post_cannot_be_reported(collector_client, hidden_post):
    assert send_report(collector_client, hidden_post).status_code == 404


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_guest_fetches_visible_posts_photo(api_client, post, url_field):
    url = get_post(api_client, post)["photo"][url_field]

    assert api_client.get(url).status_code == 200


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_guest_cannot_fetch_photo_once_post_is_hidden(api_client, post, url_field):
    url = get_post(api_client, post)["photo"][url_field]

    hide_post(post.id)

    assert api_client.get(url).status_code == 404


@pytest.mark.parametrize("client_fixture", ["author_client", "editor_client"])
def test_author_and_editors_get_signed_photo_url(request, api_client, hidden_post, client_fixture):
    url = get_post(request.getfixturevalue(client_fixture), hidden_post)["photo"]["url"]

    assert api_client.get(url).status_code == 200
