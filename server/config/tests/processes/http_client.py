import json
from contextlib import contextmanager

import requests
from websockets.sync.client import connect

from config.tests.processes.waiting import TIMEOUT_SECONDS, wait_until


class HttpClient(requests.Session):
    """A signed-in client of one API process."""

    def __init__(self, address, token):
        super().__init__()
        self.address = address
        self.token = token
        self.headers["Authorization"] = f"Bearer {token}"
        # Ignores HTTP_PROXY.
        self.trust_env = False

    def request(self, method, path, **options):
        url = f"http://{self.address}{path}"
        return super().request(method, url, timeout=TIMEOUT_SECONDS, **options)

    def start_identification(self, photo):
        """Return the ID of the new identification."""
        return self.post("/identifications", json={"photoId": str(photo.id)}).json()["id"]

    def get_status(self, identification_id):
        return self.get(f"/identifications/{identification_id}").json()["status"]

    def wait_for_final_status(self, identification_id):
        wait_until(lambda: self.get_status(identification_id) != "pending")
        return self.get_status(identification_id)

    def identify_photo(self, photo):
        """Return the final status."""
        return self.wait_for_final_status(self.start_identification(photo))

    def get_remaining_credit_count(self):
        return self.get("/account").json()["creditsRemaining"]

    @contextmanager
    def open_socket(self):
        with connect(f"ws://{self.address}/ws", proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
            socket.send(json.dumps({"token": self.token}))
            assert receive_event(socket) == {"type": "ready"}
            yield socket


def receive_event(socket):
    return json.loads(socket.recv(TIMEOUT_SECONDS))
