from datetime import date, timedelta

from django.db import models
from django.db.models import Q
from django.utils import timezone

from druzy.core.models import TimestampedModel
from druzy.core.validators import validate_http_url
from druzy.guide.models import Crystal

REVIEW_INTERVAL = timedelta(days=365)


class VendorKind(models.TextChoices):
    SHOP = "shop"
    MINE = "mine"
    CREATOR = "creator"


class Practice(models.TextChoices):
    ETHICAL_SOURCING = "ethical_sourcing"
    SUSTAINABILITY = "sustainability"
    TRANSPARENCY = "transparency"


class Verification(models.TextChoices):
    SELF_DECLARED = "self_declared"
    INDEPENDENTLY_CHECKED = "independently_checked"


def get_review_cutoff() -> date:
    """Return the latest review date at which a claim is due for another review."""
    return timezone.localdate() - REVIEW_INTERVAL


class Vendor(TimestampedModel):
    """The three badges are derived from `claims`, so none can exist without its evidence."""

    name = models.CharField(max_length=80)
    kind = models.CharField(choices=VendorKind)
    summary = models.CharField(max_length=60, blank=True)
    description = models.TextField(max_length=1000)
    website_url = models.URLField(max_length=500, validators=[validate_http_url])
    crystals = models.ManyToManyField(Crystal, related_name="vendors", blank=True)

    def __str__(self) -> str:
        return self.name

    @property
    def ethical_sourcing(self) -> bool:
        return self.has_claim(Practice.ETHICAL_SOURCING)

    @property
    def sustainability(self) -> bool:
        return self.has_claim(Practice.SUSTAINABILITY)

    @property
    def transparency(self) -> bool:
        return self.has_claim(Practice.TRANSPARENCY)

    def has_claim(self, practice: Practice) -> bool:
        return any(claim.practice == practice for claim in self.claims.all())


class VendorClaim(models.Model):
    """The evidence for one badge."""

    vendor = models.ForeignKey(Vendor, models.CASCADE, related_name="claims")
    practice = models.CharField(choices=Practice)
    statement = models.TextField(max_length=500, help_text="The seller's claim, in our words.")
    source_url = models.URLField(max_length=500, validators=[validate_http_url])
    verification = models.CharField(choices=Verification)
    reviewed_on = models.DateField()

    class Meta:
        ordering = ["practice"]
        constraints = [
            models.UniqueConstraint(name="vendor_claim_is_unique", fields=["vendor", "practice"]),
            models.CheckConstraint(
                name="vendor_claim_has_evidence", condition=~Q(statement="") & ~Q(source_url="")
            ),
        ]

    def __str__(self) -> str:
        return self.statement

    @property
    def is_review_due(self) -> bool:
        return self.reviewed_on <= get_review_cutoff()
