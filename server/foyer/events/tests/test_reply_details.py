from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import add_attendees, get_going_members, put_rsvp
from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import create_member_client


def delete_rsvp(client, event):
    return client.delete(f"/events/{event.id}/rsvp")


def test_undo_makes_event_unanswered(member_client):
    event = EventFactory()
    put_rsvp(member_client, event, "not_going")

    delete_rsvp(member_client, event)

    assert len(member_client.get("/events?filter=unanswered").json()["results"]) == 1


def test_undo_promotes_waitlist(member_client):
    event = EventFactory(capacity=1)
    put_rsvp(member_client, event, "going")
    waitlisted_members = add_attendees(event, 1)

    delete_rsvp(member_client, event)

    assert get_going_members(event) == set(waitlisted_members)


def test_undo_without_reply_changes_nothing(member_client):
    assert delete_rsvp(member_client, EventFactory()).json()["rsvpVersion"] == 0


def test_note_outlasts_change_of_status(member_client):
    event = EventFactory()
    put_rsvp(member_client, event, "going", note="Vegan")

    assert put_rsvp(member_client, event, "not_going").json()["rsvp"]["note"] == "Vegan"


def test_note_can_be_added_to_decline(member_client):
    event = EventFactory()
    put_rsvp(member_client, event, "not_going")

    member_client.patch(f"/events/{event.id}/rsvp", {"note": "Away"})

    assert event.rsvps.get().note == "Away"


def test_note_is_hidden_from_other_members(member_client):
    event = EventFactory()
    put_rsvp(create_member_client(MembershipFactory()), event, "going", note="Vegan")

    assert "Vegan" not in member_client.get(f"/events/{event.id}").text


def test_long_note_returns_field_error(member_client):
    response = put_rsvp(member_client, EventFactory(), "going", note="a" * 201)

    assert list(response.json()["fieldErrors"]) == ["note"]
