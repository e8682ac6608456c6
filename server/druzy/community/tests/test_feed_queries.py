from uuid import UUID

import pytest
from django.db import connection, transaction

from druzy.community.tests.factories import BlockFactory, LikeFactory, ReportFactory
from druzy.core.tests.queries import capture_queries, explain_last_query
from druzy.guide.tests.factories import CrystalFactory

INSERT_POSTS_SQL = """
    INSERT INTO community_post (id, created_at, user_id, photo_id, crystal_id, caption, status)
    SELECT gen_random_uuid(), now() - index * interval '1 minute', %s, %s, %s, '', 'visible'
    FROM generate_series(1, 100000) AS index
"""


@pytest.fixture
def _insert_100_000_posts(collector, post):
    BlockFactory(user=collector)
    ReportFactory(user=collector)
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(INSERT_POSTS_SQL, [post.user_id, post.photo_id, CrystalFactory().id])
        cursor.execute("ANALYZE community_post")
        yield
        # Otherwise Django's teardown would check 300,000 deferred foreign keys.
        transaction.set_rollback(True)


@pytest.mark.usefixtures("_insert_100_000_posts")
@pytest.mark.parametrize(
    ("client_fixture", "query", "expected_index"),
    [
        ("api_client", {}, "post_status_feed_index"),
        ("collector_client", {"crystalId": UUID(int=1)}, "post_crystal_feed_index"),
        ("collector_client", {"mine": True}, "post_user_feed_index"),
    ],
)
def test_feed_of_100_000_posts_uses_its_index(request, client_fixture, query, expected_index):
    client = request.getfixturevalue(client_fixture)

    assert expected_index in explain_last_query(client, "/posts", **query)


@pytest.mark.usefixtures("_insert_100_000_posts")
def test_later_page_of_100_000_posts_uses_index(collector_client):
    cursor = collector_client.get("/posts").json()["next"]

    assert "post_status_feed_index" in explain_last_query(collector_client, "/posts", cursor=cursor)


@pytest.mark.usefixtures("_insert_100_000_posts")
def test_page_of_100_000_posts_takes_one_query(api_client):
    assert len(capture_queries(api_client, "/posts")) == 1


@pytest.mark.parametrize("path", ["/posts", "/queued-posts"])
def test_query_count_does_not_grow_with_page(editor_client, path):
    ReportFactory()
    expected_count = len(capture_queries(editor_client, path))

    ReportFactory.create_batch(5)
    LikeFactory.create_batch(5)

    assert len(capture_queries(editor_client, path)) == expected_count
