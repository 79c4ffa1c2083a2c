import pytest

from foyer.bookings.tests.factories import ResourceFactory
from foyer.bookings.tests.requests import post_booking
from foyer.meetings.tests.factories import MeetingFactory
from foyer.tenants.tests.factories import MembershipFactory
from tests.clients import create_member_client


@pytest.fixture
def guardian_client(tenant):
    return create_member_client(MembershipFactory(is_guardian_only=True))


def test_guardian_only_membership_cannot_book(guardian_client):
    assert post_booking(guardian_client, ResourceFactory()).status_code == 403


def test_guardian_only_membership_cannot_confirm_meeting(guardian_client):
    path = f"/meetings/{MeetingFactory().id}/response"

    assert guardian_client.put(path, {"status": "confirmed"}).status_code == 403
