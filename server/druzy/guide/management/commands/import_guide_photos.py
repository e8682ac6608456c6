from pathlib import Path
from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from druzy.guide.photo_import.importer import MAX_SOURCE_EDGE_PX, import_photo, list_photo_credits
from druzy.guide.photo_import.sources import (
    CommonsSource,
    DirectorySource,
    PhotoNotFoundError,
    PhotoSource,
    SourceUnavailableError,
)
from druzy.photos.exceptions import InvalidPhotoError, PhotoTooLargeError


class Command(BaseCommand):
    help = "Copy the guide's openly licensed photos into storage. Run it again to resume."

    def add_arguments(self, parser: CommandParser) -> None:
        sources = parser.add_mutually_exclusive_group(required=True)
        sources.add_argument("--directory", type=Path, help="Read the photos from a directory.")
        sources.add_argument(
            "--commons",
            dest="contact",
            metavar="CONTACT",
            help="Download from Wikimedia Commons, which requires an email or URL to contact.",
        )

    def handle(self, *args: Any, directory: Path | None, contact: str, **options: Any) -> None:
        if directory and not directory.is_dir():
            raise CommandError(f"directory={directory} does not exist")
        try:
            self.import_photos(DirectorySource(directory) if directory else CommonsSource(contact))
        except SourceUnavailableError as error:
            raise CommandError(f"{error}. Run the command again to resume.") from error

    def import_photos(self, source: PhotoSource) -> None:
        credits = list_photo_credits()
        for number, credit in enumerate(credits, start=1):
            progress = f"[{number}/{len(credits)}] {credit['path']}"
            try:
                if import_photo(credit, source):
                    self.stdout.write(f"{progress} imported")
            except PhotoTooLargeError:
                self.stderr.write(f"{progress} skipped: an edge exceeds {MAX_SOURCE_EDGE_PX=}")
            except (PhotoNotFoundError, InvalidPhotoError) as error:
                self.stderr.write(f"{progress} skipped: {error}")
