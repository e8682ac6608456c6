from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidCsvError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_csv"


class FileTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "file_too_large"
    default_detail = "This file is larger than 5 MB. Split it and import each part."
