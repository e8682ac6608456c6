from typing import Any

from django.core.management import BaseCommand, CommandError, CommandParser

from druzy.accounts.models import Role, User


class Command(BaseCommand):
    help = "Give an existing account the editor role."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("--revoke", action="store_true", help="Remove the role instead.")

    def handle(self, *args: Any, email: str, revoke: bool, **options: Any) -> None:
        role = Role.COLLECTOR if revoke else Role.EDITOR
        if User.objects.filter(email=email.lower()).update(role=role) == 0:
            raise CommandError(f"No account has email={email}")
        self.stdout.write(f"{email} now has role={role}")
