import pytest
from django.core.management import CommandError, call_command
from django.db import connection


def test_health_answers_ok(api_client):
    assert api_client.get("/health").json() == {"status": "ok"}


def test_health_is_degraded_while_redis_is_down(api_client, settings, closed_port):
    location = f"redis://127.0.0.1:{closed_port}"
    settings.CACHES = {
        "default": {"BACKEND": "django_redis.cache.RedisCache", "LOCATION": location}
    }

    response = api_client.get("/health")

    assert (response.status_code, response.json()) == (200, {"status": "degraded"})


def test_check_connections_names_database_url_in_one_line(monkeypatch, closed_port):
    monkeypatch.setitem(connection.settings_dict, "HOST", "127.0.0.1")
    monkeypatch.setitem(connection.settings_dict, "PORT", closed_port)

    with pytest.raises(CommandError, match=r"^Check DATABASE_URL: .*refused$"):
        call_command("check_connections")


@pytest.mark.django_db
def test_check_connections_names_redis_url_without_password(settings, closed_port):
    settings.REDIS_URL = f"redis://:hunter2@127.0.0.1:{closed_port}"

    with pytest.raises(CommandError, match=r"^Check REDIS_URL: .*refused") as error:
        call_command("check_connections")

    assert "hunter2" not in str(error.value)
