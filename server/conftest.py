import socket

import pytest
from django.core.cache import caches
from rest_framework.test import APIClient

from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import EditorFactory, UserFactory


@pytest.fixture(autouse=True)
def media_directory(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "media"
    return settings.MEDIA_ROOT


@pytest.fixture(autouse=True)
def _clear_caches():
    for cache in caches.all():
        cache.clear()


@pytest.fixture
def api_client(db):
    """A guest's client."""
    return APIClient()


@pytest.fixture
def collector(db):
    return UserFactory()


@pytest.fixture
def collector_client(collector):
    return create_client(collector)


@pytest.fixture
def editor(db):
    return EditorFactory()


@pytest.fixture
def editor_client(editor):
    return create_client(editor)


@pytest.fixture
def closed_port():
    """A local port that refuses connections, to stand for a service that is down."""
    with socket.socket() as probe:
        probe.bind(("127.0.0.1", 0))
        return probe.getsockname()[1]
