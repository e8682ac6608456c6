import pytest

from config.tests.processes.http_client import receive_event
from druzy.accounts.tests.factories import PASSWORD

SERVICE_UNAVAILABLE = (503, "service_unavailable")


def read_error(response):
    return response.status_code, response.json()["code"]


class TestRedisOutage:
    # Class scope, because the worker's reconnection delay grows with every attempt that fails.
    @pytest.fixture(scope="class", autouse=True)
    @staticmethod
    def _interrupt_redis(api, worker, redis_proxy):
        worker.wait_until_ready()
        with redis_proxy.interrupt_service():
            yield

    @pytest.mark.parametrize("path", ["/account", "/crystals", "/items", "/posts"])
    def test_reading_works(self, http_client, path):
        assert http_client.get(path).status_code == 200

    def test_saving_an_item_works(self, http_client):
        assert http_client.post("/items", json={"customName": "Geode"}).status_code == 201

    def test_sign_in_is_refused_instead_of_unthrottled(self, http_client, collector):
        credentials = {"email": collector.email, "password": PASSWORD}

        assert read_error(http_client.post("/auth/signin", json=credentials)) == SERVICE_UNAVAILABLE

    def test_identification_is_refused_without_charge(self, http_client, photo):
        response = http_client.post("/identifications", json={"photoId": str(photo.id)})

        assert read_error(response) == SERVICE_UNAVAILABLE
        assert http_client.get_remaining_credit_count() == 3


def test_jobs_and_events_resume_after_redis_restart(http_client, redis_proxy, photo):
    with http_client.open_socket():
        redis_proxy.drop_connections()

    with http_client.open_socket() as socket:
        http_client.start_identification(photo)
        event = receive_event(socket)

    assert http_client.get_status(event["id"]) == "done"


def test_save_refused_during_postgres_outage_succeeds_on_retry(http_client, postgres_proxy):
    item = {"customName": "Geode"}
    with postgres_proxy.interrupt_service():
        first_response = http_client.post("/items", json=item)

    second_response = http_client.post("/items", json=item)

    assert (read_error(first_response), second_response.status_code) == (SERVICE_UNAVAILABLE, 201)
