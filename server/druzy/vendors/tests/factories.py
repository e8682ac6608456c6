import factory
from django.utils import timezone

from druzy.vendors.models import Vendor, VendorClaim


class VendorFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Vendor
        skip_postgeneration_save = True

    name = factory.Sequence(lambda index: f"Vendor {index}")
    kind = "shop"
    description = "Sells tumbled stones."
    website_url = "https://example.com"

    @factory.post_generation
    def crystals(self, create, crystals):
        self.crystals.set(crystals or [])

    @factory.post_generation
    def practices(self, create, practices):
        for practice in practices or []:
            VendorClaimFactory(vendor=self, practice=practice)


class VendorClaimFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = VendorClaim

    vendor = factory.SubFactory(VendorFactory)
    practice = "transparency"
    statement = "Says it names every mine."
    source_url = "https://example.com/sourcing"
    verification = "self_declared"
    reviewed_on = factory.LazyFunction(timezone.localdate)
