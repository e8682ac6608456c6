from pathlib import Path

from druzy.core.models import Fields
from druzy.core.starter_content import Entry, filter_unedited_rows, read_yaml, sync_starter_content
from druzy.guide.models import Crystal
from druzy.guide.names import normalise_name
from druzy.guide.services import set_similar_crystals

CRYSTAL_DIRECTORY = Path(__file__).parent / "data" / "crystals"


def load_content() -> None:
    load_crystals(read_crystal_entries())


def read_crystal_entries() -> dict[str, Entry]:
    return {path.stem: read_yaml(path) for path in sorted(CRYSTAL_DIRECTORY.glob("*.yaml"))}


def load_crystals(entries_by_slug: dict[str, Entry]) -> None:
    entries = {
        slug: {
            **entry,
            "slug": slug,
            # Filtered before syncing, so that adding a look-alike's entry updates this one too.
            "similar_crystals": [
                link for link in entry["similar_crystals"] if link["slug"] in entries_by_slug
            ],
        }
        for slug, entry in entries_by_slug.items()
    }
    written_crystals = sync_starter_content(
        Crystal, exclude_name_conflicts(entries), build_crystal_fields
    )

    ids_by_slug = dict(Crystal.objects.values_list("slug", "id"))
    for slug, crystal in written_crystals.items():
        similar_crystals = [
            {"look_alike_id": ids_by_slug[link["slug"]], "distinction": link["distinction"]}
            for link in entries[slug]["similar_crystals"]
            # An editor may have deleted the look-alike.
            if link["slug"] in ids_by_slug
        ]
        set_similar_crystals(crystal, similar_crystals)


def exclude_name_conflicts(entries: dict[str, Entry]) -> dict[str, Entry]:
    """Leave out each entry that shares a name or alias with a row that an editor has saved."""
    edited_crystals = Crystal.objects.exclude(id__in=filter_unedited_rows(Crystal))
    reserved_names = {
        normalise_name(name)
        for crystal in edited_crystals.only("name", "aliases")
        for name in [crystal.name, *crystal.aliases]
    }
    return {
        slug: entry
        for slug, entry in entries.items()
        if reserved_names.isdisjoint(map(normalise_name, [entry["name"], *entry["aliases"]]))
    }


def build_crystal_fields(entry: Entry) -> Fields:
    return {name: value for name, value in entry.items() if name != "similar_crystals"}
