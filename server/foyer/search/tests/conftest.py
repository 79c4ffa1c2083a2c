import pytest


@pytest.fixture
def search_titles(member_client):
    def send_request(text, **parameters):
        response = member_client.get("/search", {"q": text, **parameters})
        return [result["title"] for result in response.json()["results"]]

    return send_request
