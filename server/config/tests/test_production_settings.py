import os
import secrets
import subprocess
import sys

import pytest

from config.environment import SERVER_DIRECTORY

PRODUCTION_ENVIRONMENT = {
    "DJANGO_SETTINGS_MODULE": "config.settings",
    "SECRET_KEY": secrets.token_urlsafe(50),
    "ALLOWED_HOSTS": "api.example.com",
    "DATABASE_URL": "postgres://127.0.0.1/druzy",
    "REDIS_URL": "redis://127.0.0.1",
    "EMAIL_URL": "smtp://127.0.0.1",
    "DEFAULT_FROM_EMAIL": "hello@example.com",
}


def run_production_command(*arguments):
    return subprocess.run(
        [sys.executable, "manage.py", *arguments],
        cwd=SERVER_DIRECTORY,
        env=os.environ | PRODUCTION_ENVIRONMENT,
        capture_output=True,
        text=True,
    )


def test_deployment_checks_pass():
    result = run_production_command("check", "--deploy", "--fail-level", "WARNING")

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "script",
    [
        pytest.param(
            "import sys, config.asgi, config.urls; assert 'dev' not in sys.modules", id="imports"
        ),
        pytest.param(
            "from django.conf import settings; assert not settings.ENTITLEMENT_PROVIDER",
            id="entitlement provider",
        ),
        pytest.param(
            "from rest_framework.throttling import SimpleRateThrottle as throttle;"
            "assert throttle.THROTTLE_RATES['auth'] == '20/minute'",
            id="throttle rates",
        ),
    ],
)
def test_production_has_no_stand_ins(script):
    result = run_production_command("shell", "--command", script)

    assert result.returncode == 0, result.stderr


def test_database_url_without_name_fails_with_one_line(monkeypatch):
    monkeypatch.setitem(PRODUCTION_ENVIRONMENT, "DATABASE_URL", "postgres://127.0.0.1")

    result = run_production_command("check")

    assert result.stderr == "DATABASE_URL names no database: expected a path such as /druzy\n"


def test_worker_verifies_certificate_of_redis(monkeypatch):
    monkeypatch.setitem(PRODUCTION_ENVIRONMENT, "REDIS_URL", "rediss://127.0.0.1")
    script = "from config import celery_app; print(celery_app.connection().ssl)"

    assert "CERT_REQUIRED" in run_production_command("shell", "--command", script).stdout
