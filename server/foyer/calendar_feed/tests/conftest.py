import pytest


@pytest.fixture
def feed_url(member_client):
    return member_client.put("/calendar-feed").json()["url"]
