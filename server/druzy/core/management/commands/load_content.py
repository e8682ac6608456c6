from importlib import import_module
from typing import Any

from django.apps import apps
from django.core.management import BaseCommand
from django.db import transaction
from django.utils.module_loading import module_has_submodule


class Command(BaseCommand):
    help = "Run load_content() of each app's loader.py. Idempotent; editors' changes are kept."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        for app in apps.get_app_configs():
            if module_has_submodule(app.module, "loader"):
                import_module(f"{app.name}.loader").load_content()
