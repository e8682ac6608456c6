from datetime import timedelta
from uuid import UUID

from django.utils import timezone

from dev.fake_store.models import FakeSubscription
from druzy.accounts.models import Plan, PlanStatus, User
from druzy.billing.entitlements import Entitlement, EntitlementProvider

BILLING_PERIODS = {Plan.MONTHLY: timedelta(days=30), Plan.YEARLY: timedelta(days=365)}


class FakeEntitlementProvider(EntitlementProvider):
    def fetch_entitlement(self, user_id: UUID) -> Entitlement | None:
        subscription = FakeSubscription.objects.filter(user_id=user_id).first()
        if subscription is None:
            return None
        return Entitlement(
            Plan(subscription.plan), PlanStatus(subscription.status), subscription.renews_at
        )


def purchase_plan(user: User, plan: Plan) -> FakeSubscription:
    renews_at = timezone.now() + BILLING_PERIODS[plan]
    subscription, _ = FakeSubscription.objects.update_or_create(
        user=user, defaults={"plan": plan, "status": PlanStatus.ACTIVE, "renews_at": renews_at}
    )
    return subscription
