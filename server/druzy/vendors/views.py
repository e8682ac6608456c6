from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Count, OuterRef, Prefetch, Q, QuerySet, Subquery
from django.db.models.functions import Coalesce, Lower
from drf_spectacular.utils import extend_schema, extend_schema_view

from druzy.core.pagination import CursorPagination
from druzy.core.viewsets import EditorContentViewSet
from druzy.guide.models import Crystal
from druzy.vendors.filters import VendorFilterSet
from druzy.vendors.models import Practice, Vendor, VendorClaim, Verification
from druzy.vendors.serializers import ListedVendorSerializer, VendorSerializer

CHECKED_CLAIM_COUNT = Count("id", filter=Q(verification=Verification.INDEPENDENTLY_CHECKED))
# One independently checked claim outranks a full set of self-declared ones.
EVIDENCE_SCORE = Subquery(
    VendorClaim.objects.filter(vendor=OuterRef("pk"))
    .values("vendor")
    .annotate(score=CHECKED_CLAIM_COUNT * len(Practice) + Count("id"))
    .values("score")
)
SORTED_CRYSTALS = Crystal.objects.order_by("name")
CRYSTAL_IDS = ArraySubquery(SORTED_CRYSTALS.filter(vendors=OuterRef("pk")).values("id"))


class StrongestEvidenceFirstPagination(CursorPagination):
    ordering = ("-evidence_score", "sort_name", "id")
    # The cursor holds an offset among vendors with one score, which DRF would cap at 1,000.
    offset_cutoff = 100_000


@extend_schema_view(list=extend_schema(responses=VendorSerializer))
class VendorViewSet(EditorContentViewSet[Vendor]):
    queryset = Vendor.objects.annotate(
        evidence_score=Coalesce(EVIDENCE_SCORE, 0), sort_name=Lower("name")
    ).prefetch_related("claims")
    filterset_class = VendorFilterSet
    pagination_class = StrongestEvidenceFirstPagination

    def get_queryset(self) -> QuerySet[Vendor]:
        vendors = super().get_queryset()
        if self.action == "list":
            return vendors.annotate(crystal_ids=CRYSTAL_IDS)
        return vendors.prefetch_related(Prefetch("crystals", SORTED_CRYSTALS.only("id")))

    def get_serializer_class(self) -> type[VendorSerializer]:
        return ListedVendorSerializer if self.action == "list" else VendorSerializer
