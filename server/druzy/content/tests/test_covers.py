import pytest

from druzy.content.tests.editing import patch_article
from druzy.content.tests.factories import ArticleFactory
from druzy.guide.tests.factories import CrystalFactory
from druzy.photos.models import Photo
from druzy.photos.tests.factories import PhotoFactory


@pytest.fixture
def article(editor):
    return ArticleFactory(cover_photo=PhotoFactory(owner=editor))


def test_uploaded_photo_becomes_cover_url(editor, editor_client):
    photo = PhotoFactory(owner=editor)

    response = patch_article(editor_client, ArticleFactory(), coverPhotoId=photo.id)

    assert response.json()["coverUrl"] == f"http://testserver/photos/{photo.id}"


@pytest.mark.parametrize(("is_scheduled", "expected_status"), [(False, 200), (True, 404)])
def test_cover_is_public_only_once_published(api_client, is_scheduled, expected_status):
    article = ArticleFactory(cover_photo=PhotoFactory(), is_scheduled=is_scheduled)

    assert api_client.get(f"/photos/{article.cover_photo_id}").status_code == expected_status


def test_editor_gets_signed_url_for_scheduled_cover(api_client, editor_client):
    article = ArticleFactory(cover_photo=PhotoFactory(), is_scheduled=True)

    cover_photo = editor_client.get(f"/articles/{article.id}").json()["coverPhoto"]

    assert api_client.get(cover_photo["thumbnailUrl"]).status_code == 200


def test_collectors_photo_cannot_be_a_cover(editor_client):
    response = patch_article(editor_client, ArticleFactory(), coverPhotoId=PhotoFactory().id)

    assert list(response.json()["fields"]) == ["coverPhotoId"]


def test_editor_keeps_cover_that_another_editor_uploaded(editor_client):
    article = ArticleFactory(cover_photo=PhotoFactory())

    response = patch_article(editor_client, article, coverPhotoId=article.cover_photo_id)

    assert response.json()["coverPhoto"]["id"] == str(article.cover_photo_id)


def test_removed_cover_is_deleted(editor_client, article):
    patch_article(editor_client, article, coverPhotoId=None)

    assert not Photo.objects.exists()


def test_deleting_article_deletes_its_cover(editor_client, article):
    editor_client.delete(f"/articles/{article.id}")

    assert not Photo.objects.exists()


def test_cover_survives_uploaders_account_deletion(api_client, editor_client, article):
    editor_client.delete("/account")

    assert api_client.get(f"/photos/{article.cover_photo_id}").status_code == 200


def test_article_survives_deletion_of_its_cover_crystal(editor_client):
    article = ArticleFactory(cover_crystal=CrystalFactory())

    editor_client.delete(f"/crystals/{article.cover_crystal_id}")

    assert editor_client.get(f"/articles/{article.id}").json()["coverCrystalId"] is None
