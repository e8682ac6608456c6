from uuid import UUID

from django.db import transaction

from druzy.accounts.models import Plan, PlanStatus, User
from druzy.accounts.services import lock_user
from druzy.billing.entitlements import create_entitlement_provider


@transaction.atomic
def refresh_plan(user_id: UUID) -> User:
    """Copy the store's entitlement to the user. Nothing else changes a plan."""
    # Locked before fetching, so that an older answer cannot overwrite a newer one.
    user = lock_user(user_id)
    entitlement = create_entitlement_provider().fetch_entitlement(user_id)
    user.plan = entitlement.plan if entitlement else Plan.FREE
    user.plan_status = entitlement.status if entitlement else PlanStatus.NONE
    user.plan_renews_at = entitlement.renews_at if entitlement else None
    user.save(update_fields=["plan", "plan_status", "plan_renews_at"])
    return user
