from datetime import UTC, datetime, timedelta

import factory
from django.utils import timezone

from druzy.content.models import Article, ArticleKind, Horoscope
from druzy.guide.choices import ZodiacSign


class ArticleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Article

    class Params:
        is_scheduled = factory.Trait(
            published_at=factory.LazyFunction(lambda: timezone.now() + timedelta(days=1))
        )

    title = factory.Sequence(lambda index: f"Article {index}")
    body = "A geode starts as a bubble in lava."
    kind = ArticleKind.NEWS
    published_at = datetime(2020, 1, 1, tzinfo=UTC)


class IndustryArticleFactory(ArticleFactory):
    kind = ArticleKind.INDUSTRY
    source_org = "Example Institute"
    source_url = "https://example.com/report"


class TipFactory(ArticleFactory):
    kind = ArticleKind.TIP


class HoroscopeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Horoscope

    month = "2027-01"
    sign = factory.Iterator(ZodiacSign.values)
    text = "Begin smaller than you want to."
