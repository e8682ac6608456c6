import hashlib

from rest_framework.request import Request
from rest_framework.throttling import SimpleRateThrottle
from rest_framework.views import APIView

from druzy.accounts.serializers import EmailSerializer


class EmailRateThrottle(SimpleRateThrottle):
    """Counts requests per email address, so that changing IP address does not lift the limit."""

    def get_cache_key(self, request: Request, view: APIView) -> str | None:
        serializer = EmailSerializer(data=request.data)
        if not serializer.is_valid():
            return None
        digest = hashlib.sha256(serializer.validated_data["email"].encode()).hexdigest()
        return self.cache_format % {"scope": self.scope, "ident": digest}


class SignInEmailThrottle(EmailRateThrottle):
    scope = "sign_in_email"


class MagicCodeEmailThrottle(EmailRateThrottle):
    scope = "magic_code_email"
    duration: int

    def refund_request(self, request: Request, view: APIView) -> None:
        """Remove the newest request from the address's history."""
        key = self.get_cache_key(request, view)
        self.cache.set(key, self.cache.get(key, [])[1:], self.duration)
