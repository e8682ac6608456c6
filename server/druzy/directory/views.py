from functools import cached_property

from django.db.models import QuerySet
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.exceptions import ValidationError
from rest_framework.filters import SearchFilter
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from druzy.core.pagination import CursorPagination
from druzy.core.permissions import is_editor_request
from druzy.core.serializers import validate_data
from druzy.core.viewsets import EditorContentViewSet
from druzy.directory.cities import search_cities
from druzy.directory.geometry import Coordinates, build_distance_km, build_radius_condition
from druzy.directory.models import LISTING_SEARCH_FIELDS, DirectoryListing
from druzy.directory.serializers import (
    CityQuerySerializer,
    CitySerializer,
    DirectoryListingSerializer,
    OriginQuerySerializer,
    RadiusQuerySerializer,
)


class NearestFirstPagination(CursorPagination):
    ordering = ("distance_km", "id")


@extend_schema_view(
    list=extend_schema(
        description=(
            "Active listings within `radiusKm` of `lat` and `lng`, nearest first. "
            "Editors may omit the coordinates to get every listing, newest first."
        ),
        parameters=[OriginQuerySerializer, RadiusQuerySerializer],
    ),
    retrieve=extend_schema(parameters=[OriginQuerySerializer]),
)
class DirectoryListingViewSet(EditorContentViewSet[DirectoryListing]):
    queryset = DirectoryListing.objects.all()
    serializer_class = DirectoryListingSerializer
    filter_backends = [DjangoFilterBackend, SearchFilter]
    filterset_fields = ["type", "active"]
    search_fields = LISTING_SEARCH_FIELDS

    @cached_property
    def origin(self) -> Coordinates | None:
        coordinates = validate_data(OriginQuerySerializer, self.request.query_params)
        return Coordinates(**coordinates) if coordinates else None

    def get_queryset(self) -> QuerySet[DirectoryListing]:
        listings = super().get_queryset()
        if self.origin:
            listings = listings.annotate(distance_km=build_distance_km(self.origin))
        if self.action == "list":
            listings = self.filter_by_radius(listings)
        return listings if is_editor_request(self.request) else listings.filter(active=True)

    def filter_by_radius(self, listings: QuerySet[DirectoryListing]) -> QuerySet[DirectoryListing]:
        if self.origin is None:
            if is_editor_request(self.request):
                return listings
            raise ValidationError("Choose a location to search near.")
        radius_km = validate_data(RadiusQuerySerializer, self.request.query_params)["radius_km"]
        return listings.filter(build_radius_condition(self.origin, radius_km), active=True)

    @cached_property
    def paginator(self) -> CursorPagination:
        return NearestFirstPagination() if self.origin else CursorPagination()


class ListCitiesView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(parameters=[CityQuerySerializer], responses=CitySerializer(many=True))
    def get(self, request: Request) -> Response:
        query = validate_data(CityQuerySerializer, request.query_params)["q"]
        return Response(CitySerializer(search_cities(query), many=True).data)
