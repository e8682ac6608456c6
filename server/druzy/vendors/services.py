from typing import Any

from django.db import transaction

from druzy.core.models import Fields, assign_fields
from druzy.guide.models import Crystal
from druzy.vendors.models import Vendor, VendorClaim


@transaction.atomic
def save_vendor(
    vendor: Vendor,
    claims: list[Fields] | None = None,
    crystals: list[Crystal] | None = None,
    **fields: Any,
) -> Vendor:
    """Apply an editor's changes to a new or existing vendor. A relation given as None is kept."""
    assign_fields(vendor, fields)
    vendor.save()
    if claims is not None:
        set_claims(vendor, claims)
    if crystals is not None:
        vendor.crystals.set(crystals)
    return vendor


def set_claims(vendor: Vendor, claims: list[Fields]) -> None:
    vendor.claims.all().delete()
    VendorClaim.objects.bulk_create(VendorClaim(vendor=vendor, **fields) for fields in claims)
