from datetime import timedelta

import pytest
from django.utils import timezone

from foyer.delivery.email.links import build_reply_url
from foyer.delivery.tests.links import list_link_paths
from foyer.events.models import Event
from foyer.events.notifications import EVENT_REPLY_DUE
from foyer.events.services.cancellation import cancel_events
from foyer.events.services.replies import set_rsvp
from foyer.events.tests.factories import EventFactory
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.tests.factories import (
    GroupFactory,
    GuardianshipFactory,
    MembershipFactory,
    create_dependant,
)

ACCESS_CHANGES = {
    "removal": lambda: Membership.objects.update(status=Membership.Status.REMOVED),
    "new_address": lambda: Membership.objects.update(email="new@example.org"),
    "audience": lambda: Event.objects.update(audience_group_ids=[GroupFactory().id]),
    "module": lambda: Tenant.objects.update(enabled_modules=[]),
    "deletion": lambda: Event.objects.all().delete(),
}


def set_own_rsvp(membership, event, status):
    set_rsvp(membership, membership, event.id, status)


def list_statuses(membership):
    return list(membership.rsvps.values_list("status", flat=True))


@pytest.fixture
def event(tenant):
    return EventFactory(title="Regatta", capacity=1)


@pytest.fixture
def url(membership, event):
    return build_reply_url(membership, membership.id, event.id)


@pytest.fixture
def promotion_path(membership, event, run_delivery, mailoutbox):
    """The link that `membership`, who has no device, gets on promotion from the waitlist."""
    attendee = MembershipFactory()
    set_own_rsvp(attendee, event, "going")
    set_own_rsvp(membership, event, "waitlisted")
    set_own_rsvp(attendee, event, "not_going")
    run_delivery()
    [email] = mailoutbox
    [path] = list_link_paths(email, "reply")
    return path


def test_promoted_member_without_app_releases_capacity_from_email(
    membership, event, promotion_path, browser
):
    next_member = MembershipFactory()
    set_own_rsvp(next_member, event, "waitlisted")

    response = browser.post(promotion_path, {"action": "decline"}, follow=True)

    assert "You’re not going." in response.text
    assert list_statuses(membership) == ["not_going"]
    assert list_statuses(next_member) == ["going"]


def test_get_of_mail_scanner_writes_nothing(promotion_path, browser, django_assert_max_num_queries):
    with django_assert_max_num_queries(8) as queries:
        response = browser.get(promotion_path, {"action": "decline"})

    assert "You’re going." in response.text
    assert all(query["sql"].startswith("SELECT") for query in queries)


def test_repeated_post_counts_once(event, url, browser):
    for _ in range(2):
        response = browser.post(url, {"action": "attend"})

    assert response.status_code == 302
    assert Event.objects.get().accepted_count == 1


def test_stale_attend_on_full_event_offers_waitlist(event, url, browser):
    set_own_rsvp(MembershipFactory(), event, "going")

    response = browser.post(url, {"action": "attend"})

    assert "This event is full." in response.text
    assert response.context["actions"] == ["join_waitlist"]


def test_post_without_action_changes_nothing(membership, url, browser):
    browser.post(url)

    assert list_statuses(membership) == []


def test_cancelled_event_shows_reason_and_no_buttons(event, url, browser):
    cancel_events([event.id], reason="The river is too high.")

    text = browser.get(url).text

    assert "The river is too high." in text
    assert "<button" not in text


def test_link_ends_at_start(membership, url, browser):
    Event.objects.update(starts_at=timezone.now() - timedelta(seconds=1))

    assert browser.post(url, {"action": "attend"}).status_code == 410
    assert list_statuses(membership) == []


@pytest.mark.parametrize("method", ["get", "post"])
@pytest.mark.parametrize("change_name", ACCESS_CHANGES)
def test_each_request_checks_access(change_name, method, url, browser):
    ACCESS_CHANGES[change_name]()

    assert getattr(browser, method)(url, {"action": "attend"}).status_code == 404


def test_link_with_other_event_id_is_not_found(event, url, browser):
    assert browser.get(url.replace(event.id.hex, EventFactory().id.hex)).status_code == 404


def test_guardian_gets_link_per_dependant(membership, send_email, browser):
    jonas, maja = (
        GuardianshipFactory(guardian=membership, dependant__name=name).dependant
        for name in ["Jonas", "Maja"]
    )
    [_, maja_path] = list_link_paths(send_email(jonas, maja, kind=EVENT_REPLY_DUE), "reply")

    browser.post(maja_path, {"action": "attend"})

    assert list(map(list_statuses, [membership, jonas, maja])) == [[], [], ["going"]]


def test_link_ends_with_guardianship(membership, event, browser):
    guardianship = GuardianshipFactory(guardian=membership)
    url = build_reply_url(membership, guardianship.dependant_id, event.id)

    guardianship.delete()

    assert browser.get(url).status_code == 404


def test_guardian_is_emailed_when_reply_promotes_sibling(
    membership, event, browser, run_delivery, mailoutbox
):
    jonas, maja = (create_dependant(membership, name=name) for name in ["Jonas", "Maja"])
    set_rsvp(membership, jonas, event.id, "going")
    set_rsvp(membership, maja, event.id, "waitlisted")

    browser.post(build_reply_url(membership, jonas.id, event.id), {"action": "decline"})
    run_delivery()

    [email] = mailoutbox
    assert "For Maja" in email.body
