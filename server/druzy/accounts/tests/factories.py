from datetime import timedelta

import factory
from django.utils import timezone

from druzy.accounts.models import Plan, PlanStatus, Role, User

PASSWORD = "violet-geode-42"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@example.com")
    display_name = factory.Sequence(lambda index: f"Collector {index}")
    password = factory.django.Password(PASSWORD)


class EditorFactory(UserFactory):
    role = Role.EDITOR


class SubscriberFactory(UserFactory):
    plan = Plan.MONTHLY
    plan_status = PlanStatus.ACTIVE
    plan_renews_at = factory.LazyFunction(lambda: timezone.now() + timedelta(days=30))
