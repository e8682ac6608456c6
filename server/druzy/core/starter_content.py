"""Loads the content that ships with the server, without overwriting what editors have done."""

import hashlib
import json
import uuid
from collections.abc import Callable, Mapping
from pathlib import Path
from typing import Any, TypeVar

import yaml
from django.core.serializers.json import DjangoJSONEncoder
from django.db import IntegrityError, transaction
from django.db.models import Exists, OuterRef, QuerySet
from psycopg.errors import UniqueViolation

from druzy.core.models import Fields, StarterContentRecord, TimestampedModel, assign_fields

ContentT = TypeVar("ContentT", bound=TimestampedModel)
Entry = dict[str, Any]


def read_yaml(path: Path) -> Any:
    return yaml.load(path.read_bytes(), Loader=yaml.CSafeLoader)


def sync_starter_content(
    model: type[ContentT],
    entries: Mapping[str, Entry],
    build_fields: Callable[[Entry], Fields],
) -> dict[str, ContentT]:
    """Create a row for each new entry, and update the row of each changed entry.

    `entries` maps a permanent key, such as a slug, to JSON-serialisable data. A row that was saved
    or deleted since it was loaded is an editor's, and is skipped. Returns the rows written, by
    key, so that the caller can set their relations.
    """
    row_ids = {key: derive_row_id(model, key) for key in entries}
    records = StarterContentRecord.objects.in_bulk(row_ids.values())
    written_rows = {}

    with transaction.atomic():
        rows = model._default_manager.select_for_update(no_key=True).in_bulk(row_ids.values())
        for key, entry in entries.items():
            row_id, checksum = row_ids[key], calculate_checksum(entry)
            existing_row = rows.get(row_id)
            if record := records.get(row_id):
                is_edited_or_deleted = (
                    not existing_row or existing_row.updated_at != record.row_updated_at
                )
                if is_edited_or_deleted or record.entry_checksum == checksum:
                    continue
            row = existing_row or model(id=row_id)
            if write_row(row, build_fields(entry)):
                StarterContentRecord(
                    row_id=row_id, row_updated_at=row.updated_at, entry_checksum=checksum
                ).save(force_insert=record is None)
                written_rows[key] = row
    return written_rows


def filter_unedited_rows(model: type[ContentT]) -> QuerySet[ContentT]:
    """Return the rows that `sync_starter_content` wrote and no editor has saved since."""
    records = StarterContentRecord.objects.filter(
        row_id=OuterRef("id"), row_updated_at=OuterRef("updated_at")
    )
    return model._default_manager.filter(Exists(records))


def derive_row_id(model: type[TimestampedModel], key: str) -> uuid.UUID:
    """Return the entry's permanent ID.

    A model's IDs differ only in their last 48 bits. Random bytes do not compress, and the guide's
    download holds over a thousand IDs.
    """
    model_id = uuid.uuid5(uuid.NAMESPACE_URL, f"druzy://{model._meta.label_lower}")
    return uuid.UUID(bytes=model_id.bytes[:10] + uuid.uuid5(model_id, key).bytes[10:])


def calculate_checksum(entry: Entry) -> str:
    text = json.dumps(entry, sort_keys=True, cls=DjangoJSONEncoder)
    return hashlib.sha256(text.encode()).hexdigest()


def write_row(row: TimestampedModel, fields: Fields) -> bool:
    """Save `fields`. Return False if an editor's own row already has one of their unique values."""
    assign_fields(row, fields)
    try:
        with transaction.atomic():
            row.save()
    except IntegrityError as error:
        if isinstance(error.__cause__, UniqueViolation):
            return False
        raise
    return True
