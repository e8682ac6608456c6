"""Months are UTC, and written YYYY-MM so that their text order is their calendar order."""

from datetime import timedelta

from druzy.accounts.models import get_current_month_start

MONTH_PATTERN = r"^[0-9]{4}-(0[1-9]|1[0-2])$"
MONTH_FORMAT = "%Y-%m"
MAX_MONTH_LENGTH = timedelta(days=31)


def get_current_month() -> str:
    return get_current_month_start().strftime(MONTH_FORMAT)


def get_next_month() -> str:
    return (get_current_month_start() + MAX_MONTH_LENGTH).strftime(MONTH_FORMAT)
