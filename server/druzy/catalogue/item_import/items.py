"""Builds the unsaved item that a row describes."""

from typing import Any

from django.db.models import Model

from druzy.catalogue.choices import ImportField
from druzy.catalogue.item_import.rows import ParsedRow
from druzy.collection.models import Category, CollectionItem
from druzy.guide.models import Crystal

TEXT_FIELDS = [
    ImportField.CUSTOM_NAME,
    ImportField.CUSTOM_CRYSTAL_NAME,
    ImportField.LOCALITY,
    ImportField.STORAGE_LOCATION,
    ImportField.SOURCE,
    ImportField.INTENTION,
    ImportField.NOTES,
]
COPIED_FIELDS = {
    *TEXT_FIELDS,
    ImportField.ACQUIRED_ON,
    ImportField.PRICE,
    ImportField.CURRENCY,
    ImportField.WEIGHT_GRAMS,
    ImportField.CREATED_AT,
}
# An exported stone may have had only a photo, so its ID is enough.
IDENTIFYING_FIELDS = {
    ImportField.CRYSTAL,
    ImportField.CUSTOM_CRYSTAL_NAME,
    ImportField.CUSTOM_NAME,
    ImportField.DRUZY_ID,
}


def get_max_length(model: type[Model], field_name: str) -> int:
    model_field: Any = model._meta.get_field(field_name)
    return int(model_field.max_length)


MAX_LENGTHS = {
    **{field: get_max_length(CollectionItem, field) for field in TEXT_FIELDS},
    ImportField.CRYSTAL: get_max_length(CollectionItem, ImportField.CUSTOM_CRYSTAL_NAME),
    ImportField.CATEGORY: get_max_length(Category, "name"),
}


def list_value_errors(row: ParsedRow) -> list[str]:
    errors = [
        f"{field.label} has {length:,} characters. Shorten it to {max_length:,}."
        for field, max_length in MAX_LENGTHS.items()
        if (length := len(row.values.get(field, ""))) > max_length
    ]
    if IDENTIFYING_FIELDS.isdisjoint(row.values):
        errors.append("This row has no crystal and no name. Add one, or delete the row.")
    return errors


def build_item(row: ParsedRow, crystal: Crystal | None) -> CollectionItem:
    fields = {str(name): value for name, value in row.values.items() if name in COPIED_FIELDS}
    if crystal is None:
        fields.setdefault("custom_crystal_name", row.values.get(ImportField.CRYSTAL, ""))
    return CollectionItem(crystal=crystal, **fields)
