import hashlib

import pytest
from django.contrib.auth import authenticate

from druzy.accounts import services
from druzy.accounts.tests.clients import create_client, create_token_client
from druzy.accounts.tests.factories import PASSWORD, UserFactory
from druzy.accounts.tests.magic_codes import sign_in_with_code
from druzy.accounts.tokens import issue_token


def test_sign_in_ignores_email_case(api_client, collector):
    credentials = {"email": collector.email.upper(), "password": PASSWORD}

    token = api_client.post("/auth/signin", credentials).json()["token"]

    assert create_token_client(token).get("/account").json()["id"] == str(collector.id)


@pytest.mark.parametrize(
    ("email", "password"), [("ada@example.com", "wrong"), ("unknown@example.com", PASSWORD)]
)
def test_sign_in_refuses_wrong_credentials(api_client, email, password):
    UserFactory(email="ada@example.com")

    response = api_client.post("/auth/signin", {"email": email, "password": password})

    assert response.status_code == 401
    assert response.json() == {
        "code": "invalid_credentials",
        "message": "Wrong email or password",
        "fields": {},
    }


def test_sign_in_ignores_revoked_token(collector):
    client = create_token_client("revoked")

    response = client.post("/auth/signin", {"email": collector.email, "password": PASSWORD})

    assert response.status_code == 200


def test_password_revoked_during_sign_in_starts_no_session(api_client, collector, monkeypatch):
    def authenticate_then_revoke_password(**credentials):
        user = authenticate(**credentials)
        sign_in_with_code(collector.email)
        return user

    monkeypatch.setattr(services, "authenticate", authenticate_then_revoke_password)

    response = api_client.post("/auth/signin", {"email": collector.email, "password": PASSWORD})

    assert response.json()["code"] == "invalid_credentials"


def test_token_is_stored_as_digest(collector):
    key = issue_token(collector)

    assert collector.tokens.get().digest == hashlib.sha256(key.encode()).hexdigest()


def test_request_without_token_answers_not_authenticated(api_client):
    response = api_client.get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")


@pytest.mark.django_db
@pytest.mark.parametrize("token", ["unknown", "two words", ""])
def test_bad_token_answers_invalid_token(token):
    response = create_token_client(token).get("/account")

    assert (response.status_code, response.json()["code"]) == (401, "invalid_token")


def test_sign_out_revokes_token(collector_client):
    collector_client.post("/auth/signout")

    assert collector_client.get("/account").json()["code"] == "invalid_token"


def test_sign_out_leaves_other_devices_signed_in(collector, collector_client):
    other_client = create_client(collector)

    collector_client.post("/auth/signout")

    assert other_client.get("/account").status_code == 200
