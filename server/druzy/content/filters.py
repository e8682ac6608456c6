from django_filters.filters import CharFilter, ChoiceFilter
from django_filters.rest_framework import FilterSet

from druzy.content.models import Article, Horoscope, validate_month


class ArticleFilter(FilterSet):
    exclude_kind = ChoiceFilter("kind", choices=Article.Kind.choices, exclude=True)

    class Meta:
        model = Article
        fields = ["kind"]


class HoroscopeFilter(FilterSet):
    month = CharFilter(validators=[validate_month])

    class Meta:
        model = Horoscope
        fields = ["sign"]
