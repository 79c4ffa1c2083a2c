from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import Case, F, Func, OuterRef, Q, QuerySet, UUIDField, When

from foyer.tenants.models import Group, Membership


def list_current_members() -> QuerySet[Membership]:
    """Return invited and active members, with `name` and `group_names`.

    `name` is Membership.visible_name in SQL, so searching and sorting reveal no other name.
    """
    has_own_name = Q(status=Membership.Status.ACTIVE) & ~Q(user__display_name="")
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
        .annotate(
            name=Case(When(has_own_name, then=F("user__display_name")), default=F("invited_name")),
            group_names=ArraySubquery(groups.order_by("name").values("name")),
        )
        .order_by("name", "user__email")
    )
