import io
import json
import os
from pathlib import Path

import pytest
from django.core.management import CommandError, call_command
from PIL import Image

from druzy.identification.tests.photos import read_sample_image

DATASET_DIRECTORY = os.environ.get("PHOTO_DATASET_DIRECTORY")


def evaluate_model(manifest_path):
    output = io.StringIO()
    call_command("evaluate_model", manifest_path, split="validation", stdout=output)
    return json.loads(output.getvalue())


def write_manifest(directory, *lines):
    path = directory / "manifest.csv"
    path.write_text("\n".join(lines))
    return path


def test_report_measures_the_requested_split(tmp_path):
    read_sample_image("amethyst").save(tmp_path / "amethyst.jpg")
    Image.new("RGB", (64, 64), "grey").save(tmp_path / "blank.jpg")
    manifest_path = write_manifest(
        tmp_path,
        "path,label,split",
        "amethyst.jpg,amethyst,validation",
        "amethyst.jpg,pyrite,validation",
        "amethyst.jpg,pyrite,train",
        "blank.jpg,not-a-stone,validation",
    )

    report = evaluate_model(manifest_path)

    assert (report["top1"], report["non_stone_rejection_rate"]) == (0.5, 1)


@pytest.mark.parametrize(
    ("lines", "expected_message"),
    [
        (["path,split"], r"lacks columns \['label'\]"),
        (["path,label,split", "a.jpg,jade,train"], "no rows with split='validation'"),
        (["path,label,split", "missing.jpg,jade,validation"], "missing.jpg"),
        (["path,label,split", "manifest.csv,jade,validation"], "cannot identify image file"),
    ],
)
def test_invalid_manifest_is_reported(tmp_path, lines, expected_message):
    manifest_path = write_manifest(tmp_path, *lines)

    with pytest.raises(CommandError, match=expected_message):
        evaluate_model(manifest_path)


@pytest.mark.skipif(not DATASET_DIRECTORY, reason="PHOTO_DATASET_DIRECTORY is not set")
def test_accuracy_on_real_photos_has_not_regressed():
    report = evaluate_model(Path(DATASET_DIRECTORY) / "manifest.csv")

    assert report["top1"] >= 0.46
    assert report["top3"] >= 0.62
