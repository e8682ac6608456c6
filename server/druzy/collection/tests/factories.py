import factory

from druzy.accounts.tests.factories import UserFactory
from druzy.collection.models import Category, CollectionItem, ItemPhoto
from druzy.photos.tests.factories import PhotoFactory

# Above any number that the API allocates in a test. The factory bypasses the counter and the limit.
FIRST_FACTORY_CATALOGUE_NUMBER = 100_000


class CategoryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Category

    user = factory.SubFactory(UserFactory)
    name = factory.Sequence(lambda index: f"Category {index}")


class CollectionItemFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CollectionItem

    user = factory.SubFactory(UserFactory)
    catalogue_number = factory.Sequence(lambda index: FIRST_FACTORY_CATALOGUE_NUMBER + index)
    custom_name = factory.Sequence(lambda index: f"Stone {index}")


class ItemPhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ItemPhoto

    item = factory.SubFactory(CollectionItemFactory)
    photo = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..item.user"))
    position = 0
