"""The domains that send notifications, and all of their kinds."""

from collections.abc import Callable, Sequence
from datetime import datetime
from types import ModuleType
from typing import Any, NamedTuple

from django.db.models import QuerySet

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
from foyer.tenants.models import Membership, Tenant
from foyer.tenants.modules import TargetType
from foyer.visits import notifications as visits
from foyer.visits.queries import list_visible_visits

# The current values of a target, by the name of a column or of a parameter.
TargetValues = dict[str, Any]


class Domain(NamedTuple):
    # The domain's notifications.py, which defines its kinds.
    notifications: ModuleType
    list_visible_rows: Callable[[Membership, datetime], QuerySet[Any]]
    # The columns that are read from the target. Each replaces the parameter of the same name, so
    # that the text follows a correction.
    target_fields: Sequence[str]
    # Returns the parameters that follow a column of another name.
    derive_parameters: Callable[[TargetValues, Tenant], TargetValues] = lambda row, tenant: {}
    # Visibility of a personal target depends on the member; of any other, only on their groups.
    is_personal: bool = False


# What invitations.py reads.
MEETING_REPLY_FIELDS = ("title", "starts_at", "ends_at", "cancelled_at", "audience_group_ids")
EVENT_REPLY_FIELDS = (
    *MEETING_REPLY_FIELDS,
    "capacity",
    "accepted_count",
    "waitlist_count",
    "rsvp_version",
)

# By target type, in the order of the app's notification settings.
DOMAINS: dict[str, Domain] = {
    TargetType.EVENT: Domain(
        events,
        lambda member, now: list_visible_events(member),
        [*EVENT_REPLY_FIELDS, "is_all_day", "reply_by", "address", "site__name"],
        lambda row, tenant: {
            "site_name": row["site__name"] or row["address"],
            "time_zone": tenant.time_zone,
        },
    ),
    TargetType.MEETING: Domain(
        meetings,
        lambda member, now: list_visible_meetings(member),
        [*MEETING_REPLY_FIELDS, "site__name"],
        lambda row, tenant: {"meeting_title": row["title"], "site_name": row["site__name"] or ""},
    ),
    TargetType.TASK: Domain(
        tasks,
        lambda member, now: list_visible_tasks(member),
        ["title", "due_at", "due_on"],
        is_personal=True,
    ),
    TargetType.BOOKING: Domain(
        bookings,
        lambda member, now: list_visible_bookings(member),
        ["resource__name", "resource__site__name", "resource__site__address"],
        lambda row, tenant: {
            "resource_name": row["resource__name"],
            "site_name": row["resource__site__name"] or "",
            "site_address": row["resource__site__address"] or "",
        },
        is_personal=True,
    ),
    TargetType.POST: Domain(news, list_visible_posts, ["title", "excerpt"]),
    TargetType.ARTICLE: Domain(
        knowledge, lambda member, now: list_visible_articles(member), ["title", "excerpt", "due_on"]
    ),
    TargetType.FILE: Domain(files, lambda member, now: list_visible_files(member), ["name"]),
    TargetType.FORM: Domain(
        forms, lambda member, now: list_visible_forms(member), ["title", "due_on"]
    ),
    TargetType.SUBMISSION: Domain(
        forms,
        lambda member, now: list_own_submissions(member),
        ["form_title"],
        lambda row, tenant: {"title": row["form_title"]},
        is_personal=True,
    ),
    TargetType.FEEDBACK: Domain(
        feedback, lambda member, now: list_visible_feedback(member), [], is_personal=True
    ),
    TargetType.ASSET: Domain(
        assets,
        lambda member, now: list_visible_assets(member),
        ["name", "tag", "due_back"],
        is_personal=True,
    ),
    # A visit cannot be edited after its arrival.
    TargetType.VISIT: Domain(
        visits, lambda member, now: list_visible_visits(member), [], is_personal=True
    ),
    TargetType.CHALLENGE: Domain(
        challenges,
        lambda member, now: list_visible_challenges(member),
        ["title", "starts_on", "ends_on"],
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


def is_cancellation(kind_name: str) -> bool:
    # A row with `stored_message` may have no kind.
    return kind_name in KINDS and KINDS[kind_name].is_cancellation


def is_answerable(kind_name: str) -> bool:
    return kind_name in KINDS and KINDS[kind_name].is_answerable
