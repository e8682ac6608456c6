from typing import Any, TypeVar
from uuid import UUID

from django.db import transaction
from django.db.models import Model, QuerySet
from rest_framework import mixins, serializers, status, viewsets
from rest_framework.generics import GenericAPIView
from rest_framework.request import Request
from rest_framework.response import Response

from druzy.core.exceptions import EditConflictError
from druzy.core.locks import acquire_transaction_lock
from druzy.core.models import TimestampedModel
from druzy.core.permissions import IsEditorOrReadOnly
from druzy.core.serializers import validate_data

ModelT = TypeVar("ModelT", bound=Model)
ContentT = TypeVar("ContentT", bound=TimestampedModel)


class ClientIdSerializer(serializers.Serializer[None]):
    id = serializers.UUIDField(default=None)


class VersionSerializer(serializers.Serializer[None]):
    updated_at = serializers.DateTimeField()


class IdempotentCreateMixin(mixins.CreateModelMixin, GenericAPIView[ModelT]):
    """Answers a create that repeats an earlier one's `id` with the row that the first created."""

    def get_own_queryset(self) -> QuerySet[ModelT]:
        """Return the rows that the requesting user may have created."""
        return self.get_queryset()

    def find_created_row(self, client_id: UUID) -> ModelT | None:
        """Return the row of an earlier request with `client_id`. Needs a transaction."""
        # A simultaneous repeat waits here until the first request has committed.
        acquire_transaction_lock(str(client_id))
        own_rows = self.get_own_queryset()
        row = own_rows.filter(pk=client_id).first()
        if row is None and own_rows.model._default_manager.filter(pk=client_id).exists():
            raise serializers.ValidationError({"id": "This ID is already in use."})
        return row

    @transaction.atomic
    def create(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        client_id = validate_data(ClientIdSerializer, request.data)["id"]
        if client_id and (row := self.find_created_row(client_id)):
            return Response(self.get_serializer(row).data, status=status.HTTP_201_CREATED)
        return super().create(request, *args, **kwargs)


class EditorContentViewSet(IdempotentCreateMixin[ContentT], viewsets.ModelViewSet[ContentT]):
    """Everyone reads and editors write, atomically. An update of a stale version is refused."""

    permission_classes = [IsEditorOrReadOnly]

    @transaction.atomic
    def update(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        row = self.get_object()
        version = validate_data(VersionSerializer, request.data)
        locked_rows = type(row)._default_manager.select_for_update(no_key=True)
        if not locked_rows.filter(pk=row.pk, **version).exists():
            raise EditConflictError
        return super().update(request, *args, **kwargs)

    @transaction.atomic
    def destroy(self, request: Request, *args: Any, **kwargs: Any) -> Response:
        row = self.get_object()
        # Django deletes related rows first, which would deadlock with a simultaneous `update`.
        type(row)._default_manager.select_for_update().filter(pk=row.pk).first()
        return super().destroy(request, *args, **kwargs)
