import pytest
from django.apps import apps
from django.core.management import call_command

from dev.sample_data import accounts, billing, collection
from druzy.accounts.models import User
from druzy.guide.loader import load_content

pytestmark = pytest.mark.django_db


def count_rows():
    return {model._meta.label: model._default_manager.count() for model in apps.get_models()}


def test_loading_twice_adds_no_rows():
    call_command("load_content")
    call_command("load_sample_data")
    expected_counts = count_rows()

    call_command("load_content")
    call_command("load_sample_data")

    assert count_rows() == expected_counts


@pytest.mark.parametrize(
    ("email", "field_name", "expected_value"),
    [
        ("new@example.com", "creditsRemaining", 3),
        ("nocredits@example.com", "creditsRemaining", 0),
        ("full@example.com", "itemLimit", 25),
        ("subscriber@example.com", "itemLimit", None),
        ("editor@example.com", "role", "editor"),
    ],
)
def test_sample_login_matches_its_name(api_client, email, field_name, expected_value):
    accounts.load_sample_data()
    billing.load_sample_data()

    response = api_client.post("/auth/signin", {"email": email, "password": "druzy-sample"})

    assert response.json()["user"][field_name] == expected_value


def test_full_account_holds_25_items():
    load_content()
    accounts.load_sample_data()
    billing.load_sample_data()

    collection.load_sample_data()

    assert User.objects.get(email="full@example.com").items.count() == 25
