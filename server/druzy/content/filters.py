from django_filters.rest_framework import FilterSet, filters

from druzy.content.models import Article, ArticleKind, Horoscope, validate_month


class ArticleFilterSet(FilterSet):
    exclude_kind = filters.ChoiceFilter("kind", choices=ArticleKind.choices, exclude=True)

    class Meta:
        model = Article
        fields = ["kind"]


class HoroscopeFilterSet(FilterSet):
    month = filters.CharFilter(validators=[validate_month])

    class Meta:
        model = Horoscope
        fields = ["sign"]
