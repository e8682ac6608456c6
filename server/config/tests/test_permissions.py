"""Who may call each operation in openapi.yaml. A new one must require sign-in or be listed here."""

from uuid import uuid4

import pytest

from config.environment import SERVER_DIRECTORY
from druzy.core.starter_content import read_yaml

OPERATIONS = {
    (method.upper(), path)
    for path, methods in read_yaml(SERVER_DIRECTORY / "openapi.yaml")["paths"].items()
    for method in methods
}
CONTENT_PATHS = ("/articles", "/crystals", "/horoscopes", "/listings", "/vendors")
CONTENT_OPERATIONS = {
    (method, path) for method, path in OPERATIONS if path.startswith(CONTENT_PATHS)
}
CONTENT_READS = {(method, path) for method, path in CONTENT_OPERATIONS if method == "GET"}

GUEST_OPERATIONS = CONTENT_READS | {
    ("POST", "/auth/magic"),
    ("POST", "/auth/magic/verify"),
    ("POST", "/auth/signin"),
    ("POST", "/auth/signup"),
    ("GET", "/cities"),
    ("GET", "/health"),
    ("GET", "/photos/{id}"),
    ("GET", "/photos/{id}/thumbnail"),
    ("GET", "/posts"),
    ("GET", "/posts/{id}"),
}
EDITOR_OPERATIONS = (CONTENT_OPERATIONS - CONTENT_READS) | {
    ("GET", "/authors/suspended"),
    ("POST", "/authors/{id}/suspension"),
    ("DELETE", "/authors/{id}/suspension"),
    ("GET", "/identification-statistics"),
    ("POST", "/posts/{id}/hide"),
    ("POST", "/posts/{id}/restore"),
    ("GET", "/queued-posts"),
    ("GET", "/queued-posts/count"),
    ("GET", "/reference-photos"),
    ("POST", "/reference-photos"),
    ("DELETE", "/reference-photos/{id}"),
}


def get_error(client, method, path):
    response = client.generic(method, path.format(id=uuid4()))
    return response.status_code, response.json()["code"]


@pytest.mark.parametrize(("method", "path"), sorted(OPERATIONS - GUEST_OPERATIONS))
def test_operation_requires_sign_in(api_client, method, path):
    assert get_error(api_client, method, path) == (401, "not_authenticated")


@pytest.mark.parametrize(("method", "path"), sorted(EDITOR_OPERATIONS))
def test_editor_operation_is_refused_to_collector(collector_client, method, path):
    assert get_error(collector_client, method, path) == (403, "permission_denied")
