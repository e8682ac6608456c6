from collections.abc import Iterable
from datetime import timedelta
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from PIL import Image

from druzy.photos.exceptions import PhotoTooLargeError
from druzy.photos.images import decode_image, encode_jpeg, shrink_image
from druzy.photos.models import PendingFileDeletion, Photo
from druzy.photos.references import (
    exclude_referenced,
    get_photo_relations,
    get_strong_photo_relations,
)

MAX_PHOTO_BYTE_COUNT = 1536 * 1024
MAX_PHOTO_EDGE_PX = 1024
PHOTO_JPEG_QUALITY = 88
# Twice the width of a feed card in points. At that density, a low quality is not visible.
THUMBNAIL_EDGE_PX = 720
THUMBNAIL_JPEG_QUALITY = 70
ABANDONED_UPLOAD_AGE = timedelta(days=1)


def decode_upload(file: UploadedFile[bytes]) -> Image.Image:
    if file.size and file.size > MAX_PHOTO_BYTE_COUNT:
        raise PhotoTooLargeError
    return decode_image(file, MAX_PHOTO_EDGE_PX)


def create_photo(image: Image.Image, owner_id: UUID | None, photo_id: UUID | None = None) -> Photo:
    """Store an RGB image and its thumbnail."""
    image = shrink_image(image, MAX_PHOTO_EDGE_PX)
    thumbnail = shrink_image(image, THUMBNAIL_EDGE_PX)
    # Not the photo's ID: clients choose that, and could reuse one whose files await removal.
    file_name = f"{uuid4()}.jpg"
    return Photo.objects.create(
        id=photo_id or uuid4(),
        owner_id=owner_id,
        image=ContentFile(encode_jpeg(image, PHOTO_JPEG_QUALITY), file_name),
        thumbnail=ContentFile(encode_jpeg(thumbnail, THUMBNAIL_JPEG_QUALITY), file_name),
        width=image.width,
        height=image.height,
    )


@transaction.atomic
def delete_unreferenced_photos(photo_ids: Iterable[UUID]) -> int:
    """Delete those of `photo_ids` that nothing uses any more, and return their count."""
    # Without the lock, deleting an item and its post at once would each keep the other's photo.
    photos = Photo.objects.filter(id__in=photo_ids).order_by("id")
    locked_ids = list(photos.select_for_update().values_list("id", flat=True))
    locked_photos = Photo.objects.filter(id__in=locked_ids)
    return _delete_photos(exclude_referenced(locked_photos, get_strong_photo_relations()))


@transaction.atomic
def delete_abandoned_photos() -> int:
    """Delete uploads that are a day old and that nothing uses, and return their count."""
    old_photos = Photo.objects.filter(created_at__lt=timezone.now() - ABANDONED_UPLOAD_AGE)
    return _delete_photos(exclude_referenced(old_photos, get_photo_relations()))


def complete_file_deletions(deletions: Iterable[PendingFileDeletion]) -> None:
    for deletion in deletions:
        default_storage.delete(deletion.file_name)
        deletion.delete()


def _delete_photos(queryset: QuerySet[Photo]) -> int:
    photos = list(queryset)
    Photo.objects.filter(id__in=[photo.id for photo in photos]).delete()
    deletions = PendingFileDeletion.objects.bulk_create(
        PendingFileDeletion(file_name=name) for photo in photos for name in photo.file_names
    )
    # A rollback must find the files intact, and a storage fault must not fail a finished deletion.
    transaction.on_commit(lambda: complete_file_deletions(deletions), robust=True)
    return len(photos)
