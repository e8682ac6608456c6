from collections.abc import Iterable
from typing import Any

from druzy.vendors.models import Vendor, VendorClaim

Fields = dict[str, Any]


def set_claims(vendor: Vendor, claims: Iterable[Fields]) -> None:
    vendor.claims.all().delete()
    VendorClaim.objects.bulk_create(VendorClaim(vendor=vendor, **fields) for fields in claims)
