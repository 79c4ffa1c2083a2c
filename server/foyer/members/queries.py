from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, OuterRef, QuerySet, UUIDField

from foyer.tenants.models import Group, Membership


def list_current_members() -> QuerySet[Membership]:
    """Return invited and active members, with `group_names`."""
    groups = Group.objects.filter(
        id__in=Func(
            OuterRef("group_ids"),
            template="(SELECT unnest(%(expressions)s))",
            output_field=UUIDField(),
        )
    )
    return (
        Membership.objects.exclude(status=Membership.Status.REMOVED)
        .select_related("invitation")
        .annotate(group_names=ArraySubquery(groups.order_by("name").values("name")))
        .order_by("name", "email")
    )


def map_statuses_by_email() -> dict[str, str]:
    """Map each address that has a membership to its status, for skipping it in an import."""
    memberships = Membership.objects.exclude(user=None).order_by("created_at")
    # The two addresses differ if the account's changed while the membership was not active.
    return {
        email: status
        for status, *emails in memberships.values_list("status", "email", "user__email")
        for email in emails
    }
