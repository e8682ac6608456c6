from functools import cache

from django.contrib.auth.hashers import make_password

from druzy.accounts.models import FREE_MONTHLY_CREDIT_COUNT, Role, User
from druzy.core.months import get_current_month_start

SAMPLE_PASSWORD = "druzy-sample"

NEW_EMAIL = "new@example.com"
NO_CREDITS_EMAIL = "nocredits@example.com"
FULL_COLLECTION_EMAIL = "full@example.com"
SUBSCRIBER_EMAIL = "subscriber@example.com"
EDITOR_EMAIL = "editor@example.com"


def load_sample_data() -> None:
    get_or_create_sample_user(NEW_EMAIL, "Noor Sample")
    get_or_create_sample_user(NO_CREDITS_EMAIL, "Nico Sample")
    get_or_create_sample_user(FULL_COLLECTION_EMAIL, "Freya Sample")
    get_or_create_sample_user(SUBSCRIBER_EMAIL, "Sol Sample")
    get_or_create_sample_user(EDITOR_EMAIL, "Edie Sample", Role.EDITOR)

    # Spent on every load, because a new month restores the credits.
    User.objects.filter(email=NO_CREDITS_EMAIL).update(
        credits_used=FREE_MONTHLY_CREDIT_COUNT, credits_period_start=get_current_month_start()
    )


def get_or_create_sample_user(email: str, display_name: str, role: Role = Role.COLLECTOR) -> User:
    return User.objects.filter(email=email).first() or User.objects.create(
        email=email,
        password=hash_sample_password(),
        display_name=display_name,
        role=role,
        # Otherwise signing in with a magic code would revoke the sample password.
        is_email_verified=True,
    )


@cache
def hash_sample_password() -> str:
    """Argon2 is slow by design, so the sample users share one hash."""
    return make_password(SAMPLE_PASSWORD)
