"""Computes what an import would do, without writing anything."""

from dataclasses import dataclass

from druzy.accounts.models import User
from druzy.catalogue.choices import ImportField, ImportRowStatus
from druzy.catalogue.item_import.cells import AmbiguousDateError, AmbiguousNumberError
from druzy.catalogue.item_import.columns import Column
from druzy.catalogue.item_import.duplicates import DuplicateIndex, build_fingerprints
from druzy.catalogue.item_import.items import build_item
from druzy.catalogue.item_import.rows import ParsedRow
from druzy.catalogue.item_import.spreadsheet import Spreadsheet
from druzy.collection.models import CollectionItem
from druzy.guide.names import match_crystals

MAX_PREVIEW_ROW_COUNT = 50


@dataclass(frozen=True)
class PlannedRow:
    parsed: ParsedRow
    status: ImportRowStatus
    item: CollectionItem
    fingerprints: list[str]

    @property
    def catalogue_number(self) -> int | None:
        return self.parsed.values.get(ImportField.CATALOGUE_NUMBER)

    @property
    def category_name(self) -> str:
        return str(self.parsed.values.get(ImportField.CATEGORY, ""))

    @property
    def messages(self) -> list[str]:
        if self.status == ImportRowStatus.DUPLICATE:
            return []
        return self.parsed.errors or self.parsed.warnings


@dataclass(frozen=True)
class ImportPlan:
    columns: list[Column]
    new_rows: list[PlannedRow]
    duplicate_rows: list[PlannedRow]
    invalid_rows: list[PlannedRow]
    remaining_capacity: int | None

    @property
    def preview_rows(self) -> list[PlannedRow]:
        return [*self.invalid_rows, *self.new_rows, *self.duplicate_rows][:MAX_PREVIEW_ROW_COUNT]

    @property
    def needs_date_order(self) -> bool:
        return any(AmbiguousDateError in row.parsed.error_types for row in self.invalid_rows)

    @property
    def needs_decimal_mark(self) -> bool:
        return any(AmbiguousNumberError in row.parsed.error_types for row in self.invalid_rows)


def plan_import(user: User, spreadsheet: Spreadsheet) -> ImportPlan:
    # Many spreadsheets have one "Name" column, which holds the mineral.
    has_crystal_column = any(column.field == ImportField.CRYSTAL for column in spreadsheet.columns)
    name_field = ImportField.CRYSTAL if has_crystal_column else ImportField.CUSTOM_NAME
    crystals = match_crystals({row.values.get(name_field, "") for row in spreadsheet.rows})

    duplicate_index = DuplicateIndex(user)
    rows: dict[ImportRowStatus, list[PlannedRow]] = {status: [] for status in ImportRowStatus}
    for row in spreadsheet.rows:
        fingerprints = build_fingerprints(row)
        if duplicate_index.claim_item(fingerprints):
            status = ImportRowStatus.DUPLICATE
        else:
            status = ImportRowStatus.INVALID if row.errors else ImportRowStatus.NEW
        item = build_item(row, crystals.get(row.values.get(name_field, "")))
        rows[status].append(PlannedRow(row, status, item, fingerprints))

    drop_conflicting_numbers(user, rows[ImportRowStatus.NEW])
    return ImportPlan(
        columns=spreadsheet.columns,
        new_rows=rows[ImportRowStatus.NEW],
        duplicate_rows=rows[ImportRowStatus.DUPLICATE],
        invalid_rows=rows[ImportRowStatus.INVALID],
        remaining_capacity=get_remaining_capacity(user),
    )


def drop_conflicting_numbers(user: User, rows: list[PlannedRow]) -> None:
    """A row keeps its catalogue number unless an item or an earlier row has it."""
    used_numbers = set(user.items.values_list("catalogue_number", flat=True))
    for row in rows:
        number = row.catalogue_number
        if number in used_numbers:
            del row.parsed.values[ImportField.CATALOGUE_NUMBER]
            row.parsed.warnings.append(f"No. {number} is taken, so it gets a new number.")
        elif number is not None:
            used_numbers.add(number)


def get_remaining_capacity(user: User) -> int | None:
    return None if user.item_limit is None else max(user.item_limit - user.items.count(), 0)
