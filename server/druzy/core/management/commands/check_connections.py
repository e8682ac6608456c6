from typing import Any

from django.core.management import BaseCommand

from druzy.core.connections import ping_database, ping_redis


class Command(BaseCommand):
    help = "Fail with one line if DATABASE_URL or REDIS_URL cannot be reached."

    def handle(self, *args: Any, **options: Any) -> None:
        ping_database()
        ping_redis()
