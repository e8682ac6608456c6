import pytest

from dev.sample_data import directory


def test_large_city_has_each_type_at_each_distance(api_client):
    directory.load_sample_data()

    response = api_client.get("/listings", {"lat": -31.952, "lng": 115.861, "radiusKm": 100})

    assert [(row["type"], row["distanceKm"]) for row in response.json()["results"]] == [
        (listing_type, pytest.approx(distance_km, abs=1))
        for distance_km in (3, 15, 40)
        for listing_type in ("shop", "reader", "healer", "other")
    ]


def test_every_listing_is_marked_as_sample():
    listings = directory.build_listings({"name": "Perth", "latitude": -32, "longitude": 116})

    assert {(listing.name.split()[0], listing.website_url) for listing in listings} == {
        ("Sample", "https://example.com/sample-listing")
    }
