from foyer.events.services import set_rsvp
from foyer.notifications.models import NotificationRecord
from foyer.tenants.tests.factories import MembershipFactory


def put_rsvp(client, event, status, **fields):
    return client.put(f"/events/{event.id}/rsvp", {"status": status, **fields})


def add_attendees(event, member_count):
    """Return new members who are going, or waitlisted in order once `event` is full."""
    memberships = MembershipFactory.create_batch(member_count)
    for membership in memberships:
        set_rsvp(membership, membership, event.id, "waitlisted")
    return memberships


def get_going_members(event):
    return {rsvp.membership for rsvp in event.rsvps.filter(status="going")}


def get_waitlist(event):
    """Return the waitlisted members by position."""
    rsvps = event.rsvps.filter(status="waitlisted")
    return {rsvp.waitlist_position: rsvp.membership for rsvp in rsvps}


def list_recipients(kind):
    return [
        record.membership for record in NotificationRecord.objects.filter(notification__kind=kind)
    ]
