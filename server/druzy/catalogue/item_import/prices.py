import re
from contextlib import suppress
from decimal import Decimal

from druzy.catalogue.choices import DecimalMark
from druzy.catalogue.item_import.cells import CellError
from druzy.catalogue.item_import.numbers import parse_quantity, round_to_limit

MAX_PRICE = Decimal("999999999.99")
ZERO_PRICE_WORDS = {"free", "gift", "found"}

CODES_BY_SYMBOL = {
    "£": ["GBP"],
    "€": ["EUR"],
    "$": ["USD", "AUD", "CAD", "NZD", "HKD", "SGD", "MXN", "BRL", "ARS", "CLP", "COP", "TWD"],
    "US$": ["USD"],
    "A$": ["AUD"],
    "AU$": ["AUD"],
    "C$": ["CAD"],
    "CA$": ["CAD"],
    "NZ$": ["NZD"],
    "HK$": ["HKD"],
    "S$": ["SGD"],
    "MX$": ["MXN"],
    "R$": ["BRL"],
    "¥": ["JPY", "CNY"],
    "₹": ["INR"],
    "₩": ["KRW"],
    "₺": ["TRY"],
    "₱": ["PHP"],
    "฿": ["THB"],
    "R": ["ZAR"],
    "FR": ["CHF"],
    "FT": ["HUF"],
    "KČ": ["CZK"],
    "KR": ["SEK", "NOK", "DKK", "ISK"],
    "ZŁ": ["PLN"],
    "YEN": ["JPY"],
    "RMB": ["CNY"],
    "EURO": ["EUR"],
    "EUROS": ["EUR"],
    "POUNDS": ["GBP"],
}
KNOWN_CODES = sorted({code for codes in CODES_BY_SYMBOL.values() for code in codes})


def parse_price(text: str, mark: DecimalMark | None, default_currency: str) -> tuple[Decimal, str]:
    """Return the amount and its currency. A symbol in `text` outranks `default_currency`."""
    if text.lower() in ZERO_PRICE_WORDS:
        return Decimal("0.00"), default_currency
    amount, symbol = parse_quantity(text, mark)
    currency = parse_currency(symbol, default_currency) if symbol else default_currency
    return round_to_limit(amount, MAX_PRICE), currency


def parse_currency(text: str, preferred_code: str = "") -> str:
    """Return the ISO 4217 code. `preferred_code` resolves a symbol that currencies share."""
    symbol = text.upper()
    codes = CODES_BY_SYMBOL.get(symbol)
    if codes is None:
        code = re.fullmatch(r"[$£€¥\s]*([A-Z]{3})[$£€¥\s]*", symbol)
        # Three unknown letters in lower case are more likely a word.
        if code and (text.isupper() or code[1] in KNOWN_CODES):
            return code[1]
        raise CellError("has a currency that we don't know. Use its code, such as GBP.")
    if preferred_code in codes:
        return preferred_code
    if len(codes) == 1 or symbol == "$":
        return codes[0]
    raise CellError(f"could be {' or '.join(codes)}. Add the code to the column's heading.")


def find_header_currency(header: str) -> str:
    """Return the currency of a header such as "Price (£)" or "Cost CAD", or else ""."""
    words = re.findall(r"[A-Z]{3,}|[A-Z]*\$|[^\W\d_]+|\S", header.upper())
    codes = [word for word in words if word in KNOWN_CODES]
    symbols = [word for word in words if word in CODES_BY_SYMBOL]
    for word in [*codes, *symbols]:
        with suppress(CellError):
            return parse_currency(word)
    return ""
