from typing import Any

from django.db import transaction
from drf_spectacular.utils import extend_schema
from rest_framework import generics, status
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.throttling import ScopedRateThrottle
from rest_framework.views import APIView

from druzy.accounts import serializers, services
from druzy.accounts.authentication import get_current_token, get_current_user
from druzy.accounts.magic_codes import redeem_magic_code, send_magic_code
from druzy.accounts.models import User
from druzy.accounts.throttles import MagicCodeEmailThrottle, SignInEmailThrottle
from druzy.core.serializers import validate_data


class GuestAuthView(APIView):
    # A revoked token that is still on the device must not prevent signing in.
    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_scope = "auth"


class SignUpView(GuestAuthView):
    @extend_schema(
        request=serializers.SignUpSerializer, responses={201: serializers.SessionSerializer}
    )
    def post(self, request: Request) -> Response:
        session = services.sign_up(**validate_data(serializers.SignUpSerializer, request.data))
        return Response(serializers.SessionSerializer(session).data, status.HTTP_201_CREATED)


class SignInView(GuestAuthView):
    throttle_classes = [ScopedRateThrottle, SignInEmailThrottle]

    @extend_schema(request=serializers.SignInSerializer, responses=serializers.SessionSerializer)
    def post(self, request: Request) -> Response:
        session = services.sign_in(**validate_data(serializers.SignInSerializer, request.data))
        return Response(serializers.SessionSerializer(session).data)


class SendMagicCodeView(GuestAuthView):
    """Emails a sign-in code and link, whether or not the address has an account."""

    throttle_classes = [ScopedRateThrottle, MagicCodeEmailThrottle]

    @extend_schema(request=serializers.EmailSerializer, responses={202: None})
    def post(self, request: Request) -> Response:
        try:
            send_magic_code(**validate_data(serializers.EmailSerializer, request.data))
        except OSError:
            # Otherwise, retries during a mail outage lock the address out for an hour.
            MagicCodeEmailThrottle().refund_request(request, self)
            raise
        return Response(status=status.HTTP_202_ACCEPTED)


class VerifyMagicCodeView(GuestAuthView):
    """Redeems an emailed code. A new address gets an account."""

    @extend_schema(
        request=serializers.MagicCodeSerializer, responses=serializers.MagicSessionSerializer
    )
    def post(self, request: Request) -> Response:
        session = redeem_magic_code(**validate_data(serializers.MagicCodeSerializer, request.data))
        return Response(serializers.MagicSessionSerializer(session).data)


class SignOutView(APIView):
    """Revokes this device's token."""

    @extend_schema(request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        get_current_token(request).delete()
        return Response(status=status.HTTP_204_NO_CONTENT)


class AccountView(generics.RetrieveUpdateDestroyAPIView[User]):
    serializer_class = serializers.UserSerializer
    http_method_names = ["get", "patch", "delete"]

    def get_object(self) -> User:
        return get_current_user(self.request)

    @transaction.atomic
    def perform_update(self, serializer: BaseSerializer[Any]) -> None:
        # Saving the row that authentication read could undo a credit charged since.
        serializer.instance = services.lock_user(self.get_object().id)
        serializer.save()

    def perform_destroy(self, instance: User) -> None:
        services.delete_account(instance.id)


class SetPasswordView(APIView):
    """Sets or changes the password, and signs out the user's other devices."""

    throttle_scope = "auth"

    @extend_schema(request=serializers.SetPasswordSerializer, responses=serializers.UserSerializer)
    def put(self, request: Request) -> Response:
        passwords = validate_data(serializers.SetPasswordSerializer, request.data)
        user = services.set_password(get_current_token(request), **passwords)
        return Response(serializers.UserSerializer(user).data)
