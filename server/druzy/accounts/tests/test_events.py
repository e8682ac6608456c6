import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator

from config.asgi import application
from druzy.accounts import consumers
from druzy.accounts.events import send_user_event
from druzy.accounts.tokens import issue_token

pytestmark = pytest.mark.django_db(transaction=True)

EVENT = {"type": "identification.updated", "id": "1"}

send_event = database_sync_to_async(send_user_event)


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(application, "/ws")
    yield communicator
    await communicator.disconnect()


@pytest.fixture
async def collector_socket(socket, collector):
    await socket.connect()
    await socket.send_json_to({"token": await database_sync_to_async(issue_token)(collector)})
    assert await socket.receive_json_from() == {"type": "ready"}
    return socket


async def test_event_reaches_its_user(collector, collector_socket):
    await send_event(collector.id, EVENT)

    assert await collector_socket.receive_json_from() == EVENT


async def test_event_does_not_reach_another_user(editor, collector_socket):
    await send_event(editor.id, EVENT)

    assert await collector_socket.receive_nothing()


async def test_revoked_token_closes_socket_instead_of_receiving_event(collector, collector_socket):
    await database_sync_to_async(collector.tokens.all().delete)()

    await send_event(collector.id, EVENT)

    assert await collector_socket.receive_output() == {"type": "websocket.close", "code": 4401}


@pytest.mark.parametrize(
    "frame",
    [
        '{"token": "unknown"}',
        '{"token": []}',
        "[]",
        "not json",
        pytest.param("[" * 100_000, id="deeply nested"),
    ],
)
async def test_bad_first_frame_closes_socket(socket, frame):
    await socket.connect()

    await socket.send_to(frame)

    assert await socket.receive_output() == {"type": "websocket.close", "code": 4401}


async def test_socket_without_token_is_closed_after_timeout(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await socket.connect()

    assert await socket.receive_output() == {"type": "websocket.close", "code": 4408}


async def test_token_in_url_is_ignored(collector):
    token = await database_sync_to_async(issue_token)(collector)
    socket = WebsocketCommunicator(application, f"/ws?token={token}")
    await socket.connect()

    await send_event(collector.id, EVENT)

    assert await socket.receive_nothing()
    await socket.disconnect()


def test_redis_outage_is_logged_instead_of_raised(collector, settings, closed_port, caplog):
    settings.CHANNEL_LAYERS = {
        "default": {
            "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
            "CONFIG": {"hosts": [f"redis://127.0.0.1:{closed_port}"]},
        }
    }

    send_user_event(collector.id, EVENT)

    assert "ConnectionError" in caplog.text
