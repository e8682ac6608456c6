from rest_framework.test import APIClient

from druzy.accounts.tokens import issue_token


def create_client(user):
    """Return a client that is signed in as `user` on a new device."""
    return create_token_client(issue_token(user))


def create_token_client(token):
    return APIClient(headers={"Authorization": f"Bearer {token}"})
