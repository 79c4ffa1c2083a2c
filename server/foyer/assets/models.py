from django.db import models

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
