from typing import Any
from uuid import uuid4

from django.contrib.auth import get_user_model
from django.db import transaction
from django.db.models import QuerySet
from django.db.models.fields.files import FieldFile
from django.http import Http404, HttpResponse
from djangorestframework_camel_case.parser import CamelCaseMultiPartParser
from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework import mixins, status, viewsets
from rest_framework.decorators import action
from rest_framework.exceptions import NotAuthenticated
from rest_framework.generics import get_object_or_404
from rest_framework.permissions import SAFE_METHODS, IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from druzy.core.connections import release_database_connection
from druzy.core.serializers import validate_data
from druzy.core.viewsets import IdempotentCreateMixin
from druzy.photos.exceptions import PhotoInUseError
from druzy.photos.models import Photo
from druzy.photos.references import is_photo_public
from druzy.photos.serializers import PhotoUploadSerializer
from druzy.photos.services import (
    decode_upload,
    delete_unreferenced_photos,
    save_staged_photo,
    stage_photo,
)
from druzy.photos.signatures import is_signature_valid

document_image_response = extend_schema(
    parameters=[OpenApiParameter("signature", description="Grants access to a private photo.")],
    responses={(200, "image/jpeg"): OpenApiTypes.BINARY},
)


class PhotoViewSet(
    IdempotentCreateMixin[Photo], mixins.DestroyModelMixin, viewsets.GenericViewSet[Photo]
):
    queryset = Photo.objects.all()
    serializer_class = PhotoUploadSerializer
    parser_classes = [CamelCaseMultiPartParser]
    permission_classes = [IsAuthenticatedOrReadOnly]
    throttle_scope = "photo_upload"

    def get_queryset(self) -> QuerySet[Photo]:
        return super().get_queryset().filter(owner=self.request.user.pk)

    def get_throttles(self) -> list[BaseThrottle]:
        # The app prefetches a whole collection's thumbnails at once.
        return [] if self.request.method in SAFE_METHODS else super().get_throttles()

    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        upload = validate_data(PhotoUploadSerializer, request.data)
        image = decode_upload(upload["file"])
        photo_id = upload.get("id") or uuid4()
        # The files are stored before the transaction, so slow storage holds no connection.
        with stage_photo(image, request.user.pk, photo_id) as staged_photo, transaction.atomic():
            # Deleting the account takes this lock too, so it finds the photo or has finished.
            locked_users = get_user_model().objects.select_for_update(no_key=True)
            if not locked_users.filter(id=str(request.user.pk)).exists():
                raise NotAuthenticated
            photo = self.find_created_row(photo_id) or save_staged_photo(staged_photo)
        return Response(self.get_serializer(photo).data, status=status.HTTP_201_CREATED)

    def perform_destroy(self, instance: Photo) -> None:
        if delete_unreferenced_photos([instance.id]) == 0:
            raise PhotoInUseError

    @document_image_response
    def retrieve(self, request: Request, pk: str) -> HttpResponse:
        return build_image_response(get_readable_photo(request, pk).image)

    @document_image_response
    @action(detail=True, url_path="thumbnail", url_name="thumbnail")
    def get_photo_thumbnail(self, request: Request, pk: str) -> HttpResponse:
        return build_image_response(get_readable_photo(request, pk).thumbnail)


def get_readable_photo(request: Request, photo_id: str) -> Photo:
    photo = get_object_or_404(Photo, id=photo_id)
    is_owner = request.user.is_authenticated and photo.owner_id == request.user.pk
    signature = request.query_params.get("signature", "")
    if not (is_owner or is_signature_valid(photo.id, signature) or is_photo_public(photo)):
        raise Http404
    return photo


def build_image_response(file: FieldFile) -> HttpResponse:
    # `private` keeps shared caches from serving a photo after its post has been hidden.
    headers = {"Cache-Control": "private, max-age=86400"}
    # Otherwise, reads that wait for slow storage exhaust the pool and stop every other route.
    release_database_connection()
    with file.open("rb"):
        return HttpResponse(file.read(), content_type="image/jpeg", headers=headers)
