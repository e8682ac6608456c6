from io import BytesIO

from django.core.files.uploadedfile import SimpleUploadedFile
from PIL import Image


def encode_image(image, image_format="JPEG", **options):
    buffer = BytesIO()
    image.save(buffer, image_format, **options)
    return buffer.getvalue()


def build_image_bytes(image_format="JPEG", size=(80, 60), **options):
    return encode_image(Image.new("RGB", size, "purple"), image_format, **options)


def upload_photo(client, content, **fields):
    file = SimpleUploadedFile("photo.jpg", content, "image/jpeg")
    return client.post("/photos", {"file": file, **fields}, format="multipart")
