from pathlib import Path

from druzy.core.models import Fields
from druzy.core.starter_content import Entry, read_yaml, sync_starter_content
from druzy.guide.models import Crystal
from druzy.vendors.models import Vendor
from druzy.vendors.services import set_claims

VENDORS_PATH = Path(__file__).parent / "data" / "vendors.yaml"


def load_content() -> None:
    load_vendors(read_yaml(VENDORS_PATH))


def load_vendors(entries: list[Entry]) -> None:
    entries_by_slug = {entry["slug"]: entry for entry in entries}
    for slug, vendor in sync_starter_content(Vendor, entries_by_slug, build_vendor_fields).items():
        entry = entries_by_slug[slug]
        vendor.crystals.set(Crystal.objects.filter(slug__in=entry["crystals"]))
        set_claims(vendor, entry["claims"])


def build_vendor_fields(entry: Entry) -> Fields:
    return {name: entry[name] for name in ("name", "kind", "summary", "description", "website_url")}
