"""Which rows an organiser manages: an administrator all, a leader those of the led groups.

Each filter reads the leaderships in its own query, so no check uses an outdated list.
"""

from collections.abc import Callable
from typing import TypeVar

from django.contrib.postgres.expressions import ArraySubquery
from django.core.exceptions import PermissionDenied
from django.db.models import Exists, Model, OuterRef, Q, QuerySet

from foyer.tenants.models import Guardianship, Leadership, Membership

RowT = TypeVar("RowT", bound=Model)

OUT_OF_SCOPE_MESSAGE = (
    "This would also affect people outside the groups that you lead. Ask an administrator."
)


def list_led_group_ids(leader: Membership) -> QuerySet:
    return Leadership.objects.filter(membership_id=leader.id).values("group_id")


def build_led_member_filter(leader: Membership, prefix: str = "") -> Q:
    return Q(**{f"{prefix}group_ids__overlap": ArraySubquery(list_led_group_ids(leader))})


def build_led_audience_filter(leader: Membership, prefix: str = "") -> Q:
    """An empty audience means every member, so it does not match."""
    path, group_ids = f"{prefix}audience_group_ids", ArraySubquery(list_led_group_ids(leader))
    return Q(**{f"{path}__contained_by": group_ids}) & ~Q(**{path: []})


def build_led_reply_filter(leader: Membership, prefix: str) -> Q:
    """A past event or meeting keeps the replies of members who have since left the group."""
    is_led_member = build_led_member_filter(leader, "membership__")
    return build_led_audience_filter(leader, prefix) & is_led_member


def build_led_assignment_filter(leader: Membership, prefix: str = "") -> Q:
    """The audience of a task assignment is its groups and the members who have the task."""
    assignees = Membership.objects.filter(
        tasks__assignment_id=OuterRef(f"{prefix}id"), status=Membership.Status.ACTIVE
    )
    has_only_members = Q(**{f"{prefix}audience_group_ids": []}) & Exists(assignees)
    has_other_members = Exists(assignees.exclude(build_led_member_filter(leader)))
    return (build_led_audience_filter(leader, prefix) | has_only_members) & ~has_other_members


def build_led_task_filter(leader: Membership) -> Q:
    """An assignment keeps the tasks of removed members, who may never have been in the group."""
    is_led_member = build_led_member_filter(leader, "membership__")
    return build_led_assignment_filter(leader, "assignment__") & is_led_member


# A leader manages no row of a model that is not listed here.
LEADER_FILTERS: dict[str, Callable[[Membership], Q]] = {
    "events.Event": build_led_audience_filter,
    "events.Rsvp": lambda leader: build_led_reply_filter(leader, "event__"),
    "forms.Form": build_led_audience_filter,
    "meetings.Meeting": build_led_audience_filter,
    "meetings.MeetingResponse": lambda leader: build_led_reply_filter(leader, "meeting__"),
    "news.Post": build_led_audience_filter,
    "tasks.Task": build_led_task_filter,
    "tasks.TaskAssignment": build_led_assignment_filter,
    "tenants.Group": lambda leader: Q(id__in=list_led_group_ids(leader)),
    "tenants.Membership": build_led_member_filter,
}


def filter_managed(actor: Membership, rows: QuerySet[RowT]) -> QuerySet[RowT]:
    if actor.is_administrator:
        return rows
    build_filter = LEADER_FILTERS.get(rows.model._meta.label)
    return rows.filter(build_filter(actor)) if build_filter else rows.none()


def list_managed_rows(actor: Membership, model: type[RowT]) -> QuerySet[RowT]:
    return filter_managed(actor, model._default_manager.all())


def list_visible_members(actor: Membership) -> QuerySet[Membership]:
    """Return the members that `actor` manages, their guardians, and `actor`."""
    members = list_managed_rows(actor, Membership)
    if actor.is_administrator:
        return members
    guardian_ids = Guardianship.objects.filter(dependant__in=members).values("guardian_id")
    return members | Membership.objects.filter(Q(id__in=guardian_ids) | Q(id=actor.id))


def manages_all(actor: Membership, rows: QuerySet) -> bool:
    return actor.is_administrator or filter_managed(actor, rows).count() == rows.count()


def require_managed(actor: Membership, rows: QuerySet) -> None:
    """Raise PermissionDenied unless `actor` manages all of `rows`. Hold the tenant's lock."""
    if not manages_all(actor, rows):
        raise PermissionDenied(OUT_OF_SCOPE_MESSAGE)
