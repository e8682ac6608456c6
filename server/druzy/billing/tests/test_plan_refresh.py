from datetime import timedelta
from unittest.mock import Mock

import pytest
from django.core.management import CommandError, call_command
from django.utils import timezone

from dev.fake_store.services import FakeEntitlementProvider, purchase_plan
from druzy.accounts.models import Plan, User
from druzy.accounts.tests.clients import create_client
from druzy.accounts.tests.factories import SubscriberFactory
from druzy.billing.exceptions import BillingUnavailableError

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("plan", [Plan.MONTHLY, Plan.YEARLY])
def test_refresh_after_purchase_lifts_limits(collector, collector_client, plan):
    purchase_plan(collector, plan)

    collector_client.post("/plan/refresh")

    account = collector_client.get("/account").json()
    assert (account["plan"], account["creditsRemaining"], account["itemLimit"]) == (
        plan,
        None,
        None,
    )


def test_refresh_ignores_plan_claimed_by_app(collector_client):
    response = collector_client.post("/plan/refresh", {"plan": "yearly", "planStatus": "active"})

    assert response.json()["plan"] == "free"


def test_refresh_removes_plan_that_store_does_not_know():
    user = create_client(SubscriberFactory()).post("/plan/refresh").json()

    assert (user["plan"], user["planStatus"], user["planRenewsAt"]) == ("free", "none", None)


def test_guest_cannot_refresh(api_client):
    assert api_client.post("/plan/refresh").status_code == 401


def test_refresh_without_provider_answers_billing_unavailable(collector_client, settings):
    settings.ENTITLEMENT_PROVIDER = ""

    response = collector_client.post("/plan/refresh")

    assert (response.status_code, response.json()["code"]) == (503, "billing_unavailable")


def test_store_outage_leaves_plan_unchanged(monkeypatch):
    client = create_client(SubscriberFactory())
    failing_fetch = Mock(side_effect=BillingUnavailableError)
    monkeypatch.setattr(FakeEntitlementProvider, "fetch_entitlement", failing_fetch)

    client.post("/plan/refresh")

    assert client.get("/account").json()["plan"] == "monthly"


@pytest.mark.parametrize(("days_to_renewal", "expected_plan"), [(-1, "yearly"), (1, "monthly")])
def test_command_refreshes_only_due_plans(days_to_renewal, expected_plan):
    user = SubscriberFactory(plan_renews_at=timezone.now() + timedelta(days=days_to_renewal))
    purchase_plan(user, Plan.YEARLY)

    call_command("refresh_due_plans")

    user.refresh_from_db()
    assert user.plan == expected_plan


def test_command_skips_account_deleted_during_run(monkeypatch, capsys):
    SubscriberFactory.create_batch(2, plan_renews_at=timezone.now())

    def delete_other_users(provider, user_id):
        User.objects.exclude(id=user_id).delete()

    monkeypatch.setattr(FakeEntitlementProvider, "fetch_entitlement", delete_other_users)

    call_command("refresh_due_plans")

    assert capsys.readouterr().out == "Refreshed plans: 1\n"


def test_command_fails_without_provider(settings):
    settings.ENTITLEMENT_PROVIDER = ""
    SubscriberFactory(plan_renews_at=timezone.now())

    with pytest.raises(CommandError, match="ENTITLEMENT_PROVIDER"):
        call_command("refresh_due_plans")
