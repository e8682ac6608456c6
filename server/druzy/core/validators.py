from django.core.exceptions import ValidationError


def validate_http_url(url: str) -> None:
    # Not URLValidator(schemes=...): ModelSerializer discards a model field's URLValidator.
    if not url.lower().startswith(("http://", "https://")):
        raise ValidationError("Enter a web address that starts with https:// or http://.")
