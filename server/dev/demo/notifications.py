"""A bell for each demo account, built from the rows that the account can open."""

from collections.abc import Iterator, Sequence
from datetime import datetime, timedelta
from typing import Any, NamedTuple

from django.utils import timezone

from dev.demo.organisations import DemoOrganisation
from foyer.assets.notifications import ASSET_ASSIGNED, AssetParameters
from foyer.assets.queries import list_visible_assets
from foyer.events import notifications as events
from foyer.events.models import RsvpStatus
from foyer.events.queries import build_open_filter, list_visible_events
from foyer.files.notifications import FILE_PUBLISHED, FileParameters
from foyer.files.queries import list_visible_files
from foyer.meetings import notifications as meetings
from foyer.meetings.queries import list_visible_meetings
from foyer.news.notifications import POST_PUBLISHED, PostParameters
from foyer.news.queries import list_visible_posts
from foyer.notifications.kinds import NotificationKind, Parameters
from foyer.notifications.services import build_notification
from foyer.tasks.models import TaskSource
from foyer.tasks.notifications import TASK_ASSIGNED, TaskParameters
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.models import Membership, TenantModel
from foyer.visits.models import VisitStatus
from foyer.visits.notifications import VISIT_ARRIVED, VisitParameters
from foyer.visits.queries import list_visible_visits

MIN_READ_AGE = timedelta(hours=3)


class DemoEntry(NamedTuple):
    age: timedelta
    kind: NotificationKind[Any]
    target: TenantModel
    parameters: Parameters
    concerned_members: Sequence[Membership] = ()


def list_event_entries(membership: Membership, now: datetime) -> Iterator[DemoEntry]:
    going_events = (
        list_visible_events(membership)
        .filter(starts_at__gt=now, rsvps__membership=membership, rsvps__status=RsvpStatus.GOING)
        .select_related("site", "tenant")
        .order_by("starts_at")
    )
    for event in going_events.exclude(capacity=None)[:1]:
        age = timedelta(minutes=8)
        yield DemoEntry(age, events.EVENT_PROMOTED, event, events.build_parameters(event))
    for event in going_events[1:2]:
        age = timedelta(days=1)
        yield DemoEntry(age, events.EVENT_MOVED, event, events.build_parameters(event))


def list_invitation_entries(membership: Membership, now: datetime) -> Iterator[DemoEntry]:
    """A guardian is asked about their dependants' event, and anyone else about their own."""
    all_events = list_visible_events(membership).filter(build_open_filter(now))
    all_events = all_events.select_related("site", "tenant").order_by("starts_at")
    if membership.dependants:
        due_events = all_events.filter(audience_group_ids=membership.dependants[0].group_ids)
    else:
        due_events = all_events.filter(reply_by__gt=now).exclude(rsvps__membership=membership)
    for event in due_events[:1]:
        age, parameters = timedelta(minutes=25), events.build_parameters(event)
        yield DemoEntry(age, events.EVENT_REPLY_DUE, event, parameters, membership.dependants)
    for event in all_events.filter(rsvps__membership=membership)[1:2]:
        age = timedelta(days=3)
        yield DemoEntry(age, events.EVENT_PUBLISHED, event, events.build_parameters(event))


def list_entries(membership: Membership, now: datetime) -> Iterator[DemoEntry]:
    yield from list_event_entries(membership, now)
    yield from list_invitation_entries(membership, now)
    for visit in list_visible_visits(membership).filter(status=VisitStatus.ARRIVED)[:1]:
        visit_parameters = VisitParameters(visit.visitor_name, "Reception", visit.company)
        yield DemoEntry(timedelta(hours=3), VISIT_ARRIVED, visit, visit_parameters)
    for post in list_visible_posts(membership, now).order_by("-published_at")[:1]:
        post_parameters = PostParameters(post.title, post.excerpt)
        yield DemoEntry(timedelta(hours=2), POST_PUBLISHED, post, post_parameters)
    for task in list_visible_tasks(membership).filter(source=TaskSource.ASSIGNED)[:1]:
        yield DemoEntry(timedelta(days=4), TASK_ASSIGNED, task, TaskParameters(task.title))
    upcoming_meetings = list_visible_meetings(membership).filter(starts_at__gt=now)
    for meeting in upcoming_meetings.order_by("starts_at")[:1]:
        meeting_parameters = meetings.build_parameters(meeting)
        yield DemoEntry(timedelta(days=5), meetings.MEETING_PUBLISHED, meeting, meeting_parameters)
    for file in list_visible_files(membership).order_by("name")[:1]:
        yield DemoEntry(timedelta(days=9), FILE_PUBLISHED, file, FileParameters(file.name))
    for asset in list_visible_assets(membership).order_by("tag")[:1]:
        asset_parameters = AssetParameters(asset.name, asset.tag, asset.due_back)
        yield DemoEntry(timedelta(days=21), ASSET_ASSIGNED, asset, asset_parameters)


def seed_notifications(organisation: DemoOrganisation) -> None:
    now = timezone.now()
    for membership in organisation.accounts.values():
        # Oldest first, because the bell is ordered by notification id.
        for entry in sorted(list_entries(membership, now), key=lambda entry: -entry.age):
            notification = build_notification(entry.kind, entry.target.id, entry.parameters)
            notification.sent_at = now - entry.age
            notification.save()
            notification.records.create(
                membership=membership,
                concerned_membership_ids=[member.id for member in entry.concerned_members],
                read=entry.age >= MIN_READ_AGE,
            )
