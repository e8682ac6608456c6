import pytest

from druzy.community.tests.factories import AuthorFactory, BlockFactory, PostFactory, ReportFactory
from druzy.community.tests.requests import get_post, list_ids


def get_first_queued_post(client):
    return client.get("/queued-posts").json()["results"][0]


def test_queue_lists_hidden_and_reported_posts(editor_client, hidden_post):
    report = ReportFactory()
    PostFactory()

    assert list_ids(editor_client, "/queued-posts") == [report.post_id, hidden_post.id]


def test_queue_counts_each_post_once(editor_client, hidden_post):
    ReportFactory.create_batch(3, post=hidden_post)

    assert editor_client.get("/queued-posts/count").json() == {"count": 1}


def test_queue_counts_open_reports_by_reason(editor_client, post):
    ReportFactory(post=post, reason="spam")
    ReportFactory.create_batch(2, post=post, reason="offensive")
    ReportFactory(post=post, reason="other", is_resolved=True)

    assert get_first_queued_post(editor_client)["reasonCounts"] == [
        {"reason": "offensive", "count": 2},
        {"reason": "spam", "count": 1},
    ]


def test_editor_hides_post(api_client, editor_client, post):
    editor_client.post(f"/posts/{post.id}/hide")

    assert list_ids(api_client) == []


def test_editor_moderates_author_whom_they_blocked(editor, editor_client, post):
    BlockFactory(user=editor, author=post.user)

    editor_client.post(f"/posts/{post.id}/hide")

    assert get_post(editor_client, post)["status"] == "hidden"


def test_editor_restores_post(api_client, editor_client, hidden_post):
    editor_client.post(f"/posts/{hidden_post.id}/restore")

    assert list_ids(api_client) == [hidden_post.id]


@pytest.mark.parametrize(("method", "suffix"), [("POST", "/restore"), ("DELETE", "")])
def test_reviewed_post_leaves_queue(editor_client, hidden_post, method, suffix):
    ReportFactory(post=hidden_post)

    editor_client.generic(method, f"/posts/{hidden_post.id}{suffix}")

    assert list_ids(editor_client, "/queued-posts") == []


def test_removed_post_cannot_be_restored(editor_client, hidden_post):
    editor_client.delete(f"/posts/{hidden_post.id}")

    assert editor_client.post(f"/posts/{hidden_post.id}/restore").status_code == 404


def test_editor_suspends_author(author, author_client, editor_client):
    editor_client.post(f"/authors/{author.id}/suspension")

    assert author_client.get("/account").json()["isSuspended"] is True


def test_queue_marks_suspended_author(editor_client):
    ReportFactory(post__user__is_suspended=True)

    assert get_first_queued_post(editor_client)["isAuthorSuspended"] is True


def test_editor_lists_suspended_authors(author, editor_client):
    suspended_author = AuthorFactory(is_suspended=True)

    assert list_ids(editor_client, "/authors/suspended") == [suspended_author.id]


def test_editor_lifts_suspension(editor_client):
    author = AuthorFactory(is_suspended=True)

    editor_client.delete(f"/authors/{author.id}/suspension")

    assert list_ids(editor_client, "/authors/suspended") == []
