import re

import pytest
from rest_framework.test import APIClient

from druzy.accounts.models import User
from druzy.accounts.tests.clients import create_token_client
from druzy.accounts.tests.factories import PASSWORD, UserFactory
from druzy.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db


def sign_up(**fields):
    body = {"email": "ada@example.com", "password": PASSWORD, "displayName": "Ada", **fields}
    return APIClient().post("/auth/signup", body)


def test_sign_up_returns_token_of_new_user():
    session = sign_up().json()

    assert create_token_client(session["token"]).get("/account").json() == session["user"]


def test_sign_up_normalises_email():
    assert sign_up(email=" Ada@Example.com ").json()["user"]["email"] == "ada@example.com"


def test_sign_up_trims_display_name():
    assert sign_up(displayName=" Ada ").json()["user"]["displayName"] == "Ada"


def test_sign_up_without_display_name_generates_one(api_client):
    response = api_client.post("/auth/signup", {"email": "ada@example.com", "password": PASSWORD})

    assert re.fullmatch(r"Collector \d{4}", response.json()["user"]["displayName"])


def test_sign_up_ignores_role_and_plan():
    user = sign_up(role="editor", plan="yearly", planStatus="active").json()["user"]

    assert (user["role"], user["plan"], user["planStatus"]) == ("collector", "free", "none")


def test_sign_up_refuses_existing_email_in_another_case():
    UserFactory(email="ada@example.com")

    response = sign_up(email="ADA@example.com")

    assert response.json()["fields"] == {
        "email": ["This email already has an account. Sign in instead."]
    }


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "ada"),
        ("password", "x7!kq"),
        ("password", "password123"),
        ("displayName", " Al "),
        ("displayName", "A" * 31),
    ],
)
def test_sign_up_refuses_invalid_field(field_name, value):
    response = sign_up(**{field_name: value})

    assert list(response.json()["fields"]) == [field_name]


@pytest.mark.django_db(transaction=True)
def test_simultaneous_sign_ups_create_one_account():
    responses = run_concurrently([sign_up] * 3)

    assert sorted(response.status_code for response in responses) == [201, 400, 400]
    assert User.objects.count() == 1
