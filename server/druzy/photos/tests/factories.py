import factory

from druzy.accounts.tests.factories import UserFactory
from druzy.photos.models import Photo


class PhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Photo

    owner = factory.SubFactory(UserFactory)
    image = factory.django.ImageField(width=64, height=48)
    thumbnail = factory.django.ImageField(width=32, height=24)
    width = 64
    height = 48
