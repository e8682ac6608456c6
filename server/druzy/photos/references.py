"""Finds the rows that use a photo through Django's relation metadata.

Any foreign key or many-to-many field to Photo is a reference, so other apps register nothing.
A model makes its photos public by declaring `PUBLIC_PHOTO_FILTER`, a Q object that selects the
rows which guests can see.
"""

from django.db.models import SET_NULL, Exists, ManyToOneRel, OuterRef, QuerySet

from druzy.photos.models import Photo


def get_photo_relations() -> list[ManyToOneRel]:
    # Hidden relations include the join tables of many-to-many fields.
    fields = Photo._meta.get_fields(include_hidden=True)
    return [field for field in fields if isinstance(field, ManyToOneRel)]


def get_strong_photo_relations() -> list[ManyToOneRel]:
    """Return the relations that prevent a deletion. One declared SET_NULL does not."""
    return [relation for relation in get_photo_relations() if relation.on_delete is not SET_NULL]


def exclude_referenced(photos: QuerySet[Photo], relations: list[ManyToOneRel]) -> QuerySet[Photo]:
    for relation in relations:
        rows = relation.field.model._base_manager.filter(**{relation.field.name: OuterRef("pk")})
        photos = photos.exclude(Exists(rows))
    return photos


def is_photo_public(photo: Photo) -> bool:
    for relation in get_photo_relations():
        model = relation.field.model
        public_filter = getattr(model, "PUBLIC_PHOTO_FILTER", None)
        if public_filter is None:
            continue
        if model._base_manager.filter(public_filter, **{relation.field.name: photo}).exists():
            return True
    return False
