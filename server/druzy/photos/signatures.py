from datetime import timedelta
from uuid import UUID

from django.core.signing import BadSignature, TimestampSigner

SIGNATURE_LIFETIME = timedelta(days=1)

signer = TimestampSigner(salt="druzy.photos")


def create_signature(photo_id: str) -> str:
    return signer.sign(photo_id).removeprefix(f"{photo_id}:")


def is_signature_valid(photo_id: UUID, signature: str) -> bool:
    try:
        signer.unsign(f"{photo_id}:{signature}", SIGNATURE_LIFETIME)
    except BadSignature:
        return False
    return True
