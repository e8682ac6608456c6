from datetime import UTC, datetime

import pytest

from druzy.content.tests.factories import HoroscopeFactory
from druzy.guide.choices import ZodiacSign
from druzy.guide.tests.factories import CrystalFactory

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _move_to_end_of_january(time_machine):
    time_machine.move_to(datetime(2027, 1, 31, 23, tzinfo=UTC))


def get_months(rows):
    return [row["month"] for row in rows]


def list_horoscopes(client, **query):
    return client.get("/horoscopes", query).json()["results"]


def test_month_filter_returns_its_twelve_signs(api_client):
    HoroscopeFactory.create_batch(12, month="2026-12")
    HoroscopeFactory(month="2027-01")

    assert get_months(list_horoscopes(api_client, month="2026-12")) == ["2026-12"] * 12


def test_malformed_month_filter_is_refused(api_client):
    assert list(api_client.get("/horoscopes", {"month": "January"}).json()["fields"]) == ["month"]


@pytest.mark.parametrize(
    ("client_fixture", "include_scheduled", "expected_months"),
    [
        ("api_client", True, []),
        ("collector_client", True, []),
        ("editor_client", False, []),
        ("editor_client", True, ["2027-02"]),
    ],
)
def test_future_month_requires_editor_and_include_scheduled(
    request, client_fixture, include_scheduled, expected_months
):
    HoroscopeFactory(month="2027-02")
    client = request.getfixturevalue(client_fixture)

    horoscopes = list_horoscopes(client, month="2027-02", includeScheduled=include_scheduled)

    assert get_months(horoscopes) == expected_months


def test_guest_cannot_get_future_horoscope_by_id(api_client):
    assert api_client.get(f"/horoscopes/{HoroscopeFactory(month='2027-02').id}").status_code == 404


@pytest.mark.parametrize("search_text", ["furniture", "taurus", "jade"])
def test_search_matches_text_sign_and_stone(api_client, search_text):
    HoroscopeFactory(sign="taurus", text="Move the furniture.", crystal=CrystalFactory(name="Jade"))
    HoroscopeFactory(sign="leo")

    [horoscope] = list_horoscopes(api_client, search=search_text)

    assert horoscope["sign"] == "taurus"


def test_latest_is_current_month_even_for_editor(editor_client):
    HoroscopeFactory(month="2026-12")
    HoroscopeFactory(month="2027-01")
    HoroscopeFactory(month="2027-02")

    assert get_months(editor_client.get("/horoscopes/latest").json()) == ["2027-01"]


def test_latest_falls_back_when_current_month_has_none(api_client):
    HoroscopeFactory(month="2026-10")
    HoroscopeFactory(month="2026-11")

    assert get_months(api_client.get("/horoscopes/latest").json()) == ["2026-11"]


def test_month_is_released_at_midnight_utc(api_client, time_machine):
    HoroscopeFactory(month="2027-02")

    time_machine.move_to(datetime(2027, 2, 1, tzinfo=UTC))

    assert get_months(api_client.get("/horoscopes/latest").json()) == ["2027-02"]


def test_released_months_are_listed_newest_first(api_client):
    HoroscopeFactory.create_batch(2, month="2026-10")
    HoroscopeFactory(month="2026-12")
    HoroscopeFactory(month="2027-02")

    assert get_months(api_client.get("/horoscopes/months").json()) == ["2026-12", "2026-10"]


def test_editor_sees_missing_signs_of_written_and_due_months(editor_client):
    HoroscopeFactory.create_batch(12, month="2027-01")
    HoroscopeFactory(month="2027-03", sign="aries")

    assert editor_client.get("/horoscopes/months", {"includeScheduled": True}).json() == [
        {"month": "2027-03", "missingSigns": ZodiacSign.values[1:]},
        {"month": "2027-02", "missingSigns": ZodiacSign.values},
        {"month": "2027-01", "missingSigns": []},
    ]


@pytest.mark.parametrize("path", ["/horoscopes", "/horoscopes/latest", "/horoscopes/months"])
def test_list_takes_one_query(api_client, django_assert_num_queries, path):
    HoroscopeFactory.create_batch(12, crystal=CrystalFactory())

    with django_assert_num_queries(1):
        api_client.get(path)
