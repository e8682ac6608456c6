"""Smoke tests on random weights and five drawn images."""

from dataclasses import replace

import pytest

pytest.importorskip("torch", reason="the optional training dependency group is not installed")

import numpy as np
import torch
from torchvision.models import mobilenet_v2

from druzy.identification.inference.model import load_model
from druzy.identification.inference.ranking import select_candidates
from druzy.identification.tests.photos import read_sample_image
from training.dataset import splice_stones
from training.export import export_model
from training.fine_tune import FineTuningOptions, fine_tune

LAST_CONVOLUTION_KEY = "features.18.0.weight"


@pytest.fixture
def options(manifest_path, tmp_path):
    torch.manual_seed(0)
    network = mobilenet_v2()
    # With the default batch norm statistics, the activations of a random network vanish.
    torch.optim.swa_utils.update_bn([torch.randn(4, 3, 64, 64)], network)
    torch.save(network.state_dict(), tmp_path / "initial.pt")
    (tmp_path / "popular.txt").write_text("amethyst\ncitrine\n")
    return FineTuningOptions(
        checkpoint=tmp_path / "initial.pt",
        manifest=manifest_path,
        popular_labels=tmp_path / "popular.txt",
        output=tmp_path / "fine-tuned.pt",
        step_count=3,
        batch_size=4,
        sizes_px=[48, 64],
        seed=0,
    )


def test_spliced_target_matches_share_of_pixels():
    pixels = torch.stack([torch.zeros(3, 100, 100), torch.ones(3, 100, 100)])
    targets = torch.eye(2)

    splice_stones(pixels, targets, np.arange(2), np.random.default_rng(0))

    assert 0 < targets[0, 1].item() == pytest.approx(pixels[0].mean().item(), abs=0.01)


def test_fine_tuning_changes_the_weights(options):
    initial_weights = torch.load(options.checkpoint)[LAST_CONVOLUTION_KEY]

    fine_tune(options)

    assert not torch.equal(torch.load(options.output)[LAST_CONVOLUTION_KEY], initial_weights)


def test_resumed_run_equals_an_uninterrupted_run(options, monkeypatch):
    monkeypatch.setattr("training.fine_tune.SAVE_INTERVAL_STEPS", 2)
    fine_tune(options)
    expected_state = torch.load(options.output)

    # A run that started again from this other checkpoint would end with different weights.
    fine_tune(replace(options, checkpoint=options.output))

    torch.testing.assert_close(torch.load(options.output), expected_state, rtol=0, atol=0)


def test_exported_model_identifies_a_training_photo(options, tmp_path):
    export_model([options.checkpoint], options.manifest, options.popular_labels, tmp_path / "model")

    model = load_model(tmp_path / "model")
    prediction = model.predict_labels([model.embed_image(read_sample_image("citrine"))])
    assert select_candidates(prediction)[0].label == "citrine"
