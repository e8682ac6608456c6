import pytest

from config.tests.processes.http_client import HttpClient, receive_event
from config.tests.processes.server_processes import ApiProcess
from druzy.accounts.tokens import issue_token


@pytest.fixture
def second_api_client(environment, collector, tmp_path):
    with (
        ApiProcess(environment, tmp_path / "api.log") as api,
        HttpClient(api.get_address(), issue_token(collector)) as client,
    ):
        yield client


def test_event_reaches_socket_on_another_api_process(second_api_client, http_client, photo):
    with second_api_client.open_socket() as socket:
        identification_id = http_client.start_identification(photo)

        assert receive_event(socket) == {"type": "identification.updated", "id": identification_id}


def test_event_arrives_after_result_is_saved(http_client, photo):
    with http_client.open_socket() as socket:
        http_client.start_identification(photo)

        event = receive_event(socket)

    assert http_client.get_status(event["id"]) == "done"
