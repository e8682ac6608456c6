"""Gives every failure the envelope `{code, message, fields}`."""

import logging
from typing import Any

import botocore.exceptions
import kombu.exceptions
import redis
from django import db
from django.core.exceptions import ValidationError as DjangoValidationError
from django.http import Http404, HttpRequest, JsonResponse
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from druzy.core.exceptions import (
    MalformedRequestError,
    NotFoundError,
    ServerError,
    ServiceUnavailableError,
)

logger = logging.getLogger(__name__)

OUTAGE_ERRORS = (
    db.InterfaceError,
    db.OperationalError,
    redis.RedisError,
    kombu.exceptions.OperationalError,
    botocore.exceptions.BotoCoreError,
    botocore.exceptions.ClientError,
    # Raised by file storage and by smtplib.
    OSError,
)
# Replaces DRF's wording, which is written for developers.
MESSAGES_BY_CODE = {
    "not_authenticated": "Sign in to continue.",
    "throttled": "That's too many tries for now. Please wait a while and try again.",
}


def handle_api_exception(exception: Exception, context: dict[str, Any]) -> Response | None:
    error = translate_exception(exception)
    if error is None:
        return None
    response = exception_handler(error, context)
    if response is not None:
        response.data = build_envelope(error)
    return response


def handle_bad_request(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(MalformedRequestError())


def handle_not_found(request: HttpRequest, exception: Exception) -> JsonResponse:
    return build_error_response(NotFoundError())


def handle_server_error(request: HttpRequest) -> JsonResponse:
    return build_error_response(ServerError())


def translate_exception(exception: Exception) -> exceptions.APIException | None:
    """Return the error that users see, or None for a bug, which Django logs and answers."""
    match exception:
        case Http404() | exceptions.NotFound():
            return NotFoundError()
        case exceptions.ParseError():
            return MalformedRequestError()
        case exceptions.APIException():
            return exception
        case DjangoValidationError():
            return exceptions.ValidationError(as_serializer_error(exception))
    if isinstance(exception, OUTAGE_ERRORS):
        logger.error("A backing service is unavailable", exc_info=exception)
        return ServiceUnavailableError()
    return None


def build_error_response(error: exceptions.APIException) -> JsonResponse:
    return JsonResponse(build_envelope(error), status=error.status_code)


def build_envelope(error: exceptions.APIException) -> dict[str, Any]:
    if not isinstance(error, exceptions.ValidationError):
        code = str(error.get_codes())
        return {"code": code, "message": MESSAGES_BY_CODE.get(code, error.detail), "fields": {}}

    fields = {name: flatten_messages(detail) for name, detail in as_serializer_error(error).items()}
    messages = fields.pop(api_settings.NON_FIELD_ERRORS_KEY, ["Check what you entered."])
    return {"code": "validation_error", "message": " ".join(messages), "fields": fields}


def flatten_messages(detail: object) -> list[str]:
    """Return the distinct messages of a field and of everything nested in it."""
    if isinstance(detail, dict):
        return flatten_messages(list(detail.values()))
    if isinstance(detail, list):
        return list(dict.fromkeys(text for child in detail for text in flatten_messages(child)))
    # A message can quote the input, which may hold a lone surrogate that UTF-8 cannot encode.
    return [str(detail).encode(errors="replace").decode()]
