from django.http import HttpRequest, HttpResponseBase
from django.utils.deprecation import MiddlewareMixin


class DefaultCacheControlMiddleware(MiddlewareMixin):
    """Keeps responses out of a phone's HTTP cache, which is on disk and outlives sign-out."""

    def process_response(
        self, request: HttpRequest, response: HttpResponseBase
    ) -> HttpResponseBase:
        response.headers.setdefault("Cache-Control", "no-store")
        return response
