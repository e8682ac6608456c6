import pytest

from druzy.directory.cities import MAX_RESULT_COUNT


def search_cities(client, query):
    cities = client.get("/cities", {"q": query}).json()
    return [(city["name"], city["region"], city["country"]) for city in cities]


def test_sao_paulo_is_found_with_its_centre(api_client):
    city = api_client.get("/cities", {"q": "sao paulo"}).json()[0]

    assert city == {
        "id": 3448439,
        "name": "São Paulo",
        "region": "",
        "country": "Brazil",
        "lat": pytest.approx(-23.55, abs=0.1),
        "lng": pytest.approx(-46.64, abs=0.1),
    }


@pytest.mark.parametrize(
    ("query", "expected_name"),
    [
        ("SÃO PAULO", "São Paulo"),
        ("lodz", "Łódź"),
        ("st louis, us", "St. Louis"),
        ("winston salem", "Winston-Salem"),
        ("edinb", "Edinburgh"),
        ("sedona", "Sedona"),
        ("München", "Munich"),
        ("cologne", "Köln"),
        ("roma", "Rome"),
        ("Москва", "Moscow"),
        ("東京", "Tokyo"),
    ],
)
def test_name_matches_however_it_is_written(api_client, query, expected_name):
    assert api_client.get("/cities", {"q": query}).json()[0]["name"] == expected_name


def test_largest_city_comes_first(api_client):
    assert search_cities(api_client, "london")[:2] == [
        ("London", "England", "United Kingdom"),
        ("London", "Ontario", "Canada"),
    ]


@pytest.mark.parametrize("name", ["York", "Salem"])
def test_main_name_outranks_alternate_name_of_larger_city(api_client, name):
    assert api_client.get("/cities", {"q": name}).json()[0]["name"] == name


@pytest.mark.parametrize(
    ("query", "expected_city"),
    [
        ("salem, massachusetts", ("Salem", "Massachusetts", "United States")),
        ("Salem, MA, USA", ("Salem", "Massachusetts", "United States")),
        ("london, can", ("London", "Ontario", "Canada")),
        ("perth, uk", ("Perth", "Scotland", "United Kingdom")),
        ("perth,", ("Perth", "Western Australia", "Australia")),
        ("amsterdam, netherlands", ("Amsterdam", "", "Netherlands")),
    ],
)
def test_region_or_country_follows_comma(api_client, query, expected_city):
    assert search_cities(api_client, query)[0] == expected_city


@pytest.mark.parametrize("query", ["zzzzzz", "...", ", france", "paris, atlantis"])
def test_query_without_match_finds_nothing(api_client, query):
    assert search_cities(api_client, query) == []


def test_result_count_is_limited(api_client):
    assert len(search_cities(api_client, "s")) == MAX_RESULT_COUNT


def test_query_is_required(api_client):
    assert list(api_client.get("/cities").json()["fields"]) == ["q"]
