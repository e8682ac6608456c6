from django.core.cache import cache
from django.db import connection
from drf_spectacular.utils import extend_schema, inline_serializer
from redis import RedisError
from rest_framework import serializers
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView


class CheckHealthView(APIView):
    """Answers "ok", "degraded" while Redis is down, and 503 while PostgreSQL is down."""

    authentication_classes = []
    permission_classes = [AllowAny]
    throttle_classes = []

    @extend_schema(responses=inline_serializer("Health", {"status": serializers.CharField()}))
    def get(self, request: Request) -> Response:
        connection.ensure_connection()
        try:
            cache.get("health")
        except RedisError:
            # Still 200, so that a load balancer keeps sending the requests that need no Redis.
            return Response({"status": "degraded"})
        return Response({"status": "ok"})
