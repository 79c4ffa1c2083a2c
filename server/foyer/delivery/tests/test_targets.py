"""A notification follows the correction and the withdrawal of its target."""

from operator import attrgetter

import pytest

from foyer.delivery.domains import DOMAINS, KINDS
from foyer.delivery.tests.entries import get_bell_entry
from foyer.delivery.tests.examples import TARGET_NAME, send_example
from foyer.events.notifications import EVENT_PROMOTED
from foyer.meetings.services import update_meeting
from foyer.meetings.tests.factories import MeetingFactory
from foyer.news.models import Post
from foyer.news.notifications import POST_PUBLISHED, notify_post_published
from foyer.news.tests.factories import PostFactory
from foyer.notifications.tests.factories import NotificationRecordFactory
from foyer.privacy.export import export_notifications
from foyer.tenants.models import Membership
from foyer.tenants.tests.factories import GroupFactory, GuardianshipFactory

WITHDRAWN_TEXT = "No longer available."
CANCELLATION_KINDS = [kind for kind in KINDS.values() if kind.is_cancellation]
OTHER_KINDS = [kind for kind in KINDS.values() if not kind.is_cancellation]
CORRECTABLE_KINDS = [kind for kind in OTHER_KINDS if DOMAINS[kind.target_type].target_fields]


def get_bell_text(**record_filters):
    entry = get_bell_entry(**record_filters)
    return entry.title + entry.body


def restrict_posts():
    Post.objects.update(audience_group_ids=[GroupFactory().id])


@pytest.mark.parametrize("kind", CORRECTABLE_KINDS, ids=attrgetter("name"))
def test_text_follows_corrected_target(kind, membership):
    send_example(kind, membership)

    assert TARGET_NAME in get_bell_text()


@pytest.mark.parametrize("kind", OTHER_KINDS, ids=attrgetter("name"))
def test_text_of_deleted_target_is_withdrawn(kind, membership):
    send_example(kind, membership).delete()

    assert get_bell_text() == WITHDRAWN_TEXT


@pytest.mark.parametrize("kind", CANCELLATION_KINDS, ids=attrgetter("name"))
def test_cancellation_keeps_text_of_deleted_target(kind, membership):
    target = send_example(kind, membership)
    expected_text = get_bell_text()

    target.delete()

    assert get_bell_text() == expected_text != WITHDRAWN_TEXT


def test_bell_marks_entry_outside_audience_as_withdrawn(membership, member_client):
    send_example(POST_PUBLISHED, membership)
    restrict_posts()

    [entry] = member_client.get("/notifications").json()["results"]

    assert entry == {**entry, "title": WITHDRAWN_TEXT, "body": "", "isWithdrawn": True}


def test_bell_adds_one_query_per_target_type(membership, member_client, django_assert_num_queries):
    for kind in [POST_PUBLISHED, EVENT_PROMOTED] * 3:
        send_example(kind, membership)

    with django_assert_num_queries(5):
        member_client.get("/notifications")


def test_export_omits_withdrawn_text(membership):
    send_example(POST_PUBLISHED, membership)
    restrict_posts()

    assert [entry["title"] for entry in export_notifications(membership)] == [WITHDRAWN_TEXT]


def test_export_of_removed_member_omits_current_text(membership):
    send_example(POST_PUBLISHED, membership)
    membership.status = Membership.Status.REMOVED

    assert [entry["title"] for entry in export_notifications(membership)] == [WITHDRAWN_TEXT]


def test_pending_push_has_corrected_text(membership, push_token, relay, run_delivery):
    send_example(POST_PUBLISHED, membership)

    run_delivery()

    assert [push["title"] for push in relay.accepted_notifications] == [TARGET_NAME]


def test_pending_email_has_corrected_text(membership, run_delivery, mailoutbox):
    send_example(EVENT_PROMOTED, membership)

    run_delivery()

    assert TARGET_NAME in mailoutbox[0].subject


@pytest.fixture
def guardianship(membership):
    """`membership` is notified of a post that is shared only with their dependant's group."""
    group_ids = [GroupFactory().id]
    guardianship = GuardianshipFactory(guardian=membership, dependant__group_ids=group_ids)
    notify_post_published(PostFactory(title="Juniors", audience_group_ids=group_ids))
    return guardianship


def test_guardian_reads_what_dependant_can_open(guardianship):
    assert get_bell_entry().title == "Juniors"


def test_text_is_withdrawn_from_former_guardian(guardianship):
    guardianship.delete()

    assert get_bell_text() == WITHDRAWN_TEXT


@pytest.fixture
def stored_text_record(membership):
    post = PostFactory()
    return NotificationRecordFactory(
        membership=membership,
        notification__kind=POST_PUBLISHED.name,
        notification__target_type=POST_PUBLISHED.target_type,
        notification__target_id=post.id,
        notification__parameters={"title": post.title, "excerpt": post.excerpt},
        notification__stored_message={"title": "Stored", "body": ""},
    )


def test_stored_text_of_unchanged_target_is_shown(stored_text_record):
    assert get_bell_text() == "Stored"


def test_stored_text_follows_correction(stored_text_record):
    Post.objects.update(title="Corrected")

    assert get_bell_entry().title == "Corrected"


def test_stored_text_is_withdrawn(stored_text_record):
    restrict_posts()

    assert get_bell_text() == WITHDRAWN_TEXT


def test_earlier_entry_follows_corrected_action_item(membership):
    meeting = MeetingFactory()
    update_meeting(meeting.id, {"action_items": [{"text": "Swep", "assignee": membership}]})

    correction = {"id": meeting.action_items.get().id, "text": "Sweep"}
    update_meeting(meeting.id, {"action_items": [correction]})

    assert "Sweep" in get_bell_text(notification__kind="action_item_assigned")
