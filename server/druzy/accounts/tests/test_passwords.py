from datetime import timedelta

import pytest
from django.utils import timezone

from druzy.accounts import services
from druzy.accounts.exceptions import InvalidTokenError
from druzy.accounts.tests.clients import create_client, create_token_client
from druzy.accounts.tests.factories import PASSWORD, UserFactory
from druzy.accounts.tests.magic_codes import sign_in_with_code
from druzy.accounts.tokens import find_token, issue_token

pytestmark = pytest.mark.django_db

NEW_PASSWORD = "smoky-cluster-77"


def set_password(client, **fields):
    return client.put("/account/password", {"newPassword": NEW_PASSWORD, **fields})


@pytest.fixture
def recovery_client():
    """A user who has forgotten their password and signed in with a magic code."""
    user = UserFactory(is_email_verified=True)
    return create_token_client(sign_in_with_code(user.email)["token"])


def test_new_password_signs_in(api_client, collector, collector_client):
    set_password(collector_client, currentPassword=PASSWORD)

    response = api_client.post("/auth/signin", {"email": collector.email, "password": NEW_PASSWORD})
    assert response.status_code == 200


@pytest.mark.parametrize("fields", [{}, {"currentPassword": "wrong"}])
def test_change_requires_current_password(collector_client, fields):
    response = set_password(collector_client, **fields)

    assert list(response.json()["fields"]) == ["currentPassword"]


def test_weak_password_is_refused(collector_client):
    response = set_password(collector_client, currentPassword=PASSWORD, newPassword="password")

    assert list(response.json()["fields"]) == ["newPassword"]


def test_change_signs_out_only_other_devices(collector, collector_client):
    other_client = create_client(collector)

    set_password(collector_client, currentPassword=PASSWORD)

    assert other_client.get("/account").status_code == 401
    assert collector_client.get("/account").status_code == 200


def test_first_password_needs_no_current_password():
    client = create_client(UserFactory(password=None))

    assert set_password(client).json()["hasPassword"] is True


def test_magic_code_allows_reset_without_current_password(recovery_client):
    assert set_password(recovery_client).status_code == 200


def test_magic_code_allows_only_one_reset(recovery_client):
    set_password(recovery_client)

    assert set_password(recovery_client).status_code == 400


def test_reset_expires_15_minutes_after_magic_code(recovery_client, time_machine):
    time_machine.move_to(timezone.now() + timedelta(minutes=15))

    assert set_password(recovery_client).status_code == 400


def test_token_revoked_after_authentication_cannot_set_password(collector):
    token = find_token(issue_token(collector))
    sign_in_with_code(collector.email)

    with pytest.raises(InvalidTokenError):
        services.set_password(token, NEW_PASSWORD)
