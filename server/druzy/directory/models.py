from django.db import models
from django.db.models import Q

from druzy.core.models import TimestampedModel, build_search_index
from druzy.core.validators import validate_http_url

LISTING_SEARCH_FIELDS = ["name", "address_text"]


class ListingType(models.TextChoices):
    SHOP = "shop"
    READER = "reader"
    HEALER = "healer"
    OTHER = "other"


class DirectoryListing(TimestampedModel):
    name = models.CharField(max_length=120)
    type = models.CharField(choices=ListingType)
    description = models.TextField(max_length=1000, blank=True)
    lat = models.FloatField()
    lng = models.FloatField()
    address_text = models.CharField(max_length=200, blank=True)
    hours = models.CharField(max_length=300, blank=True)
    website_url = models.URLField(max_length=500, blank=True, validators=[validate_http_url])
    active = models.BooleanField(default=True)
    attribution = models.CharField(
        max_length=100,
        blank=True,
        editable=False,
        help_text="The credit that an imported listing's licence requires.",
    )

    class Meta:
        indexes = [
            models.Index(
                name="listing_position_index", fields=["lat", "lng"], condition=Q(active=True)
            ),
            models.Index(name="listing_created_at_index", fields=["-created_at", "-id"]),
            build_search_index("listing_search_index", LISTING_SEARCH_FIELDS),
        ]
        constraints = [
            models.CheckConstraint(
                name="listing_coordinates_are_in_range",
                condition=Q(lat__range=(-90, 90), lng__range=(-180, 180)),
            ),
        ]

    def __str__(self) -> str:
        return self.name
