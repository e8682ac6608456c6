from typing import Any

from django.db.models import TextChoices
from drf_spectacular.plumbing import get_lib_doc_excludes

from druzy.core import serializers, viewsets


def get_enums_by_name() -> dict[str, type[TextChoices]]:
    """Name each enum after its choices class, instead of after a field that uses it."""
    return {
        choices.__name__: choices
        for choices in TextChoices.__subclasses__()
        if choices.__module__.startswith("druzy.")
    }


def get_undocumented_classes() -> list[type]:
    """Return the base classes whose docstrings must not describe their subclasses in the schema."""
    return [
        *get_lib_doc_excludes(),
        serializers.ClientIdModelSerializer,
        serializers.EditorContentSerializer,
        serializers.NestedSerializer,
        viewsets.EditorContentViewSet,
        viewsets.IdempotentCreateMixin,
    ]


def require_response_properties(result: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
    """Mark every response property as required: one with a default is still always sent."""
    for name, component in result["components"]["schemas"].items():
        if "properties" in component and not name.endswith("Request"):
            component["required"] = sorted(component["properties"])
    return result
