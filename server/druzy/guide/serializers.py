from functools import partial

from rest_framework import serializers

from druzy.core.models import Fields
from druzy.core.serializers import EditorContentSerializer, NestedSerializer, RelatedIdField
from druzy.core.validators import validate_http_url
from druzy.guide.choices import ArtworkPattern, ArtworkShape, ToxicityRating
from druzy.guide.models import Crystal, CrystalPhoto, SimilarCrystal
from druzy.guide.services import save_crystal
from druzy.photos.serializers import EditorialPhotoIdField, PhotoUrlField, ThumbnailUrlField

MAX_PHOTO_COUNT = 10


class ArtworkSerializer(NestedSerializer):
    shape = serializers.ChoiceField(ArtworkShape.choices)
    pattern = serializers.ChoiceField(ArtworkPattern.choices)
    colours = serializers.ListField(
        child=serializers.RegexField(
            r"^#[0-9A-Fa-f]{6}$", error_messages={"invalid": "Enter a colour such as #7B4FB0."}
        ),
        min_length=2,
        max_length=2,
    )


class EthicalSourceSerializer(NestedSerializer):
    title = serializers.CharField(max_length=200)
    url = serializers.URLField(max_length=500, validators=[validate_http_url])


class SimilarCrystalSerializer(NestedSerializer, serializers.ModelSerializer[SimilarCrystal]):
    crystal_id = RelatedIdField[Crystal](source="look_alike", queryset=Crystal.objects.all())

    class Meta:
        model = SimilarCrystal
        fields = ["crystal_id", "distinction"]


class CrystalPhotoSerializer(NestedSerializer, serializers.ModelSerializer[CrystalPhoto]):
    id = EditorialPhotoIdField(source="photo", used_by="crystal_photos")
    url = PhotoUrlField(source="photo_id")
    thumbnail_url = ThumbnailUrlField(source="photo_id")
    width = serializers.IntegerField(source="photo.width", read_only=True)
    height = serializers.IntegerField(source="photo.height", read_only=True)

    class Meta:
        model = CrystalPhoto
        exclude = ["crystal", "photo", "position", "created_at", "updated_at"]


class CrystalSerializer(EditorContentSerializer[Crystal]):
    artwork = ArtworkSerializer()
    ethical_sources = EthicalSourceSerializer(many=True, required=False)
    similar_crystals = SimilarCrystalSerializer(many=True, required=False)
    photos = CrystalPhotoSerializer(many=True, required=False)
    image_urls = serializers.ListField(source="photo_ids", child=PhotoUrlField(), read_only=True)

    class Meta:
        model = Crystal
        exclude = ["created_at"]

    def validate_similar_crystals(self, similar_crystals: list[Fields]) -> list[Fields]:
        look_alikes = {fields["look_alike"] for fields in similar_crystals}
        if self.instance in look_alikes:
            raise serializers.ValidationError("A crystal can't be its own look-alike.")
        if len(look_alikes) < len(similar_crystals):
            raise serializers.ValidationError("List each look-alike only once.")
        return similar_crystals

    def validate_photos(self, photos: list[Fields]) -> list[Fields]:
        if len(photos) > MAX_PHOTO_COUNT:
            raise serializers.ValidationError(f"An entry can have up to {MAX_PHOTO_COUNT} photos.")
        if len({fields["photo"] for fields in photos}) < len(photos):
            raise serializers.ValidationError("Add each photo only once.")
        return photos

    def validate(self, attrs: Fields) -> Fields:
        get_value = partial(self.get_resulting_value, attrs)
        errors = {}
        for quantity in ("hardness", "specific_gravity"):
            if get_value(f"{quantity}_min") > get_value(f"{quantity}_max"):
                errors[f"{quantity}_max"] = "The highest value can't be below the lowest."
        is_hazardous = get_value("toxicity_rating") in (
            ToxicityRating.CAUTION,
            ToxicityRating.TOXIC,
        )
        if is_hazardous and not get_value("toxicity_note"):
            errors["toxicity_note"] = "Say what the hazard is and how to handle the stone."
        if get_value("ethical_notes") and not get_value("ethical_sources"):
            errors["ethical_sources"] = "Add a source for this concern."
        if errors:
            raise serializers.ValidationError(errors)
        return attrs

    def create(self, validated_data: Fields) -> Crystal:
        return save_crystal(Crystal(), **validated_data)

    def update(self, instance: Crystal, validated_data: Fields) -> Crystal:
        return save_crystal(instance, **validated_data)
