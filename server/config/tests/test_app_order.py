"""Each app imports only from those before it in INSTALLED_APPS, so the apps form no cycle."""

import re

import pytest
from django.conf import settings

from config.environment import SERVER_DIRECTORY

APP_NAMES = [name for name in settings.INSTALLED_APPS if name.startswith("druzy.")]
APP_IMPORT_PATTERN = re.compile(r"^ *(?:from|import) (druzy\.\w+|dev\b)", re.MULTILINE)


def find_imported_apps(app_name):
    app_directory = SERVER_DIRECTORY.joinpath(*app_name.split("."))
    return {
        imported_name
        for path in app_directory.rglob("*.py")
        if path.parent.name != "tests"
        for imported_name in APP_IMPORT_PATTERN.findall(path.read_text())
    }


@pytest.mark.parametrize("app_name", APP_NAMES)
def test_app_imports_no_later_app(app_name):
    earlier_names = set(APP_NAMES[: APP_NAMES.index(app_name)])

    assert find_imported_apps(app_name) - earlier_names == {app_name}
