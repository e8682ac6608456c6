from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from druzy.accounts.authentication import get_current_user
from druzy.accounts.serializers import UserSerializer
from druzy.billing.services import refresh_plan


class RefreshPlanView(APIView):
    """Reloads the user's plan from the store. The request's body is ignored."""

    throttle_scope = "plan_refresh"

    @extend_schema(request=None, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        user = refresh_plan(get_current_user(request).id)
        return Response(UserSerializer(user).data)
