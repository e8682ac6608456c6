"""Storage has no transactions, so a row records each file that must be deleted."""

from collections.abc import Iterable
from datetime import datetime

from django.core.files.storage import default_storage
from django.db.models import QuerySet
from django.utils import timezone

from druzy.photos.models import PendingFileDeletion, Photo


def schedule_file_deletions(photos: Iterable[Photo], due_at: datetime) -> None:
    PendingFileDeletion.objects.bulk_create(
        PendingFileDeletion(file_name=name, due_at=due_at)
        for photo in photos
        for name in photo.file_names
    )


def filter_photo_deletions(photo: Photo) -> QuerySet[PendingFileDeletion]:
    return PendingFileDeletion.objects.filter(file_name__in=photo.file_names)


def filter_due_deletions() -> QuerySet[PendingFileDeletion]:
    return PendingFileDeletion.objects.filter(due_at__lte=timezone.now())


def complete_file_deletions(deletions: Iterable[PendingFileDeletion]) -> None:
    for deletion in deletions:
        default_storage.delete(deletion.file_name)
        deletion.delete()
