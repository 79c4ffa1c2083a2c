import pytest

from foyer.events.services import set_name_hidden, set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.members.services import remove_membership
from foyer.tenants.tests.factories import (
    GroupFactory,
    MembershipFactory,
    UserFactory,
    create_dependant,
)

NAMES = ["Farah Haddad", "Ben Whitaker", "Alessia Sarti", "George Papadakis", "Noor Rahman"]


@pytest.fixture
def event(tenant):
    return EventFactory(capacity=4)


@pytest.fixture
def members(event):
    """Four members going, and the last one waitlisted."""
    members = [MembershipFactory(name=name) for name in NAMES]
    for member in members:
        set_rsvp(member, member, event.id, "waitlisted")
    return members


@pytest.fixture
def hidden_attendees(tenant):
    tenant.shows_attendees = False
    tenant.save()


def list_face_names(client):
    [event] = client.get("/events").json()["results"]
    return [face["name"] for face in event["faces"]]


def get_attendees(client, event):
    return client.get(f"/events/{event.id}/attendees")


def list_attendee_names(client, event):
    return [attendee["name"] for attendee in get_attendees(client, event).json()["results"]]


def test_attendees_on_other_pages_do_not_count_as_unnamed(
    member_client, event, members, monkeypatch
):
    monkeypatch.setattr("foyer.events.attendee_views.ATTENDEE_PAGE_SIZE", 2)
    set_name_hidden(members[0], is_name_hidden=True)

    first_page = get_attendees(member_client, event).json()
    last_page = member_client.get(first_page["next"]).json()

    assert [first_page["unnamedCount"], last_page["unnamedCount"]] == [1, 1]


def test_faces_are_first_three_going(member_client, members):
    assert list_face_names(member_client) == ["Alessia S.", "Ben W.", "Farah H."]


@pytest.mark.parametrize(
    "remove_face",
    [
        lambda member, event: set_rsvp(member, member, event.id, "not_going"),
        lambda member, event: set_name_hidden(member, is_name_hidden=True),
        lambda member, event: remove_membership(member),
    ],
    ids=["declined", "hidden", "removed"],
)
def test_next_attendee_replaces_face(member_client, event, members, remove_face):
    remove_face(members[0], event)

    assert list_face_names(member_client) == ["Alessia S.", "Ben W.", "George P."]


def test_attendees_are_going_members_by_name(member_client, event, members):
    expected_names = ["Alessia S.", "Ben W.", "Farah H.", "George P."]

    assert list_attendee_names(member_client, event) == expected_names


def test_hidden_member_is_only_counted(member_client, membership, event):
    set_rsvp(membership, membership, event.id, "going")

    member_client.put("/events/attendee-preference", {"isNameHidden": True})

    expected_page = {"next": None, "results": [], "unnamedCount": 1}
    assert get_attendees(member_client, event).json() == expected_page


def test_attendees_outside_audience_return_404(member_client):
    event = EventFactory(audience_group_ids=[GroupFactory().id])

    assert get_attendees(member_client, event).status_code == 404


def test_tenant_switch_hides_attendees(member_client, event, members, hidden_attendees):
    assert get_attendees(member_client, event).status_code == 404


def test_tenant_switch_hides_faces(member_client, event, members, hidden_attendees):
    assert member_client.get(f"/events/{event.id}").json()["faces"] is None


@pytest.mark.parametrize("event_count", [3, 30])
def test_list_query_count_is_constant(member_client, django_assert_num_queries, event_count):
    attendee = MembershipFactory(name="Farah Haddad")
    for event in EventFactory.create_batch(event_count):
        set_rsvp(attendee, attendee, event.id, "going")

    with django_assert_num_queries(3):
        events = member_client.get("/events").json()["results"]

    assert [len(event["faces"]) for event in events] == [1] * event_count


def hide_name(client, member):
    body = {"isNameHidden": True, "membershipId": member.id}
    return client.put("/events/attendee-preference", body)


def test_guardian_hides_name_of_dependant(member_client, membership):
    group_ids = [GroupFactory().id]
    event = EventFactory(audience_group_ids=group_ids)
    dependant = create_dependant(membership, group_ids=group_ids)
    set_rsvp(membership, dependant, event.id, "going")

    [preference] = hide_name(member_client, dependant).json()["dependants"]

    assert preference["isNameHidden"]
    assert list_attendee_names(member_client, event) == []


def test_preference_of_dependant_with_sign_in_returns_404(member_client, membership):
    dependant = create_dependant(membership, user=UserFactory())

    assert hide_name(member_client, dependant).status_code == 404
