from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import mixins, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer
from rest_framework.views import APIView

from druzy.accounts.authentication import get_current_user
from druzy.core.permissions import IsEditor
from druzy.core.serializers import validate_data
from druzy.core.viewsets import IdempotentCreateMixin
from druzy.identification import serializers, services
from druzy.identification.feedback import calculate_statistics
from druzy.identification.filters import ReferencePhotoFilterSet
from druzy.identification.models import Identification, ReferencePhoto


@extend_schema_view(create=extend_schema(responses={201: serializers.IdentificationSerializer}))
class IdentificationViewSet(
    IdempotentCreateMixin[Identification], viewsets.ReadOnlyModelViewSet[Identification]
):
    queryset = (
        Identification.objects.defer("probabilities")
        .select_related("photo")
        .prefetch_related("candidates")
    )
    filterset_fields = ["status"]

    @property
    def throttle_scope(self) -> str | None:
        """Only requests that run the model count. Polling does not."""
        return "identification" if self.request.method == "POST" else None

    def get_own_queryset(self) -> QuerySet[Identification]:
        return super().get_queryset().filter(user=get_current_user(self.request))

    def get_queryset(self) -> QuerySet[Identification]:
        services.fail_expired_jobs(get_current_user(self.request).id)
        return self.get_own_queryset()

    def get_serializer_class(self) -> type[BaseSerializer[Identification]]:
        if self.action == "create":
            return serializers.NewIdentificationSerializer
        if self.action == "list":
            return serializers.IdentificationSummarySerializer
        return serializers.IdentificationSerializer

    @extend_schema(request=serializers.AngleSerializer)
    @action(detail=True, methods=["post"], url_path="angles")
    def add_identification_angle(self, request: Request, pk: str) -> Response:
        """Add another photo of the stone, at no credit."""
        serializer = serializers.AngleSerializer(data=request.data, context={"request": request})
        serializer.is_valid(raise_exception=True)
        services.add_angle(self.get_object(), **serializer.validated_data)
        return self.retrieve(request)

    @extend_schema(request=serializers.AnswerSetSerializer)
    @action(detail=True, methods=["put"], url_path="answers")
    def replace_identification_answers(self, request: Request, pk: str) -> Response:
        """Re-rank the result by the user's observations, at no credit."""
        values = validate_data(serializers.AnswerSetSerializer, request.data)
        services.replace_answers(self.get_object(), **values)
        return self.retrieve(request)


class ReferencePhotoViewSet(
    mixins.CreateModelMixin,
    mixins.ListModelMixin,
    mixins.DestroyModelMixin,
    viewsets.GenericViewSet[ReferencePhoto],
):
    queryset = ReferencePhoto.objects.defer("embedding").select_related("photo")
    serializer_class = serializers.ReferencePhotoSerializer
    permission_classes = [IsEditor]
    filterset_class = ReferencePhotoFilterSet
    pagination_class = None

    def perform_destroy(self, instance: ReferencePhoto) -> None:
        services.delete_reference_photo(instance)


class GetIdentificationStatisticsView(APIView):
    permission_classes = [IsEditor]

    @extend_schema(responses=serializers.IdentificationStatisticsSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.IdentificationStatisticsSerializer(calculate_statistics()).data)
