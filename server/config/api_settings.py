"""Settings of Django REST framework and its OpenAPI generator."""

from typing import Any

from django.utils.functional import SimpleLazyObject
from django.utils.module_loading import import_string

THROTTLE_RATES = {
    # Every request, per user or, for guests, per IP address.
    "user": "600/minute",
    # Per email address, whoever sends the request.
    "sign_in_email": "30/hour",
    "magic_code_email": "5/hour",
    # Values for a view's `throttle_scope`.
    "auth": "20/minute",
    "plan_refresh": "20/minute",
    "photo_upload": "300/hour",
    "identification": "120/hour",
    "community_write": "60/hour",
    "bulk_transfer": "60/hour",
}

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["druzy.accounts.authentication.BearerTokenAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["druzy.core.parsers.CamelCaseJSONParser"],
    "DEFAULT_RENDERER_CLASSES": ["druzy.core.renderers.CamelCaseJSONRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "druzy.core.negotiation.FirstRendererNegotiation",
    "DEFAULT_FILTER_BACKENDS": ["django_filters.rest_framework.DjangoFilterBackend"],
    "DEFAULT_PAGINATION_CLASS": "druzy.core.pagination.CursorPagination",
    "DEFAULT_SCHEMA_CLASS": "druzy.core.schema.AutoSchema",
    "DEFAULT_THROTTLE_CLASSES": [
        "druzy.core.throttles.FailOpenUserRateThrottle",
        "rest_framework.throttling.ScopedRateThrottle",
    ],
    "DEFAULT_THROTTLE_RATES": THROTTLE_RATES,
    # Clients can forge X-Forwarded-For. Uvicorn resolves it for proxies in FORWARDED_ALLOW_IPS.
    "NUM_PROXIES": 0,
    "EXCEPTION_HANDLER": "druzy.core.error_handlers.handle_api_exception",
    "JSON_UNDERSCOREIZE": {"no_underscore_before_number": True},
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Druzy API",
    "VERSION": "1.0.0",
    "COMPONENT_SPLIT_REQUEST": True,
    "SCHEMA_PATH_PREFIX": "/",
    "GET_LIB_DOC_EXCLUDES": "druzy.core.schema_hooks.get_undocumented_classes",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Lazy, because the choices classes exist only once the apps have loaded.
    "ENUM_NAME_OVERRIDES": SimpleLazyObject(
        lambda: import_string("druzy.core.schema_hooks.get_enums_by_name")()
    ),
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "drf_spectacular.hooks.postprocess_schema_enums",
        "druzy.core.schema_hooks.require_response_properties",
    ],
}
