import pytest
from django.http import HttpResponse

from foyer.core.middleware import MAX_DRAINED_BYTES, DrainBodyMiddleware, NoStoreMiddleware


def test_api_response_defaults_to_no_store(member_client):
    assert member_client.get("/home")["Cache-Control"] == "no-store"


def test_cache_control_of_view_is_kept(rf):
    response = HttpResponse(headers={"Cache-Control": "max-age=60"})

    assert NoStoreMiddleware(lambda request: response)(rf.get("/"))["Cache-Control"] == "max-age=60"


@pytest.mark.parametrize(
    ("size_bytes", "is_drained"), [(200_000, True), (MAX_DRAINED_BYTES, False)]
)
def test_unread_body_is_drained_below_limit(rf, size_bytes, is_drained):
    request = rf.post("/uploads", bytes(size_bytes), "application/octet-stream")

    DrainBodyMiddleware(lambda request: HttpResponse(status=401))(request)

    assert (request.read(1) == b"") == is_drained
