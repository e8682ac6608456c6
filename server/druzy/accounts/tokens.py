import hashlib
import secrets
from datetime import datetime

from druzy.accounts.models import AuthToken, User


def issue_token(user: User, password_reset_expires_at: datetime | None = None) -> str:
    """Start a session and return its key, which cannot be recovered afterwards."""
    key = secrets.token_urlsafe(32)
    AuthToken.objects.create(
        user=user, digest=hash_token_key(key), password_reset_expires_at=password_reset_expires_at
    )
    return key


def find_token(key: str) -> AuthToken | None:
    return AuthToken.objects.select_related("user").filter(digest=hash_token_key(key)).first()


def is_token_active(token: AuthToken) -> bool:
    return AuthToken.objects.filter(id=token.id).exists()


def hash_token_key(key: str) -> str:
    return hashlib.sha256(key.encode()).hexdigest()
