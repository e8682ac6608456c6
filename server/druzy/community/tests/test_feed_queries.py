from uuid import uuid4

import pytest
from django.db import connection, transaction
from django.test.utils import CaptureQueriesContext

from druzy.community.tests.factories import BlockFactory, LikeFactory, ReportFactory
from druzy.guide.tests.factories import CrystalFactory

INSERT_POSTS_SQL = """
    INSERT INTO community_post (id, created_at, user_id, photo_id, crystal_id, caption, status)
    SELECT gen_random_uuid(), now() - index * interval '1 minute', %s, %s, %s, '', 'visible'
    FROM generate_series(1, 100000) AS index
"""


def capture_queries(client, path, **query):
    with CaptureQueriesContext(connection) as context:
        client.get(path, query)
    return [entry["sql"] for entry in context.captured_queries]


def explain_feed(client, **query):
    *_, page_sql = capture_queries(client, "/posts", **query)
    with connection.cursor() as cursor:
        cursor.execute(f"EXPLAIN {page_sql}")
        return "\n".join(line for (line,) in cursor.fetchall())


@pytest.fixture
def _large_feed(collector, post):
    BlockFactory(user=collector)
    ReportFactory(user=collector)
    with transaction.atomic(), connection.cursor() as cursor:
        cursor.execute(INSERT_POSTS_SQL, [post.user_id, post.photo_id, CrystalFactory().id])
        cursor.execute("ANALYZE community_post")
        yield
        # Otherwise Django's teardown would check 300,000 deferred foreign keys.
        transaction.set_rollback(True)


@pytest.mark.usefixtures("_large_feed")
def test_every_feed_of_100_000_posts_uses_its_index(api_client, collector_client):
    cursor = collector_client.get("/posts").json()["next"]

    assert "post_status_feed_index" in explain_feed(api_client)
    assert "post_status_feed_index" in explain_feed(collector_client, cursor=cursor)
    assert "post_crystal_feed_index" in explain_feed(collector_client, crystalId=uuid4())
    assert "post_user_feed_index" in explain_feed(collector_client, mine=True)


@pytest.mark.usefixtures("_large_feed")
def test_page_of_100_000_posts_takes_one_query(api_client):
    assert len(capture_queries(api_client, "/posts")) == 1


@pytest.mark.parametrize("path", ["/posts", "/queued-posts"])
def test_query_count_does_not_grow_with_page(editor_client, path):
    ReportFactory()
    expected_count = len(capture_queries(editor_client, path))

    ReportFactory.create_batch(5)
    LikeFactory.create_batch(5)

    assert len(capture_queries(editor_client, path)) == expected_count
