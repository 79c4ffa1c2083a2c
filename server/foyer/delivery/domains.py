"""The domains that send notifications, and all of their kinds."""

from collections.abc import Callable, Mapping
from datetime import datetime
from types import ModuleType
from typing import Any, NamedTuple

from django.db.models import Expression, QuerySet, TextField, Value
from django.db.models.functions import Coalesce

from foyer.assets import notifications as assets
from foyer.assets.queries import list_visible_assets
from foyer.bookings import notifications as bookings
from foyer.bookings.queries import list_visible_bookings
from foyer.challenges import notifications as challenges
from foyer.challenges.queries import list_visible_challenges
from foyer.events import notifications as events
from foyer.events.queries import list_visible_events
from foyer.feedback import notifications as feedback
from foyer.feedback.queries import list_visible_feedback
from foyer.files import notifications as files
from foyer.files.queries import list_visible_files
from foyer.forms import notifications as forms
from foyer.forms.queries import list_own_submissions, list_visible_forms
from foyer.knowledge import notifications as knowledge
from foyer.knowledge.queries import list_visible_articles
from foyer.meetings import notifications as meetings
from foyer.meetings.queries import list_visible_meetings
from foyer.news import notifications as news
from foyer.news.queries import list_visible_posts
from foyer.notifications.kinds import NotificationKind
from foyer.notifications.models import Notification
from foyer.tasks import notifications as tasks
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.models import Membership
from foyer.tenants.modules import TargetType
from foyer.visits import notifications as visits
from foyer.visits.queries import list_visible_visits


class Domain(NamedTuple):
    # The domain's notifications.py, which defines its kinds.
    notifications: ModuleType
    list_visible_rows: Callable[[Membership, datetime], QuerySet[Any]]
    # The parameters that follow a correction of the target, and the values that invitations.py
    # reads, each with the column that holds it.
    target_fields: Mapping[str, str | Expression]
    # Visibility of a personal target depends on the member; of any other, only on their groups.
    is_personal: bool = False


EXCERPT_FIELDS = {"title": "title", "excerpt": "excerpt"}
DUE_FIELDS = {"title": "title", "due_on": "due_on"}
MEETING_REPLY_FIELDS = ("title", "starts_at", "ends_at", "cancelled_at", "audience_group_ids")
MEETING_FIELDS: dict[str, str | Expression] = {
    **{name: name for name in MEETING_REPLY_FIELDS},
    "meeting_title": "title",
    "site_name": Coalesce("site__name", Value("")),
}
EVENT_REPLY_FIELDS = (
    *MEETING_REPLY_FIELDS,
    "capacity",
    "accepted_count",
    "waitlist_count",
    "rsvp_version",
)
EVENT_FIELDS: dict[str, str | Expression] = {
    **{name: name for name in EVENT_REPLY_FIELDS},
    "site_name": Coalesce("site__name", "address"),
    "is_all_day": "is_all_day",
    "time_zone": "tenant__time_zone",
    "reply_by": "reply_by",
}

# By target type, in the order of the app's notification settings.
DOMAINS: dict[str, Domain] = {
    TargetType.EVENT: Domain(events, lambda member, now: list_visible_events(member), EVENT_FIELDS),
    TargetType.MEETING: Domain(
        meetings, lambda member, now: list_visible_meetings(member), MEETING_FIELDS
    ),
    TargetType.TASK: Domain(
        tasks,
        lambda member, now: list_visible_tasks(member),
        {"title": "title", "due_at": "due_at", "due_on": "due_on"},
        is_personal=True,
    ),
    TargetType.BOOKING: Domain(
        bookings,
        lambda member, now: list_visible_bookings(member),
        {
            "resource_name": "resource__name",
            "site_name": Coalesce("resource__site__name", Value("")),
            "site_address": Coalesce(
                "resource__site__address", Value(""), output_field=TextField()
            ),
        },
        is_personal=True,
    ),
    TargetType.POST: Domain(news, list_visible_posts, EXCERPT_FIELDS),
    TargetType.ARTICLE: Domain(
        knowledge, lambda member, now: list_visible_articles(member), EXCERPT_FIELDS | DUE_FIELDS
    ),
    TargetType.FILE: Domain(
        files, lambda member, now: list_visible_files(member), {"name": "name"}
    ),
    TargetType.FORM: Domain(forms, lambda member, now: list_visible_forms(member), DUE_FIELDS),
    TargetType.SUBMISSION: Domain(
        forms,
        lambda member, now: list_own_submissions(member),
        {"title": "form_title"},
        is_personal=True,
    ),
    TargetType.FEEDBACK: Domain(
        feedback, lambda member, now: list_visible_feedback(member), {}, is_personal=True
    ),
    TargetType.ASSET: Domain(
        assets,
        lambda member, now: list_visible_assets(member),
        {"name": "name", "tag": "tag", "due_back": "due_back"},
        is_personal=True,
    ),
    # A visit cannot be edited after its arrival.
    TargetType.VISIT: Domain(
        visits, lambda member, now: list_visible_visits(member), {}, is_personal=True
    ),
    TargetType.CHALLENGE: Domain(
        challenges,
        lambda member, now: list_visible_challenges(member),
        {"title": "title", "starts_on": "starts_on", "ends_on": "ends_on"},
    ),
}

KINDS: dict[str, NotificationKind[Any]] = {
    value.name: value
    for domain in DOMAINS.values()
    for value in vars(domain.notifications).values()
    if isinstance(value, NotificationKind)
}


def get_expiry_time(notification: Notification) -> datetime:
    return notification.sent_at + KINDS[notification.kind].expiry


def is_cancellation(notification: Notification) -> bool:
    # A row with `stored_message` may have no kind.
    return notification.kind in KINDS and KINDS[notification.kind].is_cancellation


def is_answerable(notification: Notification) -> bool:
    return notification.kind in KINDS and KINDS[notification.kind].is_answerable
