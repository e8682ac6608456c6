from typing import Any

from django.core.management import BaseCommand

from druzy.photos.services import delete_abandoned_photos


class Command(BaseCommand):
    help = "Delete uploads that are a day old and that nothing uses. Run it daily."

    def handle(self, *args: Any, **options: Any) -> None:
        self.stdout.write(f"Deleted photos: {delete_abandoned_photos()}")
