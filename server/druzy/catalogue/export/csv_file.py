import codecs
import csv
import io
from collections.abc import Iterable
from decimal import Decimal

from druzy.catalogue.choices import ImportField
from druzy.catalogue.formulas import escape_formula
from druzy.collection.models import CollectionItem

EXPORTED_FIELDS = [
    field for field in ImportField if field not in (ImportField.WEIGHT_UNIT, ImportField.IGNORED)
]


def encode_header() -> bytes:
    headers = [*(field.label for field in EXPORTED_FIELDS), "Last changed", "Photos"]
    # Without the byte order mark, Excel reads the file in the system's legacy encoding.
    return codecs.BOM_UTF8 + encode_row(headers)


def encode_item(item: CollectionItem, photo_paths: Iterable[str]) -> bytes:
    values = [get_field_value(item, field) for field in EXPORTED_FIELDS]
    return encode_row([*values, item.updated_at.isoformat(), " ".join(photo_paths)])


def get_field_value(item: CollectionItem, field: ImportField) -> object:
    match field:
        case ImportField.CRYSTAL:
            return item.crystal and item.crystal.name
        case ImportField.CATEGORY:
            return item.category and item.category.name
        case ImportField.WEIGHT_GRAMS if item.weight_grams is not None:
            return format_weight(item.weight_grams)
        case ImportField.CREATED_AT:
            return item.created_at.isoformat()
        case ImportField.DRUZY_ID:
            return item.id
    return getattr(item, field)


def format_weight(weight_grams: Decimal) -> str:
    """Never writes three decimals, because "1.234" can also be read as 1234."""
    text = f"{weight_grams.normalize():f}"
    return f"{text}0" if len(text.partition(".")[2]) == 3 else text


def encode_row(values: Iterable[object]) -> bytes:
    line = io.StringIO()
    csv.writer(line).writerow(
        "" if value is None else escape_formula(str(value)) for value in values
    )
    return line.getvalue().encode()
