from django.db.models import QuerySet
from django_filters.rest_framework import DjangoFilterBackend
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.decorators import action
from rest_framework.filters import SearchFilter
from rest_framework.request import Request
from rest_framework.response import Response

from druzy.content.filters import ArticleFilterSet, HoroscopeFilterSet
from druzy.content.models import ARTICLE_SEARCH_FIELDS, Article, Horoscope
from druzy.content.serializers import (
    ArticleSerializer,
    DailyTipSerializer,
    HoroscopeMonthSerializer,
    HoroscopeSerializer,
    ScheduleQuerySerializer,
)
from druzy.content.services import (
    delete_article,
    find_latest_horoscopes,
    select_daily_tip,
    summarise_months,
)
from druzy.core.months import get_current_month, get_next_month
from druzy.core.pagination import CursorPagination
from druzy.core.permissions import is_editor_request
from druzy.core.serializers import validate_data
from druzy.core.viewsets import ContentT, EditorContentViewSet


class ArticlePagination(CursorPagination):
    ordering = ("-published_at", "-id")


class HoroscopePagination(CursorPagination):
    ordering = ("-month", "sign")


@extend_schema_view(list=extend_schema(parameters=[ScheduleQuerySerializer]))
class ScheduledContentViewSet(EditorContentViewSet[ContentT]):
    filter_backends = [DjangoFilterBackend, SearchFilter]

    def should_include_scheduled(self) -> bool:
        """Editors must ask for scheduled rows in lists, so that their Home is like everyone's."""
        if not is_editor_request(self.request):
            return False
        if self.detail or self.action == "create":
            return True
        query = validate_data(ScheduleQuerySerializer, self.request.query_params)
        return bool(query["include_scheduled"])


class ArticleViewSet(ScheduledContentViewSet[Article]):
    serializer_class = ArticleSerializer
    pagination_class = ArticlePagination
    filterset_class = ArticleFilterSet
    search_fields = ARTICLE_SEARCH_FIELDS

    def get_queryset(self) -> QuerySet[Article]:
        articles = Article.objects.select_related("cover_photo")
        return articles if self.should_include_scheduled() else articles.filter_published()

    def perform_destroy(self, instance: Article) -> None:
        delete_article(instance)

    @action(detail=False, url_path="daily-tip", serializer_class=DailyTipSerializer)
    def get_daily_tip(self, request: Request) -> Response:
        """The tip of the day, which is the same for everyone and changes at midnight UTC."""
        return Response(self.get_serializer({"tip": select_daily_tip()}).data)


class HoroscopeViewSet(ScheduledContentViewSet[Horoscope]):
    serializer_class = HoroscopeSerializer
    pagination_class = HoroscopePagination
    filterset_class = HoroscopeFilterSet
    search_fields = ["text", "sign", "month", "crystal__name"]

    def get_queryset(self) -> QuerySet[Horoscope]:
        horoscopes = Horoscope.objects.all()
        return horoscopes if self.should_include_scheduled() else horoscopes.filter_published()

    @extend_schema(responses=HoroscopeSerializer(many=True))
    @action(detail=False, url_path="latest", pagination_class=None, filter_backends=[])
    def list_latest_horoscopes(self, request: Request) -> Response:
        """The current month's horoscopes or, if it has none, the latest earlier month's."""
        return Response(self.get_serializer(find_latest_horoscopes(), many=True).data)

    @extend_schema(
        parameters=[ScheduleQuerySerializer], responses=HoroscopeMonthSerializer(many=True)
    )
    @action(
        detail=False,
        url_path="months",
        serializer_class=HoroscopeMonthSerializer,
        pagination_class=None,
        filter_backends=[],
    )
    def list_horoscope_months(self, request: Request) -> Response:
        """The months that have horoscopes, newest first, each with the signs that it lacks.

        With `includeScheduled`, the current month and the next are listed even when empty.
        """
        due_months = [get_current_month(), get_next_month()]
        required_months = due_months if self.should_include_scheduled() else []
        months = summarise_months(self.get_queryset(), required_months)
        return Response(self.get_serializer(months, many=True).data)
