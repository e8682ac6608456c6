from importlib import import_module
from typing import Any

from django.apps import apps
from django.core.management import BaseCommand
from django.db import transaction
from django.utils.module_loading import module_has_submodule

from dev import sample_data


class Command(BaseCommand):
    help = "Run load_sample_data() of each dev/sample_data/<app label>.py. Idempotent."

    @transaction.atomic
    def handle(self, *args: Any, **options: Any) -> None:
        for app in apps.get_app_configs():
            if module_has_submodule(sample_data, app.label):
                import_module(f"dev.sample_data.{app.label}").load_sample_data()
