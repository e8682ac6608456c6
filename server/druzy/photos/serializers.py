from typing import Any

from django.db.models import Q, QuerySet
from rest_framework import serializers
from rest_framework.reverse import reverse

from druzy.core.serializers import OwnedRelatedIdField, RelatedIdField
from druzy.photos.models import Photo
from druzy.photos.services import create_photo, decode_upload
from druzy.photos.signatures import create_signature


class PublicPhotoSerializer(serializers.ModelSerializer[Photo]):
    """A photo with stable URLs, which work while public content uses it."""

    url = serializers.SerializerMethodField()
    thumbnail_url = serializers.SerializerMethodField()

    class Meta:
        model = Photo
        fields = ["id", "url", "thumbnail_url", "width", "height"]
        read_only_fields = ["width", "height"]

    def get_url(self, photo: Photo) -> str:
        return self.build_url("photo-detail", photo)

    def get_thumbnail_url(self, photo: Photo) -> str:
        return self.build_url("photo-thumbnail", photo)

    def build_url(self, view_name: str, photo: Photo) -> str:
        return reverse(view_name, [photo.id], request=self.context["request"])


class PhotoSerializer(PublicPhotoSerializer):
    """A photo with signed URLs, which work for a day for whoever holds them."""

    def build_url(self, view_name: str, photo: Photo) -> str:
        return f"{super().build_url(view_name, photo)}?signature={create_signature(photo.id)}"


class PhotoUploadSerializer(PhotoSerializer):
    """A JPEG or PNG of at most 1.5 MB and 1024 px on its long edge."""

    id = serializers.UUIDField(required=False)
    file = serializers.FileField(write_only=True, allow_empty_file=True)
    storage_ref = serializers.CharField(source="image.name", read_only=True)

    class Meta(PhotoSerializer.Meta):
        fields = [*PhotoSerializer.Meta.fields, "storage_ref", "file"]

    def create(self, validated_data: dict[str, Any]) -> Photo:
        image = decode_upload(validated_data["file"])
        return create_photo(image, self.context["request"].user.id, validated_data.get("id"))


class OwnedPhotoIdField(OwnedRelatedIdField[Photo]):
    queryset = Photo.objects.all()
    owner_field = "owner"


class EditorialPhotoIdField(RelatedIdField[Photo]):
    """Accepts the editor's own uploads, and photos that the relation `used_by` already holds."""

    def __init__(self, used_by: str, **kwargs: Any) -> None:
        self.used_by = used_by
        super().__init__(**kwargs)

    def get_queryset(self) -> QuerySet[Photo]:
        is_own = Q(owner=self.context["request"].user)
        is_used = Q(**{f"{self.used_by}__isnull": False})
        return Photo.objects.filter(is_own | is_used).distinct()
