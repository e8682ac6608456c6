from rest_framework import status
from rest_framework.exceptions import APIException, AuthenticationFailed


class InvalidCredentialsError(APIException):
    status_code = status.HTTP_401_UNAUTHORIZED
    default_code = "invalid_credentials"
    default_detail = "Wrong email or password"


class InvalidTokenError(AuthenticationFailed):
    default_code = "invalid_token"
    default_detail = "You've been signed out. Sign in again to continue."


class InvalidMagicCodeError(APIException):
    status_code = status.HTTP_400_BAD_REQUEST
    default_code = "invalid_magic_code"
    default_detail = "That code is wrong or has expired. Check it, or ask for a new one."
