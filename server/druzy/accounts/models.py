from datetime import date

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.core.validators import MinLengthValidator
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

from druzy.core.models import UUIDModel
from druzy.core.months import get_current_month_start, get_next_month_start

FREE_MONTHLY_CREDIT_COUNT = 3
FREE_ITEM_LIMIT = 25


class Role(models.TextChoices):
    COLLECTOR = "collector"
    EDITOR = "editor"


class Plan(models.TextChoices):
    FREE = "free"
    MONTHLY = "monthly"
    YEARLY = "yearly"


class PlanStatus(models.TextChoices):
    NONE = "none"
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


PAID_PLAN_STATUSES = (PlanStatus.ACTIVE, PlanStatus.PAST_DUE)


class User(UUIDModel, AbstractBaseUser):
    email = models.EmailField(unique=True)
    is_email_verified = models.BooleanField(default=False)
    display_name = models.CharField(max_length=30, validators=[MinLengthValidator(3)])
    role = models.CharField(choices=Role, default=Role.COLLECTOR)
    has_accepted_guidelines = models.BooleanField(default=False)
    is_suspended = models.BooleanField(default=False, help_text="Suspended from posting.")

    plan = models.CharField(choices=Plan, default=Plan.FREE)
    plan_status = models.CharField(choices=PlanStatus, default=PlanStatus.NONE)
    plan_renews_at = models.DateTimeField(null=True, blank=True)
    credits_used = models.PositiveIntegerField(default=0)
    credits_period_start = models.DateField(default=get_current_month_start)

    objects = BaseUserManager()

    USERNAME_FIELD = "email"

    class Meta:
        constraints = [
            # With unique=True, this makes emails unique case-insensitively.
            models.CheckConstraint(
                name="user_email_is_lowercase", condition=models.Q(email=Lower("email"))
            ),
        ]

    @property
    def is_editor(self) -> bool:
        return self.role == Role.EDITOR

    @property
    def has_unlimited_plan(self) -> bool:
        is_paid = self.plan_status in PAID_PLAN_STATUSES
        return self.plan != Plan.FREE and is_paid

    @property
    def current_credits_used(self) -> int:
        """Credits used in the current UTC month."""
        return 0 if self.credits_period_start < get_current_month_start() else self.credits_used

    @property
    def credits_remaining(self) -> int | None:
        """Null on an unlimited plan."""
        if self.has_unlimited_plan:
            return None
        return max(FREE_MONTHLY_CREDIT_COUNT - self.current_credits_used, 0)

    @property
    def credits_reset_on(self) -> date:
        return get_next_month_start()

    @property
    def item_limit(self) -> int | None:
        """Null on an unlimited plan."""
        return None if self.has_unlimited_plan else FREE_ITEM_LIMIT


class AuthToken(UUIDModel):
    """One device's session. Only the digest is stored, so a leaked table holds no token."""

    user = models.ForeignKey(User, models.CASCADE, related_name="tokens")
    digest = models.CharField(max_length=64, unique=True)
    password_reset_expires_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return str(self.id)

    @property
    def can_reset_password(self) -> bool:
        """Whether this session may set a password without knowing the current one."""
        expires_at = self.password_reset_expires_at
        return expires_at is not None and timezone.now() < expires_at


class MagicCode(UUIDModel):
    """The latest code sent to an address, which may not have an account yet."""

    email = models.EmailField(unique=True)
    digest = models.CharField(max_length=64)
    expires_at = models.DateTimeField()
    attempt_count = models.PositiveSmallIntegerField(default=0)

    def __str__(self) -> str:
        return self.email
