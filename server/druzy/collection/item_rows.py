"""Builds the JSON of a page of items without model instances, which triple its time."""

from typing import Any

from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import OuterRef, QuerySet
from django.db.models.functions import JSONObject

from druzy.collection.models import CollectionItem, ItemPhoto
from druzy.collection.serializers import CollectionItemSerializer
from druzy.core.models import Fields
from druzy.photos.serializers import PhotoSerializer

COLUMN_NAMES = [
    name for name in CollectionItemSerializer.Meta.fields if name not in ("photos", "photo_ids")
]


def select_item_rows(items: QuerySet[CollectionItem]) -> QuerySet[CollectionItem, Any]:
    photos = ItemPhoto.objects.filter(item=OuterRef("pk")).values(
        json=JSONObject(id="photo_id", width="photo__width", height="photo__height")
    )
    rows: QuerySet[CollectionItem, Any] = items.values(*COLUMN_NAMES, photos=ArraySubquery(photos))
    return rows


def serialize_item_row(row: Fields, photo_serializer: PhotoSerializer) -> Fields:
    """Return what CollectionItemSerializer returns for the same item, once both are rendered."""
    return {
        **row,
        "photo_ids": [photo["id"] for photo in row["photos"]],
        "photos": [
            photo | photo_serializer.build_signed_urls(photo["id"]) for photo in row["photos"]
        ],
    }
