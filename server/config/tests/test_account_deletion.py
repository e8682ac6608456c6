"""Account deletion across every app, as the Privacy notice describes it."""

import pytest
from django.apps import apps

from druzy.collection.tests.factories import (
    CategoryFactory,
    CollectionItemFactory,
    ItemPhotoFactory,
)
from druzy.community.tests.factories import LikeFactory, PostFactory, ReportFactory
from druzy.identification.tests.factories import (
    AngleFactory,
    CandidateFactory,
    IdentificationFactory,
)

# Files are removed on commit.
pytestmark = pytest.mark.django_db(transaction=True)


def create_shared_stone(user):
    """Create an identification, an item and a post that all reference one photo."""
    identification = IdentificationFactory(user=user)
    AngleFactory(identification=identification)
    CandidateFactory(identification=identification, crystal=None, name="Amethyst")
    item = CollectionItemFactory(
        user=user, category=CategoryFactory(user=user), identification=identification
    )
    ItemPhotoFactory(item=item, photo=identification.photo)
    post = PostFactory(user=user, photo=identification.photo)
    LikeFactory(user=user, post=post)
    ReportFactory(user=user, post=post)


def test_deleting_the_only_account_empties_every_table(collector, collector_client):
    create_shared_stone(collector)

    collector_client.delete("/account")

    project_models = [model for model in apps.get_models() if model.__module__.startswith("druzy.")]
    assert [model for model in project_models if model.objects.exists()] == []


def test_deleting_the_only_account_removes_every_file(collector, collector_client, media_directory):
    create_shared_stone(collector)

    collector_client.delete("/account")

    assert list(media_directory.rglob("*.jpg")) == []
