"""Prefix search over names, ignoring case, accents, punctuation and spaces."""

import re
import unicodedata
from collections.abc import Iterable
from dataclasses import dataclass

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


@dataclass(frozen=True)
class NameMatches:
    """Indexes of the records whose main name, or any name, equals or starts with a query."""

    main_exact: set[int]
    main_prefix: set[int]
    any_exact: set[int]
    any_prefix: set[int]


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

    def find_matches(self, query: str) -> NameMatches:
        prefix = normalise_text(query).encode()[: MAX_NAME_BYTE_COUNT - len(HIGHEST_BYTE)]
        rows = slice(*self.names.searchsorted([prefix, prefix + HIGHEST_BYTE]))
        indexes, is_main = self.record_indexes[rows], self.is_main[rows]
        is_exact = self.names[rows] == prefix
        return NameMatches(
            main_exact=set(indexes[is_main & is_exact].tolist()),
            main_prefix=set(indexes[is_main].tolist()),
            any_exact=set(indexes[is_exact].tolist()),
            any_prefix=set(indexes.tolist()),
        )


def normalise_text(text: str) -> str:
    folded_text = unicodedata.normalize("NFKD", text).casefold()
    for letter, replacement in LETTER_REPLACEMENTS.items():
        folded_text = folded_text.replace(letter, replacement)
    return IGNORED_CHARACTERS.sub("", folded_text)
