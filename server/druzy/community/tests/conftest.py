import pytest

from druzy.accounts.tests.clients import create_client
from druzy.community.models import PostStatus
from druzy.community.tests.factories import AuthorFactory, PostFactory


@pytest.fixture
def author(db):
    return AuthorFactory()


@pytest.fixture
def author_client(author):
    return create_client(author)


@pytest.fixture
def post(author):
    return PostFactory(user=author)


@pytest.fixture
def hidden_post(author):
    return PostFactory(user=author, status=PostStatus.HIDDEN)
