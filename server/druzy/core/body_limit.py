from collections.abc import Mapping
from dataclasses import dataclass

from asgiref.typing import (
    ASGI3Application,
    ASGIReceiveCallable,
    ASGIReceiveEvent,
    ASGISendCallable,
    HTTPScope,
)
from rest_framework.exceptions import APIException

from druzy.core.error_handlers import build_error_response
from druzy.core.exceptions import RequestTooLargeError

# Above the largest valid request, a CSV import of 5 MB.
MAX_REQUEST_BYTE_COUNT = 8 * 1024 * 1024


@dataclass(frozen=True)
class BodyLimitMiddleware:
    """Answers 413 to an oversized body, which Django would write to disk before any view ran."""

    application: ASGI3Application
    errors_by_path: Mapping[str, type[APIException]]

    async def __call__(
        self, scope: HTTPScope, receive: ASGIReceiveCallable, send: ASGISendCallable
    ) -> None:
        if int(dict(scope["headers"]).get(b"content-length", 0)) > MAX_REQUEST_BYTE_COUNT:
            await self.send_error(scope["path"], send)
            return

        # A chunked body has no Content-Length, so the bytes are also counted as they arrive.
        byte_count = 0

        async def receive_within_limit() -> ASGIReceiveEvent:
            nonlocal byte_count
            event = await receive()
            if event["type"] == "http.request":
                byte_count += len(event["body"])
            # On a disconnect, Django discards the body and sends no response.
            return {"type": "http.disconnect"} if byte_count > MAX_REQUEST_BYTE_COUNT else event

        await self.application(scope, receive_within_limit, send)
        if byte_count > MAX_REQUEST_BYTE_COUNT:
            await self.send_error(scope["path"], send)

    async def send_error(self, path: str, send: ASGISendCallable) -> None:
        response = build_error_response(self.errors_by_path.get(path, RequestTooLargeError)())
        await send(
            {
                "type": "http.response.start",
                "status": response.status_code,
                "headers": [(b"content-type", b"application/json")],
                "trailers": False,
            }
        )
        await send({"type": "http.response.body", "body": response.content, "more_body": False})
