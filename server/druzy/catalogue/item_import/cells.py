"""What the readers of dates and numbers share.

A cell's readings map each convention (day or month first, decimal point or comma) under which the
cell is valid to the value that it then has.
"""

from collections.abc import Iterable, Mapping
from typing import TypeVar

ConventionT = TypeVar("ConventionT")
ValueT = TypeVar("ValueT")


class CellError(ValueError):
    """The message continues a sentence that starts with the cell's text, and gives the fix."""


class AmbiguousDateError(CellError):
    pass


class AmbiguousNumberError(CellError):
    pass


def infer_convention(column: Iterable[Mapping[ConventionT, object]]) -> ConventionT | None:
    """Return the convention that some cell of `column` requires and no cell contradicts."""
    required = {next(iter(readings)) for readings in column if len(readings) == 1}
    return required.pop() if len(required) == 1 else None


def select_reading(
    readings: Mapping[ConventionT, ValueT], convention: ConventionT | None
) -> ValueT | None:
    """Return None if the readings differ and `convention` is unknown."""
    values = set(readings.values())
    if len(values) == 1:
        return values.pop()
    return None if convention is None else readings[convention]
