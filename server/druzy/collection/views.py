from typing import Any, TypeVar

from django.db import transaction
from django.db.models import Model, Prefetch, QuerySet
from django.db.models.functions import Lower
from rest_framework import viewsets
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from druzy.accounts.authentication import get_current_user
from druzy.accounts.services import lock_user
from druzy.collection.item_rows import select_item_rows, serialize_item_row
from druzy.collection.models import Category, CollectionItem, ItemPhoto
from druzy.collection.serializers import CategorySerializer, CollectionItemSerializer
from druzy.collection.services import delete_item
from druzy.core.pagination import CursorPagination
from druzy.core.viewsets import IdempotentCreateMixin
from druzy.photos.serializers import PhotoSerializer

ModelT = TypeVar("ModelT", bound=Model)


# Each write first locks the user's row. One user's writes therefore run in sequence, and what
# validation found (a free name, an existing category) still holds when the row is saved.
class OwnedViewSet(IdempotentCreateMixin[ModelT], viewsets.ModelViewSet[ModelT]):
    def get_queryset(self) -> QuerySet[ModelT]:
        return super().get_queryset().filter(user=self.request.user.pk)

    @transaction.atomic
    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        lock_user(get_current_user(request).id)
        return super().create(request, *args, **kwargs)

    @transaction.atomic
    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        lock_user(get_current_user(request).id)
        return super().update(request, *args, **kwargs)

    @transaction.atomic
    def destroy(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        lock_user(get_current_user(request).id)
        return super().destroy(request, *args, **kwargs)

    def perform_create(self, serializer: BaseSerializer[ModelT]) -> None:
        serializer.save(user=self.request.user)


class CategoryViewSet(OwnedViewSet[Category]):
    queryset = Category.objects.order_by(Lower("name"))
    serializer_class = CategorySerializer
    pagination_class = None


class ItemPagination(CursorPagination):
    # Newest first. Unlike a timestamp it never ties, and its unique constraint is the index.
    ordering = ("-catalogue_number",)


class CollectionItemViewSet(OwnedViewSet[CollectionItem]):
    queryset = CollectionItem.objects.prefetch_related(
        Prefetch("item_photos", ItemPhoto.objects.select_related("photo"))
    )
    serializer_class = CollectionItemSerializer
    pagination_class = ItemPagination

    def list(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        rows = self.paginate_queryset(select_item_rows(get_current_user(request).items.all())) or []
        photo_serializer = PhotoSerializer(context=self.get_serializer_context())
        return self.get_paginated_response(
            [serialize_item_row(row, photo_serializer) for row in rows]
        )

    def perform_destroy(self, instance: CollectionItem) -> None:
        delete_item(instance)
