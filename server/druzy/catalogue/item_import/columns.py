"""Decides which field each column of a spreadsheet holds."""

from dataclasses import dataclass

from druzy.catalogue.choices import ImportField
from druzy.catalogue.formulas import unescape_formula
from druzy.catalogue.item_import.prices import KNOWN_CODES
from druzy.catalogue.item_import.weights import GRAMS_BY_UNIT
from druzy.core.csv_tables import CsvError, CsvTable, match_columns

MAX_COLUMN_COUNT = 256
SAMPLE_COUNT = 3
MAX_SAMPLE_LENGTH = 60

PRICE_HEADERS = ["price", "price paid", "purchase price", "cost", "paid"]
WEIGHT_HEADERS = ["weight", "mass", "wt"]
# Best match first. "Location" is left to the user: it means a mine as often as a shelf.
OTHER_HEADERS = {
    ImportField.CATALOGUE_NUMBER: [
        f"{noun} {suffix}"
        for noun in ["catalogue", "catalog", "cat", "specimen", "inventory", "item", ""]
        for suffix in ["number", "no", "nr", "id"]
    ],
    ImportField.CUSTOM_NAME: [
        "nickname",
        "title",
        "specimen name",
        "item name",
        "specimen",
        "item",
    ],
    ImportField.CRYSTAL: [
        f"{noun} {suffix}"
        for noun in ["crystal", "mineral", "minerals", "species", "stone", "gemstone", "gem"]
        for suffix in ["", "name", "type"]
    ],
    ImportField.CUSTOM_CRYSTAL_NAME: [],
    ImportField.CATEGORY: ["group", "collection", "type"],
    ImportField.LOCALITY: ["origin", "found at", "mine", "country of origin", "country"],
    ImportField.STORAGE_LOCATION: ["storage", "stored", "stored in", "shelf", "drawer", "cabinet"],
    ImportField.ACQUIRED_ON: [
        "acquired",
        "date acquired",
        "acquired date",
        "acquisition date",
        "purchase date",
        "date purchased",
        "purchased",
        "date bought",
        "bought",
        "date",
    ],
    ImportField.SOURCE: ["acquired from", "bought from", "seller", "dealer", "vendor", "shop"],
    ImportField.PRICE: [f"{name} {code}" for name in PRICE_HEADERS for code in ["", *KNOWN_CODES]],
    ImportField.CURRENCY: [f"currency {code}" for code in KNOWN_CODES],
    ImportField.WEIGHT_GRAMS: [
        *(f"{name} {unit}" for name in WEIGHT_HEADERS for unit in ["", *GRAMS_BY_UNIT]),
        *(f"weight in {unit}" for unit in GRAMS_BY_UNIT),
        "grams",
        "carats",
        "carat weight",
    ],
    ImportField.WEIGHT_UNIT: ["unit", "units"],
    ImportField.INTENTION: ["purpose"],
    ImportField.NOTES: ["note", "comments", "comment", "remarks", "description"],
    ImportField.CREATED_AT: ["added", "added on"],
    ImportField.DRUZY_ID: [],
}
HEADER_ALIASES = {
    field.value: [str(field.label), *headers] for field, headers in OTHER_HEADERS.items()
}


@dataclass(frozen=True)
class Column:
    header: str
    field: ImportField
    # Empty cells are left out.
    cells_by_row_number: dict[int, str]

    @property
    def samples(self) -> list[str]:
        distinct_cells = list(dict.fromkeys(self.cells_by_row_number.values()))
        return [cell[:MAX_SAMPLE_LENGTH] for cell in distinct_cells[:SAMPLE_COUNT]]


def build_columns(table: CsvTable, column_fields: list[ImportField]) -> list[Column]:
    """`column_fields` gives each column's field. If it is empty, the headers decide."""
    if len(table.headers) > MAX_COLUMN_COUNT:
        raise CsvError(f"This file has more than {MAX_COLUMN_COUNT} columns. Remove unused ones.")
    fields = column_fields or match_fields(table.headers)
    if len(fields) != len(table.headers):
        raise CsvError(f"This file has {len(table.headers)} columns. Match each of them.")

    return [
        Column(table.headers[index], field, read_cells(table, index))
        for index, field in enumerate(fields)
    ]


def match_fields(headers: list[str]) -> list[ImportField]:
    fields = [ImportField.IGNORED] * len(headers)
    expanded_headers = [header.replace("#", "no") for header in headers]
    for field, index in match_columns(expanded_headers, HEADER_ALIASES).items():
        fields[index] = ImportField(field)
    return fields


def read_cells(table: CsvTable, column_index: int) -> dict[int, str]:
    return {
        row_number: unescape_formula(cells[column_index])
        for row_number, cells in table.rows_by_number.items()
        if column_index < len(cells) and cells[column_index]
    }
