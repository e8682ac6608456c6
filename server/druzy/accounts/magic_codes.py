"""Sign-in by an emailed single-use code, which is also how a password is recovered."""

import logging
import string
from dataclasses import dataclass
from datetime import timedelta
from smtplib import SMTPRecipientsRefused
from urllib.parse import urlencode

from django.core.mail import send_mail
from django.db import transaction
from django.db.models import F
from django.template.loader import render_to_string
from django.utils import timezone
from django.utils.crypto import get_random_string, salted_hmac

from druzy.accounts.exceptions import InvalidMagicCodeError
from druzy.accounts.models import MagicCode, User
from druzy.accounts.services import Session, generate_display_name
from druzy.accounts.tokens import issue_token
from druzy.core.connections import release_database_connection

logger = logging.getLogger(__name__)

MAGIC_CODE_LENGTH = 6
MAGIC_CODE_LIFETIME = timedelta(minutes=15)
MAX_ATTEMPT_COUNT = 5
PASSWORD_RESET_PERIOD = timedelta(minutes=15)


@dataclass(frozen=True)
class MagicSession(Session):
    needs_display_name: bool
    needs_password: bool


def send_magic_code(email: str) -> None:
    MagicCode.objects.filter(expires_at__lte=timezone.now()).delete()
    code = get_random_string(MAGIC_CODE_LENGTH, string.digits)

    release_database_connection()
    try:
        _send_code_email(email, code)
    except SMTPRecipientsRefused as error:
        # Usually a mistyped address, but a server that refuses to relay answers the same way.
        reply_codes = [reply_code for reply_code, _ in error.recipients.values()]
        logger.warning("The SMTP server refused a recipient: reply_codes=%s", reply_codes)
        return

    # Stored after sending, so that a failed send keeps the address's previous code valid.
    MagicCode.objects.update_or_create(
        email=email,
        defaults={
            "digest": _hash_code(email, code),
            "expires_at": timezone.now() + MAGIC_CODE_LIFETIME,
            "attempt_count": 0,
        },
    )


def redeem_magic_code(email: str, code: str) -> MagicSession:
    # Counted outside the transaction below, which a wrong code rolls back.
    is_attempt_allowed = MagicCode.objects.filter(
        email=email, expires_at__gt=timezone.now(), attempt_count__lt=MAX_ATTEMPT_COUNT
    ).update(attempt_count=F("attempt_count") + 1)
    if not is_attempt_allowed:
        raise InvalidMagicCodeError

    with transaction.atomic():
        matching_codes = MagicCode.objects.filter(email=email, digest=_hash_code(email, code))
        deleted_count, _ = matching_codes.delete()
        if deleted_count == 0:
            raise InvalidMagicCodeError
        return _start_verified_session(email)


def _start_verified_session(email: str) -> MagicSession:
    user, is_created = User.objects.select_for_update(no_key=True).get_or_create(
        email=email, defaults={"display_name": generate_display_name()}
    )
    if not user.is_email_verified:
        # A stranger could have signed up with this address, so their access ends here.
        user.set_unusable_password()
        user.is_email_verified = True
        user.save(update_fields=["password", "is_email_verified"])
        user.tokens.all().delete()
    return MagicSession(
        token=issue_token(user, password_reset_expires_at=timezone.now() + PASSWORD_RESET_PERIOD),
        user=user,
        needs_display_name=is_created,
        needs_password=not user.has_usable_password(),
    )


def _hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: a plain hash of six digits is reversed by trying them all.
    return salted_hmac("druzy.magic_code", f"{email}:{code}", algorithm="sha256").hexdigest()


def _send_code_email(email: str, code: str) -> None:
    context = {
        "code": code,
        "link": f"druzy://auth/magic?{urlencode({'email': email, 'code': code})}",
        "lifetime_minutes": MAGIC_CODE_LIFETIME // timedelta(minutes=1),
    }
    send_mail(
        subject=f"{code} is your Druzy sign-in code",
        message=render_to_string("accounts/magic_code_email.txt", context),
        html_message=render_to_string("accounts/magic_code_email.html", context),
        from_email=None,
        recipient_list=[email],
    )
