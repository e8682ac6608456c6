from typing import Any
from uuid import UUID

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework import mixins, status, viewsets
from rest_framework.decorators import action
from rest_framework.exceptions import PermissionDenied
from rest_framework.generics import get_object_or_404
from rest_framework.permissions import IsAuthenticatedOrReadOnly
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.serializers import BaseSerializer

from druzy.accounts.authentication import get_current_user
from druzy.accounts.models import User
from druzy.community import querysets, services
from druzy.community.models import Post
from druzy.community.serializers import FeedQuerySerializer, PostSerializer, ReportSerializer
from druzy.core.permissions import IsEditor
from druzy.core.serializers import validate_data
from druzy.core.viewsets import IdempotentCreateMixin


@extend_schema_view(list=extend_schema(parameters=[FeedQuerySerializer]))
class PostViewSet(
    IdempotentCreateMixin[Post], mixins.DestroyModelMixin, viewsets.ReadOnlyModelViewSet[Post]
):
    queryset = Post.objects.none()
    serializer_class = PostSerializer
    permission_classes = [IsAuthenticatedOrReadOnly]

    @property
    def throttle_scope(self) -> str | None:
        return "community_write" if self.action in ("create", "report_post") else None

    @property
    def viewer(self) -> User | None:
        return self.request.user if isinstance(self.request.user, User) else None

    def get_queryset(self) -> QuerySet[Post]:
        is_list = self.action == "list"
        posts = self.get_listed_posts() if is_list else querysets.get_readable_posts(self.viewer)
        return querysets.annotate_posts(posts, self.viewer)

    def get_listed_posts(self) -> QuerySet[Post]:
        filters = validate_data(FeedQuerySerializer, self.request.query_params)
        if filters.pop("mine"):
            return querysets.get_own_posts(get_current_user(self.request)).filter(**filters)
        return querysets.get_feed_posts(self.viewer).filter(**filters)

    def get_own_queryset(self) -> QuerySet[Post]:
        return self.get_queryset().filter(user=get_current_user(self.request))

    def reload_post(self, post_id: UUID) -> Post:
        return get_object_or_404(self.get_queryset(), id=post_id)

    def perform_create(self, serializer: BaseSerializer[Any]) -> None:
        post = services.create_post(get_current_user(self.request).id, **serializer.validated_data)
        serializer.instance = self.reload_post(post.id)

    def perform_destroy(self, instance: Post) -> None:
        user = get_current_user(self.request)
        if instance.user != user and not user.is_editor:
            raise PermissionDenied("You can only delete your own posts.")
        services.delete_post(instance.id)

    @extend_schema(request=None)
    @action(detail=True, methods=["post"], url_path="like")
    def like_post(self, request: Request, pk: str) -> Response:
        post = self.get_object()
        services.like_post(post.id, get_current_user(request).id)
        return Response(self.get_serializer(self.reload_post(post.id)).data)

    @extend_schema(responses={200: PostSerializer})
    @like_post.mapping.delete
    def unlike_post(self, request: Request, pk: str) -> Response:
        post = self.get_object()
        services.unlike_post(post.id, get_current_user(request).id)
        return Response(self.get_serializer(self.reload_post(post.id)).data)

    @extend_schema(request=ReportSerializer, responses={204: None})
    @action(detail=True, methods=["post"], url_path="report")
    def report_post(self, request: Request, pk: str) -> Response:
        """Hides the post from the reporter, and from everyone once three users have reported it."""
        user = get_current_user(request)
        post = get_object_or_404(querysets.get_reportable_posts(user), id=pk)
        services.report_post(post.id, user.id, **validate_data(ReportSerializer, request.data))
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="hide", permission_classes=[IsEditor])
    def hide_post(self, request: Request, pk: str) -> Response:
        """Keeps the post in the moderation queue, out of the feed."""
        services.hide_post(self.get_object().id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(request=None, responses={204: None})
    @action(detail=True, methods=["post"], url_path="restore", permission_classes=[IsEditor])
    def restore_post(self, request: Request, pk: str) -> Response:
        """Makes the post visible and resolves its reports."""
        services.restore_post(self.get_object().id)
        return Response(status=status.HTTP_204_NO_CONTENT)
