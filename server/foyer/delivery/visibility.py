"""Decides which members can open a notification's target."""

from collections.abc import Callable, Collection, Hashable
from datetime import datetime
from typing import Any
from uuid import UUID

from django.db.models import QuerySet

from foyer.assets.queries import list_visible_assets
from foyer.bookings.queries import list_visible_bookings
from foyer.challenges.queries import list_visible_challenges
from foyer.events.queries import list_visible_events
from foyer.files.queries import list_visible_files
from foyer.forms.queries import list_visible_forms
from foyer.knowledge.queries import list_visible_articles
from foyer.meetings.queries import list_visible_meetings
from foyer.news.queries import list_visible_posts
from foyer.notifications.kinds import TargetType
from foyer.notifications.models import Notification
from foyer.tasks.queries import list_visible_tasks
from foyer.tenants.models import Membership
from foyer.visits.queries import list_visible_visits

VisibilityQuery = Callable[[Membership, datetime], QuerySet[Any]]

# The result of these depends only on the member's groups.
SHARED_TARGET_QUERIES: dict[str, VisibilityQuery] = {
    TargetType.ARTICLE: lambda membership, now: list_visible_articles(membership),
    TargetType.CHALLENGE: lambda membership, now: list_visible_challenges(membership),
    TargetType.EVENT: lambda membership, now: list_visible_events(membership),
    TargetType.FILE: lambda membership, now: list_visible_files(membership),
    TargetType.FORM: lambda membership, now: list_visible_forms(membership),
    TargetType.MEETING: lambda membership, now: list_visible_meetings(membership),
    TargetType.POST: list_visible_posts,
}
PERSONAL_TARGET_QUERIES: dict[str, VisibilityQuery] = {
    TargetType.ASSET: lambda membership, now: list_visible_assets(membership),
    TargetType.BOOKING: lambda membership, now: list_visible_bookings(membership),
    TargetType.TASK: lambda membership, now: list_visible_tasks(membership),
    TargetType.VISIT: lambda membership, now: list_visible_visits(membership),
}
VISIBILITY_QUERIES = SHARED_TARGET_QUERIES | PERSONAL_TARGET_QUERIES


def list_members_with_access(
    notification: Notification, membership_ids: Collection[UUID], now: datetime
) -> set[UUID]:
    """Return those who can open the target. A shared target is queried once per set of groups."""
    is_shared = notification.target_type in SHARED_TARGET_QUERIES
    equivalent_ids: dict[Hashable, list[UUID]] = {}
    memberships = Membership.objects.filter(id__in=membership_ids)
    for membership_id, group_ids in memberships.values_list("id", "group_ids"):
        key = frozenset(group_ids) if is_shared else membership_id
        equivalent_ids.setdefault(key, []).append(membership_id)

    list_visible_rows = VISIBILITY_QUERIES[notification.target_type]
    ids_with_access = set()
    for ids in equivalent_ids.values():
        membership = Membership.objects.select_related("tenant").get(id=ids[0])
        if list_visible_rows(membership, now).filter(id=notification.target_id).exists():
            ids_with_access.update(ids)
    return ids_with_access
