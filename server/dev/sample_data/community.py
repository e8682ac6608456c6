from dataclasses import dataclass
from datetime import timedelta
from uuid import NAMESPACE_URL, UUID, uuid5

from django.contrib.auth.hashers import make_password
from django.utils import timezone

from dev.sample_data import accounts
from dev.sample_data.sample_photos import create_sample_photo
from druzy.accounts.models import User
from druzy.community.models import Like, Post, ReportReason
from druzy.community.services import report_post
from druzy.guide.models import Crystal

# These members have no login, which saves hashing a password for each.
MEMBER_NAMES = ["Juniper", "Ravi", "Imogen", "Tomas", "Wren", "Keiko", "Ada", "Dex"]


@dataclass(frozen=True)
class SamplePost:
    author_email: str
    crystal_slug: str
    caption: str
    like_count: int = 0
    report_reasons: tuple[ReportReason, ...] = ()

    @property
    def id(self) -> UUID:
        return uuid5(NAMESPACE_URL, f"druzy://posts/{self.author_email}/{self.crystal_slug}")


# Newest first.
SAMPLE_POSTS = [
    SamplePost(
        "juniper@example.com",
        "amethyst",
        "The cluster that started it all. Ten years on, it still gets the best shelf.",
        like_count=8,
    ),
    SamplePost("ravi@example.com", "fluorite", "Nobody cut these cubes. They grow like this!", 6),
    SamplePost(accounts.SUBSCRIBER_EMAIL, "malachite", "Rings inside rings inside rings.", 7),
    SamplePost("imogen@example.com", "blue-lace-agate", "Held up to the window, it glows.", 5),
    SamplePost("tomas@example.com", "pyrite", "Fool's gold, and I am happy to be the fool.", 4),
    SamplePost(accounts.FULL_COLLECTION_EMAIL, "rose-quartz", "My pocket stone for long days.", 6),
    SamplePost(
        "wren@example.com", "citrine", "The seller told me it was heated. I still love it.", 3
    ),
    SamplePost("keiko@example.com", "lapis-lazuli", "A night sky, with pyrite for stars.", 8),
    SamplePost("ada@example.com", "amethyst", "Moved off the windowsill before it could fade.", 2),
    SamplePost("ravi@example.com", "tigers-eye", "The band of light moves when you tilt it.", 4),
    SamplePost("imogen@example.com", "turquoise", "From my grandmother's jewellery box.", 5),
    SamplePost(
        "tomas@example.com",
        "selenite",
        "Would anyone swap this for a geode?",
        report_reasons=(ReportReason.OTHER,),
    ),
    SamplePost(
        "dex@example.com",
        "clear-quartz",
        "HUGE SALE! Wholesale points at example.com, today only!",
        report_reasons=(ReportReason.SPAM, ReportReason.SPAM, ReportReason.OTHER),
    ),
]


def load_sample_data() -> None:
    members = [get_or_create_member(name) for name in MEMBER_NAMES]
    for index, sample in enumerate(SAMPLE_POSTS):
        if not Post.objects.filter(id=sample.id).exists():
            create_sample_post(sample, members, age=timedelta(hours=2 + 2 * index**2))


def get_or_create_member(name: str) -> User:
    defaults = {"display_name": f"{name} Sample", "password": make_password(None)}
    return User.objects.get_or_create(email=f"{name.lower()}@example.com", defaults=defaults)[0]


def create_sample_post(sample: SamplePost, members: list[User], age: timedelta) -> None:
    author = User.objects.get(email=sample.author_email)
    author.has_accepted_guidelines = True
    author.save(update_fields=["has_accepted_guidelines"])
    post = Post.objects.create(
        id=sample.id,
        user=author,
        photo=create_sample_photo(author, sample.crystal_slug),
        caption=sample.caption,
        crystal=Crystal.objects.filter(slug=sample.crystal_slug).first(),
        created_at=timezone.now() - age,
    )
    Like.objects.bulk_create(Like(post=post, user=user) for user in members[: sample.like_count])
    for reporter, reason in zip(members, sample.report_reasons, strict=False):
        report_post(post.id, reporter.id, reason)
