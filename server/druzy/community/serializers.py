from collections import Counter
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from druzy.accounts.models import User
from druzy.community.models import Post, PostStatus, Report, ReportReason
from druzy.core.serializers import ClientIdModelSerializer, RelatedIdField
from druzy.guide.models import Crystal
from druzy.photos.serializers import OwnedPhotoIdField, PhotoSerializer, PublicPhotoSerializer


class FeedQuerySerializer(serializers.Serializer[None]):
    crystal_id = serializers.UUIDField(required=False)
    mine = serializers.BooleanField(
        default=False, help_text="Only the user's own posts, including hidden ones."
    )


class PostSerializer(ClientIdModelSerializer[Post]):
    user_id = serializers.UUIDField(read_only=True)
    author_name = serializers.CharField(source="user.display_name", read_only=True)
    photo_id = OwnedPhotoIdField(source="photo")
    # A signed URL that the feed returned would keep working once the post is hidden.
    photo = PublicPhotoSerializer(read_only=True)
    crystal_id = RelatedIdField[Crystal](
        source="crystal", queryset=Crystal.objects.all(), allow_null=True, required=False
    )
    like_count = serializers.IntegerField(read_only=True)
    is_liked = serializers.BooleanField(read_only=True)
    report_count = serializers.IntegerField(
        read_only=True, help_text="Reports that no editor has resolved."
    )

    class Meta:
        model = Post
        fields = [
            "id",
            "user_id",
            "author_name",
            "photo_id",
            "photo",
            "caption",
            "crystal_id",
            "like_count",
            "is_liked",
            "report_count",
            "status",
            "created_at",
        ]
        read_only_fields = ["status"]

    def to_representation(self, instance: Post) -> dict[str, Any]:
        data = super().to_representation(instance)
        if instance.status == PostStatus.HIDDEN:
            data["photo"] = PhotoSerializer(instance.photo, context=self.context).data
        return data


class ReportSerializer(serializers.ModelSerializer[Report]):
    class Meta:
        model = Report
        fields = ["reason"]


class ReasonCountSerializer(serializers.Serializer[None]):
    reason = serializers.ChoiceField(ReportReason.choices)
    count = serializers.IntegerField()


class QueuedPostSerializer(PostSerializer):
    is_author_suspended = serializers.BooleanField(source="user.is_suspended", read_only=True)
    reason_counts = serializers.SerializerMethodField()

    class Meta(PostSerializer.Meta):
        fields = [*PostSerializer.Meta.fields, "is_author_suspended", "reason_counts"]

    @extend_schema_field(ReasonCountSerializer(many=True))
    def get_reason_counts(self, post: Post) -> list[dict[str, Any]]:
        counts = Counter(report.reason for report in post.reports.all() if not report.is_resolved)
        return [{"reason": reason, "count": count} for reason, count in counts.most_common()]


class QueuedPostCountSerializer(serializers.Serializer[None]):
    count = serializers.IntegerField()


class AuthorSerializer(serializers.ModelSerializer[User]):
    class Meta:
        model = User
        fields = ["id", "display_name"]
