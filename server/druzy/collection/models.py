from decimal import Decimal

from django.core.validators import MinValueValidator, RegexValidator
from django.db import models
from django.db.models.functions import Lower

from druzy.accounts.models import User
from druzy.core.models import TimestampedModel, UUIDModel
from druzy.guide.models import Crystal
from druzy.identification.models import Identification
from druzy.photos.models import Photo

MAX_ITEM_PHOTO_COUNT = 5

validate_non_negative = MinValueValidator(Decimal(0))
validate_currency_code = RegexValidator(r"^[A-Z]{3}$", "Enter a currency code, such as GBP.")


class Category(UUIDModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="categories")
    name = models.CharField(max_length=30)

    class Meta:
        constraints = [
            models.UniqueConstraint("user", Lower("name"), name="category_name_is_unique_per_user"),
        ]

    def __str__(self) -> str:
        return self.name


class CollectionItem(TimestampedModel):
    user = models.ForeignKey(User, models.CASCADE, related_name="items")
    catalogue_number = models.PositiveIntegerField(editable=False)

    crystal = models.ForeignKey(Crystal, models.PROTECT, null=True, blank=True, related_name="+")
    custom_crystal_name = models.CharField(
        max_length=100, blank=True, help_text="Free text, for a crystal that the guide lacks."
    )
    custom_name = models.CharField(max_length=100, blank=True)
    category = models.ForeignKey(
        Category, models.SET_NULL, null=True, blank=True, related_name="items"
    )
    identification = models.ForeignKey(
        Identification, models.SET_NULL, null=True, blank=True, related_name="+"
    )

    notes = models.TextField(max_length=2000, blank=True)
    intention = models.CharField(max_length=280, blank=True)
    storage_location = models.CharField(max_length=100, blank=True)
    acquired_on = models.DateField(null=True, blank=True)
    source = models.CharField(max_length=200, blank=True, help_text="Who sold or gave the stone.")

    locality = models.CharField(max_length=200, blank=True, help_text="Where it was found.")
    price = models.DecimalField(
        max_digits=11, decimal_places=2, null=True, blank=True, validators=[validate_non_negative]
    )
    currency = models.CharField(
        max_length=3, blank=True, validators=[validate_currency_code], help_text="ISO 4217."
    )
    weight_grams = models.DecimalField(
        max_digits=10, decimal_places=3, null=True, blank=True, validators=[validate_non_negative]
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                name="catalogue_number_is_unique_per_user", fields=["user", "catalogue_number"]
            ),
        ]

    def __str__(self) -> str:
        return f"No. {self.catalogue_number}"

    @property
    def photos(self) -> list[Photo]:
        """The cover comes first."""
        return [item_photo.photo for item_photo in self.item_photos.all()]


class ItemPhoto(models.Model):
    item = models.ForeignKey(CollectionItem, models.CASCADE, related_name="item_photos")
    photo = models.ForeignKey(Photo, models.PROTECT, related_name="+")
    position = models.PositiveSmallIntegerField()

    class Meta:
        ordering = ["position"]
        constraints = [
            models.UniqueConstraint(name="item_photo_is_unique", fields=["item", "photo"]),
        ]

    def __str__(self) -> str:
        return str(self.photo_id)


class CatalogueCounter(models.Model):
    """A user's highest catalogue number so far. It outlives the item, so no number is reused."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    last_number = models.PositiveIntegerField(default=0)

    def __str__(self) -> str:
        return str(self.last_number)
