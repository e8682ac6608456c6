"""Keeps a spreadsheet from running users' text as a formula, with a leading apostrophe."""

import re

# Text that already looks escaped is escaped again, so that unescaping is exact.
FORMULA_START = re.compile(r"'*[=+\-@\t\r]")


def escape_formula(text: str) -> str:
    return f"'{text}" if FORMULA_START.match(text) else text


def unescape_formula(cell: str) -> str:
    return cell.removeprefix("'") if FORMULA_START.match(cell) else cell
