"""Reads an uploaded file into checked rows. Nothing here queries the database."""

import re
from dataclasses import dataclass

from druzy.catalogue.choices import ImportField
from druzy.catalogue.item_import.columns import HEADER_ALIASES, Column, build_columns
from druzy.catalogue.item_import.items import list_value_errors
from druzy.catalogue.item_import.rows import Conventions, ParsedRow, parse_rows
from druzy.core.csv_tables import CsvError, CsvTable, read_csv_table

MAX_ROW_COUNT = 10_000
TOTAL_LABEL = re.compile(r"(grand )?totals?:?|sum:?", re.IGNORECASE)


@dataclass(frozen=True)
class Spreadsheet:
    columns: list[Column]
    rows: list[ParsedRow]


def read_spreadsheet(
    content: bytes, column_fields: list[ImportField], conventions: Conventions
) -> Spreadsheet:
    """Raise CsvError for a fault of the whole file. A fault of one row goes into its `errors`."""
    table = read_csv_table(content, HEADER_ALIASES, max_row_count=MAX_ROW_COUNT)
    if not table.rows_by_number:
        raise CsvError("This file has no rows under its headings.")
    remove_total_row(table)

    columns = build_columns(table, column_fields)
    rows = parse_rows(table.rows_by_number, columns, conventions)
    for row in rows:
        try:
            table.check_row_width(row.number)
        except CsvError as error:
            # The cells have shifted, so any other error would mislead.
            row.errors = [str(error)]
        else:
            row.errors += list_value_errors(row)
    return Spreadsheet(columns, rows)


def remove_total_row(table: CsvTable) -> None:
    """A last row that starts with "Total" sums the prices. It is not a stone."""
    last_number = max(table.rows_by_number)
    first_cell = next(cell for cell in table.rows_by_number[last_number] if cell)
    if TOTAL_LABEL.fullmatch(first_cell):
        del table.rows_by_number[last_number]
