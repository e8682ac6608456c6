import pytest

COLLECTOR_ROUTES = [
    ("POST", "/posts"),
    ("POST", "/posts/{post.id}/like"),
    ("DELETE", "/posts/{post.id}/like"),
    ("POST", "/posts/{post.id}/report"),
    ("GET", "/authors/blocked"),
    ("POST", "/authors/{post.user_id}/block"),
    ("DELETE", "/authors/{post.user_id}/block"),
]
EDITOR_ROUTES = [
    ("GET", "/queued-posts"),
    ("GET", "/queued-posts/count"),
    ("POST", "/posts/{post.id}/hide"),
    ("POST", "/posts/{post.id}/restore"),
    ("DELETE", "/posts/{post.id}"),
    ("GET", "/authors/suspended"),
    ("POST", "/authors/{post.user_id}/suspension"),
    ("DELETE", "/authors/{post.user_id}/suspension"),
]


@pytest.mark.parametrize(("method", "path"), COLLECTOR_ROUTES + EDITOR_ROUTES)
def test_guest_is_asked_to_sign_in(api_client, post, method, path):
    response = api_client.generic(method, path.format(post=post))

    assert response.json()["code"] == "not_authenticated"


@pytest.mark.parametrize(("method", "path"), EDITOR_ROUTES)
def test_collector_cannot_moderate(collector_client, post, method, path):
    response = collector_client.generic(method, path.format(post=post))

    assert response.json()["code"] == "permission_denied"
