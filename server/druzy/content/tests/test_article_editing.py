from uuid import uuid4

import pytest

from druzy.content.models import Article
from druzy.content.tests.editing import patch_article
from druzy.content.tests.factories import ArticleFactory, IndustryArticleFactory
from druzy.guide.tests.factories import CrystalFactory

NEW_ARTICLE = {"title": "How geodes form", "body": "Slowly.", "kind": "news"}


def test_editor_creates_article_with_every_field(api_client, editor_client):
    expected_fields = {
        "title": "The amber rush",
        "body": "## Findings",
        "kind": "industry",
        "sourceOrg": "Example Institute",
        "sourceUrl": "https://example.com/report",
        "coverCrystalId": str(CrystalFactory().id),
        "publishedAt": "2020-01-01T12:00:00Z",
    }

    editor_client.post("/articles", expected_fields)

    [article] = api_client.get("/articles").json()["results"]
    assert article.items() >= expected_fields.items()


def test_article_without_date_is_published_at_once(editor_client):
    assert editor_client.post("/articles", NEW_ARTICLE).json()["isPublished"] is True


def test_repeated_create_of_scheduled_article_returns_first_row(editor_client):
    fields = {**NEW_ARTICLE, "id": uuid4(), "publishedAt": "2999-01-01T12:00:00Z"}
    editor_client.post("/articles", fields)

    response = editor_client.post("/articles", fields)

    assert (response.status_code, Article.objects.count()) == (201, 1)


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("title", "  "),
        ("body", ""),
        pytest.param("body", "a" * 20_001, id="body-too-long"),
        ("kind", "advert"),
        ("sourceUrl", "ftp://example.com/report"),
        ("coverCrystalId", "00000000-0000-4000-8000-000000000000"),
        ("publishedAt", "tomorrow"),
    ],
)
def test_invalid_value_is_reported_at_its_field(editor_client, field_name, value):
    response = editor_client.post("/articles", {**NEW_ARTICLE, field_name: value})

    assert list(response.json()["fields"]) == [field_name]


def test_null_source_organisation_is_stored_as_blank(editor_client):
    response = editor_client.post("/articles", {**NEW_ARTICLE, "sourceOrg": None})

    assert response.json()["sourceOrg"] == ""


def test_industry_article_requires_source(editor_client):
    response = editor_client.post("/articles", {**NEW_ARTICLE, "kind": "industry"})

    assert list(response.json()["fields"]) == ["sourceOrg", "sourceUrl"]


def test_industry_article_cannot_lose_its_source_link(editor_client):
    response = patch_article(editor_client, IndustryArticleFactory(), sourceUrl="")

    assert list(response.json()["fields"]) == ["sourceUrl"]


def test_editor_changes_one_field(editor_client):
    response = patch_article(editor_client, IndustryArticleFactory(), title="Revised")

    assert response.json()["title"] == "Revised"


def test_second_save_of_one_version_conflicts(editor_client):
    article = ArticleFactory()
    patch_article(editor_client, article, title="First")

    assert patch_article(editor_client, article, title="Second").json()["code"] == "edit_conflict"


def test_editor_deletes_scheduled_article(editor_client):
    editor_client.delete(f"/articles/{ArticleFactory(is_scheduled=True).id}")

    assert not Article.objects.exists()
