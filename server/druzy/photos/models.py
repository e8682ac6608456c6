from django.conf import settings
from django.db import models
from django.db.models.functions import Now

from druzy.core.models import UUIDModel


class Photo(UUIDModel):
    # Null for imported guide photos, and for editorial photos that outlive their uploader.
    owner = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.SET_NULL, null=True, related_name="photos"
    )
    image = models.FileField(upload_to="photos/%Y/%m")
    thumbnail = models.FileField(upload_to="thumbnails/%Y/%m")
    width = models.PositiveSmallIntegerField()
    height = models.PositiveSmallIntegerField()

    def __str__(self) -> str:
        return str(self.id)

    @property
    def file_names(self) -> list[str]:
        return [str(self.image), str(self.thumbnail)]


class PendingFileDeletion(UUIDModel):
    """A file that no photo uses. The row stays until storage has removed it, for retries."""

    file_name = models.CharField(db_index=True)
    # In the future for the files of an upload that may still be saved.
    due_at = models.DateTimeField(db_default=Now())

    def __str__(self) -> str:
        return self.file_name
