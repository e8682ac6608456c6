from functools import partial
from uuid import UUID

import pytest

from druzy.core.tests.concurrency import run_concurrently
from druzy.guide.tests.editing import patch_crystal
from druzy.guide.tests.factories import CrystalFactory, SimilarCrystalFactory

UNUSED_ID = str(UUID(int=1))


@pytest.fixture
def crystal(db):
    return CrystalFactory(name="Amethyst")


@pytest.fixture
def new_entry(api_client, crystal):
    entry = api_client.get(f"/crystals/{crystal.id}").json()
    return {**entry, "id": UNUSED_ID, "name": "Rose quartz"}


def test_created_entry_is_visible_to_guests(api_client, editor_client, new_entry):
    editor_client.post("/crystals", new_entry)

    assert api_client.get(f"/crystals/{UNUSED_ID}").json()["slug"] == "rose-quartz"


def test_repeated_create_returns_first_entry(editor_client, new_entry):
    first_entry = editor_client.post("/crystals", new_entry).json()

    response = editor_client.post("/crystals", new_entry)

    assert (response.status_code, response.json()) == (201, first_entry)


@pytest.mark.parametrize("name", ["Améthyst", "紫水晶"])
def test_slug_falls_back_to_id_when_name_gives_no_free_one(editor_client, new_entry, name):
    response = editor_client.post("/crystals", {**new_entry, "name": name})

    assert response.json()["slug"] == UNUSED_ID


def test_entry_can_be_sent_back_whole(editor_client):
    path = f"/crystals/{SimilarCrystalFactory().crystal_id}"
    entry = {**editor_client.get(path).json(), "summary": "Violet quartz"}

    saved_entry = editor_client.put(path, entry).json()

    assert saved_entry == {**entry, "updatedAt": saved_entry["updatedAt"]}


def test_partial_update_keeps_look_alikes(editor_client):
    crystal = SimilarCrystalFactory().crystal

    entry = patch_crystal(editor_client, crystal, summary="Violet quartz").json()

    assert len(entry["similarCrystals"]) == 1


def test_stale_update_answers_edit_conflict(editor_client, crystal):
    patch_crystal(editor_client, crystal, summary="First")

    response = patch_crystal(editor_client, crystal, summary="Second")

    assert (response.status_code, response.json()["code"]) == (409, "edit_conflict")


@pytest.mark.django_db(transaction=True)
def test_only_one_simultaneous_update_succeeds(editor_client, crystal):
    responses = run_concurrently([partial(patch_crystal, editor_client, crystal)] * 3)

    assert sorted(response.status_code for response in responses) == [200, 409, 409]


def test_update_requires_version(editor_client, crystal):
    response = editor_client.patch(f"/crystals/{crystal.id}", {"summary": "Violet quartz"})

    assert list(response.json()["fields"]) == ["updatedAt"]


def test_identifiable_is_read_only(editor_client, crystal):
    assert patch_crystal(editor_client, crystal, identifiable=True).json()["identifiable"] is False


def test_rename_keeps_previous_name_as_alias(editor_client, crystal):
    entry = patch_crystal(editor_client, crystal, name="Violet quartz", aliases=[]).json()

    assert entry["aliases"] == ["Amethyst"]


def test_rename_keeps_slug(editor_client, crystal):
    assert patch_crystal(editor_client, crystal, name="Violet quartz").json()["slug"] == "amethyst"


def test_rename_to_own_alias_swaps_them(editor_client):
    crystal = CrystalFactory(name="Iolite", aliases=["Cordierite"])

    assert patch_crystal(editor_client, crystal, name="Cordierite").json()["aliases"] == ["Iolite"]


@pytest.mark.parametrize(
    "fields",
    [
        {"name": "PYRITE"},
        {"name": "fool's gold"},
        {"aliases": ["pyrite"]},
        {"aliases": ["Fool's gold"]},
    ],
)
def test_name_or_alias_of_another_entry_is_refused(editor_client, crystal, fields):
    CrystalFactory(name="Pyrite", aliases=["Fool's gold"])

    assert list(patch_crystal(editor_client, crystal, **fields).json()["fields"]) == list(fields)


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"id": UNUSED_ID}, "id"),
        ({"name": " "}, "name"),
        ({"colours": []}, "colours"),
        ({"chakraTags": ["elbow"]}, "chakraTags"),
        ({"hardnessMax": 11}, "hardnessMax"),
        ({"hardnessMin": 8}, "hardnessMax"),
        ({"specificGravityMax": "NaN"}, "specificGravityMax"),
        ({"toxicityRating": "toxic"}, "toxicityNote"),
        ({"ethicalNotes": "Mined unsafely."}, "ethicalSources"),
        ({"ethicalSources": [{"title": "Report", "url": "ftp://example.com"}]}, "ethicalSources"),
        ({"artwork": {"shape": "geode"}}, "artwork"),
        ({"similarCrystals": [{"distinction": "Softer."}]}, "similarCrystals"),
        ({"similarCrystals": [{"crystalId": UNUSED_ID, "distinction": "Soft"}]}, "similarCrystals"),
    ],
)
def test_invalid_value_is_reported_at_its_field(editor_client, crystal, fields, expected_field):
    response = patch_crystal(editor_client, crystal, **fields)

    assert list(response.json()["fields"]) == [expected_field]


def test_crystal_cannot_be_its_own_look_alike(editor_client, crystal):
    link = {"crystalId": crystal.id, "distinction": "None."}

    response = patch_crystal(editor_client, crystal, similarCrystals=[link])

    assert list(response.json()["fields"]) == ["similarCrystals"]


def test_look_alike_cannot_be_listed_twice(editor_client, crystal):
    link = {"crystalId": CrystalFactory().id, "distinction": "Softer."}

    response = patch_crystal(editor_client, crystal, similarCrystals=[link, link])

    assert list(response.json()["fields"]) == ["similarCrystals"]


def test_deleted_entry_is_removed_from_look_alikes(editor_client):
    link = SimilarCrystalFactory()

    editor_client.delete(f"/crystals/{link.look_alike_id}")

    assert editor_client.get(f"/crystals/{link.crystal_id}").json()["similarCrystals"] == []
