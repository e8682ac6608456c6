from typing import Any

from drf_spectacular import openapi
from drf_spectacular.utils import inline_serializer
from inflection import camelize, singularize, underscore
from rest_framework import serializers
from rest_framework.generics import GenericAPIView

VERBS_BY_METHOD = {
    "GET": "get",
    "POST": "create",
    "PUT": "replace",
    "PATCH": "update",
    "DELETE": "delete",
}
CRUD_ACTIONS = {"list", "retrieve", "create", "update", "partial_update", "destroy"}

ERROR_ENVELOPE = inline_serializer(
    "ErrorEnvelope",
    {
        "code": serializers.CharField(),
        "message": serializers.CharField(),
        "fields": serializers.DictField(child=serializers.ListField(child=serializers.CharField())),
    },
)


class AutoSchema(openapi.AutoSchema):
    def get_operation(self, *args: Any, **kwargs: Any) -> dict[str, Any] | None:
        """Document the error envelope on every operation."""
        operation = super().get_operation(*args, **kwargs)
        if operation is not None:
            schema = self.resolve_serializer(ERROR_ENVELOPE, "response").ref
            response = {"description": "Error", "content": {"application/json": {"schema": schema}}}
            operation["responses"] |= {"4XX": response, "5XX": response}
        return operation

    def get_operation_id(self) -> str:
        """Return the verb-first name that the generated client gives the operation.

        An extra action is named after its method (`likePost`), a CRUD operation after its path
        (`listCrystals`, `updateItem`), and a plain APIView after its class (`signIn`).
        """
        action = getattr(self.view, "action", None)
        if action and action not in CRUD_ACTIONS:
            name = action
        elif action or isinstance(self.view, GenericAPIView):
            name = self.get_crud_operation_name()
        else:
            name = type(self.view).__name__.removesuffix("View")
        return camelize(name, uppercase_first_letter=False)

    def get_crud_operation_name(self) -> str:
        *parents, resource = map(underscore, self._tokenize_path())
        if self.method == "GET" and self._is_list_view():
            return "_".join(["list", *map(singularize, parents), resource])
        return "_".join([VERBS_BY_METHOD[self.method], *map(singularize, [*parents, resource])])
