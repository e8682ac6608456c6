from typing import Any
from uuid import UUID

from django.db import transaction
from rest_framework.exceptions import PermissionDenied, ValidationError

from druzy.accounts.models import User
from druzy.accounts.services import lock_user
from druzy.community.models import Block, Like, Post, PostStatus, Report
from druzy.core.exceptions import NotFoundError
from druzy.photos.models import Photo
from druzy.photos.services import delete_unreferenced_photos

AUTO_HIDE_REPORT_COUNT = 3


def lock_post(post_id: UUID) -> Post:
    """Return the post's current row, locked until the transaction ends.

    Raises NotFoundError if the post was deleted after the request looked it up.
    """
    posts = Post.objects.select_for_update(no_key=True).exclude(status=PostStatus.DELETED)
    post = posts.filter(id=post_id).first()
    if post is None:
        raise NotFoundError
    return post


@transaction.atomic
def create_post(user_id: UUID, photo: Photo, **fields: Any) -> Post:
    user = lock_user(user_id)
    if user.is_suspended:
        raise PermissionDenied("An editor has suspended your account from posting.")
    if not user.has_accepted_guidelines:
        raise PermissionDenied("Agree to the community guidelines before your first post.")

    # Without the lock, a simultaneous deletion of the photo's item would delete the photo too.
    if not Photo.objects.select_for_update(no_key=True).filter(id=photo.id).exists():
        raise ValidationError({"photo_id": NotFoundError.default_detail})
    # A second post would make the hidden post's photo public again.
    if photo.posts.filter(status=PostStatus.HIDDEN).exists():
        raise ValidationError("This photo is under review, so it can't be shared again yet.")
    return Post.objects.create(user=user, photo=photo, **fields)


@transaction.atomic
def delete_post(post_id: UUID) -> None:
    """Erase the post's content. Its row stays, so that a late retry cannot create it again."""
    post = lock_post(post_id)
    photo_ids = list(Photo.objects.filter(posts=post).values_list("id", flat=True))
    post.likes.all().delete()
    post.reports.all().delete()
    Post.objects.filter(id=post_id).update(
        status=PostStatus.DELETED, photo=None, crystal=None, caption=""
    )
    delete_unreferenced_photos(photo_ids)


@transaction.atomic
def like_post(post_id: UUID, user_id: UUID) -> None:
    Like.objects.get_or_create(user=lock_user(user_id), post=lock_post(post_id))


def unlike_post(post_id: UUID, user_id: UUID) -> None:
    Like.objects.filter(post_id=post_id, user_id=user_id).delete()


@transaction.atomic
def report_post(post_id: UUID, user_id: UUID, reason: str) -> None:
    user = lock_user(user_id)
    # Without the lock, simultaneous reports would each count only themselves.
    post = lock_post(post_id)
    if post.user_id == user_id:
        raise ValidationError("You can't report your own post.")
    Report.objects.get_or_create(post=post, user=user, defaults={"reason": reason})
    if post.reports.filter(is_resolved=False).count() >= AUTO_HIDE_REPORT_COUNT:
        hide_post(post_id)


@transaction.atomic
def hide_post(post_id: UUID) -> None:
    post = lock_post(post_id)
    post.status = PostStatus.HIDDEN
    post.save(update_fields=["status"])


@transaction.atomic
def restore_post(post_id: UUID) -> None:
    post = lock_post(post_id)
    post.reports.update(is_resolved=True)
    post.status = PostStatus.VISIBLE
    post.save(update_fields=["status"])


@transaction.atomic
def block_author(author_id: UUID, user_id: UUID) -> None:
    if author_id == user_id:
        raise ValidationError("You can't block yourself.")
    Block.objects.get_or_create(user=lock_user(user_id), author_id=author_id)


def unblock_author(author_id: UUID, user_id: UUID) -> None:
    Block.objects.filter(author_id=author_id, user_id=user_id).delete()


def set_suspension(author_id: UUID, *, is_suspended: bool) -> None:
    User.objects.filter(id=author_id).update(is_suspended=is_suspended)
