from foyer.tenants.models import Tenant


def list_events(client):
    return client.get("/events").json()["results"]


def test_stored_events_are_single(member_client):
    assert {event["series"] for event in list_events(member_client)} == {None}


def test_existing_tenant_shows_no_attendees(member_client):
    assert {event["faces"] for event in list_events(member_client)} == {None}


def test_stored_replies_have_faces_once_tenant_shows_attendees(member_client):
    Tenant.objects.update(shows_attendees=True)

    assert any(event["faces"] for event in list_events(member_client))
