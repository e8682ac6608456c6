from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Lower

from druzy.core.models import TimestampedModel
from druzy.core.validators import validate_http_url
from druzy.guide import choices
from druzy.photos.models import Photo

MOHS_VALIDATORS = [MinValueValidator(1), MaxValueValidator(10)]
# From pumice to the platinum metals.
SPECIFIC_GRAVITY_VALIDATORS = [MinValueValidator(0.1), MaxValueValidator(23)]


class Crystal(TimestampedModel):
    # Survives a rename, so data files and the identification model refer to entries by it.
    slug = models.SlugField(max_length=100, unique=True, editable=False)
    name = models.CharField(max_length=60)
    aliases = ArrayField(models.CharField(max_length=60), default=list, blank=True)
    summary = models.CharField(max_length=60)
    description = models.TextField(max_length=1000)
    colours = ArrayField(models.CharField(choices=choices.Colour))
    variety_of = models.CharField(max_length=60, blank=True)
    is_man_made = models.BooleanField(default=False)
    identifiable = models.BooleanField(default=False, editable=False)

    hardness_min = models.FloatField(validators=MOHS_VALIDATORS)
    hardness_max = models.FloatField(validators=MOHS_VALIDATORS)
    specific_gravity_min = models.FloatField(validators=SPECIFIC_GRAVITY_VALIDATORS)
    specific_gravity_max = models.FloatField(validators=SPECIFIC_GRAVITY_VALIDATORS)
    composition = models.CharField(max_length=100)
    streak = models.CharField(choices=choices.Streak)
    lustres = ArrayField(models.CharField(choices=choices.Lustre))
    transparencies = ArrayField(models.CharField(choices=choices.Transparency))
    crystal_system = models.CharField(choices=choices.CrystalSystem)
    magnetism = models.CharField(choices=choices.Magnetism)

    water_rating = models.CharField(choices=choices.CareRating)
    sunlight_rating = models.CharField(choices=choices.CareRating)
    toxicity_rating = models.CharField(choices=choices.ToxicityRating)
    toxicity_note = models.TextField(max_length=500, blank=True)
    care_tips = models.TextField(max_length=500)

    properties = models.TextField(max_length=1000, help_text="What tradition says of the stone.")
    chakra_tags = ArrayField(models.CharField(choices=choices.Chakra), default=list, blank=True)
    intention_tags = ArrayField(
        models.CharField(choices=choices.Intention), default=list, blank=True
    )
    zodiac_signs = ArrayField(
        models.CharField(choices=choices.ZodiacSign), default=list, blank=True
    )

    origins = ArrayField(models.CharField(max_length=60), default=list, blank=True)
    ethical_notes = models.TextField(max_length=1000, blank=True)
    ethical_sources = models.JSONField(default=list, blank=True)
    treatments = ArrayField(models.CharField(max_length=200), default=list, blank=True)
    imitations = ArrayField(models.CharField(max_length=200), default=list, blank=True)

    artwork = models.JSONField()

    class Meta:
        # Lets `calculate_guide_version` skip the table's wide rows.
        indexes = [
            models.Index(name="crystal_version_index", fields=["updated_at", "identifiable"])
        ]
        constraints = [
            models.UniqueConstraint(Lower("name"), name="crystal_name_is_unique"),
            models.CheckConstraint(
                name="crystal_hardness_is_ordered",
                condition=Q(hardness_min__lte=F("hardness_max")),
            ),
            models.CheckConstraint(
                name="crystal_specific_gravity_is_ordered",
                condition=Q(specific_gravity_min__lte=F("specific_gravity_max")),
            ),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def photo_ids(self) -> list[UUID]:
        return [crystal_photo.photo_id for crystal_photo in self.photos.all()]


class SimilarCrystal(models.Model):
    """A stone that `crystal` is mistaken for, and one way to tell them apart."""

    crystal = models.ForeignKey(Crystal, models.CASCADE, related_name="similar_crystals")
    look_alike = models.ForeignKey(Crystal, models.CASCADE, related_name="+")
    distinction = models.CharField(max_length=200)

    class Meta:
        # A crystal's rows are always replaced together, so insertion order is display order.
        ordering = ["id"]
        constraints = [
            models.UniqueConstraint(
                name="similar_crystal_is_unique", fields=["crystal", "look_alike"]
            ),
            models.CheckConstraint(
                name="similar_crystal_is_another", condition=~Q(crystal=F("look_alike"))
            ),
        ]

    def __str__(self) -> str:
        return self.distinction


class CrystalPhoto(TimestampedModel):
    PUBLIC_PHOTO_FILTER = Q()

    crystal = models.ForeignKey(Crystal, models.CASCADE, related_name="photos")
    photo = models.ForeignKey(Photo, models.PROTECT, related_name="crystal_photos")
    position = models.PositiveSmallIntegerField()
    author = models.CharField(max_length=200)
    licence = models.CharField(max_length=60)
    licence_url = models.URLField(blank=True, validators=[validate_http_url])
    source_url = models.URLField(max_length=500, blank=True, validators=[validate_http_url])
    commons_file_name = models.CharField(max_length=255, blank=True)

    class Meta:
        ordering = ["position", "created_at"]
        constraints = [
            models.UniqueConstraint(name="crystal_photo_is_unique", fields=["crystal", "photo"]),
        ]

    def __str__(self) -> str:
        return f"{self.author}, {self.licence}"
