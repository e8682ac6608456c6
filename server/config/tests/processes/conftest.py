import os
from urllib.parse import urlsplit

import pytest
from django.conf import settings
from django.db import connection
from redis import Redis

from config.tests.processes.http_client import HttpClient
from config.tests.processes.server_processes import ApiProcess, WorkerProcess
from config.tests.processes.tcp_proxy import TcpProxy
from druzy.accounts.tests.factories import UserFactory
from druzy.accounts.tokens import issue_token
from druzy.identification.tests.photos import create_amethyst_photo


@pytest.fixture(scope="package")
def database_name(django_db_setup):
    """Also the prefix of the processes' Redis keys, which are deleted afterwards."""
    name = connection.settings_dict["NAME"]
    yield name
    with Redis.from_url(settings.REDIS_URL) as redis:
        for key in redis.scan_iter(f"{name}:*"):
            redis.delete(key)


@pytest.fixture(scope="package")
def postgres_proxy(database_name):
    url = urlsplit(os.environ["DATABASE_URL"])._replace(path=database_name).geturl()
    with TcpProxy(url, default_port=5432) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def redis_proxy():
    with TcpProxy(settings.REDIS_URL, default_port=6379) as proxy:
        yield proxy


@pytest.fixture(scope="package")
def output_directory(tmp_path_factory):
    """Holds the processes' logs and photos."""
    return tmp_path_factory.mktemp("processes")


@pytest.fixture(autouse=True)
def media_directory(settings, output_directory):
    settings.MEDIA_ROOT = output_directory
    return settings.MEDIA_ROOT


@pytest.fixture(scope="package")
def environment(postgres_proxy, redis_proxy, output_directory):
    return os.environ | {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": postgres_proxy.url,
        "REDIS_URL": redis_proxy.url,
        "EMAIL_URL": "consolemail://",
        "MEDIA_ROOT": str(output_directory),
        "S3_BUCKET_NAME": "",
    }


@pytest.fixture(scope="package")
def api(environment, output_directory):
    with ApiProcess(environment, output_directory / "api.log") as process:
        yield process


@pytest.fixture(scope="package")
def worker(environment, output_directory):
    with WorkerProcess(environment, output_directory / "worker.log") as process:
        yield process


@pytest.fixture
def collector(transactional_db):
    """Committed, so that other processes see it."""
    return UserFactory()


@pytest.fixture
def http_client(api, worker, collector):
    worker.wait_until_ready()
    with HttpClient(api.get_address(), issue_token(collector)) as client:
        yield client


@pytest.fixture
def photo(collector):
    return create_amethyst_photo(collector)
