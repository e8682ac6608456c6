from typing import Any

from django.core.management import BaseCommand, CommandError
from django.utils import timezone

from druzy.accounts.exceptions import InvalidTokenError
from druzy.accounts.models import PAID_PLAN_STATUSES, User
from druzy.billing.exceptions import BillingUnavailableError
from druzy.billing.services import refresh_plan


class Command(BaseCommand):
    help = "Reload every paid plan whose renewal date has passed from the store. Run it daily."

    def handle(self, *args: Any, **options: Any) -> None:
        user_ids = User.objects.filter(
            plan_status__in=PAID_PLAN_STATUSES, plan_renews_at__lte=timezone.now()
        ).values_list("id", flat=True)
        refreshed_count = 0
        for user_id in user_ids:
            try:
                refresh_plan(user_id)
            except InvalidTokenError:
                # The account was deleted after `user_ids` was read.
                continue
            except BillingUnavailableError as error:
                raise CommandError("ENTITLEMENT_PROVIDER is unset or unavailable") from error
            refreshed_count += 1
        self.stdout.write(f"Refreshed plans: {refreshed_count}")
