import pytest

from druzy.directory.tests.factories import ORIGIN, DirectoryListingFactory
from druzy.directory.tests.queries import list_names

pytestmark = pytest.mark.django_db

NEW_LISTING = {
    **ORIGIN,
    "name": "Moon Stones",
    "type": "shop",
    "description": "Tumbled stones and clusters.",
    "addressText": "1 High Street",
    "hours": "Weekends",
    "websiteUrl": "https://example.com",
    "active": True,
}


def patch_listing(client, listing, **fields):
    return client.patch(f"/listings/{listing.id}", {"updatedAt": listing.updated_at, **fields})


def test_guest_sees_every_field_of_created_listing(api_client, editor_client):
    editor_client.post("/listings", NEW_LISTING)

    [listing] = api_client.get("/listings", ORIGIN).json()["results"]

    assert listing.items() >= NEW_LISTING.items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("name", "  "),
        ("type", "bakery"),
        ("lat", 90.1),
        ("lat", "NaN"),
        ("lng", -180.1),
        ("websiteUrl", "ftp://example.com"),
        ("websiteUrl", "javascript:alert(1)"),
    ],
)
def test_invalid_value_is_reported_at_its_field(editor_client, field_name, value):
    response = editor_client.post("/listings", {**NEW_LISTING, field_name: value})

    assert list(response.json()["fields"]) == [field_name]


@pytest.mark.parametrize(
    ("client_fixture", "expected_status"),
    [("api_client", 404), ("collector_client", 404), ("editor_client", 200)],
)
def test_only_editors_read_inactive_listing(request, client_fixture, expected_status):
    listing = DirectoryListingFactory(active=False)

    response = request.getfixturevalue(client_fixture).get(f"/listings/{listing.id}")

    assert response.status_code == expected_status


@pytest.mark.parametrize("client_fixture", ["api_client", "collector_client"])
def test_only_editors_list_without_location(request, client_fixture):
    assert request.getfixturevalue(client_fixture).get("/listings").status_code == 400


@pytest.mark.parametrize(
    ("query", "expected_names"),
    [
        ({}, ["Tarot Room", "Moon Stones"]),
        ({"search": "moon"}, ["Moon Stones"]),
        ({"search": "stones salem"}, ["Moon Stones"]),
        ({"active": "false"}, ["Tarot Room"]),
    ],
)
def test_editor_lists_without_location(editor_client, query, expected_names):
    DirectoryListingFactory(name="Moon Stones", address_text="Essex Street, Salem")
    DirectoryListingFactory(name="Tarot Room", active=False)

    assert list_names(editor_client, **query) == expected_names


def test_null_website_is_stored_as_blank(editor_client):
    response = editor_client.post("/listings", {**NEW_LISTING, "websiteUrl": None})

    assert response.json()["websiteUrl"] == ""


def test_reactivated_listing_returns_to_directory(api_client, editor_client):
    listing = DirectoryListingFactory(active=False)

    patch_listing(editor_client, listing, active=True)

    assert list_names(api_client, **ORIGIN) == [listing.name]


def test_stale_update_is_refused(editor_client):
    listing = DirectoryListingFactory()
    patch_listing(editor_client, listing, hours="Weekends")

    assert patch_listing(editor_client, listing, hours="Mondays").json()["code"] == "edit_conflict"


def test_deleted_listing_leaves_directory(api_client, editor_client):
    editor_client.delete(f"/listings/{DirectoryListingFactory().id}")

    assert list_names(api_client, **ORIGIN) == []
