import pytest
from django.utils import timezone

from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.models import DutyClaim
from foyer.events.services import cancel_events, update_event
from foyer.events.tests.factories import DutyClaimFactory, DutyFactory, RsvpFactory
from foyer.events.tests.helpers import create_series, list_recipients, list_values
from foyer.members.services import remove_membership
from foyer.tenants.tests.factories import GroupFactory

pytestmark = pytest.mark.usefixtures("tenant")


def put_claim(client, duty):
    return client.put(f"/duties/{duty.id}/claim")


def get_duty(response):
    [duty] = response.json()["duties"]
    return duty


def test_repeated_claim_counts_once(member_client):
    duty = DutyFactory(capacity=2)
    put_claim(member_client, duty)

    assert get_duty(put_claim(member_client, duty)) == {
        "id": str(duty.id),
        "title": "Run the bar",
        "capacity": 2,
        "claimedCount": 1,
        "isClaimed": True,
        "permittedActions": ["release"],
        "family": [],
    }


def test_release_frees_duty(member_client, membership):
    claim = DutyClaimFactory(membership=membership)

    response = member_client.delete(f"/duties/{claim.duty_id}/claim")

    assert get_duty(response)["permittedActions"] == ["claim"]


def test_full_duty_permits_no_action(member_client):
    event = DutyClaimFactory().duty.event

    assert get_duty(member_client.get(f"/events/{event.id}"))["permittedActions"] == []


def test_claim_on_full_duty_is_refused(member_client):
    assert put_claim(member_client, DutyClaimFactory().duty).json()["code"] == "duty_full"


def test_claim_after_start_is_refused(member_client):
    duty = DutyFactory(event__starts_at=timezone.now())

    assert put_claim(member_client, duty).json()["code"] == "rsvp_closed"


def test_claim_outside_audience_returns_404(member_client):
    duty = DutyFactory(event__audience_group_ids=[GroupFactory().id])

    assert put_claim(member_client, duty).status_code == 404


def test_removal_of_member_frees_duty():
    remove_membership(DutyClaimFactory().membership)

    assert not DutyClaim.objects.exists()


def test_helper_outside_new_audience_is_notified():
    event = DutyClaimFactory().duty.event

    update_event(event.id, {"audience_group_ids": [GroupFactory().id]})

    assert get_bell_entry().title == "Cancelled: Run the bar"


def test_cancellation_reaches_helper_who_declined():
    claim = DutyClaimFactory()
    RsvpFactory(event=claim.duty.event, membership=claim.membership, status="not_going")

    cancel_events([claim.duty.event_id])

    assert list_recipients("event_cancelled") == [claim.membership]


@pytest.fixture
def dates(membership):
    """A series with one duty, which the member has claimed on every date."""
    dates = create_series(duties=[{"title": "Bar", "capacity": 2}])
    for event in dates:
        DutyClaimFactory(duty=event.duties.get(), membership=membership)
    return dates


def rename_duty(event, title, scope):
    update_event(event.id, {"duties": [{"id": event.duties.get().id, "title": title}]}, scope=scope)


def test_series_edit_renames_copies_that_were_not_changed_singly(dates):
    rename_duty(dates[2], "Tea", "single")

    rename_duty(dates[1], "Kitchen", "following")

    assert list_values("duties__title") == ["Bar", "Kitchen", "Tea", "Kitchen"]


def test_series_edit_keeps_claims(dates):
    rename_duty(dates[0], "Kitchen", "following")

    assert DutyClaim.objects.count() == 4


def test_dropping_duty_from_series_notifies_helper_once(dates, membership):
    update_event(dates[0].id, {"duties": []}, scope="following")

    assert list_recipients("event_cancelled") == [membership]
