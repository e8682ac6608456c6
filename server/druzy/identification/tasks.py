from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import worker_process_init, worker_ready
from PIL import Image

from druzy.core.error_handlers import OUTAGE_ERRORS
from druzy.identification.inference.model import load_model
from druzy.identification.jobs import process_angle, process_identification
from druzy.identification.references import (
    embed_reference,
    filter_stale_references,
    refresh_identifiable_flags,
)

# Small, so that identifications run between the batches after a change of model.
REFERENCE_BATCH_SIZE = 10
MIN_UUID = UUID(int=0)


# A job whose pool process is killed returns to the queue. JOB_TIMEOUT bounds the repeats.
@shared_task(reject_on_worker_lost=True)
def run_identification(identification_id: UUID) -> None:
    process_identification(identification_id)


@shared_task(reject_on_worker_lost=True)
def run_angle(angle_id: UUID) -> None:
    process_angle(angle_id)


@shared_task(autoretry_for=OUTAGE_ERRORS, retry_backoff=True, max_retries=None)
def embed_stale_references(after_id: UUID = MIN_UUID) -> None:
    """Embed references that are new or from another model version, one batch for each task."""
    references = filter_stale_references().filter(id__gt=after_id).select_related("photo")
    batch = list(references.order_by("id")[:REFERENCE_BATCH_SIZE])
    for reference in batch:
        embed_reference(reference)

    if len(batch) == REFERENCE_BATCH_SIZE:
        embed_stale_references.delay(batch[-1].id)
    else:
        refresh_identifiable_flags()


@worker_process_init.connect
def preload_model(**kwargs: Any) -> None:
    """Run the model once, so that the first job does not wait for ONNX Runtime to initialise."""
    load_model().embed_image(Image.new("RGB", (1, 1)))


@worker_ready.connect
def enqueue_stale_references(**kwargs: Any) -> None:
    """A new model arrives with a deployment, which restarts the workers."""
    embed_stale_references.delay()
