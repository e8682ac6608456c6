from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any

from django.contrib.postgres.aggregates import ArrayAgg
from django.db import transaction
from django.db.models import QuerySet, Subquery
from django.utils import timezone
from rest_framework.exceptions import ValidationError

from druzy.content.models import Article, ArticleKind, Horoscope
from druzy.core.exceptions import EditConflictError
from druzy.core.locks import acquire_transaction_lock
from druzy.core.models import assign_fields
from druzy.guide.choices import ZodiacSign
from druzy.photos.services import delete_unreferenced_photos


@dataclass(frozen=True)
class HoroscopeMonth:
    month: str
    missing_signs: list[ZodiacSign]


@transaction.atomic
def save_article(article: Article, **fields: Any) -> Article:
    previous_photo_id = article.cover_photo_id
    assign_fields(article, fields)
    article.save()
    if previous_photo_id:
        delete_unreferenced_photos([previous_photo_id])
    return article


@transaction.atomic
def delete_article(article: Article) -> None:
    article.delete()
    if article.cover_photo_id:
        delete_unreferenced_photos([article.cover_photo_id])


def select_daily_tip() -> Article | None:
    """Return today's tip. The tips rotate in publication order, one for each UTC day."""
    day_start = timezone.now().replace(hour=0, minute=0, second=0, microsecond=0)
    # A tip published during the day joins tomorrow; today it would shift the index.
    tips = Article.objects.filter(kind=ArticleKind.TIP, published_at__lte=day_start)
    tip_ids = list(tips.order_by("published_at", "id").values_list("id", flat=True))
    if not tip_ids:
        return None
    return tips.filter(id=tip_ids[day_start.toordinal() % len(tip_ids)]).first()


@transaction.atomic
def save_horoscope(horoscope: Horoscope, **fields: Any) -> Horoscope:
    assign_fields(horoscope, fields)
    acquire_transaction_lock(f"horoscope:{horoscope.month}:{horoscope.sign}")
    other_horoscopes = Horoscope.objects.exclude(id=horoscope.id)
    if other_horoscopes.filter(month=horoscope.month, sign=horoscope.sign).exists():
        # A duplicate create means that two editors are writing the same missing horoscope.
        error_class = EditConflictError if horoscope._state.adding else ValidationError
        raise error_class("This sign already has a horoscope for that month.")
    horoscope.save()
    return horoscope


def find_latest_horoscopes() -> QuerySet[Horoscope]:
    """Return the current month's horoscopes or, if it has none, the latest earlier month's."""
    latest_month = Horoscope.objects.filter_published().order_by("-month").values("month")[:1]
    return Horoscope.objects.filter(month=Subquery(latest_month)).order_by("sign")


def summarise_months(
    horoscopes: QuerySet[Horoscope], required_months: Iterable[str]
) -> list[HoroscopeMonth]:
    """Describe each month of `horoscopes` and each of `required_months`, newest first."""
    all_signs = list(ZodiacSign)
    signs_by_month: dict[str, list[str]] = {month: [] for month in required_months}
    signs_by_month.update(horoscopes.values_list("month").annotate(signs=ArrayAgg("sign")))
    return [
        HoroscopeMonth(month, missing_signs=[sign for sign in all_signs if sign not in signs])
        for month, signs in sorted(signs_by_month.items(), reverse=True)
    ]
