import gzip
from typing import Any

from django.core.cache import caches
from django.db.models.functions import Lower
from django.http import HttpResponse
from django.utils.cache import get_conditional_response
from django.utils.encoding import force_bytes
from drf_spectacular.utils import OpenApiParameter, extend_schema
from rest_framework.request import Request

from druzy.core.viewsets import EditorContentViewSet
from druzy.guide.models import Crystal
from druzy.guide.serializers import CrystalSerializer
from druzy.guide.services import delete_crystal
from druzy.guide.versions import calculate_guide_version

GUIDE_CACHE_TIMEOUT_SECONDS = 24 * 60 * 60


class CrystalViewSet(EditorContentViewSet[Crystal]):
    queryset = Crystal.objects.prefetch_related("similar_crystals", "photos__photo")
    serializer_class = CrystalSerializer
    pagination_class = None

    def perform_destroy(self, instance: Crystal) -> None:
        delete_crystal(instance)

    @extend_schema(
        parameters=[
            OpenApiParameter("If-None-Match", location=OpenApiParameter.HEADER),
            OpenApiParameter("ETag", location=OpenApiParameter.HEADER, response=[200, 304]),
        ],
        responses={200: CrystalSerializer(many=True), 304: None},
    )
    # DRF's stubs allow only its own Response, which cannot carry a precompressed body.
    def list(self, request: Request, *args: Any, **kwargs: Any) -> HttpResponse:  # type: ignore[override]
        """The whole guide from A to Z, which the app keeps for offline use."""
        version = calculate_guide_version(request.build_absolute_uri("/"))
        etag = f'W/"{version}"'
        response = get_conditional_response(request, etag) or self.build_guide_response(version)
        response["ETag"] = etag
        return response

    def build_guide_response(self, version: str) -> HttpResponse:
        cache = caches["process"]
        cache_key = f"guide:{version}"
        body = cache.get(cache_key)
        if body is None:
            body = gzip.compress(self.render_guide())
            cache.set(cache_key, body, GUIDE_CACHE_TIMEOUT_SECONDS)

        headers = {"Content-Type": "application/json", "Vary": "Accept-Encoding"}
        if "gzip" in self.request.headers.get("Accept-Encoding", ""):
            return HttpResponse(body, headers={**headers, "Content-Encoding": "gzip"})
        return HttpResponse(gzip.decompress(body), headers=headers)

    def render_guide(self) -> bytes:
        serializer = self.get_serializer(self.get_queryset().order_by(Lower("name")), many=True)
        return force_bytes(self.request.accepted_renderer.render(serializer.data))
