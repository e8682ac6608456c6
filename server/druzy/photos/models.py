from django.conf import settings
from django.db import models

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
    """A deleted photo's file. The row stays until storage has removed it, so a retry finds it."""

    file_name = models.CharField()

    def __str__(self) -> str:
        return self.file_name
