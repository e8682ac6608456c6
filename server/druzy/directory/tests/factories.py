import factory

from druzy.directory.models import DirectoryListing

ORIGIN = {"lat": 51.5, "lng": -0.12}
KM_PER_DEGREE = 111.195


class DirectoryListingFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DirectoryListing

    class Params:
        km_north = 0

    name = factory.Sequence(lambda index: f"Listing {index}")
    type = "shop"
    lat = factory.LazyAttribute(lambda listing: ORIGIN["lat"] + listing.km_north / KM_PER_DEGREE)
    lng = ORIGIN["lng"]
