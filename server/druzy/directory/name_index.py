"""Prefix search over names, ignoring case, accents, punctuation and spaces."""

import re
import unicodedata
from collections.abc import Iterable

import numpy as np

MAX_NAME_BYTE_COUNT = 32
ENTRY_TYPE = np.dtype(
    [("name", f"S{MAX_NAME_BYTE_COUNT}"), ("record_index", np.int32), ("is_main", np.bool)]
)
# Sorts after every byte of UTF-8.
HIGHEST_BYTE = b"\xff"
IGNORED_CHARACTERS = re.compile(r"[\W_]")
# Unicode does not decompose these into a letter and an accent.
LETTER_REPLACEMENTS = {"ø": "o", "ł": "l", "đ": "d", "\N{LATIN SMALL LETTER DOTLESS I}": "i"}


class NameIndex:
    """Keeps the names in a sorted array, which is far smaller than a list of Python strings."""

    def __init__(self, names_by_record: Iterable[list[str]]) -> None:
        """Each record gives its main name, then its alternate names."""
        rows = (
            (normalise_text(name).encode(), record_index, name_index == 0)
            for record_index, names in enumerate(names_by_record)
            for name_index, name in enumerate(names)
        )
        entries = np.fromiter(rows, ENTRY_TYPE)
        order = entries["name"].argsort()
        self.names = entries["name"][order]
        self.record_indexes = entries["record_index"][order]
        self.is_main = entries["is_main"][order]

    def search_records(self, query: str) -> list[int]:
        """Return the index of each record with a name that starts with `query`, in record order.

        Records that match only by the start of an alternate name come last: a capital has hundreds
        of those, and would otherwise outrank the town whose name was typed.
        """
        prefix = normalise_text(query).encode()[: MAX_NAME_BYTE_COUNT - len(HIGHEST_BYTE)]
        if not prefix:
            return []
        matches = slice(*self.names.searchsorted([prefix, prefix + HIGHEST_BYTE]))
        is_strong = self.is_main[matches] | (self.names[matches] == prefix)
        strong_indexes = set(self.record_indexes[matches][is_strong].tolist())
        weak_indexes = set(self.record_indexes[matches].tolist()) - strong_indexes
        return sorted(strong_indexes) + sorted(weak_indexes)


def normalise_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKD", text).casefold()
    for letter, replacement in LETTER_REPLACEMENTS.items():
        folded_text = folded_text.replace(letter, replacement)
    return IGNORED_CHARACTERS.sub("", folded_text)
