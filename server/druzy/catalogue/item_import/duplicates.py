"""Recognises rows that are already in the collection."""

import hashlib
import json
import unicodedata
from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from druzy.accounts.models import User
from druzy.catalogue.choices import ImportField
from druzy.catalogue.item_import.rows import ParsedRow


def build_fingerprints(row: ParsedRow) -> list[str]:
    """An exported row is known by its ID.

    Any other row is known by its cells, which survive a different column mapping, and by its
    values, which survive a spreadsheet's reformatting.
    """
    if item_id := row.values.get(ImportField.DRUZY_ID):
        return [str(item_id)]
    if row.errors:
        return [hash_texts(row.cells)]
    values = (f"{field}={value}" for field, value in row.values.items())
    return [hash_texts(row.cells), hash_texts(sorted(values))]


def hash_texts(texts: Iterable[str]) -> str:
    words_by_index = {
        index: unicodedata.normalize("NFC", text).split()
        for index, text in enumerate(texts)
        if text
    }
    return hashlib.sha256(json.dumps(words_by_index).encode()).hexdigest()


class DuplicateIndex:
    """Each item accounts for one row, so a second identical row is a second stone."""

    def __init__(self, user: User) -> None:
        self.item_ids_by_fingerprint: defaultdict[str, list[UUID]] = defaultdict(list)
        self.claimed_ids: set[UUID] = set()
        for item_id, fingerprints in user.items.values_list("id", "import_record__fingerprints"):
            for fingerprint in [str(item_id), *(fingerprints or [])]:
                self.item_ids_by_fingerprint[fingerprint].append(item_id)

    def claim_item(self, fingerprints: list[str]) -> bool:
        """Return whether an item that no earlier row claimed has one of `fingerprints`."""
        for fingerprint in fingerprints:
            item_ids = self.item_ids_by_fingerprint[fingerprint]
            while item_ids:
                if (item_id := item_ids.pop()) not in self.claimed_ids:
                    self.claimed_ids.add(item_id)
                    return True
        return False
