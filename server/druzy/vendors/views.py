from django.db.models import Count, Prefetch, Q
from django.db.models.functions import Lower

from druzy.core.pagination import CursorPagination
from druzy.core.viewsets import EditorContentViewSet
from druzy.guide.models import Crystal
from druzy.vendors.filters import VendorFilterSet
from druzy.vendors.models import Practice, Vendor, Verification
from druzy.vendors.serializers import VendorSerializer

CHECKED_CLAIM_COUNT = Count(
    "claims", filter=Q(claims__verification=Verification.INDEPENDENTLY_CHECKED)
)
# One independently checked claim outranks a full set of self-declared ones.
EVIDENCE_SCORE = CHECKED_CLAIM_COUNT * len(Practice) + Count("claims")


class StrongestEvidenceFirstPagination(CursorPagination):
    ordering = ("-evidence_score", "sort_name", "id")
    # The cursor holds an offset among vendors with one score, which DRF would cap at 1,000.
    offset_cutoff = 100_000


class VendorViewSet(EditorContentViewSet[Vendor]):
    queryset = Vendor.objects.annotate(
        evidence_score=EVIDENCE_SCORE, sort_name=Lower("name")
    ).prefetch_related("claims", Prefetch("crystals", Crystal.objects.only("id").order_by("name")))
    serializer_class = VendorSerializer
    filterset_class = VendorFilterSet
    pagination_class = StrongestEvidenceFirstPagination
