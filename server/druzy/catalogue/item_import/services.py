from collections.abc import Iterable

from django.db import transaction
from rest_framework.exceptions import ValidationError
from rest_framework.settings import api_settings

from druzy.accounts.models import User
from druzy.accounts.services import lock_user
from druzy.catalogue.item_import.plan import (
    MAX_PREVIEW_ROW_COUNT,
    ImportPlan,
    PlannedRow,
    plan_import,
)
from druzy.catalogue.item_import.spreadsheet import Spreadsheet
from druzy.catalogue.models import ImportRecord
from druzy.collection.models import Category, CollectionItem
from druzy.collection.services import admit_items, advance_catalogue_counter, check_item_limit

INSERT_BATCH_SIZE = 1000


@transaction.atomic
def import_spreadsheet(user: User, spreadsheet: Spreadsheet) -> ImportPlan:
    """Add every new row, or none of them."""
    # Of two simultaneous imports, the second waits here and then finds only duplicates.
    user = lock_user(user.id)
    plan = plan_import(user, spreadsheet)
    if plan.invalid_rows:
        raise build_validation_error(plan.invalid_rows)
    if plan.new_rows:
        check_item_limit(user, len(plan.new_rows))
        create_items(user, plan.new_rows)
    return plan


def build_validation_error(invalid_rows: list[PlannedRow]) -> ValidationError:
    messages = [
        f"Row {row.parsed.number}: {message}"
        for row in invalid_rows[:MAX_PREVIEW_ROW_COUNT]
        for message in row.messages
    ]
    summary = f"Nothing was imported. {messages[0]}"
    return ValidationError({api_settings.NON_FIELD_ERRORS_KEY: [summary], "file": messages})


def create_items(user: User, rows: list[PlannedRow]) -> None:
    kept_numbers = [row.catalogue_number for row in rows if row.catalogue_number]
    advance_catalogue_counter(user, max(kept_numbers, default=0))
    new_numbers = iter(admit_items(user.id, len(rows) - len(kept_numbers)))
    categories = get_or_create_categories(user, (row.category_name for row in rows))

    for row in rows:
        row.item.user = user
        row.item.catalogue_number = row.catalogue_number or next(new_numbers)
        row.item.category = categories.get(fold_case(row.category_name))
    CollectionItem.objects.bulk_create((row.item for row in rows), INSERT_BATCH_SIZE)
    ImportRecord.objects.bulk_create(
        (ImportRecord(item=row.item, fingerprints=row.fingerprints) for row in rows),
        INSERT_BATCH_SIZE,
    )


def get_or_create_categories(user: User, names: Iterable[str]) -> dict[str, Category]:
    """Return the user's categories by `fold_case` of their names."""
    existing = {fold_case(category.name): category for category in user.categories.all()}
    created: dict[str, Category] = {}
    for name in dict.fromkeys(names):
        if name and fold_case(name) not in existing:
            created.setdefault(fold_case(name), Category(user=user, name=name))
    Category.objects.bulk_create(created.values(), INSERT_BATCH_SIZE)
    return existing | created


def fold_case(name: str) -> str:
    # The unique constraint uses PostgreSQL's lower(), which drops the dot of "İ".
    return name.casefold().replace("\N{COMBINING DOT ABOVE}", "")
