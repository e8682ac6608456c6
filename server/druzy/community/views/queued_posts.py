from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import mixins, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from druzy.accounts.authentication import get_current_user
from druzy.community.models import Post
from druzy.community.querysets import annotate_posts, get_queued_posts
from druzy.community.serializers import QueuedPostCountSerializer, QueuedPostSerializer
from druzy.core.permissions import IsEditor


class QueuedPostViewSet(mixins.ListModelMixin, viewsets.GenericViewSet[Post]):
    """The moderation queue: hidden posts, and visible ones with an open report."""

    queryset = Post.objects.none()
    serializer_class = QueuedPostSerializer
    permission_classes = [IsEditor]

    def get_queryset(self) -> QuerySet[Post]:
        posts = get_queued_posts().prefetch_related("reports")
        return annotate_posts(posts, get_current_user(self.request))

    @extend_schema(responses=QueuedPostCountSerializer)
    @action(detail=False, url_path="count")
    def count_queued_posts(self, request: Request) -> Response:
        return Response({"count": get_queued_posts().count()})
