"""Fine-tunes a MobileNetV2 checkpoint on the `train` split. Repeat the command to resume it."""

import argparse
import logging
from dataclasses import dataclass
from pathlib import Path

import numpy as np
import torch
from torch.nn import functional
from torch.optim.swa_utils import AveragedModel, get_ema_multi_avg_fn

from druzy.identification.evaluation.manifest import read_manifest
from training.dataset import TrainingDataset
from training.network import CosineClassifier, load_backbone, split_backbone

logger = logging.getLogger(__name__)

LEARNING_RATE = 0.0008
WEIGHT_DECAY = 0.05
LABEL_SMOOTHING = 0.03
TEACHER_DECAY = 0.997
MAX_TEACHER_WEIGHT = 0.5
WARMUP_STEP_COUNT = 150
DECAY_FRACTION = 0.6
SAVE_INTERVAL_STEPS = 50


@dataclass(frozen=True)
class FineTuningOptions:
    checkpoint: Path
    manifest: Path
    popular_labels: Path
    output: Path
    step_count: int
    batch_size: int
    # Each size gets an equal share of the steps, in this order.
    sizes_px: list[int]
    seed: int


def calculate_learning_rate(step: int, step_count: int) -> float:
    """Warm up linearly, hold, then decay linearly to zero."""
    warmup_factor = (step + 1) / WARMUP_STEP_COUNT
    decay_factor = (step_count - step) / (step_count * DECAY_FRACTION)
    return LEARNING_RATE * min(warmup_factor, 1, decay_factor)


def save_atomically(state: object, path: Path) -> None:
    temporary_path = path.with_suffix(".tmp")
    torch.save(state, temporary_path)
    temporary_path.replace(path)


def fine_tune(options: FineTuningOptions) -> None:
    torch.manual_seed(options.seed)
    dataset = TrainingDataset(
        read_manifest(options.manifest, "train"), options.popular_labels.read_text().split()
    )
    backbone = load_backbone(options.checkpoint)
    stem, blocks = split_backbone(backbone)
    classifier = CosineClassifier(blocks, len(dataset.labels))
    # A moving average of the classifier. Its predictions soften wrong labels and empty crops.
    teacher = AveragedModel(
        classifier, multi_avg_fn=get_ema_multi_avg_fn(TEACHER_DECAY), use_buffers=True
    ).eval()
    optimizer = torch.optim.AdamW(classifier.parameters(), weight_decay=WEIGHT_DECAY, fused=True)
    # With the label frequencies in the logits, the embedding does not have to encode them.
    logit_offsets = torch.from_numpy(dataset.label_probabilities).float().log()

    first_step = 0
    resume_path = options.output.with_suffix(".resume.pt")
    if resume_path.exists():
        state = torch.load(resume_path, weights_only=True)
        classifier.load_state_dict(state["classifier"])
        teacher.load_state_dict(state["teacher"])
        optimizer.load_state_dict(state["optimizer"])
        first_step = state["next_step"]

    losses = []
    for step in range(first_step, options.step_count):
        # Seeding each step makes a resumed run identical to an uninterrupted one.
        rng = np.random.default_rng([options.seed, step])
        torch.manual_seed(int(rng.integers(2**32)))
        progress = step / options.step_count
        size_px = options.sizes_px[int(progress * len(options.sizes_px))]
        pixels, targets = dataset.sample_batch(options.batch_size, size_px, rng)
        with torch.no_grad():
            stem_features = stem(pixels)
            teacher_targets = (teacher(stem_features) + logit_offsets).softmax(dim=1)
        loss = functional.cross_entropy(
            classifier(stem_features) + logit_offsets,
            targets.lerp(teacher_targets, min(progress, MAX_TEACHER_WEIGHT)),
            label_smoothing=LABEL_SMOOTHING,
        )
        optimizer.zero_grad()
        torch.autograd.backward(loss)
        optimizer.param_groups[0]["lr"] = calculate_learning_rate(step, options.step_count)
        optimizer.step()
        teacher.update_parameters(classifier)
        losses.append(loss.item())

        if (step + 1) % SAVE_INTERVAL_STEPS == 0:
            logger.info("step=%d loss=%.3f", step + 1, np.mean(losses[-SAVE_INTERVAL_STEPS:]))
            state = {
                "classifier": classifier.state_dict(),
                "teacher": teacher.state_dict(),
                "optimizer": optimizer.state_dict(),
                "next_step": step + 1,
            }
            save_atomically(state, resume_path)
    save_atomically(backbone.state_dict(prefix="features."), options.output)


def main() -> None:
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("checkpoint", type=Path)
    parser.add_argument("--manifest", type=Path, required=True)
    parser.add_argument("--popular-labels", type=Path, required=True)
    parser.add_argument("--output", type=Path, required=True)
    parser.add_argument("--step-count", type=int, required=True)
    parser.add_argument("--batch-size", type=int, default=48)
    parser.add_argument("--sizes-px", type=int, nargs="+", default=[128, 160, 192])
    parser.add_argument("--seed", type=int, default=0)
    logging.basicConfig(level=logging.INFO, format="%(asctime)s %(message)s")
    fine_tune(FineTuningOptions(**vars(parser.parse_args())))


if __name__ == "__main__":
    main()
