import uuid
from collections.abc import Iterable
from typing import Any

from django.contrib.postgres.indexes import GinIndex, OpClass
from django.db import models
from django.db.models.functions import Upper
from django.utils import timezone

# A row's values by field name.
Fields = dict[str, Any]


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


def assign_fields(row: models.Model, fields: Fields) -> None:
    for name, value in fields.items():
        setattr(row, name, value)


def build_search_index(name: str, field_names: Iterable[str]) -> GinIndex:
    """Serves `icontains`, which compares upper case and would otherwise read every row."""
    return GinIndex(*(OpClass(Upper(field), "gin_trgm_ops") for field in field_names), name=name)
