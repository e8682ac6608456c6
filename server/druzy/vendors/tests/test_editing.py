from uuid import UUID

import pytest
from django.db import IntegrityError

from druzy.guide.tests.factories import CrystalFactory
from druzy.vendors.models import Vendor
from druzy.vendors.tests.factories import VendorClaimFactory, VendorFactory

pytestmark = pytest.mark.django_db

UNUSED_ID = str(UUID(int=1))
CLAIM = {
    "practice": "sustainability",
    "statement": "Says it refills its pits.",
    "sourceUrl": "https://example.com/land",
    "verification": "self_declared",
    "reviewedOn": "2020-01-02",
    "isReviewDue": True,
}
NEW_VENDOR = {
    "id": UNUSED_ID,
    "name": "Moon Mine",
    "kind": "mine",
    "summary": "A family pit",
    "description": "Digs quartz.",
    "websiteUrl": "https://example.com",
    "claims": [CLAIM],
}


def patch_vendor(client, vendor, **fields):
    return client.patch(f"/vendors/{vendor.id}", {"updatedAt": vendor.updated_at, **fields}).json()


def test_guest_sees_every_field_of_created_vendor(api_client, editor_client):
    new_vendor = {**NEW_VENDOR, "crystalIds": [str(CrystalFactory().id)]}

    editor_client.post("/vendors", new_vendor)

    assert api_client.get(f"/vendors/{UNUSED_ID}").json().items() >= new_vendor.items()


def test_repeated_create_yields_one_vendor(editor_client):
    editor_client.post("/vendors", NEW_VENDOR)

    response = editor_client.post("/vendors", NEW_VENDOR)

    assert (response.status_code, Vendor.objects.count()) == (201, 1)


def test_badge_cannot_be_set_without_claim(editor_client):
    assert patch_vendor(editor_client, VendorFactory(), transparency=True)["transparency"] is False


@pytest.mark.parametrize(
    "claims",
    [
        pytest.param([{"practice": "transparency"}], id="no evidence"),
        pytest.param([{**CLAIM, "statement": " "}], id="blank statement"),
        pytest.param([{**CLAIM, "sourceUrl": ""}], id="blank source"),
        pytest.param([{**CLAIM, "sourceUrl": "ftp://example.com"}], id="source is not HTTP"),
        pytest.param([{**CLAIM, "reviewedOn": "2999-01-01"}], id="future review"),
        pytest.param([CLAIM, CLAIM], id="repeated practice"),
    ],
)
def test_invalid_claims_are_refused(editor_client, claims):
    assert list(patch_vendor(editor_client, VendorFactory(), claims=claims)["fields"]) == ["claims"]


def test_database_refuses_claim_without_source():
    with pytest.raises(IntegrityError, match="vendor_claim_has_evidence"):
        VendorClaimFactory(source_url="")


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", " "),
        ("kind", "bank"),
        ("websiteUrl", "ftp://example.com"),
        ("crystalIds", [UNUSED_ID]),
    ],
)
def test_invalid_value_is_reported_at_its_field(editor_client, field_name, value):
    response = editor_client.post("/vendors", {**NEW_VENDOR, field_name: value})

    assert list(response.json()["fields"]) == [field_name]


def test_update_replaces_claims(editor_client):
    vendor = VendorFactory(practices=["sustainability", "transparency"])

    assert patch_vendor(editor_client, vendor, claims=[CLAIM])["claims"] == [CLAIM]


def test_removing_claim_removes_badge(editor_client):
    vendor = VendorFactory(practices=["transparency"])

    assert patch_vendor(editor_client, vendor, claims=[])["transparency"] is False


def test_update_without_claims_keeps_them(editor_client):
    vendor = VendorFactory(practices=["transparency"])

    assert patch_vendor(editor_client, vendor, name="Renamed")["transparency"] is True


def test_claim_change_makes_earlier_version_stale(editor_client):
    vendor = VendorFactory()
    patch_vendor(editor_client, vendor, claims=[CLAIM])

    assert patch_vendor(editor_client, vendor, claims=[])["code"] == "edit_conflict"


def test_deleted_vendor_is_not_found(api_client, editor_client):
    url = f"/vendors/{VendorClaimFactory().vendor_id}"

    editor_client.delete(url)

    assert api_client.get(url).status_code == 404


def test_deleting_crystal_unlinks_it(api_client, editor_client):
    crystal = CrystalFactory()
    vendor = VendorFactory(crystals=[crystal])

    editor_client.delete(f"/crystals/{crystal.id}")

    assert api_client.get(f"/vendors/{vendor.id}").json()["crystalIds"] == []
