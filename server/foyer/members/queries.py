from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Func, OuterRef, QuerySet, UUIDField

from foyer.tenants.models import IS_INVITED, Group, Membership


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


def list_members_awaiting_invitation() -> QuerySet[Membership]:
    """Return the members whose invitation an import has deferred."""
    return Membership.objects.filter(IS_INVITED, invitation=None).exclude(email="")
