import re
from decimal import ROUND_HALF_UP, Decimal

from druzy.catalogue.choices import DecimalMark
from druzy.catalogue.item_import.cells import AmbiguousNumberError, CellError, select_reading

# Spaces and apostrophes separate thousands with either decimal mark.
GROUP_SEPARATORS = r"\s'\N{RIGHT SINGLE QUOTATION MARK}"
EXPONENT = r"[eE][+-]\d\d?"
NUMBER = re.compile(rf"(?<![A-Za-z])[.,]\d+|\d(?:[\d.,{GROUP_SEPARATORS}]*\d)?(?:{EXPONENT})?")
APPROXIMATION_PREFIX = re.compile(r"^(~|about|approx\.?|ca?\.)", re.IGNORECASE)
# "12,-" is a price without cents.
NO_CENTS_SUFFIX = re.compile(r"(?<=\d)[.,][-\N{EN DASH}]+")


def compile_number_pattern(decimal_mark: str, group_separator: str) -> re.Pattern[str]:
    separator = f"[{group_separator}{GROUP_SEPARATORS}]"
    # Groups of two are Indian: 1,00,000.
    grouped_digits = rf"[1-9]\d{{0,2}}(?:{separator}\d{{2,3}})*{separator}\d{{3}}"
    return re.compile(rf"(\d*|{grouped_digits})(?:[{decimal_mark}](\d+))?({EXPONENT})?")


PATTERNS_BY_MARK = {
    DecimalMark.POINT: compile_number_pattern(".", ","),
    DecimalMark.COMMA: compile_number_pattern(",", "."),
}


def parse_quantity(text: str, mark: DecimalMark | None) -> tuple[Decimal, str]:
    """Return the number in `text`, and the unit or currency that is written around it."""
    readings = list_number_readings(text)
    unit = NUMBER.sub("", NO_CENTS_SUFFIX.sub("", APPROXIMATION_PREFIX.sub("", text)), count=1)
    # A formula's error, such as "#DIV/0!", can contain a digit.
    if not readings or re.search(r"[\d#]", unit):
        raise CellError("isn't a number. Write one number, such as 12.50.")
    if re.search(r"[-\N{MINUS SIGN}]", unit):
        raise CellError("is negative. Remove the minus sign.")

    value = select_reading(readings, mark)
    if value is None:
        smaller, larger = sorted(readings.values())
        raise AmbiguousNumberError(
            f"is ambiguous: about {smaller:.1f} or {larger}? "
            f"Choose the decimal mark, or write the number as {smaller}0 or {larger}."
        )
    return value, unit.replace(".", "").strip()


def list_number_readings(text: str) -> dict[DecimalMark, Decimal]:
    number = NUMBER.search(text)
    if number is None:
        return {}
    return {
        mark: build_decimal(*match.groups(default=""))
        for mark, pattern in PATTERNS_BY_MARK.items()
        if (match := pattern.fullmatch(number[0]))
    }


def build_decimal(whole: str, fraction: str, exponent: str) -> Decimal:
    whole_digits = re.sub(r"\D", "", whole)
    return Decimal(f"{whole_digits}.{fraction}{exponent}")


def round_to_limit(value: Decimal, limit: Decimal) -> Decimal:
    """Round `value` to as many decimals as `limit` has, or raise CellError if it is larger."""
    if value > limit:
        raise CellError("is too large. Check the number.")
    return value.quantize(limit, ROUND_HALF_UP)
