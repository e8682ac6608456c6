from typing import Any
from uuid import UUID

from django.db import transaction

from druzy.accounts.models import User
from druzy.accounts.services import lock_user
from druzy.collection.exceptions import CollectionLimitExceededError
from druzy.collection.models import CatalogueCounter, CollectionItem, ItemPhoto
from druzy.core.models import assign_fields
from druzy.identification.feedback import record_choice
from druzy.photos.models import Photo
from druzy.photos.services import delete_unreferenced_photos


def check_item_limit(user: User, new_item_count: int) -> None:
    """Raise CollectionLimitExceededError unless the plan allows `new_item_count` more items."""
    if user.item_limit is not None and user.items.count() + new_item_count > user.item_limit:
        raise CollectionLimitExceededError


def admit_items(user_id: UUID, new_item_count: int) -> range:
    """Check the item limit and return `new_item_count` unused catalogue numbers.

    Call it in the transaction that inserts the items: the user's row stays locked until then.
    """
    user = lock_user(user_id)
    check_item_limit(user, new_item_count)

    counter, _ = CatalogueCounter.objects.get_or_create(user=user)
    first_number = counter.last_number + 1
    counter.last_number += new_item_count
    counter.save(update_fields=["last_number"])
    return range(first_number, counter.last_number + 1)


def advance_catalogue_counter(user: User, number: int) -> None:
    """Keep `admit_items` from returning `number` or a lower one. Needs the user's lock."""
    counter, _ = CatalogueCounter.objects.get_or_create(user=user)
    counter.last_number = max(counter.last_number, number)
    counter.save(update_fields=["last_number"])


@transaction.atomic
def create_item(user: User, **fields: Any) -> CollectionItem:
    (catalogue_number,) = admit_items(user.id, new_item_count=1)
    return save_item(CollectionItem(user=user, catalogue_number=catalogue_number), **fields)


@transaction.atomic
def save_item(
    item: CollectionItem, photos: list[Photo] | None = None, **fields: Any
) -> CollectionItem:
    """Save `fields`, and record the item's crystal as the choice made for its identification."""
    assign_fields(item, fields)
    item.save()

    if photos is not None:
        _set_photos(item, photos)
    if item.identification is not None:
        record_choice(item.identification, item.crystal)
    return item


@transaction.atomic
def delete_item(item: CollectionItem) -> None:
    _set_photos(item, [])
    item.delete()


def _set_photos(item: CollectionItem, photos: list[Photo]) -> None:
    item_photos = ItemPhoto.objects.filter(item=item)
    previous_photo_ids = list(item_photos.values_list("photo_id", flat=True))
    item_photos.delete()
    ItemPhoto.objects.bulk_create(
        ItemPhoto(item=item, photo=photo, position=index) for index, photo in enumerate(photos)
    )
    delete_unreferenced_photos(previous_photo_ids)
