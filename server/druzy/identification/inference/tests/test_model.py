"""Tests of the committed model."""

import numpy as np
import pytest
from PIL import Image

from config.environment import SERVER_DIRECTORY
from druzy.identification.inference.model import MODEL_DIRECTORY, load_model
from druzy.identification.inference.ranking import select_candidates
from druzy.identification.tests.photos import read_sample_image

GUIDE_DIRECTORY = SERVER_DIRECTORY / "druzy" / "guide" / "data" / "crystals"
MAX_MODEL_SIZE_BYTES = 25_000_000


def create_blank_image(colour="grey"):
    return Image.new("RGB", (640, 480), colour)


def classify_images(*images):
    model = load_model()
    return model.predict_labels([model.embed_image(image) for image in images])


def test_model_is_loaded_once():
    assert load_model() is load_model()


def test_model_files_are_within_the_size_limit():
    assert sum(path.stat().st_size for path in MODEL_DIRECTORY.iterdir()) <= MAX_MODEL_SIZE_BYTES


def test_every_label_has_a_guide_entry():
    guide_slugs = {path.stem for path in GUIDE_DIRECTORY.glob("*.yaml")}

    assert set(load_model().labels) <= guide_slugs


def test_embedding_has_unit_length():
    embedding = load_model().embed_image(read_sample_image("amethyst"))

    assert np.linalg.norm(embedding) == pytest.approx(1)


def test_drawn_amethyst_is_identified():
    prediction = classify_images(read_sample_image("amethyst"))

    assert select_candidates(prediction)[0].label == "amethyst"


@pytest.mark.parametrize("colour", ["grey", "white", "black", "tan", "pink"])
def test_blank_image_is_not_a_stone(colour):
    assert not classify_images(create_blank_image(colour)).is_stone


def test_probabilities_are_a_distribution_over_all_labels():
    probabilities = classify_images(read_sample_image("amethyst")).probabilities

    assert tuple(probabilities) == load_model().labels
    assert sum(probabilities.values()) == pytest.approx(1)


def test_second_photo_adds_its_evidence():
    amethyst, citrine = read_sample_image("amethyst"), read_sample_image("citrine")
    initial_probability = classify_images(citrine).probabilities["amethyst"]

    prediction = classify_images(citrine, amethyst)

    assert prediction.probabilities["amethyst"] > initial_probability


def test_photo_without_a_stone_does_not_affect_the_others():
    amethyst = read_sample_image("amethyst")

    assert classify_images(create_blank_image(), amethyst) == classify_images(amethyst)
