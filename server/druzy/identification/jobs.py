"""What a worker does with an identification or an angle. Running a job twice changes nothing."""

from collections.abc import Iterable, Iterator
from contextlib import contextmanager, suppress
from typing import Any
from uuid import UUID

from django.db import transaction

from druzy.accounts.events import send_user_event
from druzy.accounts.exceptions import InvalidTokenError
from druzy.identification.choices import JobStatus
from druzy.identification.credits import charge_credit
from druzy.identification.inference.ranking import Prediction
from druzy.identification.models import Angle, Identification, PhotoJobQuerySet
from druzy.identification.references import embed_photo, load_extended_model
from druzy.identification.results import lock_result, save_result
from druzy.photos.models import Photo


def process_identification(identification_id: UUID) -> None:
    job = Identification.objects.filter(id=identification_id)
    job.fail_expired()
    identification = job.filter_pending().select_related("photo").first()
    if identification is None:
        return

    with report_outcome(job, identification):
        prediction = predict_stone([identification.photo])
        with transaction.atomic():
            user = lock_result(identification)
            if job.finish_pending(JobStatus.DONE):
                save_prediction(identification.id, prediction)
                charge_credit(user)


def process_angle(angle_id: UUID) -> None:
    job = Angle.objects.filter(id=angle_id)
    job.fail_expired()
    angle = job.filter_pending().select_related("photo", "identification__photo").first()
    if angle is None:
        return

    identification = angle.identification
    with report_outcome(job, identification):
        earlier_photos = Photo.objects.filter(
            angles__identification=identification, angles__status=JobStatus.DONE
        )
        prediction = predict_stone([identification.photo, *earlier_photos, angle.photo])
        with transaction.atomic():
            lock_result(identification)
            if job.finish_pending(JobStatus.DONE):
                save_prediction(identification.id, prediction)


@contextmanager
def report_outcome(job: PhotoJobQuerySet[Any], identification: Identification) -> Iterator[None]:
    """Fail `job` if the block raises, and notify the user's devices either way."""
    try:
        # lock_user raises this when the account, and the job with it, was deleted meanwhile.
        with suppress(InvalidTokenError):
            yield
    except Exception:
        job.finish_pending(JobStatus.FAILED)
        raise
    finally:
        event = {"type": "identification.updated", "id": str(identification.id)}
        send_user_event(identification.user_id, event)


def predict_stone(photos: Iterable[Photo | None]) -> Prediction:
    """Classify one stone from those of its photos that have not been deleted."""
    return load_extended_model().predict_labels([embed_photo(photo) for photo in photos if photo])


def save_prediction(identification_id: UUID, prediction: Prediction) -> None:
    # Read under the user's lock, because answers may have arrived while the model ran.
    identification = Identification.objects.get(id=identification_id)
    identification.probabilities = prediction.probabilities
    identification.is_stone = prediction.is_stone
    identification.save(update_fields=["probabilities", "is_stone"])
    save_result(identification)
