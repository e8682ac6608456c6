from typing import Any

from django.core.management import BaseCommand

from druzy.photos.file_deletions import complete_file_deletions, filter_due_deletions
from druzy.photos.services import delete_abandoned_photos


class Command(BaseCommand):
    help = "Delete unused day-old uploads, and retry failed file deletions. Run it daily."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Deleted photos: {delete_abandoned_photos()}")
        complete_file_deletions(filter_due_deletions())
