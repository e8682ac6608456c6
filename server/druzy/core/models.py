import uuid

from django.db import models
from django.utils import timezone


class UUIDModel(models.Model):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        abstract = True


class TimestampedModel(UUIDModel):
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        abstract = True


class StarterContentRecord(models.Model):
    """What `load_content` last wrote to a row. It outlives the row, so a deletion is remembered."""

    row_id = models.UUIDField(primary_key=True)
    row_updated_at = models.DateTimeField()
    entry_checksum = models.CharField(max_length=64)

    def __str__(self) -> str:
        return str(self.row_id)
