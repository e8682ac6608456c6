"""A request references a row while another request deletes it."""

from functools import partial

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import EditorFactory
from druzy.community.tests.factories import LikeFactory, PostFactory
from druzy.core.tests.concurrency import run_before_statement
from druzy.guide.tests.editing import patch_crystal
from druzy.guide.tests.factories import SimilarCrystalFactory
from druzy.photos.services import delete_unreferenced_photos
from druzy.photos.tests.factories import PhotoFactory

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.mark.parametrize("path", ["/posts/{post.id}/like", "/authors/{post.user_id}/block"])
def test_other_users_request_does_not_fail_account_deletion(
    collector, collector_client, editor_client, path
):
    post = PostFactory(user=collector)
    LikeFactory(post=post)
    send_other_request = partial(editor_client.post, path.format(post=post))

    with run_before_statement('DELETE FROM "community_post"', send_other_request):
        response = collector_client.delete("/account")

    assert response.status_code == 204


def test_photo_deleted_while_item_is_saved_answers_conflict(collector, collector_client):
    photo = PhotoFactory(owner=collector)
    delete_photo = partial(delete_unreferenced_photos, [photo.id])

    with run_before_statement('INSERT INTO "collection_itemphoto"', delete_photo):
        response = collector_client.post("/items", {"photoIds": [photo.id]})

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


def test_update_during_crystal_deletion_answers_conflict(editor_client):
    crystal = SimilarCrystalFactory().crystal
    other_client = create_client(EditorFactory())
    update_statuses = []

    def send_update():
        update_statuses.append(patch_crystal(other_client, crystal, similarCrystals=[]).status_code)

    with run_before_statement('DELETE FROM "guide_crystal"', send_update):
        response = editor_client.delete(f"/crystals/{crystal.id}")

    assert (response.status_code, update_statuses) == (204, [409])
