"""The MobileNetV2 backbone and the classifier that fine-tunes it."""

from copy import deepcopy
from itertools import pairwise
from pathlib import Path

import torch
from torch import nn
from torch.nn import functional
from torch.nn.utils.fusion import fuse_conv_bn_eval
from torchvision.models import mobilenet_v2  # type: ignore[import-untyped]  # No py.typed marker.

FEATURE_COUNT = 1280
FROZEN_BLOCK_COUNT = 5
COSINE_SCALE = 20
DROPOUT_PROBABILITY = 0.2


def load_backbone(checkpoint_path: Path) -> nn.Sequential:
    """Load the `features.*` keys of a torchvision MobileNetV2 state dict."""
    state = torch.load(checkpoint_path, map_location="cpu", weights_only=True)
    backbone: nn.Sequential = mobilenet_v2().features
    backbone.load_state_dict(
        {
            key.removeprefix("features."): tensor
            for key, tensor in state.items()
            if key.startswith("features.")
        }
    )
    return backbone


def fold_batch_norms(backbone: nn.Sequential) -> nn.Sequential:
    """Merge each batch norm into its convolution, in place, and return `backbone`.

    The ONNX exporter would otherwise store merged weights once for each call of the backbone.
    """
    for block in backbone.eval().modules():
        if not isinstance(block, nn.Sequential):
            continue
        for index, (layer, next_layer) in enumerate(pairwise(list(block))):
            if isinstance(layer, nn.Conv2d) and isinstance(next_layer, nn.BatchNorm2d):
                block[index] = fuse_conv_bn_eval(layer, next_layer)
                block[index + 1] = nn.Identity()
    return backbone


def split_backbone(backbone: nn.Sequential) -> tuple[nn.Sequential, nn.Sequential]:
    """Return a frozen copy of the first blocks of `backbone`, and its other blocks.

    The first blocks detect generic edges and colours, and are the slowest to train.
    """
    stem = fold_batch_norms(deepcopy(backbone[:FROZEN_BLOCK_COUNT])).requires_grad_(False)
    return stem, backbone[FROZEN_BLOCK_COUNT:]


class CosineClassifier(nn.Module):
    """Scores labels by cosine similarity, as the served prototypes do."""

    def __init__(self, blocks: nn.Sequential, label_count: int) -> None:
        super().__init__()
        self.blocks = blocks
        self.embedding_norm = nn.BatchNorm1d(FEATURE_COUNT, affine=False)
        self.dropout = nn.Dropout(DROPOUT_PROBABILITY)
        self.label_weights = nn.Parameter(torch.randn(label_count, FEATURE_COUNT) * 0.01)

    def forward(self, stem_features: torch.Tensor) -> torch.Tensor:
        embeddings = self.dropout(self.embedding_norm(self.blocks(stem_features).mean(dim=(2, 3))))
        return COSINE_SCALE * functional.linear(
            functional.normalize(embeddings), functional.normalize(self.label_weights)
        )
