"""A change of access releases what the member can no longer use."""

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from foyer.bookings.tests.factories import BookingFactory
from foyer.events.services import set_rsvp, update_event
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import get_going_members, get_waitlist, list_recipients
from foyer.meetings.models import MeetingResponse
from foyer.meetings.services import update_meeting
from foyer.meetings.tests.factories import MeetingResponseFactory
from foyer.members.groups import remove_from_group
from foyer.members.services import delete_guardianships, remove_membership, update_membership
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory

pytestmark = pytest.mark.usefixtures("tenant")


def clear_groups(member):
    update_membership(member.id, {"group_ids": []})


def remove_from_first_group(*members):
    memberships = Membership.objects.filter(id__in=[member.id for member in members])
    remove_from_group(memberships, members[0].group_ids[0])


def make_guardian_only(member):
    update_membership(member.id, {"is_guardian_only": True})


ACCESS_CHANGES = [clear_groups, remove_from_first_group, make_guardian_only, remove_membership]


def create_group_event(capacity, member_count):
    """Return an event for one group, and its members, who are going or waitlisted in order."""
    group_ids = [GroupFactory().id]
    event = EventFactory(capacity=capacity, audience_group_ids=group_ids)
    members = MembershipFactory.create_batch(member_count, group_ids=group_ids)
    for member in members:
        set_rsvp(member, member, event.id, "waitlisted")
    return event, members


def create_dependant_event(guardianship):
    event = EventFactory()
    set_rsvp(guardianship.guardian, guardianship.dependant, event.id, "going")
    return event


@pytest.mark.parametrize("change_access", ACCESS_CHANGES)
def test_loss_of_access_promotes_waitlist(change_access):
    event, (going_member, waitlisted_member) = create_group_event(capacity=1, member_count=2)

    change_access(going_member)

    assert get_going_members(event) == {waitlisted_member}


def test_narrower_audience_promotes_waitlist():
    event, (_, waitlisted_member) = create_group_event(capacity=1, member_count=2)
    group = GroupFactory()
    update_membership(waitlisted_member.id, {"group_ids": [*waitlisted_member.group_ids, group.id]})

    update_event(event.id, {"audience_group_ids": [group.id]})

    assert get_going_members(event) == {waitlisted_member}


def test_member_of_another_audience_group_keeps_rsvp():
    group_ids = [group.id for group in GroupFactory.create_batch(2)]
    event = EventFactory(audience_group_ids=group_ids)
    member = MembershipFactory(group_ids=group_ids)
    set_rsvp(member, member, event.id, "going")

    remove_from_first_group(member)

    assert get_going_members(event) == {member}


def test_release_of_several_members_closes_waitlist_gaps():
    event, members = create_group_event(capacity=0, member_count=4)

    remove_from_first_group(members[0], members[2])

    assert get_waitlist(event) == {1: members[1], 2: members[3]}


def test_release_of_several_members_promotes_none_of_them():
    _, members = create_group_event(capacity=1, member_count=3)

    remove_from_first_group(*members[:2])

    assert list_recipients("event_promoted") == [members[2]]


def count_release_queries(member_count):
    _, members = create_group_event(capacity=member_count // 2, member_count=member_count)
    with CaptureQueriesContext(connection) as queries:
        remove_from_first_group(*members)
    return len(queries)


def test_release_query_count_is_constant():
    assert count_release_queries(30) == count_release_queries(4)


def test_member_is_notified_of_released_rsvp():
    _, members = create_group_event(capacity=1, member_count=1)

    clear_groups(members[0])

    assert list_recipients("event_cancelled") == members


@pytest.mark.parametrize("change_access", ACCESS_CHANGES)
def test_loss_of_access_deletes_meeting_response(change_access):
    group_ids = [GroupFactory().id]
    member = MembershipFactory(group_ids=group_ids)
    MeetingResponseFactory(membership=member, meeting__audience_group_ids=group_ids)

    change_access(member)

    assert not MeetingResponse.objects.exists()


def test_narrower_audience_deletes_only_meeting_responses_outside_it():
    group_ids = [GroupFactory().id]
    response = MeetingResponseFactory(membership__group_ids=group_ids)
    MeetingResponseFactory(meeting=response.meeting)

    update_meeting(response.meeting_id, {"audience_group_ids": group_ids})

    assert MeetingResponse.objects.get() == response


def test_response_to_started_meeting_is_kept():
    response = MeetingResponseFactory(meeting__starts_at=timezone.now())

    remove_membership(response.membership)

    assert MeetingResponse.objects.get() == response


@pytest.mark.parametrize(
    ("change_access", "expected_status"),
    [(clear_groups, "confirmed"), (make_guardian_only, "cancelled")],
)
def test_booking_lasts_while_member_can_book(change_access, expected_status):
    booking = BookingFactory()

    change_access(booking.membership)

    booking.refresh_from_db()
    assert booking.status == expected_status


def test_removal_of_last_guardian_releases_rsvp_of_dependant():
    guardianship = GuardianshipFactory()
    event = create_dependant_event(guardianship)

    remove_membership(guardianship.guardian)

    assert get_going_members(event) == set()


def test_dependant_with_another_guardian_keeps_rsvp():
    guardianship = GuardianshipFactory()
    GuardianshipFactory(dependant=guardianship.dependant)
    event = create_dependant_event(guardianship)

    delete_guardianships(guardianship.guardian.dependant_links.all())

    assert get_going_members(event) == {guardianship.dependant}


def test_dependant_with_user_keeps_rsvp_without_guardian():
    guardianship = GuardianshipFactory(dependant=MembershipFactory())
    event = create_dependant_event(guardianship)

    delete_guardianships(guardianship.guardian.dependant_links.all())

    assert get_going_members(event) == {guardianship.dependant}
