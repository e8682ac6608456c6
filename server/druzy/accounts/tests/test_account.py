from datetime import UTC, date, datetime, timedelta

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import SubscriberFactory, UserFactory

pytestmark = pytest.mark.django_db

FREE_LIMITS = (3, 25)
NO_LIMITS = (None, None)


def get_account(user):
    return create_client(user).get("/account").json()


def get_limits(user):
    account = get_account(user)
    return account["creditsRemaining"], account["itemLimit"]


@pytest.mark.parametrize(("credits_used", "expected_count"), [(0, 3), (1, 2), (3, 0), (9, 0)])
def test_remaining_credits_count_down_to_zero(credits_used, expected_count):
    assert get_account(UserFactory(credits_used=credits_used))["creditsRemaining"] == expected_count


@pytest.mark.parametrize(
    ("now", "expected_count"),
    [(datetime(2027, 1, 31, 23, 59, tzinfo=UTC), 0), (datetime(2027, 2, 1, tzinfo=UTC), 3)],
)
def test_credits_return_with_new_utc_month(time_machine, now, expected_count):
    user = UserFactory(credits_used=3, credits_period_start=date(2027, 1, 1))
    time_machine.move_to(now)

    assert get_account(user)["creditsRemaining"] == expected_count


@pytest.mark.parametrize(
    ("today", "expected_date"),
    [(date(2027, 2, 1), "2027-03-01"), (date(2027, 12, 31), "2028-01-01")],
)
def test_credits_reset_on_first_of_next_month(collector, time_machine, today, expected_date):
    time_machine.move_to(today)

    assert get_account(collector)["creditsResetOn"] == expected_date


@pytest.mark.parametrize(
    ("status", "expected_limits"),
    [
        ("active", NO_LIMITS),
        ("past_due", NO_LIMITS),
        ("canceled", FREE_LIMITS),
        ("none", FREE_LIMITS),
    ],
)
def test_limits_follow_plan_status(status, expected_limits):
    assert get_limits(SubscriberFactory(plan_status=status)) == expected_limits


def test_past_due_plan_stays_unlimited_after_renewal_date():
    renewal_time = timezone.now() - timedelta(days=45)
    user = SubscriberFactory(plan_status="past_due", plan_renews_at=renewal_time)

    assert get_limits(user) == NO_LIMITS


@pytest.mark.parametrize(
    ("field_name", "value"), [("displayName", "Mary Anning"), ("hasAcceptedGuidelines", True)]
)
def test_writable_field_is_saved(collector, collector_client, field_name, value):
    collector_client.patch("/account", {field_name: value})

    assert get_account(collector)[field_name] == value


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("email", "other@example.com"),
        ("role", "editor"),
        ("plan", "yearly"),
        ("planStatus", "active"),
        ("creditsUsed", 0),
        ("creditsPeriodStart", "2020-01-01"),
        ("isSuspended", False),
    ],
)
def test_read_only_field_is_ignored(field_name, value):
    user = UserFactory(credits_used=3, is_suspended=True)
    expected_account = get_account(user)

    create_client(user).patch("/account", {field_name: value})

    assert get_account(user) == expected_account


def test_grant_editor_grants_role(collector):
    call_command("grant_editor", collector.email.upper())

    assert get_account(collector)["role"] == "editor"


def test_grant_editor_revokes_role(editor):
    call_command("grant_editor", editor.email, "--revoke")

    assert get_account(editor)["role"] == "collector"


def test_grant_editor_refuses_unknown_email():
    with pytest.raises(CommandError, match="No account"):
        call_command("grant_editor", "unknown@example.com")
