import pytest

from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.tests.photos import create_amethyst_photo


@pytest.fixture
def amethyst(db):
    return CrystalFactory(name="Amethyst", care_tips="Keep it out of direct sun.")


@pytest.fixture
def amethyst_photo(collector):
    return create_amethyst_photo(collector)


@pytest.fixture
def run_tasks(django_capture_on_commit_callbacks):
    """A context manager that runs the tasks enqueued inside it as it exits."""
    return lambda: django_capture_on_commit_callbacks(execute=True)


@pytest.fixture
def identify_photo(collector_client, run_tasks):
    """Identify one of the collector's photos through the API, and return the finished record."""

    def send_requests(photo):
        with run_tasks():
            response = collector_client.post("/identifications", {"photoId": photo.id})
        return collector_client.get(f"/identifications/{response.json()['id']}").json()

    return send_requests
