from typing import Any

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from druzy.accounts.models import User
from druzy.accounts.services import Session


class LowercaseEmailField(serializers.EmailField):
    def __init__(self) -> None:
        super().__init__(max_length=254)

    def to_internal_value(self, data: Any) -> str:
        return super().to_internal_value(data).lower()


class PasswordField(serializers.CharField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(max_length=128, trim_whitespace=False, **kwargs)


class UserSerializer(serializers.ModelSerializer[User]):
    has_password = serializers.BooleanField(source="has_usable_password", read_only=True)

    class Meta:
        model = User
        read_only_fields = [
            "id",
            "email",
            "role",
            "has_password",
            "is_suspended",
            "plan",
            "plan_status",
            "plan_renews_at",
            "credits_used",
            "credits_period_start",
            "credits_remaining",
            "credits_reset_on",
            "item_limit",
            "created_at",
        ]
        fields = [*read_only_fields, "display_name", "has_accepted_guidelines"]


class SessionSerializer(serializers.Serializer[Session]):
    token = serializers.CharField()
    user = UserSerializer()


class MagicSessionSerializer(SessionSerializer):
    needs_display_name = serializers.BooleanField(help_text="The account was just created.")
    needs_password = serializers.BooleanField(help_text="The account has no password.")


class SignUpSerializer(serializers.ModelSerializer[User]):
    email = LowercaseEmailField()
    password = PasswordField(validators=[validate_password])

    class Meta:
        model = User
        fields = ["email", "password", "display_name"]
        extra_kwargs = {"display_name": {"required": False}}


class SignInSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()
    password = PasswordField()


class EmailSerializer(serializers.Serializer[None]):
    email = LowercaseEmailField()


class MagicCodeSerializer(EmailSerializer):
    code = serializers.CharField()


class SetPasswordSerializer(serializers.Serializer[None]):
    current_password = PasswordField(
        required=False,
        allow_blank=True,
        help_text="Not needed without a password, or within 15 minutes of using a magic code.",
    )
    new_password = PasswordField(validators=[validate_password])


class TokenFrameSerializer(serializers.Serializer[None]):
    token = serializers.CharField()
