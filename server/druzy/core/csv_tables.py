"""Reads CSV as spreadsheets save it: any common delimiter, with title rows and blank rows."""

import csv
import io
import re
from collections.abc import Collection, Iterator, Mapping
from dataclasses import dataclass
from itertools import islice

DELIMITERS = ",;\t"
HEADER_SEARCH_ROW_COUNT = 10
# ZIP, which includes .xlsx, .numbers and .ods, and the older .xls.
WORKBOOK_SIGNATURES = (b"PK\x03\x04", b"\xd0\xcf\x11\xe0")

# The headers that name each field, apart from the field's own name.
HeaderAliases = Mapping[str, Collection[str]]


class CsvError(ValueError):
    """The message is written for the person who saved the file."""


@dataclass(frozen=True)
class CsvTable:
    headers: list[str]
    # Numbered as a spreadsheet shows them. Blank rows are left out.
    rows_by_number: dict[int, list[str]]

    def check_row_width(self, row_number: int) -> None:
        # One empty cell is a trailing delimiter. Anything more has shifted the row's columns.
        if self.rows_by_number[row_number][len(self.headers) :] not in ([], [""]):
            raise CsvError("This row has more cells than the header. Put quotes around commas.")

    def read_record(self, row_number: int, column_indexes: Mapping[str, int]) -> dict[str, str]:
        """Return the row's non-empty cells by field."""
        self.check_row_width(row_number)
        cells = self.rows_by_number[row_number]
        return {
            field: cells[index]
            for field, index in column_indexes.items()
            if index < len(cells) and cells[index]
        }


@dataclass(frozen=True)
class HeaderCandidate:
    delimiter: str
    row_number: int
    # The number of cells that name a field, and of cells that are not empty.
    match_count: int
    cell_count: int


def read_csv_table(
    content: bytes, aliases: HeaderAliases, max_row_count: int | None = None
) -> CsvTable:
    text = decode_text(content)
    try:
        header = locate_header(text, aliases)
        rows = split_rows(text, header.delimiter, is_strict=True)
        headers = next(cells for number, cells in rows if number == header.row_number)
        data_rows = dict(islice(rows, max_row_count))
        if next(rows, None):
            raise CsvError(f"This file has more than {max_row_count:,} rows. Split it into parts.")
    except csv.Error as error:
        raise CsvError("This file has a stray or unclosed quotation mark.") from error
    return CsvTable(headers, data_rows)


def match_columns(headers: list[str], aliases: HeaderAliases) -> dict[str, int]:
    """Map each field to the index of its column. A field's own name outranks its aliases."""
    normalised_headers = [normalise_header(header) for header in headers]
    column_indexes: dict[str, int] = {}
    for field, field_aliases in aliases.items():
        for name in map(normalise_header, [field, *field_aliases]):
            if name in normalised_headers:
                column_indexes.setdefault(field, normalised_headers.index(name))
    return column_indexes


def normalise_decimal(text: str) -> str:
    """Read a comma as the decimal mark, never as a thousands separator."""
    return text.replace(",", ".").replace("\N{MINUS SIGN}", "-")


def normalise_header(header: str) -> str:
    return re.sub(r"[\W_]", "", header.casefold())


def decode_text(content: bytes) -> str:
    if content.startswith(WORKBOOK_SIGNATURES):
        raise CsvError('This is a workbook or a ZIP. Save the sheet as "CSV UTF-8", or unzip it.')
    message = 'This file isn\'t UTF-8 text. Save it as "CSV UTF-8" and try again.'
    # UTF-16 without a byte order mark is valid UTF-8, full of null characters.
    if b"\0" in content:
        raise CsvError(message)
    try:
        return content.decode("utf-8-sig")
    except UnicodeDecodeError as error:
        raise CsvError(message) from error


def locate_header(text: str, aliases: HeaderAliases) -> HeaderCandidate:
    candidates = [
        HeaderCandidate(
            delimiter=delimiter,
            row_number=number,
            match_count=len(match_columns(cells, aliases)),
            cell_count=sum(map(bool, cells)),
        )
        for delimiter in DELIMITERS
        for number, cells in islice(split_rows(text, delimiter), HEADER_SEARCH_ROW_COUNT)
    ]
    if not candidates:
        raise CsvError("This file is empty.")
    best = max(candidates, key=lambda row: (row.match_count, row.cell_count, -row.row_number))

    # Data such as "Shelf" and "No" also matches aliases. An earlier row with a match is therefore
    # the header, unless it has fewer cells, as a title does.
    for row in candidates:
        is_full_width = row.delimiter == best.delimiter and row.cell_count >= best.cell_count
        if is_full_width and row.match_count > 0:
            return row
    return best


def split_rows(
    text: str, delimiter: str, *, is_strict: bool = False
) -> Iterator[tuple[int, list[str]]]:
    reader = csv.reader(
        io.StringIO(text, newline=""),
        delimiter=delimiter,
        skipinitialspace=True,
        strict=is_strict,
    )
    for number, row in enumerate(reader, start=1):
        cells = [cell.strip() for cell in row]
        if any(cells):
            yield number, cells
