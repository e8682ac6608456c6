import io
from zipfile import ZipFile

from asgiref.sync import async_to_sync
from django.core.files.uploadedfile import SimpleUploadedFile


def import_csv(client, content, **options):
    file = SimpleUploadedFile("a.csv", content.encode() if isinstance(content, str) else content)
    return client.post("/items/import", {"file": file, **options}, format="multipart")


def preview_csv(client, content, **options):
    return import_csv(client, content, dryRun=True, **options).json()


@async_to_sync
async def read_stream(response):
    return b"".join([chunk async for chunk in response.streaming_content])


def download_archive(client):
    return ZipFile(io.BytesIO(read_stream(client.get("/items/export"))))


def download_csv(client):
    return download_archive(client).read("collection.csv")
