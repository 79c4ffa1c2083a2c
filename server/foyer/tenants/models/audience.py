"""Content that can be limited to groups. No groups means every member."""

from django.contrib.postgres.fields import ArrayField
from django.db import models

from foyer.tenants.models.membership import Membership
from foyer.tenants.models.scoped import TenantModel


class AudienceModel(TenantModel):
    audience_group_ids = ArrayField(
        models.UUIDField(), default=list, blank=True, verbose_name="audience"
    )

    class Meta:
        abstract = True

    def list_audience_memberships(self) -> models.QuerySet[Membership]:
        memberships = Membership.objects.filter(status=Membership.Status.ACTIVE)
        if self.audience_group_ids:
            return memberships.filter(group_ids__overlap=self.audience_group_ids)
        return memberships


def build_audience_filter(membership: Membership, prefix: str = "") -> models.Q:
    """Match the rows shared with `membership`. `prefix` is a relation path such as "event__"."""
    is_for_everyone = models.Q((f"{prefix}audience_group_ids", []))
    if not membership.group_ids:
        return is_for_everyone
    shares_group = models.Q((f"{prefix}audience_group_ids__overlap", membership.group_ids))
    return is_for_everyone | shares_group
