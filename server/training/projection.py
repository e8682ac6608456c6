"""Linear discriminant analysis, which suppresses what varies between photos of one label."""

import torch
from torch import nn
from torch.nn import functional

EMBEDDING_LENGTH = 192
# The multiple of the mean variance that is added to the within-label covariance's diagonal.
COVARIANCE_SHRINKAGE = 2


def fit_projection(
    features: torch.Tensor, label_indices: torch.Tensor, weights: torch.Tensor
) -> nn.Linear:
    """Fit the map from features to embeddings. `weights` has one value per row and sums to 1."""
    mean = weights @ features
    deviations = (weights @ (features - mean).square()).sqrt()
    # Without a floor, an almost constant feature would be amplified into noise.
    deviations += 0.01 * deviations.mean()
    samples = functional.normalize((features - mean) / deviations)

    memberships = functional.one_hot(label_indices).T * weights
    label_weights = memberships.sum(dim=1, keepdim=True)
    label_means = memberships @ samples / label_weights
    residuals = samples - label_means[label_indices]
    covariance = residuals.T * weights @ residuals
    covariance.diagonal().add_(COVARIANCE_SHRINKAGE * covariance.diagonal().mean())

    # Whiten by the covariance, then keep the directions in which the label means differ most.
    factor = torch.linalg.cholesky(covariance)
    whitened_means = torch.linalg.solve_triangular(
        factor, (label_means * label_weights.sqrt()).T, upper=False
    )
    directions = torch.linalg.svd(whitened_means, full_matrices=False).U[:, :EMBEDDING_LENGTH]
    matrix = torch.linalg.solve_triangular(factor.T, directions, upper=True).T / deviations

    projection = nn.Linear(matrix.shape[1], matrix.shape[0])
    projection.load_state_dict({"weight": matrix, "bias": -matrix @ mean})
    return projection
