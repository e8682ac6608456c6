from django.db import models

from druzy.accounts.models import Plan, PlanStatus, User


class FakeSubscription(models.Model):
    """What an app store would know about a user's purchase."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    plan = models.CharField(choices=Plan)
    status = models.CharField(choices=PlanStatus)
    renews_at = models.DateTimeField()

    def __str__(self) -> str:
        return f"{self.plan} ({self.status})"
