"""The MobileNetV2 backbone and the classifier that fine-tunes it."""

from pathlib import Path

import torch
from torch import nn
from torch.nn import functional
from torchvision.models import mobilenet_v2

FEATURE_COUNT = 1280
FROZEN_BLOCK_COUNT = 5
COSINE_SCALE = 20
DROPOUT_PROBABILITY = 0.1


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


class CosineClassifier(nn.Module):
    """Scores labels by cosine similarity, as the served prototypes do."""

    def __init__(self, backbone: nn.Sequential, label_count: int) -> None:
        super().__init__()
        self.features = backbone
        self.embedding_norm = nn.BatchNorm1d(FEATURE_COUNT, affine=False)
        self.dropout = nn.Dropout(DROPOUT_PROBABILITY)
        self.label_weights = nn.Parameter(torch.randn(label_count, FEATURE_COUNT) * 0.01)
        # The first blocks detect generic edges and colours, and are the slowest to train.
        self.features[:FROZEN_BLOCK_COUNT].requires_grad_(False).eval()

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        embeddings = self.dropout(self.embedding_norm(self.features(pixels).mean(dim=(2, 3))))
        return COSINE_SCALE * functional.linear(
            functional.normalize(embeddings), functional.normalize(self.label_weights)
        )
