import re
from contextlib import suppress
from datetime import UTC, date, datetime, time

from django.utils import timezone
from django.utils.dates import MONTHS

from druzy.catalogue.choices import DateOrder
from druzy.catalogue.item_import.cells import AmbiguousDateError, CellError, select_reading

MONTH_NUMBERS = {
    name.lower()[:length]: number for number, name in MONTHS.items() for length in (3, 4, None)
}
WEEKDAY_PREFIX = r"^(mon|tue|wed|thu|fri|sat|sun)[a-z]*"
ORDINAL_SUFFIX = r"(?<=\d)(st|nd|rd|th)( of)?"
TIME_SUFFIX = r"(\sat)?[\st]\d{1,2}:\d\d.*"
IGNORED_PARTS = re.compile(f"{WEEKDAY_PREFIX}|{ORDINAL_SUFFIX}|{TIME_SUFFIX}")

DAY = r"(?P<day>\d{1,2})"
MONTH = r"(?P<month>\d{1,2}|[a-z]+)"
YEAR = r"(?P<year>\d{4}|\d\d)"
YEAR_FIRST_PATTERN = re.compile(rf"(?P<year>\d{{4}}) {MONTH} {DAY}")
PATTERNS_BY_ORDER = {
    DateOrder.DAY_FIRST: re.compile(f"{DAY} {MONTH} {YEAR}"),
    DateOrder.MONTH_FIRST: re.compile(f"{MONTH} {DAY} {YEAR}"),
}
# Noon UTC falls on the same calendar day in nearly every time zone.
DEFAULT_TIME = time(12, tzinfo=UTC)


def parse_date(text: str, order: DateOrder | None) -> date:
    readings = list_date_readings(text)
    if not readings:
        raise CellError("isn't a full date. Write the year, month and day, as in 2024-12-31.")
    value = select_reading(readings, order)
    if value is None:
        first, second = readings.values()
        raise AmbiguousDateError(
            f"is ambiguous: {first.day} {first:%B} or {second.day} {second:%B}? "
            f"Choose whether the day or the month comes first, or write the date as {first}."
        )
    return value


def parse_timestamp(text: str, order: DateOrder | None) -> datetime:
    """Keep an export's exact time. Any other value gives only a day."""
    with suppress(ValueError, OverflowError):
        timestamp = datetime.fromisoformat(text)
        if timezone.is_aware(timestamp):
            return timestamp.astimezone(UTC)
    return datetime.combine(parse_date(text, order), DEFAULT_TIME)


def list_date_readings(text: str) -> dict[DateOrder, date]:
    parts = re.findall(r"\d+|[^\W\d]+", IGNORED_PARTS.sub("", text.lower()))
    if len(parts) != 3:
        return {}
    spaced_parts = " ".join(parts)
    if value := build_date(YEAR_FIRST_PATTERN.fullmatch(spaced_parts)):
        return dict.fromkeys(DateOrder, value)

    readings = {
        order: value
        for order, pattern in PATTERNS_BY_ORDER.items()
        if (value := build_date(pattern.fullmatch(spaced_parts)))
    }
    # "1 Feb 2024" is clear by itself, and proves nothing about the column's other dates.
    if readings and any(part.isalpha() for part in parts):
        return dict.fromkeys(DateOrder, next(iter(readings.values())))
    return readings


def build_date(match: re.Match[str] | None) -> date | None:
    if match is None:
        return None
    try:
        month = MONTH_NUMBERS.get(match["month"]) or int(match["month"])
        return date(expand_year(match["year"]), month, int(match["day"]))
    except ValueError:
        return None


def expand_year(digits: str) -> int:
    """Read two digits as the latest such year that is not in the future."""
    if len(digits) == 4:
        return int(digits)
    current_year = timezone.now().year
    return current_year - (current_year - int(digits)) % 100
