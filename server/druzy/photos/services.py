from collections.abc import Iterable, Iterator
from contextlib import contextmanager
from datetime import timedelta
from uuid import UUID, uuid4

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from django.core.files.uploadedfile import UploadedFile
from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone
from PIL import Image

from druzy.core.connections import release_database_connection
from druzy.photos.exceptions import PhotoTooLargeError
from druzy.photos.file_deletions import (
    complete_file_deletions,
    filter_photo_deletions,
    schedule_file_deletions,
)
from druzy.photos.images import decode_image, encode_jpeg, shrink_image
from druzy.photos.models import Photo
from druzy.photos.references import (
    exclude_referenced,
    get_photo_relations,
    get_strong_photo_relations,
)
from druzy.photos.tasks import delete_due_files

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


def create_photo(image: Image.Image, owner_id: UUID | None) -> Photo:
    with stage_photo(image, owner_id, uuid4()) as photo:
        return save_staged_photo(photo)


@contextmanager
def stage_photo(image: Image.Image, owner_id: UUID | None, photo_id: UUID) -> Iterator[Photo]:
    """Store an RGB image and its thumbnail, and yield their unsaved row.

    The files are deleted unless the block commits `save_staged_photo`.
    """
    image = shrink_image(image, MAX_PHOTO_EDGE_PX)
    thumbnail = shrink_image(image, THUMBNAIL_EDGE_PX)
    photo = Photo(id=photo_id, owner_id=owner_id, width=image.width, height=image.height)
    # Not the photo's ID: clients choose that, and could reuse one whose files await removal.
    file_name = f"{uuid4()}.jpg"
    for file in (photo.image, photo.thumbnail):
        file.name = file.field.generate_filename(photo, file_name)

    # First, so that no fault or killed process leaves a file that no row names.
    schedule_file_deletions([photo], due_at=timezone.now() + ABANDONED_UPLOAD_AGE)
    release_database_connection()
    _store_jpeg(str(photo.image), image, PHOTO_JPEG_QUALITY)
    _store_jpeg(str(photo.thumbnail), thumbnail, THUMBNAIL_JPEG_QUALITY)
    try:
        yield photo
    finally:
        complete_file_deletions(filter_photo_deletions(photo))


@transaction.atomic
def save_staged_photo(photo: Photo) -> Photo:
    photo.save(force_insert=True)
    filter_photo_deletions(photo).delete()
    return photo


def lock_photos(photo_ids: Iterable[UUID]) -> list[UUID]:
    """Lock those of `photo_ids` that exist until the transaction ends, and return them."""
    photos = Photo.objects.filter(id__in=photo_ids).order_by("id")
    return list(photos.select_for_update().values_list("id", flat=True))


@transaction.atomic
def delete_unreferenced_photos(photo_ids: Iterable[UUID]) -> int:
    """Delete those of `photo_ids` that nothing uses any more, and return their count."""
    # Without the lock, deleting an item and its post at once would each keep the other's photo.
    locked_photos = Photo.objects.filter(id__in=lock_photos(photo_ids))
    return _delete_photos(exclude_referenced(locked_photos, get_strong_photo_relations()))


@transaction.atomic
def delete_abandoned_photos() -> int:
    """Delete uploads that are a day old and that nothing uses, and return their count."""
    old_photos = Photo.objects.filter(created_at__lt=timezone.now() - ABANDONED_UPLOAD_AGE)
    return _delete_photos(exclude_referenced(old_photos, get_photo_relations()))


def _store_jpeg(file_name: str, image: Image.Image, quality: int) -> None:
    default_storage.save(file_name, ContentFile(encode_jpeg(image, quality)))


def _delete_photos(queryset: QuerySet[Photo]) -> int:
    photos = list(queryset)
    if photos:
        Photo.objects.filter(id__in=[photo.id for photo in photos]).delete()
        schedule_file_deletions(photos, due_at=timezone.now())
        # A Redis fault must not fail a finished deletion.
        transaction.on_commit(lambda: delete_due_files.apply_async(retry=False), robust=True)
    return len(photos)
