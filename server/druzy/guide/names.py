"""Matches names and aliases to guide entries, ignoring case."""

from collections.abc import Iterable
from uuid import UUID

from druzy.guide.models import Crystal


def normalise_name(name: str) -> str:
    # Phone keyboards type a curly apostrophe in "Tiger's eye".
    return " ".join(name.casefold().replace("\N{RIGHT SINGLE QUOTATION MARK}", "'").split())


def build_name_index() -> dict[str, UUID]:
    """Map every normalised name and alias to its crystal's ID. A name outranks an alias."""
    rows = Crystal.objects.values_list("id", "name", "aliases")
    ids_by_alias = {normalise_name(alias): pk for pk, _, aliases in rows for alias in aliases}
    ids_by_name = {normalise_name(name): pk for pk, name, _ in rows}
    return ids_by_alias | ids_by_name


def match_crystals(names: Iterable[str]) -> dict[str, Crystal]:
    """Map each of `names` to its guide entry. Names without one are left out."""
    name_index = build_name_index()
    ids_by_name = {name: name_index.get(normalise_name(name)) for name in names}
    crystals = Crystal.objects.in_bulk(ids_by_name.values())
    return {name: crystals[pk] for name, pk in ids_by_name.items() if pk in crystals}
