from collections import Counter

import pytest

from druzy.content.loader import (
    build_article_fields,
    load_content,
    read_article_entries,
    read_horoscope_entries,
)
from druzy.content.models import Article, Horoscope
from druzy.content.serializers import ArticleSerializer
from druzy.content.tests.editing import patch_article
from druzy.content.tests.factories import HoroscopeFactory
from druzy.guide.choices import ZodiacSign
from druzy.guide.loader import CRYSTAL_DIRECTORY
from druzy.guide.tests.factories import CrystalFactory
from druzy.guide.tests.health_claims import HEALTH_CLAIM_PATTERN

ARTICLE_ENTRIES = read_article_entries()
HOROSCOPE_ENTRIES = read_horoscope_entries()


def test_every_kind_of_article_ships():
    kind_counts = Counter(entry["kind"] for entry in ARTICLE_ENTRIES.values())

    assert kind_counts >= Counter(industry=12, news=8, tip=60)


@pytest.mark.parametrize("key", sorted(ARTICLE_ENTRIES))
def test_article_passes_editors_validation(key):
    serializer = ArticleSerializer(data=build_article_fields(ARTICLE_ENTRIES[key], crystal_ids={}))

    assert serializer.is_valid(), serializer.errors


@pytest.mark.parametrize(
    ("entries", "field_name"), [(ARTICLE_ENTRIES, "body"), (HOROSCOPE_ENTRIES, "text")]
)
def test_text_makes_no_health_claim(entries, field_name):
    texts = [entry[field_name] for entry in entries.values()]

    assert list(filter(HEALTH_CLAIM_PATTERN.search, texts)) == []


def test_every_sign_ships_from_november_2026_to_december_2027():
    months = ["2026-11", "2026-12", *(f"2027-{number:02}" for number in range(1, 13))]
    expected_keys = {f"{month}/{sign}" for month in months for sign in ZodiacSign}

    assert HOROSCOPE_ENTRIES.keys() >= expected_keys


@pytest.mark.parametrize(
    ("entries", "field_name"), [(ARTICLE_ENTRIES, "cover_crystal"), (HOROSCOPE_ENTRIES, "crystal")]
)
def test_every_linked_crystal_is_in_the_guide(entries, field_name):
    guide_slugs = {path.stem for path in CRYSTAL_DIRECTORY.glob("*.yaml")}

    assert {entry[field_name] for entry in entries.values()} - guide_slugs == set()


@pytest.mark.django_db
def test_loaded_content_links_to_its_crystals():
    amethyst = CrystalFactory(name="Amethyst")

    load_content()

    assert (amethyst.articles.exists(), amethyst.horoscopes.exists()) == (True, True)


@pytest.mark.django_db
def test_loading_twice_adds_no_rows():
    load_content()

    load_content()

    row_counts = (Article.objects.count(), Horoscope.objects.count())
    assert row_counts == (len(ARTICLE_ENTRIES), len(HOROSCOPE_ENTRIES))


def test_editors_change_survives_loading(editor_client):
    load_content()
    patch_article(editor_client, Article.objects.earliest("published_at"), title="Edited")

    load_content()

    assert Article.objects.filter(title="Edited").exists()


@pytest.mark.django_db
def test_editors_own_horoscope_is_kept():
    HoroscopeFactory(month="2027-01", sign="leo", text="Written by an editor.")

    load_content()

    assert Horoscope.objects.get(month="2027-01", sign="leo").text == "Written by an editor."
