import re
from dataclasses import dataclass, field

from druzy.core.starter_content import Entry
from druzy.directory.serializers import DirectoryListingSerializer


class InvalidFileError(ValueError):
    """No row of the file can be read."""


@dataclass
class ListingBatch:
    """The valid listings of one file by permanent key, and a message for each bad row."""

    attribution: str = ""
    entries: dict[str, Entry] = field(default_factory=dict)
    errors: list[str] = field(default_factory=list)

    def add_row(self, label: str, values: Entry, key: str | None = None) -> None:
        """Validate `values`. Without a `key`, the name and coordinates identify the listing."""
        website_url = add_missing_scheme(values.get("website_url", ""))
        serializer = DirectoryListingSerializer(data={**values, "website_url": website_url})
        if not serializer.is_valid():
            problems = [
                f"{name}={values.get(name, '')!r}: {messages[0]}"
                for name, messages in serializer.errors.items()
            ]
            self.add_error(label, " ".join(problems))
            return

        entry = {**serializer.validated_data, "attribution": self.attribution}
        # Four decimals are about 10 metres.
        key = key or f"{entry['name'].casefold()}@{entry['lat']:.4f},{entry['lng']:.4f}"
        if self.entries.setdefault(key, entry) != entry:
            self.add_error(label, f"key={key!r} repeats an earlier row with other values")

    def add_error(self, label: str, message: str) -> None:
        self.errors.append(f"{label}: {message}")


def add_missing_scheme(url: str) -> str:
    return f"https://{url}" if re.match(r"[\w.-]+(/|$)", url) else url
