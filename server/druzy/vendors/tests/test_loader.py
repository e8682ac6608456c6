from operator import itemgetter

import pytest

from druzy.core.starter_content import read_yaml
from druzy.guide.loader import CRYSTAL_DIRECTORY
from druzy.guide.tests.factories import CrystalFactory
from druzy.vendors.loader import VENDORS_PATH, load_content, load_vendors
from druzy.vendors.models import Vendor, VendorClaim
from druzy.vendors.serializers import VendorSerializer

pytestmark = pytest.mark.django_db

ENTRIES = read_yaml(VENDORS_PATH)


@pytest.mark.parametrize("entry", ENTRIES, ids=itemgetter("slug"))
def test_starter_vendor_passes_editor_validation(entry):
    serializer = VendorSerializer(data=entry)

    assert serializer.is_valid(), serializer.errors


def test_starter_vendors_link_only_guide_entries():
    linked_slugs = {slug for entry in ENTRIES for slug in entry["crystals"]}

    assert linked_slugs <= {path.stem for path in CRYSTAL_DIRECTORY.iterdir()}


def test_no_starter_vendor_is_a_sample():
    assert [entry["slug"] for entry in ENTRIES if "example.com" in entry["website_url"]] == []


def test_every_starter_claim_is_loaded():
    load_content()

    assert VendorClaim.objects.count() == sum(len(entry["claims"]) for entry in ENTRIES)


def test_crystals_are_linked_by_slug():
    crystal = CrystalFactory(slug="jade")

    load_vendors([{**ENTRIES[0], "crystals": ["jade"]}])

    assert Vendor.objects.get().crystals.get() == crystal
