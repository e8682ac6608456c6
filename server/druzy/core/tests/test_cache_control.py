from django.http import HttpResponse

from druzy.core.cache_control import DefaultCacheControlMiddleware


def test_account_response_is_not_stored(collector_client):
    assert collector_client.get("/account")["Cache-Control"] == "no-store"


def test_view_keeps_its_own_cache_control(rf):
    response = HttpResponse(headers={"Cache-Control": "max-age=60"})
    middleware = DefaultCacheControlMiddleware(lambda request: response)

    assert middleware(rf.get("/"))["Cache-Control"] == "max-age=60"
