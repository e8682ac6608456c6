from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from druzy.core.csv_tables import CsvError
from druzy.core.starter_content import (
    Entry,
    derive_row_id,
    filter_unedited_rows,
    sync_starter_content,
)
from druzy.directory.listing_import.batch import InvalidFileError
from druzy.directory.listing_import.csv_file import parse_csv_file
from druzy.directory.listing_import.overpass_file import parse_overpass_file
from druzy.directory.models import DirectoryListing


class Command(BaseCommand):
    help = (
        "Load directory listings and name each bad row. Idempotent; a listing that an editor has "
        "changed or deleted is skipped."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "path",
            type=Path,
            help=(
                "An Overpass .json file, or a CSV file with the columns name, type, lat and lng, "
                "and optionally description, address, hours, website and active."
            ),
        )

    def handle(self, *args: Any, path: Path, **options: Any) -> None:
        parse_file = parse_overpass_file if path.suffix.lower() == ".json" else parse_csv_file
        try:
            batch = parse_file(path.read_bytes())
        except (OSError, CsvError, InvalidFileError) as error:
            raise CommandError(f"path={path}: {error}") from error

        self.save_listings(batch.entries)
        if batch.errors:
            raise CommandError("\n".join([f"{len(batch.errors)} skipped:", *batch.errors]))

    def save_listings(self, entries: dict[str, Entry]) -> None:
        saved_count = len(sync_starter_content(DirectoryListing, entries, build_fields=dict))
        row_ids = [derive_row_id(DirectoryListing, key) for key in entries]
        unedited_count = filter_unedited_rows(DirectoryListing).filter(id__in=row_ids).count()
        self.stdout.write(f"{saved_count} saved, {unedited_count - saved_count} unchanged.")
        if edited_count := len(entries) - unedited_count:
            self.stdout.write(f"{edited_count} not imported: changed or deleted by an editor.")
