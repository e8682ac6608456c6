"""Gives every failure the envelope `{code, message, fields}`."""

import logging
from typing import Any

import botocore.exceptions
import kombu.exceptions
import redis
from django import db
from django.core.exceptions import ValidationError as DjangoValidationError
from django.http import Http404, HttpRequest, JsonResponse
from psycopg.errors import ForeignKeyViolation
from rest_framework import exceptions
from rest_framework.response import Response
from rest_framework.serializers import as_serializer_error
from rest_framework.settings import api_settings
from rest_framework.views import exception_handler

from druzy.core.error_messages import flatten_messages, get_user_message
from druzy.core.exceptions import (
    ConcurrentDeletionError,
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
        case db.IntegrityError() if isinstance(exception.__cause__, ForeignKeyViolation):
            return ConcurrentDeletionError()
    if isinstance(exception, OUTAGE_ERRORS):
        logger.error("A backing service is unavailable", exc_info=exception)
        return ServiceUnavailableError()
    return None


def build_error_response(error: exceptions.APIException) -> JsonResponse:
    return JsonResponse(build_envelope(error), status=error.status_code)


def build_envelope(error: exceptions.APIException) -> dict[str, Any]:
    if not isinstance(error, exceptions.ValidationError):
        return {"code": error.get_codes(), "message": get_user_message(error.detail), "fields": {}}

    fields = {name: flatten_messages(detail) for name, detail in as_serializer_error(error).items()}
    messages = fields.pop(api_settings.NON_FIELD_ERRORS_KEY, ["Check what you entered."])
    return {"code": "validation_error", "message": " ".join(messages), "fields": fields}
