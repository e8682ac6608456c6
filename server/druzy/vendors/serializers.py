from datetime import date, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from druzy.core.models import Fields
from druzy.core.serializers import EditorContentSerializer, NestedSerializer, RelatedIdField
from druzy.guide.models import Crystal
from druzy.vendors.models import Vendor, VendorClaim
from druzy.vendors.services import save_vendor


class VendorClaimSerializer(NestedSerializer, serializers.ModelSerializer[VendorClaim]):
    class Meta:
        model = VendorClaim
        fields = [
            "practice",
            "statement",
            "source_url",
            "verification",
            "reviewed_on",
            "is_review_due",
        ]

    def validate_reviewed_on(self, reviewed_on: date) -> date:
        # East of UTC, the editor's today can be the server's tomorrow.
        if reviewed_on > timezone.localdate() + timedelta(days=1):
            raise serializers.ValidationError("A review date can't be in the future.")
        return reviewed_on


class VendorSerializer(EditorContentSerializer[Vendor]):
    claims = VendorClaimSerializer(many=True, required=False)
    crystal_ids: serializers.Field[Any, Any, Any, Any] = RelatedIdField[Crystal](
        source="crystals", queryset=Crystal.objects.only("id"), many=True, required=False
    )

    class Meta:
        model = Vendor
        fields = [
            "id",
            "name",
            "kind",
            "summary",
            "description",
            "website_url",
            "ethical_sourcing",
            "sustainability",
            "transparency",
            "claims",
            "crystal_ids",
            "updated_at",
        ]

    def validate_claims(self, claims: list[Fields]) -> list[Fields]:
        if len({claim["practice"] for claim in claims}) < len(claims):
            raise serializers.ValidationError("Give each badge only one claim.")
        return claims

    def create(self, validated_data: Fields) -> Vendor:
        return save_vendor(Vendor(), **validated_data)

    def update(self, instance: Vendor, validated_data: Fields) -> Vendor:
        return save_vendor(instance, **validated_data)


class ListedVendorSerializer(VendorSerializer):
    """Reads the annotation `crystal_ids`, so that a page builds no Crystal instances."""

    crystal_ids = serializers.ReadOnlyField()
