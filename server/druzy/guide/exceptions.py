from rest_framework import status
from rest_framework.exceptions import APIException


class CrystalInUseError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "crystal_in_use"
    default_detail = "This crystal is in someone's collection, so it can't be deleted."
