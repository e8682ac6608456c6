import factory
import pytest

from druzy.guide.loader import load_crystals
from druzy.guide.models import Crystal, SimilarCrystal
from druzy.guide.services import save_crystal
from druzy.guide.tests.factories import CrystalFactory

pytestmark = pytest.mark.django_db

FLUORITE_LINK = {"slug": "fluorite", "distinction": "Fluorite is softer."}


def build_entry(name, **fields):
    defaults = factory.build(
        dict, FACTORY_CLASS=CrystalFactory, name=name, aliases=[], similar_crystals=[]
    )
    return defaults | fields


def load_entries(*entries):
    load_crystals({entry["slug"]: entry for entry in entries})


def test_unchanged_entry_is_not_written_again():
    load_entries(build_entry("Amethyst"))
    expected_updated_at = Crystal.objects.get().updated_at

    load_entries(build_entry("Amethyst"))

    assert Crystal.objects.get().updated_at == expected_updated_at


def test_changed_entry_updates_unedited_row():
    load_entries(build_entry("Amethyst"))

    load_entries(build_entry("Amethyst", summary="Revised"))

    assert Crystal.objects.get().summary == "Revised"


def test_changed_entry_keeps_identifiable_flag():
    load_entries(build_entry("Amethyst"))
    Crystal.objects.update(identifiable=True)

    load_entries(build_entry("Amethyst", summary="Revised"))

    assert Crystal.objects.get(summary="Revised").identifiable


def test_editors_change_is_kept():
    load_entries(build_entry("Amethyst"))
    save_crystal(Crystal.objects.get(), summary="Edited")

    load_entries(build_entry("Amethyst", summary="Revised"))

    assert Crystal.objects.get().summary == "Edited"


def test_editors_deletion_is_kept():
    load_entries(build_entry("Amethyst"))
    Crystal.objects.get().delete()

    load_entries(build_entry("Amethyst", summary="Revised"))

    assert not Crystal.objects.exists()


def test_editors_own_entry_with_same_name_is_kept():
    CrystalFactory(name="Amethyst", summary="Written by an editor")

    load_entries(build_entry("Amethyst"))

    assert Crystal.objects.get().summary == "Written by an editor"


@pytest.mark.parametrize(
    ("name", "aliases"),
    [("Fool's gold", []), ("Iron pyrite", ["PYRITE"]), ("Iron pyrite", ["fool's gold"])],
)
def test_entry_that_shares_alias_with_editors_entry_is_skipped(name, aliases):
    editors_crystal = CrystalFactory(name=name, aliases=aliases)

    load_entries(build_entry("Pyrite", aliases=["Fool's gold"]))

    assert list(Crystal.objects.all()) == [editors_crystal]


def test_alias_of_unedited_row_can_become_new_entry():
    load_entries(build_entry("Quartz", aliases=["Citrine"]))

    load_entries(build_entry("Citrine"), build_entry("Quartz"))

    assert Crystal.objects.filter(name="Citrine").exists()


def test_look_alike_is_linked_once_its_entry_exists():
    amethyst = build_entry("Amethyst", similar_crystals=[FLUORITE_LINK])
    load_entries(amethyst)

    load_entries(amethyst, build_entry("Fluorite"))

    assert SimilarCrystal.objects.get(crystal__name="Amethyst").look_alike.name == "Fluorite"


def test_deleted_look_alike_is_left_out():
    load_entries(build_entry("Fluorite"))
    Crystal.objects.get().delete()

    load_entries(build_entry("Amethyst", similar_crystals=[FLUORITE_LINK]), build_entry("Fluorite"))

    assert not Crystal.objects.get(name="Amethyst").similar_crystals.exists()
