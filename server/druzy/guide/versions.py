import hashlib
from datetime import UTC, datetime

from django.db.models import F, Q, Sum

from druzy.guide.models import Crystal, CrystalPhoto

# Increase when the JSON of an entry changes shape, so that cached copies are replaced.
GUIDE_FORMAT_VERSION = 1
# Exact to the microsecond, so its sum changes with every insert, update and deletion.
UPDATE_OFFSET = F("updated_at") - datetime(2026, 1, 1, tzinfo=UTC)


def calculate_guide_version(base_url: str) -> str:
    """Return a digest that changes whenever the guide, as served from `base_url`, does.

    It is derived from the rows, so no writer has a cache to invalidate.
    """
    components = (
        GUIDE_FORMAT_VERSION,
        base_url,
        # Setting `identifiable` and importing photos are not edits, and leave `updated_at` alone.
        Crystal.objects.aggregate(
            offset_sum=Sum(UPDATE_OFFSET),
            identifiable_offset_sum=Sum(UPDATE_OFFSET, filter=Q(identifiable=True)),
        ),
        CrystalPhoto.objects.aggregate(offset_sum=Sum(UPDATE_OFFSET)),
    )
    return hashlib.sha256(repr(components).encode()).hexdigest()
