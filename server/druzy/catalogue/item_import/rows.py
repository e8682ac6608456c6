"""Turns a spreadsheet's cells into typed values, and collects what is wrong with each row."""

import re
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from django.utils.text import Truncator

from druzy.catalogue.choices import DateOrder, DecimalMark, ImportField
from druzy.catalogue.item_import.cells import CellError, infer_convention
from druzy.catalogue.item_import.columns import Column, match_fields
from druzy.catalogue.item_import.dates import list_date_readings, parse_date, parse_timestamp
from druzy.catalogue.item_import.numbers import list_number_readings
from druzy.catalogue.item_import.prices import find_header_currency, parse_currency, parse_price
from druzy.catalogue.item_import.weights import find_header_unit, parse_weight_grams

MAX_QUOTED_LENGTH = 40
# Nine digits leave the counter room below PostgreSQL's integer limit.
CATALOGUE_NUMBER = re.compile(r"(?:#|no\.?)? ?0*([1-9]\d{0,8})(?:\.0)?", re.IGNORECASE)
# A longer number is a date or a stock code, and would advance the user's counter permanently.
MAX_EXTERNAL_CATALOGUE_NUMBER = 99_999
EMPTY_MARKERS = {"-", "\N{EN DASH}", "\N{EM DASH}", "?", "n/a", "na", "none", "null", "unknown"}

DATE_FIELDS = {ImportField.ACQUIRED_ON, ImportField.CREATED_AT}
NUMBER_FIELDS = {ImportField.PRICE, ImportField.WEIGHT_GRAMS}
UNIT_FIELDS = {ImportField.CURRENCY, ImportField.WEIGHT_UNIT}
# Parsed first, because prices, weights and catalogue numbers are read with them.
CONTEXT_FIELDS = {*UNIT_FIELDS, ImportField.DRUZY_ID}


@dataclass
class ParsedRow:
    number: int
    cells: list[str]
    # Keyed by ImportField. An empty cell has no entry.
    values: dict[str, Any] = field(default_factory=dict)
    errors: list[str] = field(default_factory=list)
    warnings: list[str] = field(default_factory=list)
    error_types: set[type[CellError]] = field(default_factory=set)

    def append_note(self, text: str) -> None:
        notes = self.values.get(ImportField.NOTES)
        self.values[ImportField.NOTES] = f"{notes}\n{text}" if notes else text


@dataclass(frozen=True)
class Conventions:
    date_order: DateOrder | None = None
    decimal_mark: DecimalMark | None = None


def parse_rows(
    rows_by_number: dict[int, list[str]], columns: list[Column], fallback: Conventions
) -> list[ParsedRow]:
    """`fallback` applies to a column whose own cells do not determine its convention."""
    rows = {number: ParsedRow(number, cells) for number, cells in rows_by_number.items()}
    for column in sorted(columns, key=lambda column: column.field not in CONTEXT_FIELDS):
        if column.field != ImportField.IGNORED:
            parser = ColumnParser(column, fallback)
            for row_number, text in column.cells_by_row_number.items():
                parser.parse_cell(rows[row_number], text)
    return list(rows.values())


class ColumnParser:
    def __init__(self, column: Column, fallback: Conventions) -> None:
        cells = set(column.cells_by_row_number.values())
        dates = map(list_date_readings, cells if column.field in DATE_FIELDS else [])
        numbers = map(list_number_readings, cells if column.field in NUMBER_FIELDS else [])

        self.field = column.field
        self.header = column.header or str(column.field.label)
        self.date_order = infer_convention(dates) or fallback.date_order
        self.decimal_mark = infer_convention(numbers) or fallback.decimal_mark
        self.header_currency = find_header_currency(self.header)
        self.header_unit = find_header_unit(self.header)
        self.allows_empty_markers = self.field in DATE_FIELDS | NUMBER_FIELDS | UNIT_FIELDS
        # A column such as "Size" keeps its meaning in the notes only with its header.
        is_notes_header = match_fields([self.header]) == [ImportField.NOTES]
        self.note_prefix = "" if is_notes_header else f"{self.header}: "

    def parse_cell(self, row: ParsedRow, text: str) -> None:
        if self.allows_empty_markers and text.lower() in EMPTY_MARKERS:
            return
        try:
            self.store_value(row, text)
        except CellError as error:
            row.errors.append(f"{self.header} “{Truncator(text).chars(MAX_QUOTED_LENGTH)}” {error}")
            row.error_types.add(type(error))

    def store_value(self, row: ParsedRow, text: str) -> None:
        values = row.values
        match self.field:
            case ImportField.ACQUIRED_ON:
                values[self.field] = parse_date(text, self.date_order)
            case ImportField.CREATED_AT:
                values[self.field] = parse_timestamp(text, self.date_order)
            case ImportField.CURRENCY:
                values[self.field] = parse_currency(text, self.header_currency)
            case ImportField.PRICE:
                self.store_price(row, text)
            case ImportField.WEIGHT_GRAMS:
                default_unit = values.get(ImportField.WEIGHT_UNIT, self.header_unit)
                values[self.field] = parse_weight_grams(text, self.decimal_mark, default_unit)
            case ImportField.DRUZY_ID:
                values[self.field] = parse_item_id(text)
            case ImportField.CATALOGUE_NUMBER:
                self.store_catalogue_number(row, text)
            case ImportField.NOTES:
                row.append_note(self.note_prefix + text)
            case _:
                values[self.field] = text

    def store_price(self, row: ParsedRow, text: str) -> None:
        row_currency = row.values.get(ImportField.CURRENCY)
        price, currency = parse_price(text, self.decimal_mark, row_currency or self.header_currency)
        if row_currency not in (None, currency):
            raise CellError(f"isn't in this row's currency, {row_currency}. Correct one of them.")
        row.values.update({ImportField.PRICE: price, ImportField.CURRENCY: currency})

    def store_catalogue_number(self, row: ParsedRow, text: str) -> None:
        match = CATALOGUE_NUMBER.fullmatch(text)
        is_exported_row = ImportField.DRUZY_ID in row.values
        if match and (is_exported_row or int(match[1]) <= MAX_EXTERNAL_CATALOGUE_NUMBER):
            row.values[self.field] = int(match[1])
        else:
            row.append_note(self.note_prefix + text)
            row.warnings.append("It gets a new catalogue number. Yours is kept in its notes.")


def parse_item_id(text: str) -> UUID:
    try:
        return UUID(text)
    except ValueError as error:
        raise CellError("isn't from a Druzy export. Leave it empty for a new stone.") from error
