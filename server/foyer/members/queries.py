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
        .select_related("user", "invitation")
        .annotate(group_names=ArraySubquery(groups.order_by("name").values("name")))
        .order_by("name", "user__email")
    )
