from datetime import timedelta
from typing import Self, TypeVar

from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.db.models import Q
from django.utils import timezone

from druzy.accounts.models import User
from druzy.core.models import UUIDModel
from druzy.guide.models import Crystal
from druzy.identification.choices import JobStatus, PhysicalTest
from druzy.identification.questions import QUESTIONS_BY_TEST, Question
from druzy.photos.models import Photo

# Under the app's 30 s timeout, so that nothing is charged after the app has reported a failure.
JOB_TIMEOUT = timedelta(seconds=25)
MAX_ANGLE_COUNT = 2
ANGLE_PERIOD = timedelta(hours=1)

JobT = TypeVar("JobT", bound="PhotoJob")


class PhotoJobQuerySet(models.QuerySet[JobT]):
    def filter_pending(self) -> Self:
        return self.filter(status=JobStatus.PENDING)

    def fail_expired(self) -> None:
        expired_jobs = self.filter_pending().filter(created_at__lt=timezone.now() - JOB_TIMEOUT)
        expired_jobs.update(status=JobStatus.FAILED)

    def finish_pending(self, status: JobStatus) -> bool:
        """Set `status` on jobs that are pending and unexpired. Return whether there were any."""
        self.fail_expired()
        return self.filter_pending().update(status=status) > 0


class PhotoJob(UUIDModel):
    """A photo that a worker runs the model on."""

    # A weak reference: deleting a collection item deletes its photos, this one included.
    photo = models.ForeignKey(Photo, models.SET_NULL, null=True, related_name="%(class)ss")
    status = models.CharField(choices=JobStatus, default=JobStatus.PENDING)

    objects = PhotoJobQuerySet.as_manager()

    class Meta:
        abstract = True


class Identification(PhotoJob):
    user = models.ForeignKey(User, models.CASCADE, related_name="identifications")
    tip = models.TextField(blank=True)
    chosen_crystal = models.ForeignKey(Crystal, models.SET_NULL, null=True, related_name="+")
    # Distinguishes "None of these" from an unsaved result. Neither has a chosen_crystal.
    has_choice = models.BooleanField(default=False)

    # The model's output for every label. Answers re-rank it, even after the model has changed.
    probabilities = models.JSONField(default=dict)
    is_stone = models.BooleanField(default=False)
    question_order = ArrayField(models.CharField(choices=PhysicalTest), default=list)
    answers = models.JSONField(default=list)

    class Meta:
        indexes = [
            models.Index(
                name="identification_history_index", fields=["user", "-created_at", "-id"]
            ),
            models.Index(
                name="identification_pending_index",
                fields=["user"],
                condition=Q(status=JobStatus.PENDING),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)

    @property
    def questions(self) -> list[Question]:
        """Empty unless the photos show a stone."""
        return [QUESTIONS_BY_TEST[test] for test in self.question_order] if self.is_stone else []

    @property
    def remaining_angle_count(self) -> int:
        """How many more photos of the stone can be added now."""
        if self.status != JobStatus.DONE or timezone.now() > self.created_at + ANGLE_PERIOD:
            return 0
        used_count = sum(angle.status != JobStatus.FAILED for angle in self.angles.all())
        return MAX_ANGLE_COUNT - used_count


class Angle(PhotoJob):
    """A further photo of an identification's stone. It costs no credit."""

    identification = models.ForeignKey(Identification, models.CASCADE, related_name="angles")

    class Meta:
        ordering = ["created_at"]
        indexes = [
            models.Index(
                name="angle_pending_index",
                fields=["identification"],
                condition=Q(status=JobStatus.PENDING),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Candidate(models.Model):
    identification = models.ForeignKey(Identification, models.CASCADE, related_name="candidates")
    position = models.PositiveSmallIntegerField()
    crystal = models.ForeignKey(Crystal, models.SET_NULL, null=True, related_name="+")
    name = models.CharField(max_length=100)
    confidence = models.FloatField()

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(
                name="candidate_position_is_unique", fields=["identification", "position"]
            ),
        ]

    def __str__(self) -> str:
        return self.name


class ReferencePhoto(UUIDModel):
    """An editor's example of a crystal, which extends the model without training."""

    crystal = models.ForeignKey(Crystal, models.CASCADE, related_name="reference_photos")
    photo = models.ForeignKey(Photo, models.PROTECT, related_name="reference_photos")
    embedding = models.BinaryField(default=b"")
    # The model that computed `embedding`. Blank until a worker has done so.
    model_version = models.CharField(max_length=64, blank=True)

    class Meta:
        ordering = ["created_at"]
        constraints = [
            models.UniqueConstraint(name="reference_photo_is_unique", fields=["crystal", "photo"]),
        ]

    def __str__(self) -> str:
        return str(self.id)
