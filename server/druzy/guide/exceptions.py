from rest_framework import status
from rest_framework.exceptions import APIException


class CrystalInUseError(APIException):
    status_code = status.HTTP_409_CONFLICT
    default_code = "crystal_in_use"
    default_detail = "This crystal is still in use, so its entry can't be deleted."
