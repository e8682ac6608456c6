import hashlib

from django.contrib.postgres.aggregates import StringAgg
from django.db.models import Model, TextField
from django.db.models.functions import MD5, Concat

from druzy.guide.models import Crystal, CrystalPhoto

# Increase when the JSON of an entry changes shape, so that cached copies are replaced.
GUIDE_FORMAT_VERSION = 1


def calculate_guide_version(base_url: str) -> str:
    """Return a digest that changes whenever the guide, as served from `base_url`, does.

    It is derived from the rows, so no writer has a cache to invalidate.
    """
    components = (
        GUIDE_FORMAT_VERSION,
        base_url,
        # Setting `identifiable` and importing photos are not edits, and leave `updated_at` alone.
        _hash_columns(Crystal, ["id", "updated_at", "identifiable"]),
        _hash_columns(CrystalPhoto, ["id", "updated_at"]),
    )
    return hashlib.sha256(repr(components).encode()).hexdigest()


def _hash_columns(model: type[Model], field_names: list[str]) -> str:
    rows = StringAgg(Concat(*field_names, output_field=TextField()), ",", order_by="id")
    return str(model._default_manager.aggregate(digest=MD5(rows))["digest"])
