from datetime import timedelta
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner

SIGNATURE_LIFETIME = timedelta(days=1)
SIGNATURE_SALT = "druzy.photos"


def create_signature(photo_id: UUID) -> str:
    return TimestampSigner(salt=SIGNATURE_SALT).sign(str(photo_id)).removeprefix(f"{photo_id}:")


def is_signature_valid(photo_id: UUID, signature: str) -> bool:
    try:
        TimestampSigner(salt=SIGNATURE_SALT).unsign(f"{photo_id}:{signature}", SIGNATURE_LIFETIME)
    except BadSignature:
        return False
    return True
