"""Extends the shipped model with the reference photos that editors add."""

import logging
from functools import lru_cache
from uuid import UUID

import numpy as np
from django.db import transaction
from django.db.models import Count, Q, QuerySet
from PIL import Image

from druzy.core.locks import acquire_transaction_lock
from druzy.guide.models import Crystal
from druzy.identification.inference.model import IdentificationModel, load_model
from druzy.identification.inference.prototypes import MIN_REFERENCE_PHOTO_COUNT
from druzy.identification.inference.vectors import Embedding
from druzy.identification.models import ReferencePhoto
from druzy.identification.results import match_labels
from druzy.photos.models import Photo

logger = logging.getLogger(__name__)


def embed_photo(photo: Photo) -> Embedding:
    with photo.image.open() as file, Image.open(file) as image:
        return load_model().embed_image(image)


def filter_embedded_references() -> QuerySet[ReferencePhoto]:
    """Return the references whose embeddings the current model computed."""
    return ReferencePhoto.objects.filter(model_version=load_model().version).order_by()


def filter_stale_references() -> QuerySet[ReferencePhoto]:
    return ReferencePhoto.objects.exclude(model_version=load_model().version)


def embed_reference(reference: ReferencePhoto) -> None:
    try:
        embedding = embed_photo(reference.photo)
    except OSError:
        # The reference stays stale, so the next run retries it.
        logger.exception("Could not read the photo of reference id=%s", reference.id)
        return
    ReferencePhoto.objects.filter(id=reference.id).update(
        embedding=embedding.tobytes(), model_version=load_model().version
    )


def load_extended_model() -> IdentificationModel:
    """Return the model with the references that exist now, so that no worker needs a restart."""
    return _merge_references(frozenset(filter_embedded_references().values_list("id", flat=True)))


@lru_cache(maxsize=1)
def _merge_references(reference_ids: frozenset[UUID]) -> IdentificationModel:
    references = ReferencePhoto.objects.filter(id__in=reference_ids)
    embeddings_by_slug: dict[str, list[Embedding]] = {}
    for slug, data in references.values_list("crystal__slug", "embedding"):
        embeddings_by_slug.setdefault(slug, []).append(np.frombuffer(data, np.float32))
    return load_model().merge_references(embeddings_by_slug)


@transaction.atomic
def refresh_identifiable_flags() -> None:
    # Without the lock, a slower writer could overwrite the flags with an older count.
    acquire_transaction_lock("identifiable_flags")
    known_ids = [crystal.id for crystal in match_labels(load_model().labels).values()]
    extended_ids = (
        filter_embedded_references()
        .values("crystal_id")
        .annotate(photo_count=Count("id"))
        .filter(photo_count__gte=MIN_REFERENCE_PHOTO_COUNT)
        .values("crystal_id")
    )
    is_identifiable = Q(id__in=known_ids) | Q(id__in=extended_ids)
    # update() keeps updated_at, which would otherwise mark the entry as changed by an editor.
    Crystal.objects.filter(is_identifiable, identifiable=False).update(identifiable=True)
    Crystal.objects.filter(~is_identifiable, identifiable=True).update(identifiable=False)
