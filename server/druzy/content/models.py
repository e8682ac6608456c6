from typing import Self

from django.core.validators import RegexValidator
from django.db import models
from django.db.models import Q
from django.db.models.functions import Now
from django.utils import timezone

from druzy.core.models import TimestampedModel, build_search_index
from druzy.core.months import get_current_month
from druzy.core.validators import validate_http_url
from druzy.guide.choices import ZodiacSign
from druzy.guide.models import Crystal
from druzy.photos.models import Photo

READING_WORDS_PER_MINUTE = 200
ARTICLE_SEARCH_FIELDS = ["title", "body", "source_org"]

validate_month = RegexValidator(r"^[0-9]{4}-(0[1-9]|1[0-2])$", "Enter a month such as 2027-01.")


class ArticleKind(models.TextChoices):
    NEWS = "news"
    INDUSTRY = "industry"
    TIP = "tip"


class ArticleQuerySet(models.QuerySet["Article"]):
    def filter_published(self) -> Self:
        return self.filter(published_at__lte=timezone.now())


class Article(TimestampedModel):
    PUBLIC_PHOTO_FILTER = Q(published_at__lte=Now())

    title = models.CharField(max_length=120)
    body = models.TextField(max_length=20_000, help_text="Markdown.")
    kind = models.CharField(choices=ArticleKind)
    source_org = models.CharField(max_length=100, blank=True)
    source_url = models.URLField(max_length=500, blank=True, validators=[validate_http_url])
    cover_photo = models.ForeignKey(Photo, models.PROTECT, null=True, related_name="articles")
    cover_crystal = models.ForeignKey(Crystal, models.SET_NULL, null=True, related_name="articles")
    published_at = models.DateTimeField(default=timezone.now)

    objects = ArticleQuerySet.as_manager()

    class Meta:
        indexes = [
            models.Index(name="article_published_at_index", fields=["published_at", "id"]),
            build_search_index("article_search_index", ARTICLE_SEARCH_FIELDS),
        ]
        constraints = [
            models.CheckConstraint(
                name="industry_article_has_source",
                condition=~Q(kind=ArticleKind.INDUSTRY) | (~Q(source_org="") & ~Q(source_url="")),
            )
        ]

    def __str__(self) -> str:
        return self.title

    @property
    def is_published(self) -> bool:
        return self.published_at <= timezone.now()

    @property
    def reading_minutes(self) -> int:
        return max(1, round(len(self.body.split()) / READING_WORDS_PER_MINUTE))


class HoroscopeQuerySet(models.QuerySet["Horoscope"]):
    def filter_published(self) -> Self:
        return self.filter(month__lte=get_current_month())


class Horoscope(TimestampedModel):
    month = models.CharField(max_length=7, validators=[validate_month])
    sign = models.CharField(choices=ZodiacSign)
    text = models.TextField(max_length=1000)
    crystal = models.ForeignKey(Crystal, models.SET_NULL, null=True, related_name="horoscopes")

    objects = HoroscopeQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(name="horoscope_is_unique", fields=["month", "sign"])
        ]

    def __str__(self) -> str:
        return f"{self.month} {self.sign}"
