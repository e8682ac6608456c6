from rest_framework import status
from rest_framework.exceptions import APIException


class NoCreditsError(APIException):
    status_code = status.HTTP_402_PAYMENT_REQUIRED
    default_code = "no_credits"
    default_detail = "You've used this month's free identifications."


class IdentificationInProgressError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "identification_in_progress"
    default_detail = "We're still looking at your last photo. Try again in a moment."
