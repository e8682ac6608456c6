from datetime import UTC, datetime

import pytest

from druzy.content.tests.factories import ArticleFactory, IndustryArticleFactory, TipFactory
from druzy.guide.tests.factories import CrystalFactory
from druzy.photos.tests.factories import PhotoFactory

pytestmark = pytest.mark.django_db


def list_titles(client, **query):
    return [article["title"] for article in client.get("/articles", query).json()["results"]]


def test_articles_are_listed_newest_first(api_client):
    ArticleFactory(title="Newer", published_at=datetime(2020, 2, 1, tzinfo=UTC))
    ArticleFactory(title="Older", published_at=datetime(2020, 1, 1, tzinfo=UTC))

    assert list_titles(api_client) == ["Newer", "Older"]


def test_next_page_continues_among_articles_of_one_date(api_client):
    ArticleFactory.create_batch(3)
    cursor = api_client.get("/articles", {"pageSize": 2}).json()["next"]

    assert list_titles(api_client, pageSize=2, cursor=cursor) == list_titles(api_client)[2:]


@pytest.mark.parametrize("client_fixture", ["api_client", "collector_client", "editor_client"])
def test_scheduled_article_is_not_listed(request, client_fixture):
    ArticleFactory(is_scheduled=True)

    assert list_titles(request.getfixturevalue(client_fixture)) == []


def test_scheduled_article_appears_when_due(api_client, time_machine):
    article = ArticleFactory(is_scheduled=True)

    time_machine.move_to(article.published_at)

    assert list_titles(api_client) == [article.title]


@pytest.mark.parametrize(
    ("client_fixture", "expected_titles"),
    [("api_client", []), ("collector_client", []), ("editor_client", ["Tomorrow"])],
)
def test_only_editor_can_ask_for_scheduled_articles(request, client_fixture, expected_titles):
    ArticleFactory(title="Tomorrow", is_scheduled=True)
    client = request.getfixturevalue(client_fixture)

    assert list_titles(client, includeScheduled=True) == expected_titles


@pytest.mark.parametrize(
    ("client_fixture", "expected_status"),
    [("api_client", 404), ("collector_client", 404), ("editor_client", 200)],
)
def test_only_editor_gets_scheduled_article_by_id(request, client_fixture, expected_status):
    article = ArticleFactory(is_scheduled=True)
    client = request.getfixturevalue(client_fixture)

    assert client.get(f"/articles/{article.id}").status_code == expected_status


@pytest.mark.parametrize(
    ("query", "expected_titles"),
    [({"kind": "industry"}, {"Industry"}), ({"excludeKind": "tip"}, {"Industry", "News"})],
)
def test_articles_are_filtered_by_kind(api_client, query, expected_titles):
    ArticleFactory(title="News")
    IndustryArticleFactory(title="Industry")
    TipFactory(title="Tip")

    assert set(list_titles(api_client, **query)) == expected_titles


@pytest.mark.parametrize("search_text", ["AMBER", "forest", "arnika", "forest amber"])
def test_search_matches_title_body_and_source(api_client, search_text):
    IndustryArticleFactory(title="The amber rush", body="Forests were felled.", source_org="Arnika")
    ArticleFactory()

    assert list_titles(api_client, search=search_text) == ["The amber rush"]


@pytest.mark.parametrize(("word_count", "expected_minutes"), [(5, 1), (420, 2), (980, 5)])
def test_reading_time_follows_word_count(api_client, word_count, expected_minutes):
    article = ArticleFactory(body="quartz " * word_count)

    assert api_client.get(f"/articles/{article.id}").json()["readingMinutes"] == expected_minutes


def test_list_takes_one_query(api_client, django_assert_num_queries):
    ArticleFactory.create_batch(5, cover_photo=PhotoFactory(), cover_crystal=CrystalFactory())

    with django_assert_num_queries(1):
        api_client.get("/articles")
