import factory
from django.db.models import F
from django.utils import timezone

from druzy.accounts.tests.factories import UserFactory
from druzy.guide.tests.factories import CrystalFactory
from druzy.identification.choices import JobStatus
from druzy.identification.models import (
    JOB_TIMEOUT,
    Angle,
    Candidate,
    Identification,
    ReferencePhoto,
)
from druzy.photos.tests.factories import PhotoFactory


class PhotoJobFactory(factory.django.DjangoModelFactory):
    class Params:
        is_expired = factory.Trait(
            status=JobStatus.PENDING,
            created_at=factory.LazyFunction(lambda: timezone.now() - JOB_TIMEOUT),
        )

    status = JobStatus.DONE


class IdentificationFactory(PhotoJobFactory):
    class Meta:
        model = Identification

    user = factory.SubFactory(UserFactory)
    photo = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..user"))


class AngleFactory(PhotoJobFactory):
    class Meta:
        model = Angle

    identification = factory.SubFactory(IdentificationFactory)
    photo = factory.SubFactory(PhotoFactory, owner=factory.SelfAttribute("..identification.user"))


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


def expire_identifications():
    Identification.objects.update(created_at=F("created_at") - JOB_TIMEOUT)
