from typing import Any

from django.db import transaction
from django.db.models import ProtectedError
from django.utils.text import slugify
from rest_framework.exceptions import ValidationError

from druzy.core.locks import acquire_transaction_lock
from druzy.core.models import Fields, assign_fields
from druzy.guide.exceptions import CrystalInUseError
from druzy.guide.models import Crystal, CrystalPhoto, SimilarCrystal
from druzy.guide.names import match_crystals, normalise_name
from druzy.photos.services import delete_unreferenced_photos


@transaction.atomic
def save_crystal(
    crystal: Crystal,
    similar_crystals: list[Fields] | None = None,
    photos: list[Fields] | None = None,
    **fields: Any,
) -> Crystal:
    """Apply an editor's changes to a new or existing entry. A relation given as None is kept."""
    # A renamed entry keeps its previous name as an alias, so searches and imports still find it.
    previous_names = [crystal.name] if crystal.name else []
    assign_fields(crystal, fields)
    crystal.aliases = _deduplicate_aliases(crystal.name, [*crystal.aliases, *previous_names])

    # No constraint spans names and aliases, so writers check them one at a time.
    acquire_transaction_lock("crystal_names")
    _validate_unique_names(crystal)
    crystal.slug = crystal.slug or _generate_slug(crystal)
    crystal.save()

    if similar_crystals is not None:
        set_similar_crystals(crystal, similar_crystals)
    if photos is not None:
        _set_photos(crystal, photos)
    return crystal


@transaction.atomic
def delete_crystal(crystal: Crystal) -> None:
    photo_ids = list(crystal.photos.values_list("photo_id", flat=True))
    try:
        crystal.delete()
    except ProtectedError as error:
        raise CrystalInUseError from error
    delete_unreferenced_photos(photo_ids)


def set_similar_crystals(crystal: Crystal, similar_crystals: list[Fields]) -> None:
    crystal.similar_crystals.all().delete()
    SimilarCrystal.objects.bulk_create(
        SimilarCrystal(crystal=crystal, **fields) for fields in similar_crystals
    )


def _set_photos(crystal: Crystal, photos: list[Fields]) -> None:
    previous_photo_ids = list(crystal.photos.values_list("photo_id", flat=True))
    crystal.photos.all().delete()
    CrystalPhoto.objects.bulk_create(
        CrystalPhoto(crystal=crystal, position=position, **fields)
        for position, fields in enumerate(photos)
    )
    delete_unreferenced_photos(previous_photo_ids)


def _deduplicate_aliases(name: str, aliases: list[str]) -> list[str]:
    aliases_by_key = {normalise_name(alias): alias for alias in aliases}
    aliases_by_key.pop(normalise_name(name), None)
    return list(aliases_by_key.values())


def _validate_unique_names(crystal: Crystal) -> None:
    for name, match in match_crystals([crystal.name, *crystal.aliases]).items():
        if match.id != crystal.id:
            field_name = "name" if name == crystal.name else "aliases"
            raise ValidationError(
                {field_name: f'The entry for {match.name} already uses "{name}".'}
            )


def _generate_slug(crystal: Crystal) -> str:
    slug = slugify(crystal.name)
    is_available = slug and not Crystal.objects.filter(slug=slug).exists()
    return slug if is_available else str(crystal.id)
