from typing import Any

from django.core.management import BaseCommand

from druzy.photos.models import PendingFileDeletion
from druzy.photos.services import complete_file_deletions, delete_abandoned_photos


class Command(BaseCommand):
    help = "Delete unused day-old uploads, and retry failed file deletions. Run it daily."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Deleted photos: {delete_abandoned_photos()}")
        complete_file_deletions(PendingFileDeletion.objects.all())
