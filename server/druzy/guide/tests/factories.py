import factory
from django.utils.text import slugify

from druzy.guide.models import Crystal, CrystalPhoto, SimilarCrystal
from druzy.photos.tests.factories import PhotoFactory


class CrystalFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Crystal

    name = factory.Sequence(lambda index: f"Crystal {index}")
    slug = factory.LazyAttribute(lambda crystal: slugify(crystal.name))
    summary = "Purple quartz"
    description = "Six-sided points that line cavities in lava."
    colours = factory.List(["purple"])
    hardness_min = 7
    hardness_max = 7
    specific_gravity_min = 2.65
    specific_gravity_max = 2.65
    composition = "SiO₂"
    streak = "white"
    lustres = factory.List(["vitreous"])
    transparencies = factory.List(["transparent"])
    crystal_system = "trigonal"
    magnetism = "none"
    water_rating = "safe"
    sunlight_rating = "safe"
    toxicity_rating = "safe"
    care_tips = "Wash it in warm, soapy water."
    properties = "Traditionally kept for a clear head."
    artwork = factory.Dict(
        {"shape": "cluster", "pattern": "plain", "colours": ["#7B4FB0", "#D9C7F0"]}
    )


class SimilarCrystalFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = SimilarCrystal

    crystal = factory.SubFactory(CrystalFactory)
    look_alike = factory.SubFactory(CrystalFactory)
    distinction = "A steel knife scratches it."


class CrystalPhotoFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = CrystalPhoto

    crystal = factory.SubFactory(CrystalFactory)
    photo = factory.SubFactory(PhotoFactory, owner=None)
    position = 0
    author = "A. Photographer"
    licence = "CC BY 4.0"
