"""Calendar months in UTC. As text, YYYY-MM, they sort in calendar order."""

from datetime import date, timedelta

from django.utils import timezone

MAX_MONTH_LENGTH = timedelta(days=31)
MONTH_FORMAT = "%Y-%m"


def get_current_month_start() -> date:
    return timezone.now().date().replace(day=1)


def get_next_month_start() -> date:
    return (get_current_month_start() + MAX_MONTH_LENGTH).replace(day=1)


def get_current_month() -> str:
    return get_current_month_start().strftime(MONTH_FORMAT)


def get_next_month() -> str:
    return get_next_month_start().strftime(MONTH_FORMAT)
