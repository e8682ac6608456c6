"""Who sees which posts. A `viewer` of None is a guest."""

from django.db.models import Exists, Func, IntegerField, OuterRef, Q, QuerySet, Subquery, Value

from druzy.accounts.models import User
from druzy.community.models import Like, Post, PostStatus, Report

IS_VISIBLE = Q(status=PostStatus.VISIBLE)


def get_feed_posts(viewer: User | None) -> QuerySet[Post]:
    return Post.objects.filter(build_feed_filter(viewer))


def get_own_posts(user: User) -> QuerySet[Post]:
    return user.posts.exclude(status=PostStatus.DELETED)


def get_readable_posts(viewer: User | None) -> QuerySet[Post]:
    """Return the posts that `viewer` can reach by ID."""
    if viewer is None:
        return get_feed_posts(viewer)
    posts = Post.objects.exclude(status=PostStatus.DELETED)
    return posts if viewer.is_editor else posts.filter(build_feed_filter(viewer) | Q(user=viewer))


def get_reportable_posts(user: User) -> QuerySet[Post]:
    """Include the posts that `user` has reported, so that a repeated request succeeds."""
    return Post.objects.filter(IS_VISIBLE | build_reported_filter(user))


def get_queued_posts() -> QuerySet[Post]:
    """Return the posts that await an editor: hidden ones, and any with an open report."""
    hidden_ids = Post.objects.filter(status=PostStatus.HIDDEN).values("id")
    reported_ids = Report.objects.filter(is_resolved=False).values("post_id")
    # Each side of the union uses an index, whereas OR would scan every post.
    return Post.objects.filter(id__in=hidden_ids.union(reported_ids))


def annotate_posts(posts: QuerySet[Post], viewer: User | None) -> QuerySet[Post]:
    """Add everything that PostSerializer reads, so that a page takes one query."""
    likes = Like.objects.filter(post=OuterRef("pk"))
    open_reports = Report.objects.filter(post=OuterRef("pk"), is_resolved=False)
    return posts.select_related("user", "photo").annotate(
        like_count=build_count_subquery(likes),
        report_count=build_count_subquery(open_reports),
        is_liked=Exists(likes.filter(user=viewer)) if viewer else Value(False),
    )


def build_feed_filter(viewer: User | None) -> Q:
    if viewer is None:
        return IS_VISIBLE
    is_blocked = Exists(viewer.blocks.filter(author=OuterRef("user")))
    return IS_VISIBLE & ~is_blocked & ~build_reported_filter(viewer)


def build_reported_filter(user: User) -> Exists:
    return Exists(user.reports.filter(post=OuterRef("pk")))


def build_count_subquery(rows: QuerySet[Like] | QuerySet[Report]) -> Subquery:
    # The Count aggregate would group every post before the page's LIMIT applies.
    count = Func("post", function="COUNT", output_field=IntegerField())
    return Subquery(rows.values(count=count))
