import pytest
from django.core.exceptions import PermissionDenied
from django.http import Http404

from foyer.events.services import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import get_going_members, put_rsvp
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory, MembershipFactory
from tests.clients import create_member_client

pytestmark = pytest.mark.usefixtures("tenant")


def test_guardian_replies_for_dependant():
    link = GuardianshipFactory(guardian__is_guardian_only=True)
    event = EventFactory()

    set_rsvp(link.guardian, link.dependant, event.id, "going")

    assert get_going_members(event) == {link.dependant}


def test_reply_for_dependant_of_another_guardian_is_refused():
    link, other_link = GuardianshipFactory.create_batch(2)

    with pytest.raises(Http404):
        set_rsvp(link.guardian, other_link.dependant, EventFactory().id, "going")


def test_dependant_cannot_reply_for_guardian():
    link = GuardianshipFactory(dependant=MembershipFactory())

    with pytest.raises(Http404):
        set_rsvp(link.dependant, link.guardian, EventFactory().id, "going")


def test_audience_applies_to_dependant_not_actor():
    group_ids = [GroupFactory().id]
    link = GuardianshipFactory(guardian__group_ids=group_ids)
    event = EventFactory(audience_group_ids=group_ids)

    with pytest.raises(Http404):
        set_rsvp(link.guardian, link.dependant, event.id, "going")


def test_guardian_only_membership_gets_403():
    client = create_member_client(MembershipFactory(is_guardian_only=True))

    assert put_rsvp(client, EventFactory(), "going").status_code == 403


def test_removed_membership_is_refused():
    membership = MembershipFactory(status="removed")

    with pytest.raises(PermissionDenied):
        set_rsvp(membership, membership, EventFactory().id, "going")
