from django.db.models import Value
from django.db.models.functions import Lower
from rest_framework import serializers

from druzy.collection.models import MAX_ITEM_PHOTO_COUNT, Category, CollectionItem
from druzy.collection.services import create_item, save_item
from druzy.core.models import Fields
from druzy.core.serializers import ClientIdModelSerializer, OwnedRelatedIdField, RelatedIdField
from druzy.guide.models import Crystal
from druzy.identification.models import Identification
from druzy.photos.models import Photo
from druzy.photos.serializers import OwnedPhotoIdField, PhotoSerializer

# An item needs at least one of these, or nothing in the grid would distinguish it.
DISTINGUISHING_FIELDS = ("photos", "crystal", "custom_crystal_name", "custom_name")


class CategorySerializer(ClientIdModelSerializer[Category]):
    class Meta:
        model = Category
        fields = ["id", "user_id", "name"]

    def validate_name(self, name: str) -> str:
        own_categories = self.context["request"].user.categories.alias(lower_name=Lower("name"))
        existing_category = own_categories.filter(lower_name=Lower(Value(name))).first()
        if existing_category not in (None, self.instance):
            raise serializers.ValidationError("You already have a category with this name.")
        return name


class CollectionItemSerializer(ClientIdModelSerializer[CollectionItem]):
    crystal_id = RelatedIdField[Crystal](
        source="crystal", queryset=Crystal.objects.all(), required=False, allow_null=True
    )
    category_id = OwnedRelatedIdField[Category](
        source="category", queryset=Category.objects.all(), required=False, allow_null=True
    )
    identification_id = OwnedRelatedIdField[Identification](
        source="identification",
        queryset=Identification.objects.all(),
        required=False,
        allow_null=True,
    )
    photo_ids = serializers.ListField(
        source="photos",
        child=OwnedPhotoIdField(),
        max_length=MAX_ITEM_PHOTO_COUNT,
        required=False,
        help_text="The cover comes first.",
        error_messages={"max_length": "A stone can have up to {max_length} photos."},
    )
    photos = PhotoSerializer(many=True, read_only=True)

    class Meta:
        model = CollectionItem
        fields = [
            "id",
            "user_id",
            "catalogue_number",
            "crystal_id",
            "custom_crystal_name",
            "custom_name",
            "category_id",
            "identification_id",
            "photo_ids",
            "photos",
            "notes",
            "intention",
            "storage_location",
            "acquired_on",
            "source",
            "locality",
            "price",
            "currency",
            "weight_grams",
            "created_at",
            "updated_at",
        ]
        extra_kwargs = {"source": {"allow_null": True}}

    def validate_source(self, source: str | None) -> str:
        return source or ""

    def validate_photo_ids(self, photos: list[Photo]) -> list[Photo]:
        if len(set(photos)) < len(photos):
            raise serializers.ValidationError("Add each photo only once.")
        return photos

    def validate(self, attrs: Fields) -> Fields:
        if not any(self.get_resulting_value(attrs, name) for name in DISTINGUISHING_FIELDS):
            raise serializers.ValidationError({"custom_name": "Add a photo, a crystal or a name."})
        return attrs

    def create(self, validated_data: Fields) -> CollectionItem:
        return create_item(**validated_data)

    def update(self, instance: CollectionItem, validated_data: Fields) -> CollectionItem:
        return save_item(instance, **validated_data)
