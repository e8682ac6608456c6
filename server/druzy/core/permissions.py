from rest_framework.permissions import SAFE_METHODS, BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView


def is_editor_request(request: Request) -> bool:
    return request.user.is_authenticated and request.user.is_editor


class IsEditor(BasePermission):
    message = "Only editors can do that."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return is_editor_request(request)


class IsEditorOrReadOnly(IsEditor):
    def has_permission(self, request: Request, view: APIView) -> bool:
        return request.method in SAFE_METHODS or super().has_permission(request, view)
