import pytest

from druzy.guide.models import Crystal
from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.jobs import predict_stone
from druzy.identification.loader import load_content
from druzy.identification.models import ReferencePhoto
from druzy.identification.references import filter_stale_references, load_extended_model
from druzy.identification.tasks import REFERENCE_BATCH_SIZE, enqueue_stale_references
from druzy.identification.tests.factories import ReferencePhotoFactory
from druzy.identification.tests.photos import create_spotted_stone_photo
from druzy.photos.models import Photo
from druzy.photos.tests.factories import PhotoFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def new_crystal():
    return CrystalFactory(name="Leopard stone")


@pytest.fixture
def add_references(editor, editor_client, run_tasks):
    def send_requests(crystal, photo_count):
        for seed in range(photo_count):
            body = {"crystalId": crystal.id, "photoId": create_spotted_stone_photo(editor, seed).id}
            with run_tasks():
                editor_client.post("/reference-photos", body)

    return send_requests


def test_new_crystal_is_identified_from_photo_outside_its_references(
    new_crystal, add_references, collector, identify_photo
):
    add_references(new_crystal, photo_count=5)

    result = identify_photo(create_spotted_stone_photo(collector, seed=99))

    assert result["candidates"][0]["crystalId"] == str(new_crystal.id)


@pytest.mark.parametrize(("photo_count", "expected_flag"), [(4, False), (5, True)])
def test_five_references_make_crystal_identifiable(
    new_crystal, add_references, photo_count, expected_flag
):
    add_references(new_crystal, photo_count)

    assert Crystal.objects.get().identifiable is expected_flag


def test_removing_fifth_reference_clears_identifiable_flag(
    new_crystal, add_references, editor_client
):
    add_references(new_crystal, photo_count=5)

    editor_client.delete(f"/reference-photos/{ReferencePhoto.objects.first().id}")

    assert not Crystal.objects.get().identifiable


def test_removing_fifth_reference_removes_label_from_loaded_model(
    new_crystal, add_references, editor_client
):
    add_references(new_crystal, photo_count=5)
    load_extended_model()

    editor_client.delete(f"/reference-photos/{ReferencePhoto.objects.first().id}")

    assert new_crystal.slug not in load_extended_model().labels


def test_references_refine_known_crystal(amethyst, add_references, collector):
    photo = create_spotted_stone_photo(collector, seed=99)
    previous_probability = predict_stone([photo]).probabilities["amethyst"]

    add_references(amethyst, photo_count=1)

    assert predict_stone([photo]).probabilities["amethyst"] > previous_probability


def test_embeddings_of_another_model_version_are_ignored(new_crystal):
    ReferencePhotoFactory.create_batch(5, crystal=new_crystal, model_version="previous")

    assert new_crystal.slug not in load_extended_model().labels


def test_worker_start_recomputes_embeddings_of_another_model_version(new_crystal):
    ReferencePhotoFactory.create_batch(
        REFERENCE_BATCH_SIZE + 1, crystal=new_crystal, model_version="previous"
    )

    enqueue_stale_references()

    assert not filter_stale_references().exists()


def test_unreadable_reference_does_not_block_others():
    unreadable_reference, *_ = ReferencePhotoFactory.create_batch(3)
    unreadable_reference.photo.image.delete(save=False)

    enqueue_stale_references()

    assert filter_stale_references().get() == unreadable_reference


def test_list_reports_embedding_progress_of_one_crystal(new_crystal, add_references, editor_client):
    add_references(new_crystal, photo_count=1)
    ReferencePhotoFactory(crystal=new_crystal)
    ReferencePhotoFactory()

    references = editor_client.get(f"/reference-photos?crystalId={new_crystal.id}").json()

    assert [reference["isEmbedded"] for reference in references] == [True, False]


def test_repeated_reference_is_stored_once(new_crystal, editor, editor_client):
    body = {"crystalId": new_crystal.id, "photoId": PhotoFactory(owner=editor).id}
    editor_client.post("/reference-photos", body)

    response = editor_client.post("/reference-photos", body)

    assert response.json()["id"] == str(ReferencePhoto.objects.get().id)


def test_photo_of_collector_cannot_become_reference(new_crystal, editor_client):
    body = {"crystalId": new_crystal.id, "photoId": PhotoFactory().id}

    assert editor_client.post("/reference-photos", body).status_code == 400


def test_removing_reference_deletes_its_photo(editor_client):
    editor_client.delete(f"/reference-photos/{ReferencePhotoFactory().id}")

    assert not Photo.objects.exists()


def test_loader_flags_only_crystals_that_model_knows(amethyst):
    CrystalFactory(name="Leopard stone", identifiable=True)

    load_content()

    assert Crystal.objects.get(identifiable=True) == amethyst


def test_loader_does_not_count_as_edit(amethyst):
    load_content()

    assert Crystal.objects.get().updated_at == amethyst.updated_at
