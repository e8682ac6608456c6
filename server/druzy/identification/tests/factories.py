import factory

from druzy.accounts.tests.factories import UserFactory
from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.choices import JobStatus
from druzy.identification.models import Angle, Candidate, Identification, ReferencePhoto
from druzy.photos.tests.factories import PhotoFactory


class IdentificationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Identification

    user = factory.SubFactory(UserFactory)
    photo = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..user"))
    status = JobStatus.DONE


class AngleFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Angle

    identification = factory.SubFactory(IdentificationFactory)
    photo = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..identification.user"))
    status = JobStatus.DONE


class CandidateFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Candidate

    identification = factory.SubFactory(IdentificationFactory)
    position = 0
    crystal = factory.SubFactory(CrystalFactory)
    name = factory.SelfAttribute("crystal.name")
    confidence = 0.6


class ReferencePhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ReferencePhoto

    crystal = factory.SubFactory(CrystalFactory)
    photo = factory.SubFactory(PhotoFactory)
