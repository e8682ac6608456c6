"""Checks the guide's data files. Each test lists the entries that break its rule."""

from collections import Counter

import pytest
from django.utils.text import slugify

from druzy.core.starter_content import read_yaml
from druzy.guide.loader import build_crystal_fields, load_content, read_crystal_entries
from druzy.guide.models import Crystal, CrystalPhoto
from druzy.guide.names import normalise_name
from druzy.guide.photo_import.importer import PHOTO_CREDITS_PATH, list_photo_credits
from druzy.guide.serializers import CrystalPhotoSerializer, CrystalSerializer
from druzy.guide.tests.health_claims import HEALTH_CLAIM_PATTERN
from druzy.photos.models import Photo

MAX_GUIDE_BYTE_COUNT = 300_000


@pytest.fixture(scope="module")
def entries():
    return read_crystal_entries()


@pytest.fixture(scope="module")
def credits_by_slug():
    return read_yaml(PHOTO_CREDITS_PATH)


def find_duplicates(values):
    return [value for value, count in Counter(values).items() if count > 1]


def find_violations(entries, get_violation):
    return {
        slug: violation for slug, entry in entries.items() if (violation := get_violation(entry))
    }


def get_entry_errors(entry):
    serializer = CrystalSerializer(data=build_crystal_fields(entry))
    serializer.is_valid()
    return serializer.errors


def get_credit_errors(credits):
    serializer = CrystalPhotoSerializer(data=credits, many=True)
    del serializer.child.fields["id"]
    serializer.is_valid()
    return serializer.errors


def get_look_alike_slugs(entry):
    return {link["slug"] for link in entry["similar_crystals"]}


def create_photo_rows():
    for credit in list_photo_credits():
        del credit["path"]
        CrystalPhoto.objects.create(photo=Photo.objects.create(width=960, height=720), **credit)


def test_guide_has_at_least_500_entries(entries):
    assert len(entries) >= 500


def test_entries_pass_editors_validation(entries):
    assert find_violations(entries, get_entry_errors) == {}


def test_entries_have_same_keys(entries):
    expected_keys = entries["amethyst"].keys()

    assert find_violations(entries, lambda entry: entry.keys() ^ expected_keys) == {}


def test_file_names_are_slugs_of_names(entries):
    assert [slugify(entry["name"]) for entry in entries.values()] == list(entries)


def test_no_name_or_alias_belongs_to_two_entries(entries):
    names = [name for entry in entries.values() for name in [entry["name"], *entry["aliases"]]]

    assert find_duplicates(map(normalise_name, names)) == []


def test_every_entry_has_a_look_alike(entries):
    assert find_violations(entries, lambda entry: not entry["similar_crystals"]) == {}


def test_look_alikes_are_in_guide(entries):
    slugs = set(entries)

    assert find_violations(entries, lambda entry: get_look_alike_slugs(entry) - slugs) == {}


@pytest.mark.parametrize("field_name", ["description", "properties", "care_tips"])
def test_text_is_not_shared_between_entries(entries, field_name):
    assert find_duplicates(entry[field_name] for entry in entries.values()) == []


@pytest.mark.parametrize("field_name", ["description", "properties"])
def test_text_makes_no_health_claim(entries, field_name):
    claims = find_violations(entries, lambda entry: HEALTH_CLAIM_PATTERN.search(entry[field_name]))

    assert claims == {}


def test_photo_credits_pass_editors_validation(credits_by_slug):
    assert find_violations(credits_by_slug, get_credit_errors) == {}


def test_photo_credits_belong_to_entries(entries, credits_by_slug):
    assert credits_by_slug.keys() - entries.keys() == set()


@pytest.mark.django_db
def test_all_entries_load(entries):
    load_content()

    assert Crystal.objects.count() == len(entries)


def test_gzipped_guide_with_photo_credits_is_at_most_300_kb(api_client):
    load_content()
    create_photo_rows()

    response = api_client.get("/crystals", headers={"Accept-Encoding": "gzip"})

    assert response.status_code == 200
    assert len(response.content) <= MAX_GUIDE_BYTE_COUNT
