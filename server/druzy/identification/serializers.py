from typing import Any

from rest_framework import serializers

from druzy.core.models import Fields
from druzy.core.serializers import ClientIdModelSerializer, RelatedIdField
from druzy.guide.models import Crystal
from druzy.identification.choices import Observation, PhysicalTest
from druzy.identification.feedback import CorrectedCrystal, IdentificationStatistics
from druzy.identification.inference.model import load_model
from druzy.identification.models import Angle, Candidate, Identification, ReferencePhoto
from druzy.identification.questions import QUESTIONS_BY_TEST, Answer, Question
from druzy.identification.services import add_reference_photo, create_identification
from druzy.photos.serializers import OwnedPhotoIdField, PhotoSerializer


class CandidateSerializer(serializers.ModelSerializer[Candidate]):
    crystal_id = serializers.UUIDField(allow_null=True)

    class Meta:
        model = Candidate
        fields = ["crystal_id", "name", "confidence"]


class AngleSerializer(serializers.ModelSerializer[Angle]):
    photo_id = OwnedPhotoIdField(source="photo", write_only=True)
    photo = PhotoSerializer(read_only=True, allow_null=True)

    class Meta:
        model = Angle
        fields = ["id", "status", "photo_id", "photo"]
        read_only_fields = ["status"]


class QuestionSerializer(serializers.Serializer[Question]):
    test = serializers.ChoiceField(PhysicalTest.choices)
    observations = serializers.ListField(child=serializers.ChoiceField(Observation.choices))
    can_mark_stone = serializers.BooleanField()


class AnswerSerializer(serializers.Serializer[Answer]):
    test = serializers.ChoiceField(PhysicalTest.choices)
    observation = serializers.ChoiceField(Observation.choices)

    def validate(self, attrs: Answer) -> Answer:
        if attrs["observation"] not in QUESTIONS_BY_TEST[attrs["test"]].observations:
            raise serializers.ValidationError("That answer belongs to another question.")
        return attrs


class AnswerSetSerializer(serializers.Serializer[None]):
    answers = AnswerSerializer(many=True)

    def validate_answers(self, answers: list[Answer]) -> list[Answer]:
        if len({answer["test"] for answer in answers}) < len(answers):
            raise serializers.ValidationError("Answer each question once.")
        return answers


class IdentificationSummarySerializer(serializers.ModelSerializer[Identification]):
    photo_id = serializers.UUIDField(
        allow_null=True, help_text="Null once the photo has been deleted with a collection item."
    )
    photo = PhotoSerializer(allow_null=True)
    chosen_crystal_id = serializers.UUIDField(allow_null=True)
    candidates = CandidateSerializer(many=True)

    class Meta:
        model = Identification
        fields = [
            "id",
            "user_id",
            "photo_id",
            "photo",
            "status",
            "candidates",
            "tip",
            "chosen_crystal_id",
            "created_at",
        ]


class IdentificationSerializer(IdentificationSummarySerializer):
    angles = AngleSerializer(many=True)
    questions = QuestionSerializer(many=True, help_text="In the order to ask them.")
    answers = AnswerSerializer(many=True)

    class Meta(IdentificationSummarySerializer.Meta):
        fields = [
            *IdentificationSummarySerializer.Meta.fields,
            "angles",
            "remaining_angle_count",
            "questions",
            "answers",
        ]


class NewIdentificationSerializer(ClientIdModelSerializer[Identification]):
    photo_id = OwnedPhotoIdField(source="photo")

    class Meta:
        model = Identification
        fields = ["id", "photo_id"]

    def create(self, validated_data: Fields) -> Identification:
        user_id = self.context["request"].user.id
        return create_identification(user_id, validated_data["photo"], validated_data.get("id"))

    def to_representation(self, instance: Identification) -> dict[str, Any]:
        return IdentificationSerializer(instance, context=self.context).data


class ReferencePhotoSerializer(serializers.ModelSerializer[ReferencePhoto]):
    crystal_id = RelatedIdField[Crystal](source="crystal", queryset=Crystal.objects.all())
    photo_id = OwnedPhotoIdField(source="photo", write_only=True)
    photo = PhotoSerializer(read_only=True)
    is_embedded = serializers.SerializerMethodField()

    class Meta:
        model = ReferencePhoto
        fields = ["id", "crystal_id", "photo_id", "photo", "is_embedded", "created_at"]
        # A repeated pair returns its row instead of failing the uniqueness validator.
        validators: list[Any] = []

    def get_is_embedded(self, reference: ReferencePhoto) -> bool:
        """False until a worker has processed the photo with the current model."""
        return reference.model_version == load_model().version

    def create(self, validated_data: Fields) -> ReferencePhoto:
        return add_reference_photo(**validated_data)


class CorrectedCrystalSerializer(serializers.Serializer[CorrectedCrystal]):
    crystal_id = serializers.UUIDField()
    choice_count = serializers.IntegerField(help_text="Saved results that listed it first.")
    correction_count = serializers.IntegerField(help_text="Of those, the ones saved otherwise.")


class IdentificationStatisticsSerializer(serializers.Serializer[IdentificationStatistics]):
    choice_count = serializers.IntegerField(help_text="Results with a candidate that were saved.")
    first_candidate_rate = serializers.FloatField(
        allow_null=True, help_text="The fraction saved as the first candidate."
    )
    most_corrected_crystals = CorrectedCrystalSerializer(many=True)
