"""The credit rules. Each function needs the row that `lock_user` returns."""

from druzy.accounts.models import User
from druzy.core.months import get_current_month_start
from druzy.identification.exceptions import IdentificationInProgressError, NoCreditsError
from druzy.identification.models import Identification


def require_available_credit(user: User) -> None:
    """Raise unless the user has a credit that no pending identification has reserved."""
    credits_remaining = user.credits_remaining
    if credits_remaining is None:
        return
    if credits_remaining == 0:
        raise NoCreditsError

    identifications = Identification.objects.filter(user=user)
    identifications.fail_expired()
    if identifications.filter_pending().count() >= credits_remaining:
        raise IdentificationInProgressError


def charge_credit(user: User) -> None:
    # A subscriber who returns to the free plan keeps that month's free credits.
    if user.has_unlimited_plan:
        return
    user.credits_used = user.current_credits_used + 1
    user.credits_period_start = get_current_month_start()
    user.save(update_fields=["credits_used", "credits_period_start"])
