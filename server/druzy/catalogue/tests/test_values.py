from datetime import date
from decimal import Decimal

import pytest
from hypothesis import given, strategies

from druzy.catalogue.formulas import escape_formula, unescape_formula
from druzy.catalogue.item_import.cells import AmbiguousDateError, CellError
from druzy.catalogue.item_import.dates import parse_date
from druzy.catalogue.item_import.prices import parse_price
from druzy.catalogue.item_import.weights import find_header_unit, parse_weight_grams


@pytest.mark.parametrize(
    "text",
    [
        "2024-03-25",
        "2024/3/25",
        "25/03/2024",
        "3/25/24",
        "25.03.2024",
        "25-Mar-24",
        "March 25, 2024",
        "Monday, 25th of March 2024",
        "2024-03-25T23:30:00-10:00",
        "3/25/2024 12:00 AM",
    ],
)
def test_date_is_read(text):
    assert parse_date(text, None) == date(2024, 3, 25)


def test_two_digit_year_is_in_the_past():
    assert parse_date("25/03/98", None).year == 1998


@pytest.mark.parametrize("text", ["01/02/2024", "01.02.2024", "1-2-24"])
def test_ambiguous_date_is_not_guessed(text):
    with pytest.raises(AmbiguousDateError):
        parse_date(text, None)


@pytest.mark.parametrize("text", ["2019", "March 2019", "31/02/2024", "45376", "last summer"])
def test_incomplete_or_impossible_date_is_refused(text):
    with pytest.raises(CellError, match="full date"):
        parse_date(text, None)


@pytest.mark.parametrize(
    ("text", "expected_amount", "expected_currency"),
    [
        ("12", "12", ""),
        ("£12.50", "12.50", "GBP"),
        ("1.250,50 €", "1250.50", "EUR"),
        ("$1,250.50", "1250.50", "USD"),
        ("CHF 1'250.-", "1250", "CHF"),
        ("1\N{NO-BREAK SPACE}250 Kč", "1250", "CZK"),
        ("$20 CAD", "20", "CAD"),
        ("A$.99", "0.99", "AUD"),
        ("3.33333", "3.33", ""),
        ("1.25050E+03", "1250.50", ""),
        ("Free", "0", ""),
    ],
)
def test_price_is_read(text, expected_amount, expected_currency):
    assert parse_price(text, None, "") == (Decimal(expected_amount), expected_currency)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("1.234", "ambiguous"),
        ("$1,234", "ambiguous"),
        ("-5", "negative"),
        ("10-15", "one number"),
        ("#DIV/0!", "one number"),
        ("1,2,3", "one number"),
        ("50 kr", "SEK or NOK"),
        ("5k", "currency"),
        ("2 for", "currency"),
        ("9" * 40, "too large"),
    ],
)
def test_unclear_price_is_refused(text, expected_message):
    with pytest.raises(CellError, match=expected_message):
        parse_price(text, None, "")


@pytest.mark.parametrize(
    ("text", "expected_grams"),
    [
        ("85", "85"),
        ("0.125", "0.125"),
        ("85g", "85"),
        ("1,2 kg", "1200"),
        ("12.5 cts.", "2.5"),
        ("2 OZ", "56.699"),
        ("1 lb 4 oz", "566.990"),
        ("approx. 40 grams", "40"),
    ],
)
def test_weight_is_converted_to_grams(text, expected_grams):
    assert parse_weight_grams(text, None, "g") == Decimal(expected_grams)


@pytest.mark.parametrize(
    ("header", "expected_unit"),
    [
        ("Weight", "g"),
        ("Weight (KG)", "kg"),
        ("CARAT WEIGHT", "carat"),
        ("weightOz", "oz"),
        ("WEIGHTLB", "lb"),
    ],
)
def test_weight_unit_is_found_in_header(header, expected_unit):
    assert find_header_unit(header) == expected_unit


def test_unknown_weight_unit_is_refused():
    with pytest.raises(CellError, match="unit"):
        parse_weight_grams("4 cm", None, "g")


@given(strategies.text("'=+-@\ta"))
def test_unescaping_reverses_escaping(text):
    assert unescape_formula(escape_formula(text)) == text
