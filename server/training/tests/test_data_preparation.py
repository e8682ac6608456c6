from dataclasses import replace
from pathlib import Path

import numpy as np
import pytest

from druzy.identification.evaluation.manifest import LabelledPhoto, read_manifest
from training.merge_manifests import remove_duplicates
from training.prototypes import build_prototypes, calculate_priors
from training.sampling import calculate_photo_weights


def test_four_photos_from_one_source_count_as_two():
    photos = [LabelledPhoto(Path("jade.jpg"), "jade", source="shop", form="raw")] * 4

    assert calculate_photo_weights(photos).sum() == pytest.approx(2)


def test_label_with_one_photo_has_a_prototype_only_if_it_is_popular(manifest_path):
    photos = read_manifest(manifest_path, "train")

    prototypes = build_prototypes(photos, np.eye(len(photos)), popular_labels=["citrine"])

    assert prototypes.labels == ("amethyst", "citrine", "not-a-stone")


def test_label_with_more_sources_has_a_higher_prior():
    jade_photos = [LabelledPhoto(Path("jade.jpg"), "jade", source, "raw") for source in "ab"]
    opal_photos = [LabelledPhoto(Path("opal.jpg"), "opal", "a", "raw")] * 9

    priors = calculate_priors(jade_photos + opal_photos, popular_labels=[])

    assert priors["jade"] > priors["opal"]


def test_resized_copy_is_removed_as_a_duplicate(manifest_path, tmp_path):
    amethyst, _, _, pyrite, _ = read_manifest(manifest_path, "train")
    resized_copy = replace(amethyst, path=tmp_path / "copy.jpg")
    amethyst.load_image().reduce(3).save(resized_copy.path)

    assert remove_duplicates([resized_copy, pyrite], known_photos=[amethyst]) == [pyrite]
