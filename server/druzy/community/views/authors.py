from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework import status, viewsets
from rest_framework.decorators import action
from rest_framework.request import Request
from rest_framework.response import Response

from druzy.accounts.authentication import get_current_user
from druzy.accounts.models import User
from druzy.community import services
from druzy.community.serializers import AuthorSerializer
from druzy.core.permissions import IsEditor

document_author_page = extend_schema(responses=AuthorSerializer(many=True))
document_no_content = extend_schema(request=None, responses={204: None})


class AuthorViewSet(viewsets.GenericViewSet[User]):
    queryset = User.objects.all()
    serializer_class = AuthorSerializer

    def build_page_response(self, authors: QuerySet[User]) -> Response:
        serializer = self.get_serializer(self.paginate_queryset(authors), many=True)
        return self.get_paginated_response(serializer.data)

    @document_author_page
    @action(detail=False, url_path="blocked")
    def list_blocked_authors(self, request: Request) -> Response:
        authors = User.objects.filter(received_blocks__user=get_current_user(request))
        return self.build_page_response(authors)

    @document_no_content
    @action(detail=True, methods=["post"], url_path="block")
    def block_author(self, request: Request, pk: str) -> Response:
        services.block_author(self.get_object().id, get_current_user(request).id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @document_no_content
    @block_author.mapping.delete
    def unblock_author(self, request: Request, pk: str) -> Response:
        services.unblock_author(self.get_object().id, get_current_user(request).id)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @document_author_page
    @action(detail=False, url_path="suspended", permission_classes=[IsEditor])
    def list_suspended_authors(self, request: Request) -> Response:
        return self.build_page_response(User.objects.filter(is_suspended=True))

    @document_no_content
    @action(detail=True, methods=["post"], url_path="suspension", permission_classes=[IsEditor])
    def suspend_author(self, request: Request, pk: str) -> Response:
        services.set_suspension(self.get_object().id, is_suspended=True)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @document_no_content
    @suspend_author.mapping.delete
    def lift_suspension(self, request: Request, pk: str) -> Response:
        services.set_suspension(self.get_object().id, is_suspended=False)
        return Response(status=status.HTTP_204_NO_CONTENT)
