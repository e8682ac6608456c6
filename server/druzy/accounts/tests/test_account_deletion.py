from uuid import uuid4

import pytest

from druzy.accounts.exceptions import InvalidTokenError
from druzy.accounts.models import MagicCode
from druzy.accounts.services import lock_user
from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import PASSWORD
from druzy.accounts.tests.magic_codes import request_code
from druzy.photos.models import Photo
from druzy.photos.tests.factories import PhotoFactory


def test_sign_in_fails_after_deletion(api_client, collector, collector_client):
    collector_client.delete("/account")

    response = api_client.post("/auth/signin", {"email": collector.email, "password": PASSWORD})
    assert response.json()["code"] == "invalid_credentials"


def test_deletion_revokes_other_devices_tokens(collector, collector_client):
    other_client = create_client(collector)

    collector_client.delete("/account")

    assert other_client.get("/account").json()["code"] == "invalid_token"


def test_deletion_removes_only_own_photos(collector, collector_client):
    PhotoFactory(owner=collector)
    other_photo = PhotoFactory()

    collector_client.delete("/account")

    assert list(Photo.objects.all()) == [other_photo]


@pytest.mark.django_db(transaction=True)
def test_deletion_removes_files(collector, collector_client, media_directory):
    PhotoFactory(owner=collector)

    collector_client.delete("/account")

    assert list(media_directory.rglob("*.jpg")) == []


def test_deletion_removes_pending_magic_code(collector, collector_client):
    request_code(collector.email)

    collector_client.delete("/account")

    assert not MagicCode.objects.exists()


@pytest.mark.django_db
def test_locking_deleted_user_raises_invalid_token():
    with pytest.raises(InvalidTokenError):
        lock_user(uuid4())
