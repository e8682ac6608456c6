from rest_framework import status
from rest_framework.exceptions import APIException


class MalformedRequestError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "validation_error"
    default_detail = "We couldn't read that request."


class NotFoundError(APIException):
    status_code = status.HTTP_404_NOT_FOUND
    default_code = "not_found"
    default_detail = "We couldn't find that. It may have been removed."


class EditConflictError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "edit_conflict"
    default_detail = "Someone else changed this while you were editing."


class ConcurrentDeletionError(EditConflictError):
    """One request deleted a row while another added a reference to it."""

    default_detail = "Something changed at the same moment. Please try again."


class RequestTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "request_too_large"
    default_detail = "That's too large to send."


class ServerError(APIException):
    default_code = "server_error"
    default_detail = "Something went wrong on our side. Please try again."


class ServiceUnavailableError(APIException):
    status_code = status.HTTP_503_SERVICE_UNAVAILABLE
    default_code = "service_unavailable"
    default_detail = "Druzy is having trouble right now. Please try again in a moment."
