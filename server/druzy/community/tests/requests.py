from uuid import UUID

from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import UserFactory


def create_clients(user_count):
    return [create_client(user) for user in UserFactory.create_batch(user_count)]


def list_ids(client, path="/posts", **query):
    return [UUID(row["id"]) for row in client.get(path, query).json()["results"]]


def get_post(client, post):
    return client.get(f"/posts/{post.id}").json()


def send_report(client, post, reason="spam"):
    return client.post(f"/posts/{post.id}/report", {"reason": reason})


def send_reports(clients, post):
    return [send_report(client, post) for client in clients]
