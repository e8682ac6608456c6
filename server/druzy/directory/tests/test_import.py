import json
from contextlib import suppress

import pytest
from django.core.management import CommandError, call_command

from druzy.directory.models import DirectoryListing

pytestmark = pytest.mark.django_db

HEADER = "name,type,lat,lng,hours\n"
ROW = "Moon Stones,shop,42.52,-70.89,Weekends\n"
NODE = {"type": "node", "id": 1, "lat": 42.52, "lon": -70.89, "tags": {"name": "Moon Stones"}}
EXPECTED_FIELDS = {
    "name": "Moon Stones",
    "type": "shop",
    "lat": 42.52,
    "lng": -70.89,
    "description": "Clusters",
    "address_text": "1 Essex Street, Salem",
    "hours": "Sa 10:00-16:00",
    "website_url": "https://www.example.com",
    "active": True,
}


@pytest.fixture
def import_text(tmp_path):
    def run_import(text, file_name="listings.csv", encoding="utf-8"):
        path = tmp_path / file_name
        path.write_text(text, encoding=encoding)
        call_command("import_listings", path)

    return run_import


@pytest.fixture
def import_elements(import_text):
    return lambda *elements: import_text(json.dumps({"elements": elements}), "overpass.json")


def test_csv_from_european_spreadsheet_fills_every_field(import_text):
    import_text(
        "\ufeffShops to add\r\n\r\n"
        "Name;Type;Latitude;Longitude;Description;Address;Opening hours;Website;Active\r\n"
        "Moon Stones;Shop;42,52;-70,89;Clusters;1 Essex Street, Salem;Sa 10:00-16:00;"
        "www.example.com;Yes\r\n"
    )

    assert DirectoryListing.objects.values(*EXPECTED_FIELDS).get() == EXPECTED_FIELDS


def test_second_import_changes_nothing(import_text, capsys):
    import_text(HEADER + ROW)

    import_text(HEADER + ROW)

    assert capsys.readouterr().out == "1 saved, 0 unchanged.\n0 saved, 1 unchanged.\n"


@pytest.mark.parametrize("expected_hours", ["Mondays", ""])
def test_changed_row_updates_its_listing(import_text, expected_hours):
    import_text(HEADER + ROW)

    import_text(HEADER + ROW.replace("Weekends", expected_hours))

    assert DirectoryListing.objects.get().hours == expected_hours


def test_import_keeps_editor_change(import_text):
    import_text(HEADER + ROW)
    listing = DirectoryListing.objects.get()
    listing.hours = "Closed for winter"
    listing.save()

    import_text(HEADER + ROW.replace("Weekends", "Mondays"))

    assert DirectoryListing.objects.get().hours == "Closed for winter"


@pytest.mark.parametrize(
    ("bad_row", "expected_message"),
    [
        (",shop,1,2", "row 3: name=''"),
        ("Buns,bakery,1,2", "row 3: type='bakery'"),
        ("Rocks,shop,95,east", "row 3: lat='95'.* lng='east'"),
        ("Rocks,shop,42,52,-70,89", "row 3: This row has more cells"),
        (ROW.replace("Weekends", "Mondays"), "row 3: key=.* repeats an earlier row"),
    ],
)
def test_bad_row_is_named(import_text, bad_row, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_text(HEADER + ROW + bad_row)


def test_bad_row_does_not_block_later_rows(import_text):
    with suppress(CommandError):
        import_text(HEADER + "Buns,bakery,1,2\n" + ROW)

    assert DirectoryListing.objects.get().name == "Moon Stones"


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["name,type\nRocks,shop"], "lack lat, lng"),
        ([HEADER + "Café,shop,1,2", "listings.csv", "cp1252"], "CSV UTF-8"),
        (["{", "overpass.json"], "invalid JSON"),
        (["[]", "overpass.json"], '"elements" array'),
    ],
)
def test_unreadable_file_names_cause(import_text, arguments, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_text(*arguments)


def test_missing_file_names_path(tmp_path):
    with pytest.raises(CommandError, match=r"absent\.csv"):
        call_command("import_listings", tmp_path / "absent.csv")


def test_overpass_way_fills_every_field(import_elements):
    tags = {
        "name": "Moon Stones",
        "shop": "esoteric",
        "description": "Clusters",
        "addr:housenumber": "1",
        "addr:street": "Essex Street",
        "addr:city": "Salem",
        "opening_hours": "Sa 10:00-16:00",
        "contact:website": "https://www.example.com",
    }

    import_elements({"type": "way", "id": 1, "center": {"lat": 42.52, "lon": -70.89}, "tags": tags})

    assert DirectoryListing.objects.values(*EXPECTED_FIELDS).get() == EXPECTED_FIELDS


@pytest.mark.parametrize(
    ("tags", "expected_type"),
    [
        ({"shop": "occult_goods"}, "shop"),
        ({"shop": "psychic"}, "reader"),
        ({"healthcare": "alternative"}, "healer"),
        ({"tourism": "museum"}, "other"),
    ],
)
def test_overpass_tags_decide_type(import_elements, tags, expected_type):
    import_elements({**NODE, "tags": {"name": "Moon Stones", **tags}})

    assert DirectoryListing.objects.get().type == expected_type


def test_overpass_listing_credits_openstreetmap(import_elements):
    import_elements(NODE)

    assert "OpenStreetMap contributors" in DirectoryListing.objects.get().attribution


def test_renamed_overpass_node_updates_its_listing(import_elements):
    import_elements(NODE)

    import_elements({**NODE, "tags": {"name": "Sun Stones"}})

    assert DirectoryListing.objects.get().name == "Sun Stones"


def test_untagged_overpass_node_is_ignored(import_elements):
    import_elements({"type": "node", "id": 2, "lat": 1, "lon": 2})

    assert not DirectoryListing.objects.exists()


@pytest.mark.parametrize(
    ("element", "expected_message"),
    [
        ({**NODE, "tags": {"shop": "esoteric"}}, "node/1: name=''"),
        ({"type": "way", "id": 7, "tags": {"name": "Rocks"}}, "way/7: lat=''"),
        ("text", "element 1: expected an object"),
    ],
)
def test_bad_overpass_element_is_named(import_elements, element, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_elements(element)


def test_listing_saved_by_editor_is_counted_separately(import_text, capsys):
    import_text(HEADER + ROW)
    DirectoryListing.objects.get().save()

    import_text(HEADER + ROW)

    assert "0 saved, 0 unchanged.\n1 not imported" in capsys.readouterr().out
