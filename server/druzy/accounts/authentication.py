from rest_framework.authentication import TokenAuthentication
from rest_framework.exceptions import AuthenticationFailed, NotAuthenticated
from rest_framework.request import Request

from druzy.accounts.exceptions import InvalidTokenError
from druzy.accounts.models import AuthToken, User
from druzy.accounts.tokens import find_token


class BearerTokenAuthentication(TokenAuthentication):
    keyword = "Bearer"

    def authenticate(self, request: Request) -> tuple[User, AuthToken] | None:
        try:
            return super().authenticate(request)
        except AuthenticationFailed as error:
            # Gives a malformed header the same code as an unknown token.
            raise InvalidTokenError from error

    def authenticate_credentials(self, key: str) -> tuple[User, AuthToken]:
        token = find_token(key)
        if token is None:
            raise AuthenticationFailed
        return token.user, token


def get_current_user(request: Request) -> User:
    """Return `request.user`, narrowed to a signed-in user."""
    if not isinstance(request.user, User):
        raise NotAuthenticated
    return request.user


def get_current_token(request: Request) -> AuthToken:
    if not isinstance(request.auth, AuthToken):
        raise NotAuthenticated
    return request.auth
