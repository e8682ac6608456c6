import gzip
import json

import pytest

from druzy.guide.models import Crystal
from druzy.guide.names import match_crystals
from druzy.guide.tests.factories import CrystalFactory, CrystalPhotoFactory, SimilarCrystalFactory

pytestmark = pytest.mark.django_db


def test_guide_is_sorted_by_name_ignoring_case(api_client):
    CrystalFactory(name="Zircon")
    CrystalFactory(name="agate")

    crystals = api_client.get("/crystals").json()

    assert [crystal["name"] for crystal in crystals] == ["agate", "Zircon"]


def test_guide_holds_complete_entries(api_client):
    crystal = CrystalPhotoFactory().crystal

    assert api_client.get("/crystals").json() == [api_client.get(f"/crystals/{crystal.id}").json()]


def test_entry_lists_look_alikes(api_client):
    link = SimilarCrystalFactory(distinction="It is softer.")

    entry = api_client.get(f"/crystals/{link.crystal_id}").json()

    assert entry["similarCrystals"] == [
        {"crystalId": str(link.look_alike_id), "distinction": "It is softer."}
    ]


def test_guide_is_gzipped_on_request(api_client):
    CrystalFactory()

    response = api_client.get("/crystals", headers={"Accept-Encoding": "gzip, br"})

    assert response["Content-Encoding"] == "gzip"
    assert json.loads(gzip.decompress(response.content)) == api_client.get("/crystals").json()


def test_unchanged_guide_answers_not_modified(api_client):
    CrystalFactory()
    etag = api_client.get("/crystals")["ETag"]

    assert api_client.get("/crystals", headers={"If-None-Match": etag}).status_code == 304


@pytest.mark.parametrize(
    "change_guide",
    [
        pytest.param(lambda crystal: CrystalFactory(), id="create"),
        pytest.param(lambda crystal: crystal.save(), id="edit"),
        pytest.param(lambda crystal: crystal.delete(), id="delete"),
        pytest.param(lambda crystal: CrystalPhotoFactory(crystal=crystal), id="import photo"),
        pytest.param(lambda crystal: Crystal.objects.update(identifiable=True), id="identifiable"),
    ],
)
def test_any_change_replaces_cached_guide(api_client, change_guide):
    crystal = CrystalFactory()
    cached_response = api_client.get("/crystals")

    change_guide(crystal)

    response = api_client.get("/crystals", headers={"If-None-Match": cached_response["ETag"]})
    assert response.json() != cached_response.json()


def test_photo_urls_use_each_requests_host(api_client):
    photo_id = CrystalPhotoFactory().photo_id
    api_client.get("/crystals")

    [entry] = api_client.get("/crystals", headers={"Host": "lan.example.com"}).json()

    assert entry["imageUrls"] == [f"http://lan.example.com/photos/{photo_id}"]


@pytest.mark.parametrize("row_count", [1, 5])
def test_guide_query_count_is_constant(api_client, django_assert_num_queries, row_count):
    CrystalPhotoFactory.create_batch(row_count)
    SimilarCrystalFactory.create_batch(row_count)

    with django_assert_num_queries(6):
        api_client.get("/crystals")


def test_repeat_request_queries_only_version(api_client, django_assert_num_queries):
    CrystalPhotoFactory()
    api_client.get("/crystals")

    with django_assert_num_queries(2):
        api_client.get("/crystals")


@pytest.mark.parametrize("name", ["TIGER'S EYE", " tiger\u2019s  eye", "tigereye"])
def test_name_or_alias_matches_ignoring_case(name):
    crystal = CrystalFactory(name="Tiger's eye", aliases=["Tigereye"])

    assert match_crystals([name]) == {name: crystal}


def test_unknown_name_has_no_match():
    CrystalFactory(name="Rose quartz")

    assert match_crystals(["Quartz"]) == {}
