from django.http import HttpResponse

from foyer.core.middleware import NoStoreMiddleware


def test_api_response_defaults_to_no_store(member_client):
    assert member_client.get("/home")["Cache-Control"] == "no-store"


def test_cache_control_of_view_is_kept(rf):
    response = HttpResponse(headers={"Cache-Control": "max-age=60"})

    assert NoStoreMiddleware(lambda request: response)(rf.get("/"))["Cache-Control"] == "max-age=60"
