from datetime import timedelta

import pytest
from django.utils import timezone

from druzy.photos.signatures import create_signature
from druzy.photos.tests.factories import PhotoFactory
from druzy.photos.tests.uploads import build_image_bytes, upload_photo


@pytest.fixture
def photo(collector_client):
    return upload_photo(collector_client, build_image_bytes()).json()


@pytest.mark.parametrize("url_field", ["url", "thumbnailUrl"])
def test_signed_url_works_without_token(api_client, photo, url_field):
    response = api_client.get(photo[url_field], headers={"Accept": "image/*"})

    assert (response.status_code, response["Content-Type"]) == (200, "image/jpeg")


def test_signed_url_expires_after_a_day(api_client, photo, time_machine):
    time_machine.move_to(timezone.now() + timedelta(days=1, seconds=1))

    assert api_client.get(photo["url"]).status_code == 404


def test_signature_is_invalid_for_another_photo(api_client, photo):
    signature = create_signature(PhotoFactory().id)

    assert api_client.get(f"/photos/{photo['id']}", {"signature": signature}).status_code == 404


def test_owner_needs_no_signature(collector_client, photo):
    assert collector_client.get(f"/photos/{photo['id']}").status_code == 200


@pytest.mark.parametrize("client_fixture", ["api_client", "editor_client"])
@pytest.mark.parametrize("path", ["/photos/{id}", "/photos/{id}/thumbnail"])
def test_private_photo_is_not_found_by_others(request, photo, client_fixture, path):
    client = request.getfixturevalue(client_fixture)

    assert client.get(path.format(id=photo["id"])).status_code == 404


def test_ownerless_photo_does_not_belong_to_guests(api_client):
    assert api_client.get(f"/photos/{PhotoFactory(owner=None).id}").status_code == 404
