from typing import Any

from rest_framework import serializers

from druzy.content.models import Article, ArticleKind, Horoscope
from druzy.content.services import HoroscopeMonth, save_article, save_horoscope
from druzy.core.models import Fields
from druzy.core.serializers import EditorContentSerializer, RelatedIdField
from druzy.guide.choices import ZodiacSign
from druzy.guide.models import Crystal
from druzy.photos.serializers import (
    EditorialPhotoIdField,
    PhotoSerializer,
    PhotoUrlField,
    PublicPhotoSerializer,
)

MISSING_SOURCE_MESSAGES = {
    "source_org": "Name the organisation whose work this summarises.",
    "source_url": "Link to the work that this summarises.",
}


class ScheduleQuerySerializer(serializers.Serializer[None]):
    include_scheduled = serializers.BooleanField(
        default=False, help_text="Adds content that is not due yet. Ignored except for editors."
    )


class ArticleSerializer(EditorContentSerializer[Article]):
    cover_photo = PublicPhotoSerializer(read_only=True, allow_null=True)
    cover_url = PhotoUrlField(source="cover_photo_id", allow_null=True)
    cover_photo_id = EditorialPhotoIdField(
        source="cover_photo", used_by="articles", write_only=True, required=False, allow_null=True
    )
    cover_crystal_id = RelatedIdField[Crystal](
        source="cover_crystal",
        queryset=Crystal.objects.all(),
        required=False,
        allow_null=True,
        help_text="The crystal whose picture is the cover when there is no cover photo.",
    )

    class Meta:
        model = Article
        fields = [
            "id",
            "title",
            "body",
            "kind",
            "source_org",
            "source_url",
            "cover_photo",
            "cover_url",
            "cover_photo_id",
            "cover_crystal_id",
            "reading_minutes",
            "is_published",
            "published_at",
            "updated_at",
        ]
        extra_kwargs = {"source_org": {"allow_null": True}}

    def validate_source_org(self, source_org: str | None) -> str:
        return source_org or ""

    def to_representation(self, instance: Article) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.cover_photo and not instance.is_published:
            # A scheduled article's cover is still private, so its editors need signed URLs.
            data["cover_photo"] = PhotoSerializer(instance.cover_photo, context=self.context).data
            data["cover_url"] = data["cover_photo"]["url"]
        return data

    def validate(self, attrs: Fields) -> Fields:
        errors = {
            field_name: message
            for field_name, message in MISSING_SOURCE_MESSAGES.items()
            if not self.get_resulting_value(attrs, field_name)
        }
        if errors and self.get_resulting_value(attrs, "kind") == ArticleKind.INDUSTRY:
            raise serializers.ValidationError(errors)
        return attrs

    def create(self, validated_data: Fields) -> Article:
        return save_article(Article(), **validated_data)

    def update(self, instance: Article, validated_data: Fields) -> Article:
        return save_article(instance, **validated_data)


class DailyTipSerializer(serializers.Serializer[dict[str, Article | None]]):
    tip = ArticleSerializer(allow_null=True)


class HoroscopeSerializer(EditorContentSerializer[Horoscope]):
    crystal_id = RelatedIdField[Crystal](
        source="crystal", queryset=Crystal.objects.all(), required=False, allow_null=True
    )

    class Meta:
        model = Horoscope
        fields = ["id", "month", "sign", "text", "crystal_id", "updated_at"]
        # `save_horoscope` replaces DRF's uniqueness check, which simultaneous saves can all pass.
        validators: list[Any] = []

    def create(self, validated_data: Fields) -> Horoscope:
        return save_horoscope(Horoscope(), **validated_data)

    def update(self, instance: Horoscope, validated_data: Fields) -> Horoscope:
        return save_horoscope(instance, **validated_data)


class HoroscopeMonthSerializer(serializers.Serializer[HoroscopeMonth]):
    month = serializers.CharField()
    missing_signs = serializers.ListField(child=serializers.ChoiceField(ZodiacSign.choices))
