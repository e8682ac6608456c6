import pytest

from config.environment import read_service_url


def test_valid_url_is_returned(monkeypatch):
    monkeypatch.setenv("REDIS_URL", "redis://:hunter2@127.0.0.1:6379/1")

    assert read_service_url("REDIS_URL", ["redis"]) == "redis://:hunter2@127.0.0.1:6379/1"


@pytest.mark.parametrize(
    "url", ["", "mysql://druzy:hunter2@127.0.0.1/druzy", "postgres://druzy:hunter2/@127.0.0.1"]
)
def test_malformed_url_exits_without_revealing_password(monkeypatch, url):
    monkeypatch.setenv("DATABASE_URL", url)

    with pytest.raises(SystemExit, match="DATABASE_URL is unset or malformed") as error:
        read_service_url("DATABASE_URL", ["postgres"])

    assert "hunter2" not in str(error.value)
