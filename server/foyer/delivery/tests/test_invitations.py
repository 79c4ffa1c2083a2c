import pytest
from django.utils import timezone

from foyer.delivery.tests.examples import send_example
from foyer.events.models import Event
from foyer.events.notifications import EVENT_MOVED, EVENT_PUBLISHED, EVENT_REPLY_DUE
from foyer.events.services.replies import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.meetings.notifications import MEETING_PUBLISHED
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory


def get_invitation(client):
    [entry] = client.get("/notifications").json()["results"]
    return entry["invitation"]


def list_reply_values(client, name):
    return [reply[name] for reply in get_invitation(client)["replies"]]


@pytest.fixture
def event(tenant):
    return EventFactory()


@pytest.fixture
def dependants(membership):
    return [
        GuardianshipFactory(guardian=membership, dependant__name=name).dependant
        for name in ["Jonas", "Maja"]
    ]


@pytest.mark.parametrize(
    ("kind", "expected_actions"),
    [
        (EVENT_PUBLISHED, ["attend", "decline"]),
        (EVENT_REPLY_DUE, ["attend", "decline"]),
        (MEETING_PUBLISHED, ["confirm", "decline"]),
    ],
)
def test_unanswered_entry_offers_both_replies(kind, expected_actions, membership, member_client):
    send_example(kind, membership)

    assert list_reply_values(member_client, "permittedActions") == [expected_actions]


def test_full_event_offers_only_waitlist(membership, member_client):
    send_example(EVENT_PUBLISHED, membership)
    Event.objects.update(capacity=1, accepted_count=1)

    assert list_reply_values(member_client, "permittedActions") == [["join_waitlist"]]


@pytest.mark.parametrize(
    ("kind", "path", "status"),
    [
        (EVENT_PUBLISHED, "/events/{}/rsvp", "going"),
        (MEETING_PUBLISHED, "/meetings/{}/response", "declined"),
    ],
)
def test_entry_shows_reply(kind, path, status, membership, member_client):
    target = send_example(kind, membership)

    member_client.put(path.format(target.id), {"status": status})

    assert list_reply_values(member_client, "status") == [status]


@pytest.mark.parametrize("field_name", ["starts_at", "cancelled_at"])
def test_closed_event_has_no_invitation(field_name, membership, member_client):
    send_example(EVENT_PUBLISHED, membership)
    Event.objects.update(**{field_name: timezone.now()})

    assert get_invitation(member_client) is None


def test_other_kind_has_no_invitation(membership, member_client):
    send_example(EVENT_MOVED, membership)

    assert get_invitation(member_client) is None


def test_guardian_gets_reply_per_dependant(
    membership, member_client, event, dependants, create_notification
):
    create_notification(*dependants, kind=EVENT_PUBLISHED)

    set_rsvp(membership, dependants[1], event.id, "going")

    assert list_reply_values(member_client, "name") == ["Jonas", "Maja"]
    assert list_reply_values(member_client, "status") == [None, "going"]


def test_former_dependant_has_no_reply(member_client, dependants, create_notification):
    create_notification(*dependants, kind=EVENT_PUBLISHED)

    dependants[0].guardian_links.all().delete()

    assert list_reply_values(member_client, "name") == ["Maja"]


def test_dependant_outside_audience_has_no_reply(member_client, dependants, create_notification):
    create_notification(*dependants, kind=EVENT_PUBLISHED)
    dependants[0].group_ids = [GroupFactory().id]
    dependants[0].save()

    Event.objects.update(audience_group_ids=dependants[0].group_ids)

    assert list_reply_values(member_client, "name") == ["Jonas"]


def test_replies_of_all_events_take_one_query(membership, member_client, django_assert_num_queries):
    for _ in range(3):
        send_example(EVENT_PUBLISHED, membership)

    with django_assert_num_queries(5):
        member_client.get("/notifications")
