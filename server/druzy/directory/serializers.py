from typing import Any

from rest_framework import serializers

from druzy.core.models import Fields
from druzy.core.serializers import EditorContentSerializer
from druzy.directory.models import DirectoryListing

DEFAULT_RADIUS_KM = 25
MAX_RADIUS_KM = 100


class DirectoryListingSerializer(EditorContentSerializer[DirectoryListing]):
    lat = serializers.FloatField(min_value=-90, max_value=90)
    lng = serializers.FloatField(min_value=-180, max_value=180)
    distance_km = serializers.FloatField(
        read_only=True, allow_null=True, help_text="Null unless the request gave `lat` and `lng`."
    )

    class Meta:
        model = DirectoryListing
        exclude = ["created_at"]
        extra_kwargs = {"website_url": {"allow_null": True}}

    def validate_website_url(self, website_url: str | None) -> str:
        return website_url or ""


class OriginQuerySerializer(serializers.Serializer[None]):
    lat = serializers.FloatField(min_value=-90, max_value=90, required=False)
    lng = serializers.FloatField(min_value=-180, max_value=180, required=False)

    def validate(self, attrs: Fields) -> Fields:
        if ("lat" in attrs) != ("lng" in attrs):
            raise serializers.ValidationError("Give both a latitude and a longitude.")
        return attrs


class RadiusQuerySerializer(serializers.Serializer[None]):
    radius_km = serializers.IntegerField(
        min_value=1, max_value=MAX_RADIUS_KM, default=DEFAULT_RADIUS_KM
    )


class CityQuerySerializer(serializers.Serializer[None]):
    q = serializers.CharField(
        max_length=100, help_text="A name or its start. A region or country may follow a comma."
    )


class CitySerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField(help_text="The GeoNames ID.")
    name = serializers.CharField()
    region = serializers.CharField(source="area.region", allow_blank=True)
    country = serializers.CharField(source="area.country")
    lat = serializers.FloatField()
    lng = serializers.FloatField()
