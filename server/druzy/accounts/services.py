import secrets
from dataclasses import dataclass
from uuid import UUID

from django.contrib.auth import authenticate
from django.contrib.auth.hashers import make_password
from django.db import transaction
from rest_framework.exceptions import ValidationError

from druzy.accounts.exceptions import InvalidCredentialsError, InvalidTokenError
from druzy.accounts.models import AuthToken, MagicCode, User
from druzy.accounts.tokens import is_token_active, issue_token
from druzy.photos.services import delete_unreferenced_photos


@dataclass(frozen=True)
class Session:
    token: str
    user: User


def lock_user(user_id: UUID) -> User:
    """Return the user's current row, locked until the transaction ends.

    Raises InvalidTokenError if the account was deleted after the request was authenticated.
    """
    user = User.objects.select_for_update(no_key=True).filter(id=user_id).first()
    if user is None:
        raise InvalidTokenError
    return user


def generate_display_name() -> str:
    # The display name is public, so the default reveals nothing of the email address.
    return f"Collector {secrets.randbelow(10_000):04}"


@transaction.atomic
def sign_up(email: str, password: str, display_name: str = "") -> Session:
    user, is_created = User.objects.get_or_create(
        email=email,
        defaults={
            "display_name": display_name or generate_display_name(),
            "password": make_password(password),
        },
    )
    if not is_created:
        raise ValidationError({"email": "This email already has an account. Sign in instead."})
    return Session(issue_token(user), user)


def sign_in(email: str, password: str) -> Session:
    user = authenticate(email=email, password=password)
    if user is None:
        raise InvalidCredentialsError

    with transaction.atomic():
        # A password revoked while its hash was being checked must not start a session.
        locked_users = User.objects.select_for_update(no_key=True)
        if not locked_users.filter(id=user.id, password=user.password).exists():
            raise InvalidCredentialsError
        return Session(issue_token(user), user)


@transaction.atomic
def set_password(token: AuthToken, new_password: str, current_password: str = "") -> User:
    """Set the password of the token's user, and sign out their other devices."""
    user = lock_user(token.user_id)
    # A magic code may have revoked both the token and the password since authentication.
    if not is_token_active(token):
        raise InvalidTokenError
    needs_current_password = user.has_usable_password() and not token.can_reset_password
    if needs_current_password and not current_password:
        raise ValidationError({"current_password": "Enter your current password."})
    if needs_current_password and not user.check_password(current_password):
        raise ValidationError({"current_password": "That isn't your current password."})

    user.set_password(new_password)
    user.save(update_fields=["password"])
    user.tokens.exclude(id=token.id).delete()
    user.tokens.update(password_reset_expires_at=None)
    return user


@transaction.atomic
def delete_account(user_id: UUID) -> None:
    """Delete the user's rows and photos. Photos in editorial content stay, with no owner."""
    # Unlike `lock_user`, this lock also blocks other users' new foreign keys to the row.
    user = User.objects.select_for_update().filter(id=user_id).first()
    if user is None:
        raise InvalidTokenError
    photo_ids = list(user.photos.values_list("id", flat=True))
    MagicCode.objects.filter(email=user.email).delete()
    user.delete()
    delete_unreferenced_photos(photo_ids)
