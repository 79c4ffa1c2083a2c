from datetime import date, datetime, timedelta

import pytest

from foyer.console.tests.clients import list_messages
from foyer.delivery.tests.entries import get_bell_entry
from foyer.events.local_times import build_all_day_period
from foyer.events.models import Event
from foyer.events.services import cancel_events, set_rsvp, update_event
from foyer.events.tests.factories import DutyClaimFactory, EventFactory
from foyer.events.tests.helpers import (
    LONDON,
    SERIES_VALUES,
    add_attendees,
    create_series,
    get_going_members,
    list_recipients,
    list_values,
)
from foyer.organising.tests.items import create_item, get_url, list_names
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory

COPY_FIELDS = {"title": "Extra", "day": "2040-04-10", "start_time": "17:30"}


def post_reply(client, event, membership, status):
    return client.post(get_url(event, "reply/"), {"membership_id": membership.id, "status": status})


def post_copy(client, event):
    client.post(get_url(event, "duplicate/"), COPY_FIELDS)
    return Event.objects.get(title="Extra")


def test_page_shows_the_note_of_a_reply(console_client, membership):
    event = EventFactory()
    set_rsvp(membership, membership, event.id, "going", note="<b>Late</b>")

    assert "“&lt;b&gt;Late&lt;/b&gt;”" in console_client.get(get_url(event)).text


def test_waitlist_is_in_order_of_position(console_client, add_member):
    event = EventFactory(capacity=0)
    for member in (add_member("Zoe"), add_member("Ada")):
        set_rsvp(member, member, event.id, "waitlisted")

    assert list_names(console_client, event, status="waitlisted") == ["Zoe", "Ada"]


def test_leader_replies_for_a_dependant(leader_client, group, add_member):
    dependant = GuardianshipFactory(dependant=add_member("Maja", user=None)).dependant
    event = create_item("event", group)

    post_reply(leader_client, event, dependant, "going")

    assert get_going_members(event) == {dependant}


def test_repeated_reply_notifies_the_member_once(console_client, membership):
    event = EventFactory(title="Regatta")

    post_reply(console_client, event, membership, "going")
    post_reply(console_client, event, membership, "going")

    assert get_bell_entry(membership=membership).title == "Going: Regatta"


def test_reply_cannot_exceed_capacity(console_client, membership):
    event = EventFactory(capacity=1)
    [attendee] = add_attendees(event, 1)

    response = post_reply(console_client, event, membership, "going")

    assert list_messages(response) == ["This event is full. Nothing was changed."]
    assert get_going_members(event) == {attendee}


def test_declining_for_a_member_promotes_the_waitlist(console_client):
    event = EventFactory(capacity=1)
    attendee, waitlisted_member = add_attendees(event, 2)

    post_reply(console_client, event, attendee, "not_going")

    assert get_going_members(event) == {waitlisted_member}


def test_reply_for_a_member_outside_the_audience_is_refused(console_client, group, membership):
    event = create_item("event", group)

    assert post_reply(console_client, event, membership, "going").status_code == 404


def test_cancellation_page_counts_the_members_who_are_notified(console_client, group, add_member):
    event = create_item("event", group)
    ada, _, _ = map(add_member, ["Ada", "Bo", "Cy"])
    set_rsvp(ada, ada, event.id, "not_going")
    GuardianshipFactory(guardian__status="invited", dependant=add_member("Maja", user=None))

    text = console_client.get(get_url(event, "cancel/")).text
    console_client.post(get_url(event, "cancel/"))

    assert "We’ll tell 2 members" in text
    assert len(list_recipients("event_cancelled")) == 2


@pytest.mark.parametrize(
    ("scope", "expected_reasons"),
    [("single", ["", "Ice", "", ""]), ("following", ["", "Ice", "Ice", "Ice"])],
)
def test_cancellation_follows_its_scope(scope, expected_reasons, leader_client, group):
    dates = create_series(audience_group_ids=[group.id])

    leader_client.post(get_url(dates[1], "cancel/"), {"scope": scope, "reason": "Ice"})

    assert list_values("cancellation_reason") == expected_reasons


def test_leader_cannot_cancel_a_following_date_of_another_group(leader_client, group):
    dates = create_series(audience_group_ids=[group.id])
    update_event(dates[3].id, {"audience_group_ids": [GroupFactory().id]})

    leader_client.post(get_url(dates[0], "cancel/"), {"scope": "following"})

    assert list_values("cancelled_at") == [None] * 4


def test_leader_is_offered_the_following_dates_of_their_group(leader_client, group):
    dates = create_series(audience_group_ids=[group.id])

    assert "This and the following 3" in leader_client.get(get_url(dates[0], "cancel/")).text


def test_leader_is_not_offered_a_following_date_of_another_group(leader_client, group):
    dates = create_series(audience_group_ids=[group.id])
    update_event(dates[3].id, {"audience_group_ids": [GroupFactory().id]})

    assert "This and the following" not in leader_client.get(get_url(dates[0], "cancel/")).text


def test_cancellation_keeps_a_reason_that_is_too_long(console_client):
    event, reason = EventFactory(), "x" * 201

    response = console_client.post(get_url(event, "cancel/"), {"reason": reason})

    assert reason in response.text
    assert list_values("cancelled_at") == [None]


def test_second_cancellation_says_that_nothing_changed(console_client):
    event = EventFactory()
    cancel_events([event.id], reason="Ice")

    response = console_client.post(get_url(event, "cancel/"), {"reason": "Fog"})

    assert list_messages(response) == ["This event is already cancelled. Nothing was changed."]


def test_copy_moves_the_end_and_the_reply_time(console_client):
    event = EventFactory(**SERIES_VALUES, reply_by=SERIES_VALUES["starts_at"] - timedelta(days=1))

    copy = post_copy(console_client, event)

    assert copy.ends_at == datetime(2040, 4, 10, 18, 30, tzinfo=LONDON)
    assert copy.reply_by == datetime(2040, 4, 9, 17, 30, tzinfo=LONDON)


def test_copy_of_a_series_date_is_single_and_keeps_the_audience(leader_client, group):
    event = create_series(audience_group_ids=[group.id], capacity=8)[0]

    copy = post_copy(leader_client, event)

    assert (copy.series_id, copy.audience_group_ids, copy.capacity) == (None, [group.id], 8)


def test_copy_has_the_duties_without_their_helpers(console_client):
    copy = post_copy(console_client, DutyClaimFactory().duty.event)

    assert list(copy.duties.values_list("title", "claims")) == [("Run the bar", None)]


def test_copy_of_an_all_day_event_has_as_many_days(console_client):
    starts_at, ends_at = build_all_day_period(date(2040, 3, 24), date(2040, 3, 25), LONDON)
    event = EventFactory(starts_at=starts_at, ends_at=ends_at, is_all_day=True)

    copy = post_copy(console_client, event)

    assert copy.get_day_range(LONDON) == (date(2040, 4, 10), date(2040, 4, 11))
