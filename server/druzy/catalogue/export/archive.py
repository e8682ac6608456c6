"""Streams a collection as a ZIP, holding one batch of items or one photo at a time."""

import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import suppress
from zipfile import ZIP_DEFLATED

from asgiref.sync import sync_to_async
from django.core.files.storage import default_storage
from django.utils.text import slugify
from zipstream import ZipStream

from druzy.accounts.models import User
from druzy.catalogue.export.csv_file import encode_header, encode_item
from druzy.catalogue.names import get_item_name
from druzy.collection.models import CollectionItem
from druzy.core.connections import release_database_connection

logger = logging.getLogger(__name__)

CSV_PATH = "collection.csv"
ITEM_BATCH_SIZE = 250


def check_photo_storage(user: User) -> None:
    """Raise if storage is down. Once the archive streams, a fault can only cut it off."""
    if photo := user.photos.first():
        with suppress(FileNotFoundError):
            photo.image.open().close()


async def stream_archive(user: User) -> AsyncIterator[bytes]:
    """Asynchronous, because under ASGI Django buffers the whole of a synchronous iterator."""
    chunks = generate_archive(user)
    read_chunk = sync_to_async(lambda: next(chunks, None))
    while (chunk := await read_chunk()) is not None:
        yield chunk


def generate_archive(user: User) -> Iterator[bytes]:
    storage_names_by_path: dict[str, str] = {}

    def generate_csv() -> Iterator[bytes]:
        yield encode_header()
        for item in iterate_items(user):
            item_photos = map_photo_paths(item)
            storage_names_by_path.update(item_photos)
            yield encode_item(item, item_photos)

    archive = ZipStream()
    archive.add(generate_csv(), CSV_PATH, compress_type=ZIP_DEFLATED)
    yield from archive.all_files()

    for path, storage_name in storage_names_by_path.items():
        try:
            with default_storage.open(storage_name) as file:
                archive.add(file.read(), path)
        except FileNotFoundError:
            # The user can delete a photo while the download runs.
            logger.warning("Export skipped missing photo storage_name=%s", storage_name)
        else:
            yield b"".join(archive.all_files())
    yield b"".join(archive.footer())


def iterate_items(user: User) -> Iterator[CollectionItem]:
    items = user.items.order_by("catalogue_number").prefetch_related(
        "crystal", "category", "item_photos__photo"
    )
    last_number = 0
    while True:
        batch = list(items.filter(catalogue_number__gt=last_number)[:ITEM_BATCH_SIZE])
        # A few slow downloads would otherwise exhaust the pool.
        release_database_connection()
        if not batch:
            return
        yield from batch
        last_number = batch[-1].catalogue_number


def map_photo_paths(item: CollectionItem) -> dict[str, str]:
    """Map each photo's path in the archive, such as photos/0012-amethyst-1.jpg, to its file."""
    stem = slugify(f"{item.catalogue_number:04} {get_item_name(item)}")
    return {
        f"photos/{stem}-{position}.jpg": str(photo.image)
        for position, photo in enumerate(item.photos, start=1)
    }
