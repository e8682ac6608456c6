from uuid import uuid4

import pytest

from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.models import Identification
from druzy.identification.results import DAYLIGHT_TIP
from druzy.identification.tests.factories import CandidateFactory, IdentificationFactory
from druzy.identification.tests.photos import create_blank_photo
from druzy.photos.services import delete_unreferenced_photos
from druzy.photos.tests.factories import PhotoFactory


def test_new_identification_is_pending(collector_client, amethyst_photo):
    response = collector_client.post("/identifications", {"photoId": amethyst_photo.id})

    assert response.status_code == 201
    assert response.json()["status"] == "pending"


def test_amethyst_photo_is_matched_to_its_guide_entry(identify_photo, amethyst, amethyst_photo):
    candidate = identify_photo(amethyst_photo)["candidates"][0]

    assert (candidate["name"], candidate["crystalId"]) == ("Amethyst", str(amethyst.id))


def test_tip_is_care_tip_of_top_crystal(identify_photo, amethyst, amethyst_photo):
    assert identify_photo(amethyst_photo)["tip"] == amethyst.care_tips


def test_label_is_matched_by_alias_ignoring_case(identify_photo, amethyst_photo):
    crystal = CrystalFactory(name="Violet quartz", aliases=["AMETHYST"])

    assert identify_photo(amethyst_photo)["candidates"][0]["crystalId"] == str(crystal.id)


def test_label_without_guide_entry_has_name_only(identify_photo, amethyst_photo):
    candidate = identify_photo(amethyst_photo)["candidates"][0]

    assert (candidate["name"], candidate["crystalId"]) == ("Amethyst", None)


def test_photo_without_stone_gets_daylight_tip_and_no_candidates(identify_photo, collector):
    result = identify_photo(create_blank_photo(collector))

    assert (result["status"], result["candidates"], result["tip"]) == ("done", [], DAYLIGHT_TIP)


def test_repeated_create_makes_one_identification(collector_client, amethyst_photo):
    body = {"id": uuid4(), "photoId": amethyst_photo.id}
    collector_client.post("/identifications", body)

    response = collector_client.post("/identifications", body)

    assert response.json()["id"] == str(Identification.objects.get().id)


def test_guest_cannot_identify(api_client, amethyst_photo):
    assert api_client.post("/identifications", {"photoId": amethyst_photo.id}).status_code == 401


def test_photo_of_another_user_is_refused(collector_client):
    response = collector_client.post("/identifications", {"photoId": PhotoFactory().id})

    assert list(response.json()["fields"]) == ["photoId"]


def test_identification_of_another_user_is_not_found(collector_client):
    assert collector_client.get(f"/identifications/{IdentificationFactory().id}").status_code == 404


def test_result_outlives_its_photo(collector, collector_client):
    identification = CandidateFactory(identification__user=collector).identification
    delete_unreferenced_photos([identification.photo_id])

    result = collector_client.get(f"/identifications/{identification.id}").json()

    assert (result["photo"], len(result["candidates"])) == (None, 1)


def test_history_lists_own_results_newest_first(collector, collector_client):
    older, newer = IdentificationFactory.create_batch(2, user=collector)
    IdentificationFactory(user=collector, status="failed")
    IdentificationFactory()

    results = collector_client.get("/identifications?status=done").json()["results"]

    assert [result["id"] for result in results] == [str(newer.id), str(older.id)]


@pytest.mark.parametrize("row_count", [1, 5])
def test_history_query_count_is_constant(
    collector, collector_client, django_assert_num_queries, row_count
):
    CandidateFactory.create_batch(row_count, identification__user=collector)

    with django_assert_num_queries(5):
        collector_client.get("/identifications")
