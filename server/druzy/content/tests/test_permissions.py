import pytest

from druzy.content.tests.factories import ArticleFactory, HoroscopeFactory


@pytest.mark.django_db
@pytest.mark.parametrize(
    ("client_name", "expected_status"), [("api_client", 401), ("collector_client", 403)]
)
@pytest.mark.parametrize(
    ("list_path", "factory"), [("/articles", ArticleFactory), ("/horoscopes", HoroscopeFactory)]
)
@pytest.mark.parametrize(
    ("method", "path_suffix"),
    [("POST", ""), ("PUT", "/{id}"), ("PATCH", "/{id}"), ("DELETE", "/{id}")],
)
def test_only_editors_write(
    request, client_name, expected_status, list_path, factory, method, path_suffix
):
    client = request.getfixturevalue(client_name)

    response = client.generic(method, list_path + path_suffix.format(id=factory().id))

    assert response.status_code == expected_status
