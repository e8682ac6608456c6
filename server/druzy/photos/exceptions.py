from rest_framework import status
from rest_framework.exceptions import APIException


class InvalidPhotoError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_photo"
    default_detail = "We couldn't read this photo. Choose a JPEG or PNG that isn't damaged."


class PhotoTooLargeError(APIException):
    status_code = status.HTTP_413_REQUEST_ENTITY_TOO_LARGE
    default_code = "photo_too_large"
    default_detail = "This photo is too large. It can be up to 1.5 MB and 1024 pixels across."


class PhotoInUseError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "photo_in_use"
    default_detail = "This photo is still in use, so it can't be deleted."
