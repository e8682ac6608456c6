from functools import cached_property
from typing import Any

from django.db.models import Q, QuerySet
from rest_framework import serializers
from rest_framework.reverse import reverse

from druzy.core.serializers import OwnedRelatedIdField, RelatedIdField
from druzy.photos.models import Photo
from druzy.photos.signatures import create_signature


class PhotoUrlField(serializers.CharField):
    """The stable URL of the photo whose ID is the field's source."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(read_only=True, **kwargs)

    @cached_property
    def base_url(self) -> str:
        # Reversing a route for each URL would take a quarter of a collection page's time.
        return reverse("photo-list", request=self.context["request"])

    def to_representation(self, value: object) -> str:
        return f"{self.base_url}/{value}"


class ThumbnailUrlField(PhotoUrlField):
    def to_representation(self, value: object) -> str:
        return f"{super().to_representation(value)}/thumbnail"


class PublicPhotoSerializer(serializers.ModelSerializer[Photo]):
    """A photo with stable URLs, which work while public content uses it."""

    url = PhotoUrlField(source="id")
    thumbnail_url = ThumbnailUrlField(source="id")

    class Meta:
        model = Photo
        fields = ["id", "url", "thumbnail_url", "width", "height"]
        read_only_fields = ["width", "height"]


class PhotoSerializer(PublicPhotoSerializer):
    """A photo with signed URLs, which work for a day for whoever holds them."""

    def to_representation(self, instance: Photo) -> dict[str, Any]:
        return super().to_representation(instance) | self.build_signed_urls(str(instance.id))

    def build_signed_urls(self, photo_id: str) -> dict[str, str]:
        signature = create_signature(photo_id)
        return {
            name: f"{self.fields[name].to_representation(photo_id)}?signature={signature}"
            for name in ("url", "thumbnail_url")
        }


class PhotoUploadSerializer(PhotoSerializer):
    """A JPEG or PNG of at most 1.5 MB and 1024 px on its long edge."""

    id = serializers.UUIDField(required=False)
    file = serializers.FileField(write_only=True, allow_empty_file=True)
    storage_ref = serializers.CharField(source="image.name", read_only=True)

    class Meta(PhotoSerializer.Meta):
        fields = [*PhotoSerializer.Meta.fields, "storage_ref", "file"]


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
