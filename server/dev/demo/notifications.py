"""A bell for each demo account, built from the rows that the account can open."""

from collections.abc import Iterator
from datetime import datetime, timedelta
from typing import NamedTuple

from django.utils import timezone

from dev.demo.organisations import DemoOrganisation
from foyer.assets.queries import list_visible_assets
from foyer.events.models import RsvpStatus
from foyer.events.notifications import format_time_and_site
from foyer.events.queries import list_visible_events
from foyer.files.queries import list_visible_files
from foyer.meetings.queries import list_visible_meetings
from foyer.news.queries import list_visible_posts
from foyer.notifications.kinds import NotificationKind as Kind
from foyer.notifications.models import NotificationRecord
from foyer.tasks.models import TaskSource
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.models import Membership, TenantModel
from foyer.visits.models import VisitStatus
from foyer.visits.queries import list_visible_visits

AGE_BY_KIND = {
    Kind.EVENT_PROMOTED: timedelta(minutes=8),
    Kind.VISIT_ARRIVED: timedelta(minutes=25),
    Kind.POST_PUBLISHED: timedelta(hours=2),
    Kind.EVENT_MOVED: timedelta(days=1),
    Kind.TASK_ASSIGNED: timedelta(days=4),
    Kind.MEETING_PUBLISHED: timedelta(days=5),
    Kind.FILE_PUBLISHED: timedelta(days=9),
    Kind.ASSET_ASSIGNED: timedelta(days=21),
}
MIN_READ_AGE = timedelta(days=1)


class DemoEntry(NamedTuple):
    kind: Kind
    target: TenantModel
    title: str
    body: str


def list_event_entries(membership: Membership, now: datetime) -> Iterator[DemoEntry]:
    going_events = (
        list_visible_events(membership)
        .filter(starts_at__gt=now, rsvps__membership=membership, rsvps__status=RsvpStatus.GOING)
        .select_related("site", "tenant")
        .order_by("starts_at")
    )
    for event in going_events.exclude(capacity=None)[:1]:
        body = "A place came free and it’s yours."
        yield DemoEntry(Kind.EVENT_PROMOTED, event, f"You’re in: {event.title}", body)
    for event in going_events[1:2]:
        body = f"Now {format_time_and_site(event)}"
        yield DemoEntry(Kind.EVENT_MOVED, event, f"{event.title} has moved", body)


def list_entries(membership: Membership, now: datetime) -> Iterator[DemoEntry]:
    yield from list_event_entries(membership, now)
    for visit in list_visible_visits(membership).filter(status=VisitStatus.ARRIVED)[:1]:
        title = f"{visit.visitor_name} has arrived"
        yield DemoEntry(Kind.VISIT_ARRIVED, visit, title, "Waiting at reception.")
    for post in list_visible_posts(membership, timezone.now()).order_by("-published_at")[:1]:
        yield DemoEntry(Kind.POST_PUBLISHED, post, post.title, post.excerpt)
    for task in list_visible_tasks(membership).filter(source=TaskSource.ASSIGNED)[:1]:
        yield DemoEntry(Kind.TASK_ASSIGNED, task, "New task for you", task.title)
    meetings = list_visible_meetings(membership).filter(starts_at__gt=now).order_by("starts_at")
    for meeting in meetings[:1]:
        yield DemoEntry(Kind.MEETING_PUBLISHED, meeting, meeting.title, "Can you make it?")
    for file in list_visible_files(membership).order_by("name")[:1]:
        yield DemoEntry(Kind.FILE_PUBLISHED, file, file.name, "A file was shared with you.")
    for asset in list_visible_assets(membership).order_by("tag")[:1]:
        yield DemoEntry(Kind.ASSET_ASSIGNED, asset, f"Assigned to you: {asset.name}", asset.tag)


def seed_notifications(organisation: DemoOrganisation) -> None:
    now = timezone.now()
    NotificationRecord.objects.bulk_create(
        NotificationRecord(
            membership=membership,
            kind=entry.kind,
            title=entry.title,
            body=entry.body,
            target_type=entry.kind.target_type,
            target_id=entry.target.id,
            read=AGE_BY_KIND[entry.kind] >= MIN_READ_AGE,
            sent_at=now - AGE_BY_KIND[entry.kind],
        )
        for membership in organisation.accounts.values()
        for entry in list_entries(membership, now)
    )
