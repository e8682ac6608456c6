from functools import partial

import pytest

from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import EditorFactory
from druzy.content.models import Horoscope
from druzy.content.tests.editing import patch_horoscope
from druzy.content.tests.factories import HoroscopeFactory
from druzy.core.tests.concurrency import run_concurrently
from druzy.guide.tests.factories import CrystalFactory

NEW_HOROSCOPE = {"month": "2020-01", "sign": "leo", "text": "Take the long way home."}
DUPLICATE_MESSAGE = "This sign already has a horoscope for that month."


def test_editor_creates_horoscope_with_every_field(api_client, editor_client):
    expected_fields = {**NEW_HOROSCOPE, "crystalId": str(CrystalFactory().id)}

    editor_client.post("/horoscopes", expected_fields)

    [horoscope] = api_client.get("/horoscopes/latest").json()
    assert horoscope.items() >= expected_fields.items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("month", "2027-13"), ("month", "2027-1"), ("sign", "ophiuchus"), ("text", " ")],
)
def test_invalid_value_is_reported_at_its_field(editor_client, field_name, value):
    response = editor_client.post("/horoscopes", {**NEW_HOROSCOPE, field_name: value})

    assert list(response.json()["fields"]) == [field_name]


def test_second_horoscope_for_sign_and_month_conflicts(editor_client):
    HoroscopeFactory(**NEW_HOROSCOPE)

    assert editor_client.post("/horoscopes", NEW_HOROSCOPE).json()["code"] == "edit_conflict"


def test_horoscope_cannot_move_to_taken_sign(editor_client):
    HoroscopeFactory(sign="leo")

    response = patch_horoscope(editor_client, HoroscopeFactory(sign="aries"), sign="leo")

    assert response.json()["message"] == DUPLICATE_MESSAGE


@pytest.mark.django_db(transaction=True)
def test_one_of_two_simultaneous_creates_is_refused():
    clients = [create_client(editor) for editor in EditorFactory.create_batch(2)]

    responses = run_concurrently(
        [partial(client.post, "/horoscopes", NEW_HOROSCOPE) for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]


def test_editor_changes_future_horoscope(editor_client):
    response = patch_horoscope(editor_client, HoroscopeFactory(month="2999-01"), text="Revised.")

    assert response.json()["text"] == "Revised."


def test_second_save_of_one_version_conflicts(editor_client):
    horoscope = HoroscopeFactory()
    patch_horoscope(editor_client, horoscope, text="First.")

    response = patch_horoscope(editor_client, horoscope, text="Second.")

    assert response.json()["code"] == "edit_conflict"


def test_editor_deletes_horoscope(editor_client):
    editor_client.delete(f"/horoscopes/{HoroscopeFactory().id}")

    assert not Horoscope.objects.exists()
