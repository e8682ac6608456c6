"""Reads the CSV files that list labelled photos for training and evaluation."""

import csv
from dataclasses import dataclass
from pathlib import Path

from PIL import Image, ImageOps

REQUIRED_COLUMNS = frozenset({"path", "label", "split"})


class ManifestError(ValueError):
    pass


@dataclass(frozen=True)
class LabelledPhoto:
    path: Path
    label: str
    source: str
    form: str

    def load_image(self) -> Image.Image:
        with Image.open(self.path) as image:
            return ImageOps.exif_transpose(image).convert("RGB")


def read_manifest(manifest_path: Path, split: str) -> list[LabelledPhoto]:
    """Return the photos of `split`. Relative paths start at the manifest's directory."""
    with manifest_path.open(encoding="utf-8-sig", newline="") as file:
        reader = csv.DictReader(file)
        if missing_columns := REQUIRED_COLUMNS.difference(reader.fieldnames or ()):
            raise ManifestError(f"manifest={manifest_path} lacks columns {sorted(missing_columns)}")
        photos = [
            LabelledPhoto(
                path=manifest_path.parent / row["path"],
                label=row["label"],
                source=row.get("source", ""),
                form=row.get("form", ""),
            )
            for row in reader
            if row["split"] == split
        ]
    if not photos:
        raise ManifestError(f"manifest={manifest_path} has no rows with split={split!r}")
    return photos
