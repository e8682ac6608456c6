from smtplib import SMTPException
from unittest.mock import Mock
from uuid import uuid4

import pytest
import redis
from botocore.exceptions import EndpointConnectionError
from django.db import OperationalError
from rest_framework.exceptions import Throttled, ValidationError

from druzy.core.views import CheckHealthView


@pytest.fixture
def get_error_response(api_client, monkeypatch):
    def get_response(error):
        monkeypatch.setattr(CheckHealthView, "get", Mock(side_effect=error))
        api_client.raise_request_exception = False
        return api_client.get("/health")

    return get_response


@pytest.mark.parametrize(
    "path",
    ["/unknown", "/health/", "/crystals/1", f"/crystals/{uuid4()}"],
    ids=["route", "trailing slash", "malformed ID", "unknown ID"],
)
def test_missing_resource_answers_not_found(api_client, path):
    response = api_client.get(path)

    assert response.status_code == 404
    assert response.json() == {
        "code": "not_found",
        "message": "We couldn't find that. It may have been removed.",
        "fields": {},
    }


@pytest.mark.parametrize(
    "body",
    ["{", "[]", "null", b"\xff", "[" * 100_000],
    ids=["truncated", "array", "null", "not UTF-8", "deeply nested"],
)
def test_malformed_body_answers_validation_error(api_client, body):
    response = api_client.generic("POST", "/auth/signin", body, "application/json")

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_oversized_body_answers_validation_error(api_client, settings):
    settings.DATA_UPLOAD_MAX_MEMORY_SIZE = 10

    response = api_client.post("/auth/signin", {"email": "ada@example.com", "password": "secret"})

    assert (response.status_code, response.json()["code"]) == (400, "validation_error")


def test_field_names_are_camel_case(get_error_response):
    response = get_error_response(ValidationError({"display_name": "Too short."}))

    assert response.json()["fields"] == {"displayName": ["Too short."]}


def test_nested_messages_are_listed_under_top_level_field(get_error_response):
    response = get_error_response(ValidationError({"photos": [{}, {"author": ["Required."]}]}))

    assert response.json()["fields"] == {"photos": ["Required."]}


def test_lone_surrogate_in_message_is_replaced(get_error_response):
    response = get_error_response(ValidationError({"kind": "\ud800 is not a valid choice."}))

    assert response.json()["fields"] == {"kind": ["? is not a valid choice."]}


def test_error_without_field_becomes_message(get_error_response):
    response = get_error_response(ValidationError("Choose one."))

    assert response.json() == {"code": "validation_error", "message": "Choose one.", "fields": {}}


@pytest.mark.parametrize(
    "error",
    [
        OperationalError(),
        redis.ConnectionError(),
        EndpointConnectionError(endpoint_url="https://s3.example.com"),
        SMTPException(),
    ],
    ids=["database", "redis", "storage", "mail"],
)
def test_outage_answers_service_unavailable(get_error_response, error):
    response = get_error_response(error)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_bug_answers_server_error_without_details(get_error_response):
    response = get_error_response(KeyError("internal detail"))

    assert response.status_code == 500
    assert response.json() == {
        "code": "server_error",
        "message": "Something went wrong on our side. Please try again.",
        "fields": {},
    }


def test_throttled_message_is_in_users_words(get_error_response):
    message = get_error_response(Throttled(wait=60)).json()["message"]

    assert message == "That's too many tries for now. Please wait a while and try again."


@pytest.mark.parametrize(
    ("body", "expected_message"),
    [
        ({}, "This can't be empty."),
        ({"name": " "}, "This can't be empty."),
        ({"name": None}, "This can't be empty."),
        ({"name": "a\0"}, "This has a character that we can't save. Try typing it again."),
    ],
)
def test_field_message_is_in_users_words(collector_client, body, expected_message):
    response = collector_client.post("/categories", body)

    assert response.json()["fields"] == {"name": [expected_message]}
