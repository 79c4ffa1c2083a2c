from django.contrib.postgres.expressions import ArraySubquery
from django.db.models import CharField, Func, OuterRef, QuerySet, UUIDField, Value
from django.db.models.functions import Coalesce, NullIf

from foyer.tenants.models import IS_INVITED, Group, Membership


def list_current_members() -> QuerySet[Membership]:
    """Return invited and active members, with the names of their groups and relatives."""
    groups = Group.objects.filter(
        id__in=Func(
            OuterRef("group_ids"),
            template="(SELECT unnest(%(expressions)s))",
            output_field=UUIDField(),
        )
    )
    names = Membership.objects.order_by("name").values(
        label=Coalesce(NullIf("name", Value("")), "email", output_field=CharField())
    )
    return (
        Membership.objects.exclude(status=Membership.Status.REMOVED)
        .select_related("invitation")
        .annotate(
            group_names=ArraySubquery(groups.order_by("name").values("name")),
            guardian_names=ArraySubquery(names.filter(dependant_links__dependant=OuterRef("id"))),
            dependant_names=ArraySubquery(names.filter(guardian_links__guardian=OuterRef("id"))),
        )
        .order_by("name", "email")
    )


def list_members_awaiting_invitation() -> QuerySet[Membership]:
    """Return the members whose invitation an import has deferred."""
    return Membership.objects.filter(IS_INVITED, invitation=None).exclude(email="")


def list_guardian_candidates() -> QuerySet[Membership]:
    members = Membership.objects.exclude(status=Membership.Status.REMOVED)
    return members.filter(user__isnull=False, guardian_links=None).order_by("name", "email")
