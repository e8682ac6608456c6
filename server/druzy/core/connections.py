from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import CommandError
from django.db import connection


class ServiceConnectionError(CommandError):
    """One line, without the URL or its password."""

    def __init__(self, variable_name: str, cause: Exception) -> None:
        super().__init__(f"Check {variable_name}: {str(cause).splitlines()[0]}")


@contextmanager
def connect_to_database(name: str) -> Iterator[psycopg.Connection]:
    """Bypass Django's pool, which reports every failure as a timeout."""
    parameters: dict[str, Any] = {
        **connection.get_connection_params(),
        "dbname": name,
        "connect_timeout": settings.SERVICE_TIMEOUT_SECONDS,
    }
    try:
        with psycopg.connect(**parameters, autocommit=True) as database:
            yield database
    except psycopg.Error as error:
        raise ServiceConnectionError("DATABASE_URL", error) from error


def release_database_connection() -> None:
    """Return this thread's connection to the pool before slow I/O. The next query takes another."""
    if not connection.in_atomic_block:
        connection.close()


def ping_database() -> None:
    with connect_to_database(connection.settings_dict["NAME"]) as database:
        database.execute("SELECT 1")


def ping_redis() -> None:
    timeout = settings.SERVICE_TIMEOUT_SECONDS
    try:
        with redis.Redis.from_url(settings.REDIS_URL, socket_timeout=timeout) as client:
            client.ping()
    except redis.RedisError as error:
        raise ServiceConnectionError("REDIS_URL", error) from error
