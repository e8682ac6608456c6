import pytest
from django.db import connection

from druzy.core.tests.queries import capture_queries, explain_last_query
from druzy.directory.tests.factories import ORIGIN, DirectoryListingFactory
from druzy.directory.tests.queries import list_names

pytestmark = pytest.mark.django_db


def test_listings_are_ordered_by_distance(api_client):
    DirectoryListingFactory(name="Far", km_north=20)
    DirectoryListingFactory(name="Near", km_north=1)
    DirectoryListingFactory(name="Middle", km_north=-8)

    assert list_names(api_client, **ORIGIN) == ["Near", "Middle", "Far"]


@pytest.mark.parametrize(
    ("radius_km", "expected_names"),
    [(5, ["3 km"]), (25, ["3 km", "15 km"]), (100, ["3 km", "15 km", "40 km"])],
)
def test_listings_outside_radius_are_hidden(api_client, radius_km, expected_names):
    DirectoryListingFactory(name="3 km", km_north=3)
    DirectoryListingFactory(name="15 km", km_north=15)
    DirectoryListingFactory(name="40 km", km_north=40)

    assert list_names(api_client, **ORIGIN, radiusKm=radius_km) == expected_names


def test_corner_of_bounding_box_is_outside_radius(api_client):
    DirectoryListingFactory(lat=0.2, lng=0.2)

    assert list_names(api_client, lat=0, lng=0, radiusKm=25) == []


@pytest.mark.parametrize(
    ("origin", "position"),
    [
        pytest.param((-16.8, 179.95), (-16.8, -179.95), id="east across the antimeridian"),
        pytest.param((-16.8, -179.95), (-16.8, 179.95), id="west across the antimeridian"),
        pytest.param((-16.8, 180), (-16.8, -180), id="on the antimeridian"),
        pytest.param((89.95, 10), (89.95, -170), id="across the pole"),
        pytest.param((78.2, 15), (78.2, 16.05), id="where meridians converge"),
    ],
)
def test_nearby_listing_is_found(api_client, origin, position):
    DirectoryListingFactory(name="Nearby", lat=position[0], lng=position[1])

    assert list_names(api_client, lat=origin[0], lng=origin[1], radiusKm=25) == ["Nearby"]


@pytest.mark.parametrize(
    ("origin", "expected_distance_km"),
    [
        pytest.param({"lat": 48.8566, "lng": 2.3522}, 343.6, id="Paris"),
        pytest.param({"lat": 51.5074, "lng": -0.1278}, 0, id="same point"),
        pytest.param({"lat": -51.5074, "lng": 179.8722}, 20015.1, id="antipode"),
        pytest.param({}, None, id="no origin"),
    ],
)
def test_detail_has_haversine_distance(api_client, origin, expected_distance_km):
    listing = DirectoryListingFactory(lat=51.5074, lng=-0.1278)

    response = api_client.get(f"/listings/{listing.id}", origin)

    assert response.json()["distanceKm"] == pytest.approx(expected_distance_km, abs=0.1)


def test_type_filter_keeps_only_that_type(api_client):
    DirectoryListingFactory(name="Shop", type="shop")
    DirectoryListingFactory(name="Reader", type="reader")

    assert list_names(api_client, **ORIGIN, type="reader") == ["Reader"]


@pytest.mark.parametrize("client_fixture", ["api_client", "editor_client"])
def test_inactive_listing_is_never_nearby(request, client_fixture):
    DirectoryListingFactory(active=False)

    assert list_names(request.getfixturevalue(client_fixture), **ORIGIN) == []


def test_pages_split_equally_distant_listings_without_loss(api_client):
    DirectoryListingFactory(name="A", km_north=1)
    DirectoryListingFactory(name="B", km_north=2)
    DirectoryListingFactory(name="C", km_north=2)
    query = {**ORIGIN, "pageSize": 2}
    cursor = api_client.get("/listings", query).json()["next"]

    names = list_names(api_client, **query) + list_names(api_client, **query, cursor=cursor)

    assert sorted(names) == ["A", "B", "C"]


@pytest.mark.parametrize(
    "query",
    [
        {"lat": 51.5},
        {"lat": 91, "lng": 0},
        {"lat": 0, "lng": -181},
        {"lat": "nan", "lng": 0},
        {"lat": "north", "lng": 0},
        {**ORIGIN, "radiusKm": 101},
        {**ORIGIN, "type": "bakery"},
    ],
)
def test_invalid_query_is_refused(api_client, query):
    assert api_client.get("/listings", query).json()["code"] == "validation_error"


def test_list_takes_one_query(api_client, django_assert_num_queries):
    DirectoryListingFactory.create_batch(5)

    with django_assert_num_queries(1):
        api_client.get("/listings", ORIGIN)


def test_search_coordinates_are_not_stored(collector_client):
    statements = capture_queries(collector_client, "/listings", **ORIGIN)

    assert {statement.split()[0] for statement in statements} == {"SELECT"}


def test_query_over_100_000_listings_uses_index(api_client):
    insert_listing_grid(100_000)

    query_plan = explain_last_query(api_client, "/listings", **ORIGIN, radiusKm=100)

    assert "listing_position_index" in query_plan


def insert_listing_grid(row_count):
    with connection.cursor() as cursor:
        cursor.execute(
            """
            INSERT INTO directory_directorylisting (
                id, created_at, updated_at, name, type, lat, lng, active,
                description, address_text, hours, website_url, attribution
            )
            SELECT gen_random_uuid(), now(), now(), 'Listing', 'shop',
                mod(number, 250) * 0.5 - 60, number / 250 * 0.9 - 180, true, '', '', '', '', ''
            FROM generate_series(1, %s) AS number
            """,
            [row_count],
        )
        cursor.execute("ANALYZE directory_directorylisting")
