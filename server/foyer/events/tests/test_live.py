from unittest.mock import patch

import pytest

from foyer.events.services import remove_attendee, set_rsvp, update_event, update_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import add_attendees, put_rsvp
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory

pytestmark = pytest.mark.usefixtures("tenant")


@pytest.fixture
def capture_frames(django_capture_on_commit_callbacks):
    def capture_member_frames(membership, action):
        """Return the update frames that `action` sends to the sockets of `membership`."""
        with (
            patch("foyer.notifications.live.send_to_groups") as send_to_groups,
            django_capture_on_commit_callbacks(execute=True),
        ):
            action()
        return [
            message["frame"]
            for call in send_to_groups.call_args_list
            for message in call.args[0].values()
            if "recipients" not in message or str(membership.id) in message["recipients"]
            if message["frame"]["event"] == "update"
        ]

    return capture_member_frames


def list_values(frames, key):
    return [frame[key] for frame in frames if key in frame]


def count_refetch_frames(frames):
    return sum("rsvpSummary" not in frame for frame in frames)


def test_rsvp_sends_other_members_only_the_summary(membership, capture_frames):
    event = EventFactory(capacity=1)
    attendee = MembershipFactory(name="Farah Haddad")

    frames = capture_frames(membership, lambda: set_rsvp(attendee, attendee, event.id, "going"))

    assert frames == [
        {
            "event": "update",
            "tenantId": str(event.tenant_id),
            "type": "event",
            "id": str(event.id),
            "rsvpSummary": {
                "rsvpVersion": 1,
                "acceptedCount": 1,
                "remainingCapacity": 0,
                "waitlistCount": 0,
                "faces": [{"id": str(attendee.id), "name": "Farah H."}],
                "permittedActionsByStatus": {
                    "unanswered": ["join_waitlist"],
                    "going": ["decline"],
                    "not_going": ["join_waitlist"],
                    "waitlisted": ["leave_waitlist"],
                    "cancelled": ["join_waitlist"],
                },
            },
        }
    ]


@pytest.mark.parametrize(("is_in_audience", "expected_count"), [(True, 1), (False, 0)])
def test_summary_reaches_only_the_audience(capture_frames, is_in_audience, expected_count):
    group_ids = [GroupFactory().id]
    event = EventFactory(audience_group_ids=group_ids)
    attendee = MembershipFactory(group_ids=group_ids)
    recipient = MembershipFactory(group_ids=group_ids if is_in_audience else [])

    frames = capture_frames(recipient, lambda: set_rsvp(attendee, attendee, event.id, "going"))

    assert len(frames) == expected_count


def test_summary_of_decline_has_unchanged_faces(membership, capture_frames):
    event = EventFactory()
    [attendee] = add_attendees(event, 1)

    [frame] = capture_frames(
        attendee, lambda: set_rsvp(membership, membership, event.id, "not_going")
    )

    assert list_values(frame["rsvpSummary"]["faces"], "id") == [str(attendee.id)]


def test_summary_replaces_face_who_leaves_large_event(membership, capture_frames):
    event = EventFactory()
    first, *others = add_attendees(event, 6)

    [frame] = capture_frames(membership, lambda: set_rsvp(first, first, event.id, "not_going"))

    face_ids = set(list_values(frame["rsvpSummary"]["faces"], "id"))
    assert face_ids == {str(attendee.id) for attendee in others[:3]}


def test_summary_has_no_faces_when_tenant_hides_attendees(tenant, membership, capture_frames):
    tenant.shows_attendees = False
    tenant.save()

    [frame] = capture_frames(membership, lambda: add_attendees(EventFactory(), 1))

    assert frame["rsvpSummary"]["faces"] is None


def test_each_rsvp_raises_the_version(membership, capture_frames):
    frames = capture_frames(membership, lambda: add_attendees(EventFactory(), 3))

    assert list_values(list_values(frames, "rsvpSummary"), "rsvpVersion") == [1, 2, 3]


def test_own_frame_has_the_version_of_the_event(membership, member_client, capture_frames):
    event = EventFactory()

    frames = capture_frames(membership, lambda: put_rsvp(member_client, event, "going"))

    expected_version = member_client.get(f"/events/{event.id}").json()["rsvpVersion"]
    assert list_values(frames, "rsvpVersion") == [expected_version]


@pytest.mark.parametrize("guardian_index", [0, 1])
def test_own_frame_reaches_each_guardian(membership, capture_frames, guardian_index):
    event = EventFactory()
    guardian = GuardianshipFactory.create_batch(2, dependant=membership)[guardian_index].guardian

    frames = capture_frames(guardian, lambda: set_rsvp(membership, membership, event.id, "going"))

    assert list_values(frames, "rsvpVersion") == [1]


def test_removal_by_administrator_sends_own_frame_to_guardian(capture_frames):
    event = EventFactory()
    [attendee] = add_attendees(event, 1)
    guardian = GuardianshipFactory(dependant=attendee).guardian

    frames = capture_frames(guardian, lambda: remove_attendee(event.id, attendee.id))

    assert list_values(frames, "rsvpVersion") == [2]


def test_reminder_change_sends_own_frame_with_a_new_version(capture_frames):
    event = EventFactory()
    [attendee] = add_attendees(event, 1)

    frames = capture_frames(
        attendee, lambda: update_rsvp(attendee, attendee, event.id, reminder_offset_min=15)
    )

    assert list_values(frames, "rsvpVersion") == [2]


def test_promotion_sends_own_frame_with_a_new_version(capture_frames):
    event = EventFactory(capacity=0)
    [attendee] = add_attendees(event, 1)

    frames = capture_frames(attendee, lambda: update_event(event.id, {"capacity": 1}))

    assert list_values(frames, "rsvpVersion") == [2]


@pytest.mark.parametrize(("index", "expected_count"), [(0, 0), (2, 1)])
def test_exit_from_waitlist_makes_later_positions_refetch(capture_frames, index, expected_count):
    event = EventFactory(capacity=0)
    members = add_attendees(event, 3)

    frames = capture_frames(
        members[index], lambda: set_rsvp(members[1], members[1], event.id, "cancelled")
    )

    assert count_refetch_frames(frames) == expected_count
