import pytest
from rest_framework.throttling import SimpleRateThrottle

CREDENTIALS = {"email": "ada@example.com", "password": "wrong"}


@pytest.mark.parametrize(
    ("path", "scope"), [("/auth/signin", "sign_in_email"), ("/auth/magic", "magic_code_email")]
)
def test_email_is_throttled_across_ip_addresses(api_client, monkeypatch, path, scope):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, scope, "1/hour")
    api_client.post(path, CREDENTIALS, REMOTE_ADDR="192.0.2.1")

    response = api_client.post(path, CREDENTIALS, REMOTE_ADDR="192.0.2.2")

    assert (response.status_code, response.json()["code"]) == (429, "throttled")


def test_email_throttle_does_not_affect_other_addresses(api_client, monkeypatch):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, "magic_code_email", "1/hour")
    api_client.post("/auth/magic", {"email": "ada@example.com"})

    assert api_client.post("/auth/magic", {"email": "mary@example.com"}).status_code == 202


def test_forwarded_header_does_not_bypass_ip_throttle(api_client, monkeypatch):
    monkeypatch.setitem(SimpleRateThrottle.THROTTLE_RATES, "auth", "1/hour")
    api_client.post("/auth/signin", CREDENTIALS)

    response = api_client.post("/auth/signin", CREDENTIALS, HTTP_X_FORWARDED_FOR="192.0.2.2")

    assert response.status_code == 429
