from typing import Any

from django.db import models
from django.db.models import Q
from django.db.models.signals import pre_delete
from django.dispatch import receiver

from druzy.accounts.models import User
from druzy.core.models import UUIDModel
from druzy.guide.models import Crystal
from druzy.photos.models import Photo


class PostStatus(models.TextChoices):
    VISIBLE = "visible"
    HIDDEN = "hidden"
    DELETED = "deleted"


class ReportReason(models.TextChoices):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    OTHER = "other"


class Post(UUIDModel):
    """Like and report counts are computed on read, so no race or cascade can make them drift."""

    PUBLIC_PHOTO_FILTER = Q(status=PostStatus.VISIBLE)

    # The composite indexes below also serve the user and crystal foreign keys.
    user = models.ForeignKey(User, models.CASCADE, related_name="posts", db_index=False)
    crystal = models.ForeignKey(
        Crystal, models.SET_NULL, null=True, related_name="posts", db_index=False
    )
    photo = models.ForeignKey(Photo, models.PROTECT, null=True, related_name="posts")
    caption = models.CharField(max_length=500, blank=True)
    status = models.CharField(choices=PostStatus, default=PostStatus.VISIBLE)

    class Meta:
        indexes = [
            models.Index(name="post_status_feed_index", fields=["status", "-created_at", "-id"]),
            models.Index(name="post_crystal_feed_index", fields=["crystal", "-created_at", "-id"]),
            models.Index(name="post_user_feed_index", fields=["user", "-created_at", "-id"]),
        ]
        constraints = [
            models.CheckConstraint(
                name="post_has_photo_unless_deleted",
                condition=Q(photo__isnull=False) | Q(status=PostStatus.DELETED),
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


class Like(UUIDModel):
    post = models.ForeignKey(Post, models.CASCADE, related_name="likes")
    user = models.ForeignKey(User, models.CASCADE, related_name="likes")

    class Meta:
        constraints = [models.UniqueConstraint(name="like_is_unique", fields=["post", "user"])]

    def __str__(self) -> str:
        return str(self.id)


class Report(UUIDModel):
    post = models.ForeignKey(Post, models.CASCADE, related_name="reports")
    user = models.ForeignKey(User, models.CASCADE, related_name="reports")
    reason = models.CharField(choices=ReportReason)
    # A resolved report is kept, so that its user cannot count against the post again.
    is_resolved = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(name="report_open_index", fields=["post"], condition=Q(is_resolved=False))
        ]
        constraints = [models.UniqueConstraint(name="report_is_unique", fields=["post", "user"])]

    def __str__(self) -> str:
        return str(self.id)


class Block(UUIDModel):
    """Hides the posts of `author` from `user`."""

    user = models.ForeignKey(User, models.CASCADE, related_name="blocks")
    author = models.ForeignKey(User, models.CASCADE, related_name="received_blocks")

    class Meta:
        constraints = [
            models.UniqueConstraint(name="block_is_unique", fields=["user", "author"]),
            models.CheckConstraint(
                name="block_author_is_not_user", condition=~Q(author=models.F("user"))
            ),
        ]

    def __str__(self) -> str:
        return str(self.id)


@receiver(pre_delete, sender=User)
def lock_posts_of_deleted_user(instance: User, **kwargs: Any) -> None:
    """Without these locks, a like or a report that arrives during the cascade would fail it."""
    list(instance.posts.select_for_update().values_list("id"))
