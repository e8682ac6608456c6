from dataclasses import dataclass
from datetime import datetime
from typing import Protocol
from uuid import UUID

from django.conf import settings
from django.utils.module_loading import import_string

from druzy.accounts.models import Plan, PlanStatus
from druzy.billing.exceptions import BillingUnavailableError


@dataclass(frozen=True)
class Entitlement:
    plan: Plan
    status: PlanStatus
    renews_at: datetime


class EntitlementProvider(Protocol):
    """The store's record of purchases. The setting ENTITLEMENT_PROVIDER names the class."""

    def fetch_entitlement(self, user_id: UUID) -> Entitlement | None:
        """Return the user's subscription, or None if they have never had one.

        Raises BillingUnavailableError if the store cannot be reached.
        """


def create_entitlement_provider() -> EntitlementProvider:
    if not settings.ENTITLEMENT_PROVIDER:
        raise BillingUnavailableError
    provider_class: type[EntitlementProvider] = import_string(settings.ENTITLEMENT_PROVIDER)
    return provider_class()
