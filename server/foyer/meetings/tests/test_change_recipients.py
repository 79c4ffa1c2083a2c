from datetime import UTC, datetime, timedelta

import pytest
from django.core.exceptions import PermissionDenied
from django.utils import timezone

from foyer.delivery.tests.entries import get_bell_entry, list_bell_entries
from foyer.locations.tests.factories import SiteFactory
from foyer.meetings import services
from foyer.meetings.tests.factories import MeetingFactory, MeetingResponseFactory
from foyer.members.services import update_membership
from foyer.notifications.models import NotificationRecord
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import GroupFactory, MembershipFactory

pytestmark = pytest.mark.usefixtures("tenant")

STARTS_AT = datetime(2040, 7, 4, 12, tzinfo=UTC)


def create_answered_meeting(starts_at=STARTS_AT):
    """Each member's name is their response status."""
    meeting = MeetingFactory(title="AGM", starts_at=starts_at)
    MembershipFactory(name="pending")
    for status in ("confirmed", "declined"):
        MeetingResponseFactory(meeting=meeting, status=status, membership__name=status)
    return meeting


def map_urgency_by_name():
    records = NotificationRecord.objects.all()
    return dict(records.values_list("membership__name", "notification__is_urgent"))


def test_cancellation_is_urgent_for_confirmed_and_skips_declined():
    services.cancel_meeting(create_answered_meeting().id)

    assert map_urgency_by_name() == {"confirmed": True, "pending": False}


def test_cancellation_within_48_hours_is_urgent_for_pending():
    services.cancel_meeting(create_answered_meeting(timezone.now() + timedelta(hours=47)).id)

    assert map_urgency_by_name() == {"confirmed": True, "pending": True}


def test_move_within_day_skips_declined():
    changes = {"starts_at": STARTS_AT + timedelta(hours=1)}

    services.update_meeting(create_answered_meeting().id, changes)

    assert map_urgency_by_name() == {"confirmed": True, "pending": False}


def test_move_to_another_day_reaches_declined():
    changes = {"starts_at": STARTS_AT + timedelta(days=1)}

    services.update_meeting(create_answered_meeting().id, changes)

    assert map_urgency_by_name() == {"confirmed": True, "pending": False, "declined": False}


def test_narrower_audience_notifies_only_confirmed():
    changes = {"audience_group_ids": [GroupFactory().id]}

    services.update_meeting(create_answered_meeting().id, changes)

    assert map_urgency_by_name() == {"confirmed": True}


def test_leaving_group_names_the_meeting():
    group_ids = [GroupFactory().id]
    meeting = MeetingFactory(title="AGM", audience_group_ids=group_ids)
    response = MeetingResponseFactory(meeting=meeting, membership__group_ids=group_ids)

    update_membership(response.membership_id, {"group_ids": []})

    assert get_bell_entry().title == "You’re off the list: AGM"


def test_reply_after_concurrent_removal_is_refused(membership):
    Membership.objects.filter(id=membership.id).update(status=Membership.Status.REMOVED)

    with pytest.raises(PermissionDenied):
        services.set_meeting_response(membership, MeetingFactory().id, "confirmed")


def test_meeting_that_has_ended_cannot_be_cancelled():
    meeting = MeetingFactory(starts_at=timezone.now() - timedelta(days=1))

    assert services.cancel_meeting(meeting.id) is False


def test_site_move_notifies_confirmed_member_once(membership):
    site = SiteFactory(name="Hall")
    MeetingResponseFactory.create_batch(2, membership=membership, meeting__site=site)

    services.announce_site_move(site)

    assert [entry.title for entry in list_bell_entries()] == ["Hall has a new address"]
