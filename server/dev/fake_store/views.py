from rest_framework import serializers, status
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from dev.fake_store.models import FakeSubscription
from dev.fake_store.services import BILLING_PERIODS, purchase_plan
from druzy.accounts.authentication import get_current_user
from druzy.accounts.models import Plan, PlanStatus
from druzy.core.serializers import validate_data


class FakeSubscriptionSerializer(serializers.ModelSerializer[FakeSubscription]):
    plan = serializers.ChoiceField(list(BILLING_PERIODS))

    class Meta:
        model = FakeSubscription
        fields = ["plan", "status", "renews_at"]
        read_only_fields = ["status", "renews_at"]


class FakeSubscriptionView(APIView):
    """The checkout behind the app's FakeBilling. Like a real store, it does not set the plan."""

    schema = None

    def get(self, request: Request) -> Response:
        subscription = FakeSubscription.objects.filter(user=get_current_user(request)).first()
        if subscription is None:
            return Response({"plan": Plan.FREE, "status": PlanStatus.NONE})
        return Response(FakeSubscriptionSerializer(subscription).data)

    def put(self, request: Request) -> Response:
        plan = validate_data(FakeSubscriptionSerializer, request.data)["plan"]
        subscription = purchase_plan(get_current_user(request), plan)
        return Response(FakeSubscriptionSerializer(subscription).data)

    def delete(self, request: Request) -> Response:
        subscriptions = FakeSubscription.objects.filter(user=get_current_user(request))
        subscriptions.update(status=PlanStatus.CANCELED)
        return Response(status=status.HTTP_204_NO_CONTENT)
