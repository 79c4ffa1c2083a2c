"""Content that can be limited to groups. No groups means every member."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from django.contrib.postgres.fields import ArrayField
from django.db import models

from foyer.tenants.models.membership import Membership, validate_group_ids
from foyer.tenants.models.scoped import TenantModel


class AudienceModel(TenantModel):
    audience_group_ids = ArrayField(
        models.UUIDField(), default=list, blank=True, verbose_name="audience"
    )

    class Meta:
        abstract = True

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        if field.name == "audience_group_ids":
            validate_group_ids(self.audience_group_ids)

    def list_audience_memberships(self) -> models.QuerySet[Membership]:
        return Membership.objects.filter(build_member_filter(self.audience_group_ids))

    def list_invited_memberships(self) -> models.QuerySet[Membership]:
        """Return the active memberships for which `is_participant` is true."""
        return self.list_audience_memberships().filter(is_guardian_only=False)

    def is_participant(self, membership: Membership) -> bool:
        return membership.is_in_audience(self.audience_group_ids)

    def list_family_participants(self, membership: Membership) -> list[Membership]:
        return membership.list_family_in_audience(self.audience_group_ids)


def build_member_filter(audience_group_ids: Sequence[UUID]) -> models.Q:
    """Match the memberships that a row with `audience_group_ids` is shared with."""
    is_active = models.Q(status=Membership.Status.ACTIVE)
    if not audience_group_ids:
        return is_active
    return is_active & models.Q(group_ids__overlap=list(audience_group_ids))


@ArrayField.register_lookup
class SharedWith(models.Lookup):
    """`Q(field=[]) | Q(field__overlap=group_ids)` as one lookup, which is much cheaper to build.

    `group_ids` is a list or an F().
    """

    lookup_name = "shared_with"
    prepare_rhs = False

    def as_sql(self, compiler: Any, connection: Any) -> tuple[str, Any]:
        column, _ = compiler.compile(self.lhs)
        group_ids, parameters = self.process_rhs(compiler, connection)
        return f"({column} = '{{}}' OR {column} && {group_ids}::uuid[])", parameters


def build_group_filter(group_ids: Sequence[UUID]) -> models.Q:
    """Match the rows shared with everyone or with one of `group_ids`."""
    return models.Q(audience_group_ids__shared_with=list(group_ids))


def build_audience_filter(membership: Membership) -> models.Q:
    """Match the rows that `membership` sees: those shared with them or with a dependant."""
    return build_group_filter([id for member in membership.family for id in member.group_ids])


def build_own_audience_filter(membership: Membership) -> models.Q:
    """Match the rows shared with `membership`, ignoring the groups of their dependants."""
    return build_group_filter(membership.group_ids)


def build_participant_filter(membership: Membership) -> models.Q:
    """Match the rows for which `is_participant(membership)` is true."""
    if membership.is_guardian_only:
        return models.Q(id__in=[])
    return build_own_audience_filter(membership)
