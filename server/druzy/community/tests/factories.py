import factory

from druzy.accounts.tests.factories import UserFactory
from druzy.community.models import Block, Like, Post, Report, ReportReason
from druzy.photos.tests.factories import PhotoFactory


class AuthorFactory(UserFactory):
    has_accepted_guidelines = True


class PostFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Post

    user = factory.SubFactory(AuthorFactory)
    photo = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..user"))
    caption = "Found at a gem show."


class LikeFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Like

    post = factory.SubFactory(PostFactory)
    user = factory.SubFactory(UserFactory)


class ReportFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Report

    post = factory.SubFactory(PostFactory)
    user = factory.SubFactory(UserFactory)
    reason = ReportReason.SPAM


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    user = factory.SubFactory(UserFactory)
    author = factory.SubFactory(AuthorFactory)
