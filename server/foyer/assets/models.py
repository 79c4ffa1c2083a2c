from django.db import models
from django.utils import timezone

from foyer.tenants.models import Membership, TenantModel


class Asset(TenantModel):
    tag = models.CharField(max_length=50, help_text="The label on the item, such as RRC-0142.")
    name = models.CharField(max_length=200)
    condition = models.CharField(max_length=200, blank=True)
    assignee = models.ForeignKey(
        Membership,
        models.SET_NULL,
        null=True,
        blank=True,
        related_name="assets",
        limit_choices_to={"status": "active"},
    )
    due_back = models.DateField(null=True, blank=True)
    # Both fields change only in services.py, under this row's lock.
    assigned_at = models.DateTimeField(null=True, editable=False)
    is_due_notified = models.BooleanField(default=False, editable=False)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["tenant", "tag"], name="asset_unique_tag")]

    def __str__(self) -> str:
        return f"{self.tag}, {self.name}"


class AssetAssignment(TenantModel):
    """A period in which a member had an asset. The current one has no `returned_at`."""

    asset = models.ForeignKey(Asset, models.CASCADE, related_name="assignments")
    membership = models.ForeignKey(Membership, models.CASCADE, related_name="asset_assignments")
    assigned_at = models.DateTimeField(default=timezone.now)
    returned_at = models.DateTimeField(null=True, blank=True)

    def __str__(self) -> str:
        return f"{self.asset} with {self.membership}"
