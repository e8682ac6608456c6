from typing import Any
from urllib.parse import parse_qs, urlsplit

from django.db import DataError
from rest_framework import pagination
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response


class CursorPagination(pagination.CursorPagination):
    """Answers `{next, results}`, where `next` is the value to send as `cursor`."""

    ordering: tuple[str, ...] = ("-created_at", "-id")
    page_size = 30
    page_size_query_param = "page_size"
    max_page_size = 200

    def paginate_queryset(self, *args: Any, **kwargs: Any) -> list[Any] | None:
        try:
            return super().paginate_queryset(*args, **kwargs)
        except (ValueError, DataError) as error:
            # DRF filters by the cursor's position without checking it against the ordering field.
            raise NotFound from error

    def decode_cursor(self, request: Request) -> pagination.Cursor | None:
        cursor = super().decode_cursor(request)
        # No response holds a reverse cursor, and `get_next_cursor` cannot continue from one.
        if cursor and cursor.reverse:
            raise NotFound
        return cursor

    def get_paginated_response(self, data: Any) -> Response:
        return Response({"next": self.get_next_cursor(), "results": data})

    def get_paginated_response_schema(self, schema: dict[str, Any]) -> dict[str, Any]:
        return {
            "type": "object",
            "properties": {"next": {"type": "string", "nullable": True}, "results": schema},
        }

    def get_next_cursor(self) -> str | None:
        url = self.get_next_link()
        return parse_qs(urlsplit(url).query)[self.cursor_query_param][0] if url else None
