from django.db import models
from django.utils import timezone

from foyer.tenants.models import Membership, Tenant, TenantModel


class OrganisationSettings(Tenant):
    """Gives the administrator's settings page an admin apart from the operator's tenant list."""

    class Meta:
        proxy = True
        verbose_name = "settings"
        verbose_name_plural = "settings"


class Invitation(TenantModel):
    """The delivery state of a membership's latest invitation e-mail."""

    class Status(models.TextChoices):
        QUEUED = "queued"
        SENT = "sent"
        FAILED = "failed"

    membership = models.OneToOneField(Membership, models.CASCADE, related_name="invitation")
    status = models.CharField(max_length=10, choices=Status.choices, default=Status.QUEUED)
    sent_at = models.DateTimeField(null=True, blank=True)


class MemberImport(TenantModel):
    """An uploaded member list, kept from its preview until it is confirmed or expires."""

    encrypted_content = models.BinaryField()
    created_at = models.DateTimeField(default=timezone.now)
