import re
from decimal import Decimal

from druzy.catalogue.choices import DecimalMark
from druzy.catalogue.item_import.cells import CellError
from druzy.catalogue.item_import.numbers import parse_quantity, round_to_limit

MAX_WEIGHT_GRAMS = Decimal("9999999.999")

GRAMS_BY_UNIT = {
    unit: Decimal(grams)
    for grams, units in {
        "0.001": ["mg", "milligram", "milligrams"],
        "0.2": ["ct", "cts", "carat", "carats"],
        "1": ["g", "gr", "gm", "gms", "gram", "grams", "grammes"],
        "28.349523125": ["oz", "ounce", "ounces"],
        "453.59237": ["lb", "lbs", "pound", "pounds"],
        "1000": ["kg", "kgs", "kilo", "kilos", "kilogram", "kilograms"],
    }.items()
    for unit in units
}
POUNDS_AND_OUNCES = re.compile(r"(\d+ ?lbs?)[., ]*(\d.*oz\.?)", re.IGNORECASE)
# Splits "weightKg" into two words, and keeps "KG" as one.
HEADER_WORD = re.compile("[A-Z]?[a-z]+|[A-Z]+")


def parse_weight_grams(text: str, mark: DecimalMark | None, default_unit: str) -> Decimal:
    compound = POUNDS_AND_OUNCES.fullmatch(text)
    total_grams = Decimal(0)
    for part in compound.groups() if compound else [text]:
        amount, unit = parse_quantity(part, mark)
        grams_per_unit = GRAMS_BY_UNIT.get((unit or default_unit).lower())
        if grams_per_unit is None:
            raise CellError("has a unit that we don't know. Use g, kg, mg, ct, oz or lb.")
        total_grams += amount * grams_per_unit
    return round_to_limit(total_grams, MAX_WEIGHT_GRAMS)


def find_header_unit(header: str) -> str:
    """Return the unit of a header such as "Weight (ct)", or else grams."""
    words: list[str] = [word.lower().removeprefix("weight") for word in HEADER_WORD.findall(header)]
    return next((word for word in words if word in GRAMS_BY_UNIT), "g")
