import logging
from typing import TYPE_CHECKING

from redis import RedisError
from rest_framework.request import Request
from rest_framework.throttling import UserRateThrottle

if TYPE_CHECKING:
    # rest_framework.views imports this module for DEFAULT_THROTTLE_CLASSES.
    from rest_framework.views import APIView

logger = logging.getLogger(__name__)


class FailOpenUserRateThrottle(UserRateThrottle):
    """Allows requests while Redis is down. Views with a `throttle_scope` still answer 503."""

    def allow_request(self, request: Request, view: "APIView") -> bool:
        try:
            return super().allow_request(request, view)
        except RedisError as error:
            logger.warning("Request not throttled, because Redis is unavailable: %s", error)
            return True
