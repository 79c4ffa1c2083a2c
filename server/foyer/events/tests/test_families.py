from types import SimpleNamespace
from unittest.mock import patch

import pytest

from foyer.events.models import Duty, DutyClaim
from foyer.events.services import cancel_events, claim_duty, set_rsvp, update_event
from foyer.events.tests.factories import EventFactory
from foyer.events.tests.helpers import create_series
from foyer.members.families import set_guardians
from foyer.members.services import update_membership
from foyer.tenants.tests.factories import (
    GroupFactory,
    GuardianshipFactory,
    MembershipFactory,
    create_dependant,
)
from tests.clients import create_member_client


@pytest.fixture
def juniors(tenant):
    return [GroupFactory().id]


@pytest.fixture
def family(membership, juniors):
    """`membership` and a guardian-only partner are the guardians of two juniors."""
    partner = MembershipFactory(is_guardian_only=True)
    return SimpleNamespace(
        partner=partner,
        jonas=create_dependant(membership, partner, name="Jonas Morgan", group_ids=juniors),
        maja=create_dependant(membership, partner, name="Maja Morgan", group_ids=juniors),
    )


@pytest.fixture
def event(juniors):
    return EventFactory(audience_group_ids=juniors, capacity=1)


def put_rsvp(client, event, member, status):
    body = {"status": status, "membershipId": member.id}
    return client.put(f"/events/{event.id}/rsvp", body)


def get_detail(member, event):
    return create_member_client(member).get(f"/events/{event.id}").json()


def list_statuses(detail):
    return [(item["name"], item["rsvp"] and item["rsvp"]["status"]) for item in detail["family"]]


def list_event_ids(client, **query):
    return [event["id"] for event in client.get("/events", query).json()["results"]]


def test_member_without_dependants_has_empty_family(membership):
    assert get_detail(membership, EventFactory())["family"] == []


def test_family_lists_reader_first(membership, family):
    names = [name for name, _ in list_statuses(get_detail(membership, EventFactory()))]

    assert names == [membership.name, "Jonas Morgan", "Maja Morgan"]


def test_guardian_only_member_is_not_asked_to_reply(family):
    detail = get_detail(family.partner, EventFactory())

    assert detail["permittedActions"] == []
    assert list_statuses(detail) == [("Jonas Morgan", None), ("Maja Morgan", None)]


def test_guardian_cannot_attend_event_of_dependant_group(membership, member_client, family, event):
    assert get_detail(membership, event)["permittedActions"] == []
    assert put_rsvp(member_client, event, membership, "going").status_code == 404


def test_dependant_outside_audience_cannot_attend(membership, member_client, family, event):
    assert put_rsvp(member_client, event, create_dependant(membership), "going").status_code == 404


def test_each_dependant_uses_own_capacity(member_client, family, event):
    detail = put_rsvp(member_client, event, family.maja, "going").json()

    assert [item["permittedActions"] for item in detail["family"]] == [
        ["join_waitlist"],
        ["decline"],
    ]


def test_other_guardian_sees_one_child_going_and_other_waitlisted(member_client, family, event):
    put_rsvp(member_client, event, family.maja, "going")
    put_rsvp(member_client, event, family.jonas, "waitlisted")

    assert list_statuses(get_detail(family.partner, event)) == [
        ("Jonas Morgan", "waitlisted"),
        ("Maja Morgan", "going"),
    ]


def test_promotion_notifies_both_guardians_and_names_child(
    membership, member_client, family, event
):
    put_rsvp(member_client, event, family.maja, "going")
    put_rsvp(member_client, event, family.jonas, "waitlisted")

    update_event(event.id, {"capacity": 2})

    for guardian in (membership, family.partner):
        [entry] = create_member_client(guardian).get("/notifications").json()["results"]
        assert entry["kind"] == "event_promoted"
        assert "Jonas" in entry["title"] + entry["body"]
        assert "Maja" not in entry["title"] + entry["body"]


def test_guardian_is_notified_once_for_all_dependants(member_client, family, event):
    cancel_events([event.id])

    [entry] = member_client.get("/notifications").json()["results"]
    assert entry["concernedMembershipIds"] == [str(family.jonas.id), str(family.maja.id)]


def test_delete_rsvp_undoes_only_named_member(member_client, family):
    event = EventFactory()
    put_rsvp(member_client, event, family.maja, "going")
    put_rsvp(member_client, event, family.jonas, "going")

    detail = member_client.delete(f"/events/{event.id}/rsvp?membershipId={family.maja.id}").json()

    assert list_statuses(detail)[1:] == [("Jonas Morgan", "going"), ("Maja Morgan", None)]


def test_series_rsvp_applies_to_named_member(member_client, family, event):
    body = {"status": "going", "eventIds": [event.id], "membershipId": family.maja.id}

    [result] = member_client.put(f"/events/{event.id}/series/rsvp", body).json()["results"]

    assert list_statuses(result) == [("Jonas Morgan", None), ("Maja Morgan", "going")]


@pytest.mark.parametrize("event_filter", ["going", "unanswered"])
def test_filter_matches_any_family_member(member_client, family, event, event_filter):
    put_rsvp(member_client, event, family.maja, "going")

    assert list_event_ids(member_client, filter=event_filter) == [str(event.id)]


def test_event_is_answered_once_every_participant_has_replied(member_client, family, event):
    put_rsvp(member_client, event, family.maja, "going")
    put_rsvp(member_client, event, family.jonas, "not_going")

    assert list_event_ids(member_client, filter="unanswered") == []


def test_filter_applies_to_named_member(member_client, family, event):
    put_rsvp(member_client, event, family.maja, "going")

    assert list_event_ids(member_client, filter="going", membershipId=family.jonas.id) == []


def test_list_of_named_member_omits_events_of_others(membership, member_client, family, event):
    assert list_event_ids(member_client, membershipId=membership.id) == []


def test_rsvp_frames_reach_guardians(membership, family, event, django_capture_on_commit_callbacks):
    with (
        patch("foyer.events.live.publish_frame") as publish_frame,
        django_capture_on_commit_callbacks(execute=True),
    ):
        set_rsvp(membership, family.maja, event.id, "going")

    recipient_id_sets = [call.args[1] for call in publish_frame.call_args_list]
    assert [family.partner.id in ids for ids in recipient_id_sets] == [True, True]


@pytest.mark.parametrize(("is_limited", "expected_names"), [(True, ["Maja M."]), (False, [])])
def test_dependant_is_named_only_in_event_limited_to_groups(
    member_client, family, event, juniors, is_limited, expected_names
):
    put_rsvp(member_client, event, family.maja, "going")
    update_event(event.id, {"audience_group_ids": juniors if is_limited else []})
    client = create_member_client(MembershipFactory(group_ids=juniors))

    faces = client.get(f"/events/{event.id}").json()["faces"]
    attendees = client.get(f"/events/{event.id}/attendees").json()["results"]

    assert [face["name"] for face in faces] == expected_names
    assert [attendee["name"] for attendee in attendees] == expected_names


@pytest.fixture
def claimed_duty(family, event):
    duty = Duty.objects.create(event=event, title="Drive the launch")
    return claim_duty(family.partner, family.partner, duty.id)


def test_guardian_only_member_can_claim_duty(family, event, claimed_duty):
    [duty] = get_detail(family.partner, event)["duties"]

    assert [item["isClaimed"] for item in duty["family"]] == [True, False, False]


def test_guardian_claim_stays_while_any_dependant_is_in_audience(family, claimed_duty):
    update_membership(family.maja.id, {"group_ids": []})

    assert DutyClaim.objects.exists()


def test_guardian_claim_is_released_with_last_dependant_in_audience(
    membership, family, claimed_duty
):
    set_guardians(family.jonas.id, [membership.id])
    update_membership(family.maja.id, {"group_ids": []})

    assert not DutyClaim.objects.exists()


def test_guardian_is_notified_once_when_dependants_replied_differently(membership, family, juniors):
    first, second, *_ = create_series(audience_group_ids=juniors)
    set_rsvp(membership, family.jonas, first.id, "not_going")
    set_rsvp(membership, family.maja, second.id, "going")

    cancel_events([first.id], scope="following")

    assert family.partner.notifications.get().notification.is_urgent


def test_dependant_with_two_guardians_is_one_of_three_faces(membership, family, juniors):
    GuardianshipFactory(dependant=family.maja)
    event = EventFactory(audience_group_ids=juniors)

    for member in [family.maja, *MembershipFactory.create_batch(2, group_ids=juniors)]:
        set_rsvp(member, member, event.id, "going")

    faces = create_member_client(membership).get(f"/events/{event.id}").json()["faces"]
    assert len({face["id"] for face in faces}) == 3


def test_faces_follow_audience_change(membership, family, juniors):
    event = EventFactory()
    set_rsvp(membership, family.maja, event.id, "going")

    update_event(event.id, {"audience_group_ids": juniors})

    assert [face["name"] for face in get_detail(membership, event)["faces"]] == ["Maja M."]
