"""Runs a real Celery worker, which reaches this process only through PostgreSQL and Redis."""

import os
import subprocess
import sys
from urllib.parse import urlsplit

import pytest
from channels.db import database_sync_to_async
from channels.layers import get_channel_layer
from channels.testing import WebsocketCommunicator
from django.db import connection
from kombu import Connection

from config.asgi import application
from config.environment import SERVER_DIRECTORY
from druzy.accounts.tokens import issue_token
from druzy.identification.tasks import run_identification
from druzy.identification.tests.factories import IdentificationFactory

pytestmark = pytest.mark.django_db(transaction=True)

WORKER_COMMAND = "celery --app config worker --pool solo --without-mingle --loglevel info"
EVENT_TIMEOUT_SECONDS = 60


@pytest.fixture
def database_name():
    """Also the prefix of the worker's Redis keys."""
    return connection.settings_dict["NAME"]


@pytest.fixture
def _worker(database_name, media_directory):
    environment = os.environ | {
        "DJANGO_SETTINGS_MODULE": "dev.settings",
        "DATABASE_URL": urlsplit(os.environ["DATABASE_URL"])._replace(path=database_name).geturl(),
        "MEDIA_ROOT": str(media_directory),
        "S3_BUCKET_NAME": "",
    }
    command = [sys.executable, "-m", *WORKER_COMMAND.split()]
    with subprocess.Popen(
        command, cwd=SERVER_DIRECTORY, env=environment, stderr=subprocess.PIPE, text=True
    ) as process:
        assert any(line.endswith("ready.\n") for line in process.stderr)
        yield
        process.kill()


@pytest.fixture
def broker(settings, database_name):
    settings.CELERY_TASK_ALWAYS_EAGER = False
    transport_options = {"global_keyprefix": f"{database_name}:"}
    with Connection(settings.REDIS_URL, transport_options=transport_options) as broker:
        yield broker


@pytest.fixture
async def socket(settings, database_name, collector):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [settings.REDIS_URL], "prefix": database_name},
        }
    }
    communicator = WebsocketCommunicator(application, "/ws")
    await communicator.connect(EVENT_TIMEOUT_SECONDS)
    await communicator.send_json_to({"token": await database_sync_to_async(issue_token)(collector)})
    assert await communicator.receive_json_from(EVENT_TIMEOUT_SECONDS) == {"type": "ready"}
    yield communicator
    await communicator.disconnect()
    await get_channel_layer().flush()


@pytest.fixture
def identification(_worker, collector, amethyst_photo):
    """Created once the worker is ready, so that its start-up does not count towards the timeout."""
    return IdentificationFactory(user=collector, photo=amethyst_photo, status="pending")


async def test_worker_event_reaches_socket_after_result_is_saved(identification, broker, socket):
    run_identification.apply_async([identification.id], connection=broker)

    event = await socket.receive_json_from(EVENT_TIMEOUT_SECONDS)

    await database_sync_to_async(identification.refresh_from_db)()
    assert event == {"type": "identification.updated", "id": str(identification.id)}
    assert identification.status == "done"
