"""The graph that is exported: fine-tuned backbones, pooling and the projection."""

from collections.abc import Sequence

import torch
from torch import nn
from torch.nn import functional

# The short edge of the training photos, so that sharper photos give the same statistics.
INPUT_SIZE_PX = 256
VIEW_SIZE_PX = 192
# The last block of each stage. Earlier stages keep colour and texture that the last one drops.
MEAN_BLOCK_INDICES = (3, 6, 10, 13, 16, 17)
DEVIATION_BLOCK_INDICES = (3, 6, 10, 13)
# The crop extends this many standard deviations of the saliency from its centre.
CROP_DEVIATION_COUNT = 1.6
MIN_CROP_FRACTION = 1 / 3


def calculate_spatial_weights(saliency: torch.Tensor, size: Sequence[int]) -> torch.Tensor:
    """Resize `saliency` to `size` and sharpen it into weights whose sum is 1."""
    weights = functional.interpolate(saliency, list(size), mode="bilinear").square()
    return weights / weights.sum(dim=(2, 3), keepdim=True)


def crop_to_saliency(pixels: torch.Tensor, saliency: torch.Tensor) -> torch.Tensor:
    """Return the square of `pixels` around the salient region. Coordinates are in [-1, 1]."""
    cell_count = saliency.shape[-1]
    weights = calculate_spatial_weights(saliency, saliency.shape[2:]).permute(0, 2, 3, 1)
    cells = build_coordinate_grid(cell_count)
    centre = (weights * cells).sum(dim=(1, 2), keepdim=True)
    variance = (weights * (cells - centre).square()).sum(dim=(1, 2, 3), keepdim=True) / 2
    radius = (CROP_DEVIATION_COUNT * variance.sqrt()).clamp(MIN_CROP_FRACTION, 1.0)
    centre = centre.maximum(radius - 1).minimum(1 - radius)
    grid = centre + radius * build_coordinate_grid(VIEW_SIZE_PX)
    return functional.grid_sample(pixels, grid, align_corners=False)


def build_coordinate_grid(cell_count: int) -> torch.Tensor:
    """Return the (x, y) centre of each cell, with shape (cell_count, cell_count, 2)."""
    coordinates = (2 * torch.arange(cell_count) + 1) / cell_count - 1
    return torch.stack(torch.meshgrid(coordinates, coordinates, indexing="xy"), dim=-1)


def pool_features(backbone: nn.Module, view: torch.Tensor) -> tuple[torch.Tensor, torch.Tensor]:
    """Return the features of `view`, pooled over the stone, and the saliency that locates it."""
    feature_maps = []
    activations = view
    for block in backbone.children():
        activations = block(activations)
        feature_maps.append(activations)
    # After fine-tuning, the last block responds to the stone and hardly to the background.
    saliency = activations.square().mean(dim=1, keepdim=True) + torch.finfo(torch.float32).eps

    last_weights = saliency / saliency.sum(dim=(2, 3), keepdim=True)
    features = [(activations * last_weights).sum(dim=(2, 3)).sqrt()]
    for index in MEAN_BLOCK_INDICES:
        feature_map = feature_maps[index]
        weights = calculate_spatial_weights(saliency, feature_map.shape[2:])
        mean = (feature_map * weights).sum(dim=(2, 3), keepdim=True)
        features.append(mean.flatten(1))
        if index in DEVIATION_BLOCK_INDICES:
            features.append(((feature_map - mean).square() * weights).sum(dim=(2, 3)).sqrt())
    return torch.cat(features, dim=1), saliency


class FeatureExtractor(nn.Module):
    """Joins each backbone's features, averaged over the whole photo and a crop of the stone."""

    def __init__(self, backbones: Sequence[nn.Sequential]) -> None:
        super().__init__()
        self.backbones = nn.ModuleList(backbones)

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        whole_view = functional.interpolate(pixels, VIEW_SIZE_PX, mode="bilinear")
        features = []
        for backbone in self.backbones:
            whole_features, saliency = pool_features(backbone, whole_view)
            crop_features, _ = pool_features(backbone, crop_to_saliency(pixels, saliency).flip(3))
            features.append((whole_features + crop_features) / 2)
        return torch.cat(features, dim=1)


class EmbeddingNetwork(nn.Module):
    def __init__(self, extractor: FeatureExtractor, projection: nn.Linear) -> None:
        super().__init__()
        self.extractor = extractor
        self.projection = projection

    def forward(self, pixels: torch.Tensor) -> torch.Tensor:
        return functional.normalize(self.projection(self.extractor(pixels)))
