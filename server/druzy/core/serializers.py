from typing import Any, TypeVar
from uuid import UUID

from django.db.models import Model, QuerySet
from rest_framework import serializers

from druzy.core.exceptions import NotFoundError
from druzy.core.models import Fields

ModelT = TypeVar("ModelT", bound=Model)


def validate_data(serializer_class: type[serializers.Serializer[Any]], data: Any) -> dict[str, Any]:
    """Return the validated values of `data`, or raise ValidationError."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return dict(serializer.validated_data)


class RelatedIdField(serializers.PrimaryKeyRelatedField[ModelT]):
    default_error_messages = {"does_not_exist": NotFoundError.default_detail}

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(pk_field=serializers.UUIDField(), **kwargs)


class OwnedRelatedIdField(RelatedIdField[ModelT]):
    """Accepts only the requesting user's rows. Another user's ID is answered like a missing one."""

    queryset: QuerySet[ModelT]
    owner_field = "user"

    def get_queryset(self) -> QuerySet[ModelT]:
        return self.queryset.filter(**{self.owner_field: self.context["request"].user})


class ClientIdModelSerializer(serializers.ModelSerializer[ModelT]):
    """Accepts the optional `id` that `IdempotentCreateMixin` recognises a repeated create by."""

    id = serializers.UUIDField(required=False)

    def validate_id(self, value: UUID) -> UUID:
        if isinstance(self.instance, Model) and value != self.instance.pk:
            raise serializers.ValidationError("This can't be changed.")
        return value

    def get_resulting_value(self, attrs: Fields, field_name: str) -> Any:
        """Return the value that `field_name` will have once saved. A PATCH may leave it out."""
        return attrs.get(field_name, getattr(self.instance, field_name, None))


class EditorContentSerializer(ClientIdModelSerializer[ModelT]):
    """The serializer base for an `EditorContentViewSet`."""

    updated_at = serializers.DateTimeField(
        required=False, help_text="An update must send back the value that it was based on."
    )


class NestedSerializer(serializers.Serializer[Any]):
    """An object that is replaced whole. DRF would skip its required fields in a PATCH."""

    def to_internal_value(self, data: Any) -> Any:
        values = super().to_internal_value(data)
        errors = {
            name: field.error_messages["required"]
            for name, field in self.fields.items()
            if field.required and name not in data
        }
        if errors:
            raise serializers.ValidationError(errors, code="required")
        return values
