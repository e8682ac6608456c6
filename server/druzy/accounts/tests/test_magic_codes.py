from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from unittest.mock import Mock

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.throttling import SimpleRateThrottle

from druzy.accounts import magic_codes
from druzy.accounts.models import User
from druzy.accounts.tests.clients import create_token_client
from druzy.accounts.tests.factories import PASSWORD, UserFactory
from druzy.accounts.tests.magic_codes import request_code, sign_in_with_code, verify_code
from druzy.core.tests.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

EMAIL = "ada+stones@example.com"


def send_wrong_codes(attempt_count):
    for _ in range(attempt_count):
        verify_code(EMAIL, "wrong")


@pytest.fixture
def stop_mail_server(settings, closed_port):
    def stop_server():
        settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
        settings.EMAIL_HOST, settings.EMAIL_PORT = "127.0.0.1", closed_port

    return stop_server


@pytest.mark.parametrize("email", [EMAIL, "unknown@example.com"])
def test_request_does_not_reveal_whether_account_exists(api_client, email):
    UserFactory(email=EMAIL)

    response = api_client.post("/auth/magic", {"email": email})

    assert (response.status_code, response.content) == (202, b"")


def test_request_creates_no_account():
    request_code(EMAIL)

    assert not User.objects.exists()


def test_email_links_to_app(mailoutbox):
    code = request_code(EMAIL)

    assert f"druzy://auth/magic?email=ada%2Bstones%40example.com&code={code}" in mailoutbox[0].body


def test_code_signs_in_existing_user(collector):
    token = sign_in_with_code(collector.email)["token"]

    assert create_token_client(token).get("/account").json()["id"] == str(collector.id)


def test_new_address_is_asked_for_display_name_and_password():
    session = sign_in_with_code(EMAIL)

    assert (session["needsDisplayName"], session["needsPassword"]) == (True, True)


@pytest.mark.parametrize(("is_verified", "needs_password"), [(False, True), (True, False)])
def test_existing_account_is_asked_for_password_on_first_redemption(is_verified, needs_password):
    UserFactory(email=EMAIL, is_email_verified=is_verified)

    session = sign_in_with_code(EMAIL)

    assert (session["needsDisplayName"], session["needsPassword"]) == (False, needs_password)


def test_first_redemption_revokes_earlier_password(api_client, collector):
    sign_in_with_code(collector.email)

    response = api_client.post("/auth/signin", {"email": collector.email, "password": PASSWORD})
    assert response.json()["code"] == "invalid_credentials"


def test_first_redemption_revokes_earlier_tokens(collector, collector_client):
    sign_in_with_code(collector.email)

    assert collector_client.get("/account").json()["code"] == "invalid_token"


def test_later_redemption_keeps_earlier_tokens():
    first_client = create_token_client(sign_in_with_code(EMAIL)["token"])

    sign_in_with_code(EMAIL)

    assert first_client.get("/account").status_code == 200


def test_code_works_once():
    code = request_code(EMAIL)
    verify_code(EMAIL, code)

    response = verify_code(EMAIL, code)

    assert (response.status_code, response.json()["code"]) == (400, "invalid_magic_code")


@pytest.mark.django_db(transaction=True)
def test_simultaneous_redemptions_start_one_session():
    code = request_code(EMAIL)

    responses = run_concurrently([lambda: verify_code(EMAIL, code)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 400, 400]


def test_code_does_not_work_for_another_address():
    code = request_code(EMAIL)

    assert verify_code("other@example.com", code).status_code == 400


def test_new_code_resets_attempts():
    request_code(EMAIL)
    send_wrong_codes(5)

    assert verify_code(EMAIL, request_code(EMAIL)).status_code == 200


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 200), (15, 400)])
def test_code_expires_after_15_minutes(time_machine, age_minutes, expected_status):
    code = request_code(EMAIL)
    time_machine.move_to(timezone.now() + timedelta(minutes=age_minutes))

    assert verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.parametrize(("wrong_attempt_count", "expected_status"), [(4, 200), (5, 400)])
def test_code_allows_five_attempts(wrong_attempt_count, expected_status):
    code = request_code(EMAIL)
    send_wrong_codes(wrong_attempt_count)

    assert verify_code(EMAIL, code).status_code == expected_status


@pytest.mark.django_db(transaction=True)
def test_no_database_connection_is_held_while_sending_mail(api_client, monkeypatch):
    held_connections = []
    monkeypatch.setattr(
        magic_codes, "send_mail", lambda **_: held_connections.append(connection.connection)
    )

    api_client.post("/auth/magic", {"email": EMAIL})

    assert held_connections == [None]


def test_refused_recipient_answers_accepted(api_client, monkeypatch):
    error = SMTPRecipientsRefused({EMAIL: (550, b"User unknown")})
    monkeypatch.setattr(magic_codes, "send_mail", Mock(side_effect=error))

    assert api_client.post("/auth/magic", {"email": EMAIL}).status_code == 202


def test_mail_outage_answers_service_unavailable(api_client, stop_mail_server):
    stop_mail_server()

    assert api_client.post("/auth/magic", {"email": EMAIL}).json()["code"] == "service_unavailable"


def test_mail_outage_keeps_previous_code_valid(api_client, stop_mail_server):
    code = request_code(EMAIL)
    stop_mail_server()

    api_client.post("/auth/magic", {"email": EMAIL})

    assert verify_code(EMAIL, code).status_code == 200


def test_request_that_sent_no_mail_does_not_count_towards_throttle(
    api_client, stop_mail_server, monkeypatch, settings
):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, "magic_code_email", "1/hour")
    stop_mail_server()
    api_client.post("/auth/magic", {"email": EMAIL})

    settings.EMAIL_BACKEND = "django.core.mail.backends.locmem.EmailBackend"

    assert api_client.post("/auth/magic", {"email": EMAIL}).status_code == 202
