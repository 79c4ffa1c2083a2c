from importlib import import_module

import pytest
from django.conf import settings
from django.utils import timezone

from foyer.core.locales import ClientLocale
from foyer.delivery.domains import DOMAINS, KINDS
from foyer.delivery.rendering import render_message
from foyer.notifications.models import Notification
from foyer.tenants.formatting import activate_locale
from foyer.tenants.models import Tenant
from foyer.tenants.modules import MODULE_BY_TARGET_TYPE, TargetType

MEETING = {"title": "AGM", "starts_at": "2029-07-05T17:00:00Z", "site_name": "Hall"}
EVENT = {**MEETING, "title": "Regatta", "ends_at": "2029-07-05T18:00:00Z"}
ACTION_ITEM = {"text": "Sweep", "meeting_title": "AGM"}
BOOKING = {"resource_name": "Desk", "starts_at": "2029-07-05T17:00:00Z"}
ASSET = {"name": "Radio", "tag": "A-1"}
VISIT = {"visitor_name": "Ida", "kiosk_name": "Reception"}
START = "Thu 5 Jul, 18:00 · Hall"
PERIOD = "Thu 5 Jul, 18:00–19:00 · Hall"

# Databases hold parameters in these forms, so change only the expected text of a row.
STORED_EXAMPLES = [
    ("event_published", EVENT, ("New event: Regatta", PERIOD)),
    (
        "event_reply_due",
        {**EVENT, "reply_by": "2029-07-03T11:00:00Z"},
        ("Are you coming? Regatta", f"{PERIOD} · Reply by Tue 3 Jul, 12:00"),
    ),
    (
        "event_reply_recorded",
        {**EVENT, "rsvp_status": "not_going"},
        ("Not going: Regatta", f"An organiser entered this reply for {PERIOD}"),
    ),
    ("event_promoted", EVENT, ("You’re in: Regatta", f"A place came free for {PERIOD}")),
    ("event_moved", EVENT, ("Regatta has moved", f"Now {PERIOD}")),
    ("event_cancelled", EVENT, ("Cancelled: Regatta", f"It was planned for {PERIOD}")),
    (
        "event_cancelled",
        {**EVENT, "is_removal": True},
        ("You’re off the list: Regatta", f"An administrator cancelled your reply for {PERIOD}"),
    ),
    ("event_reminder", EVENT, ("Reminder: Regatta", PERIOD)),
    ("meeting_reminder", MEETING, ("Reminder: AGM", START)),
    ("booking_reminder", BOOKING, ("Reminder: Desk", "Thu 5 Jul, 18:00")),
    (
        "task_reminder",
        {"title": "Sweep", "due_at": "2029-07-05T17:00:00Z"},
        ("Task reminder", "Sweep · Due Thu 5 Jul, 18:00"),
    ),
    ("meeting_published", MEETING, ("New meeting: AGM", START)),
    ("meeting_reply_due", MEETING, ("Are you coming? AGM", START)),
    ("meeting_moved", MEETING, ("Moved: AGM", START)),
    ("meeting_cancelled", MEETING, ("Cancelled: AGM", START)),
    ("action_item_assigned", ACTION_ITEM, ("New action item for you", "Sweep · AGM")),
    ("action_item_changed", ACTION_ITEM, ("Action item changed", "Sweep · AGM")),
    (
        "task_changed",
        {"title": "Sweep", "due_at": "2029-07-05T17:00:00Z"},
        ("Task changed", "Sweep · Due Thu 5 Jul, 18:00"),
    ),
    ("task_due", {"title": "Sweep"}, ("Still to do", "Sweep")),
    ("task_withdrawn", {"title": "Sweep"}, ("Task withdrawn", "Sweep")),
    ("task_assigned", {"title": "Sweep"}, ("New task for you", "Sweep")),
    (
        "booking_cancelled",
        BOOKING,
        (
            "Booking cancelled: Desk",
            "An administrator cancelled your booking for Thu 5 Jul, 18:00.",
        ),
    ),
    ("booking_created", BOOKING, ("Booked for you: Desk", "Thu 5 Jul, 18:00")),
    (
        "booking_moved",
        {**BOOKING, "site_name": "Hall", "site_address": "1 Quay"},
        ("Desk has moved", "Now at Hall, 1 Quay · Your booking is for Thu 5 Jul, 18:00."),
    ),
    ("post_published", {"title": "News", "excerpt": "We won."}, ("News", "We won.")),
    ("article_published", {"title": "Rules", "excerpt": "Be kind."}, ("Rules", "Be kind.")),
    ("file_published", {"name": "Map.pdf"}, ("Map.pdf", "A file was shared with you.")),
    (
        "file_published",
        {"name": "Map.pdf", "is_update": True},
        ("Map.pdf", "This file was updated."),
    ),
    ("article_due", {"title": "Rules"}, ("Please read and confirm", "Rules")),
    (
        "article_due",
        {"title": "Rules", "due_on": "2029-07-05"},
        ("Please read and confirm", "Rules · Due Thursday 5 July"),
    ),
    (
        "form_due",
        {"title": "Consent", "due_on": "2029-07-05"},
        ("Please fill in: Consent", "Due Thursday 5 July"),
    ),
    ("post_urgent", {"title": "Closed", "excerpt": "Flood"}, ("Urgent: Closed", "Flood")),
    ("form_published", {"title": "Consent"}, ("Consent", "A form is ready for you to fill in.")),
    (
        "submission_decided",
        {"title": "Claim", "decision": "sent_back"},
        ("Sent back: Claim", "Please correct it and send it again."),
    ),
    (
        "submission_deleted",
        {"title": "Claim"},
        ("Deleted: Claim", "An administrator deleted your submission without deciding on it."),
    ),
    (
        "feedback_answered",
        {},
        ("Your feedback has an answer", "Read what your organisation wrote."),
    ),
    ("asset_assigned", ASSET, ("Assigned to you: Radio", "A-1 · No return date")),
    (
        "asset_due",
        {**ASSET, "due_back": "2029-07-05"},
        ("Remember to return: Radio", "A-1 · Due back Thursday 5 July"),
    ),
    ("asset_due_changed", ASSET, ("Return date changed: Radio", "A-1 · No return date")),
    ("asset_unassigned", ASSET, ("No longer assigned to you: Radio", "A-1")),
    ("visit_arrived", VISIT, ("Ida has arrived", "Checked in at Reception.")),
    (
        "visit_arrived",
        {**VISIT, "company": "Acme"},
        ("Ida has arrived", "From Acme · Checked in at Reception."),
    ),
    (
        "challenge_published",
        {"title": "Steps"},
        ("New challenge: Steps", "See the details and join in."),
    ),
    (
        "challenge_published",
        {"title": "Steps", "is_update": True},
        ("Challenge updated: Steps", "See the details and join in."),
    ),
    (
        "challenge_changed",
        {"title": "Steps", "starts_on": "2027-07-05", "ends_on": "2027-07-30"},
        (
            "Challenge updated: Steps",
            "It runs from Monday 5 July to Friday 30 July. See the details.",
        ),
    ),
    ("challenge_cancelled", {"title": "Steps"}, ("Steps", "This challenge is cancelled.")),
    (
        "challenge_cancelled",
        {"title": "Steps", "is_release": True},
        ("Steps", "This challenge is no longer open to you."),
    ),
]


@pytest.mark.parametrize(("kind_name", "parameters", "expected_message"), STORED_EXAMPLES)
def test_stored_parameters_render(kind_name, parameters, expected_message):
    notification = Notification(kind=kind_name, parameters=parameters)

    with activate_locale(ClientLocale("en-GB", "Europe/London"), Tenant()) as formatter:
        assert render_message(notification, {}, formatter) == expected_message


def test_every_kind_has_a_stored_example():
    assert {kind_name for kind_name, _, _ in STORED_EXAMPLES} == set(KINDS)


def test_every_domain_with_notifications_is_listed():
    paths = settings.BASE_DIR.glob("foyer/*/notifications.py")

    modules = {import_module(f"foyer.{path.parent.name}.notifications") for path in paths}

    assert modules == {domain.notifications for domain in DOMAINS.values()}


def test_every_target_type_has_module():
    assert set(MODULE_BY_TARGET_TYPE) == set(TargetType)


@pytest.mark.parametrize("target_type", sorted({kind.target_type for kind in KINDS.values()}))
def test_target_type_has_visibility_query(target_type, membership):
    assert list(DOMAINS[target_type].list_visible_rows(membership, timezone.now())) == []
