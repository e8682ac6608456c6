from datetime import UTC, datetime

import pytest

from druzy.content.tests.factories import ArticleFactory, TipFactory


@pytest.fixture
def get_tip_id(api_client, time_machine):
    def get_tip_id_at(day, hour=12):
        time_machine.move_to(datetime(2027, 1, day, hour, tzinfo=UTC))
        return api_client.get("/articles/daily-tip").json()["tip"]["id"]

    return get_tip_id_at


def test_tips_rotate_daily(get_tip_id):
    expected_ids = {str(tip.id) for tip in TipFactory.create_batch(3)}

    assert {get_tip_id(day=1), get_tip_id(day=2), get_tip_id(day=3)} == expected_ids


def test_tip_is_constant_within_a_day(get_tip_id):
    TipFactory.create_batch(3)

    assert get_tip_id(day=1, hour=0) == get_tip_id(day=1, hour=23)


@pytest.mark.parametrize("day", [1, 2])
def test_tip_published_today_does_not_replace_todays(get_tip_id, day):
    older_tip = TipFactory()
    TipFactory(published_at=datetime(2027, 1, day, 9, tzinfo=UTC))

    assert get_tip_id(day=day) == str(older_tip.id)


def test_editor_gets_same_tip_as_guest(api_client, editor_client):
    TipFactory.create_batch(5)
    TipFactory.create_batch(2, is_scheduled=True)

    expected_body = api_client.get("/articles/daily-tip").json()

    assert editor_client.get("/articles/daily-tip").json() == expected_body


def test_tip_is_null_without_a_published_tip(api_client):
    ArticleFactory()
    TipFactory(is_scheduled=True)

    assert api_client.get("/articles/daily-tip").json() == {"tip": None}
