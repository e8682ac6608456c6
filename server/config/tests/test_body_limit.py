import json

import pytest
from asgiref.testing import ApplicationCommunicator

from config.asgi import application
from druzy.core.body_limit import MAX_REQUEST_BYTE_COUNT

RESPONSE_TIMEOUT_SECONDS = 30


def start_request(path, headers):
    scope = {"type": "http", "method": "POST", "path": path, "headers": headers}
    return ApplicationCommunicator(application, scope)


async def receive_error(request):
    start = await request.receive_output(RESPONSE_TIMEOUT_SECONDS)
    body = await request.receive_output(RESPONSE_TIMEOUT_SECONDS)
    return start["status"], json.loads(body["body"])["code"]


@pytest.mark.parametrize(
    ("path", "expected_code"), [("/items", "request_too_large"), ("/photos", "photo_too_large")]
)
async def test_oversized_content_length_is_refused_before_body_arrives(path, expected_code):
    request = start_request(path, [(b"content-length", b"%d" % (MAX_REQUEST_BYTE_COUNT + 1))])

    assert await receive_error(request) == (413, expected_code)


async def test_chunked_body_is_refused_once_it_passes_limit():
    request = start_request("/items", [])
    chunk = {"type": "http.request", "more_body": True}

    await request.send_input(chunk | {"body": bytes(MAX_REQUEST_BYTE_COUNT)})
    await request.send_input(chunk | {"body": bytes(1)})

    assert await receive_error(request) == (413, "request_too_large")
