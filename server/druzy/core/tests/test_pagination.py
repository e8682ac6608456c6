from base64 import b64encode

import pytest
from rest_framework.request import Request

from druzy.accounts.models import User
from druzy.accounts.tests.factories import UserFactory
from druzy.core.pagination import CursorPagination


@pytest.fixture
def get_page(db, rf):
    def paginate_users(**parameters):
        paginator = CursorPagination()
        request = Request(rf.get("/", {"page_size": 2, **parameters}))
        users = paginator.paginate_queryset(User.objects.all(), request)
        return paginator.get_paginated_response(users).data

    return paginate_users


def test_last_page_lists_newest_first_without_cursor(get_page):
    older_user, newer_user = UserFactory.create_batch(2)

    assert get_page() == {"next": None, "results": [newer_user, older_user]}


def test_cursor_continues_after_page_despite_new_rows(get_page):
    oldest_user, *_ = UserFactory.create_batch(3)
    cursor = get_page()["next"]
    UserFactory()

    assert get_page(cursor=cursor)["results"] == [oldest_user]


@pytest.mark.parametrize(
    ("path", "cursor"), [("/items", b"p=text"), ("/horoscopes", b"p=%00"), ("/items", b"r=1&o=5")]
)
def test_malformed_cursor_answers_not_found(collector_client, path, cursor):
    response = collector_client.get(path, {"cursor": b64encode(cursor)})

    assert response.status_code == 404
