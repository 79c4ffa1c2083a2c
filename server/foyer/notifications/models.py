from django.db import models
from django.utils import timezone

from foyer.notifications.kinds import NotificationKind, TargetType
from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import Membership, TenantModel


class NotificationRecord(TenantModel):
    membership = models.ForeignKey(Membership, models.CASCADE, related_name="notifications")
    kind = models.CharField(max_length=32, choices=NotificationKind.choices, blank=True)
    title = EncryptedTextField()
    body = EncryptedTextField(blank=True)
    target_type = models.CharField(max_length=20, choices=TargetType.choices)
    target_id = models.UUIDField()
    read = models.BooleanField(default=False)
    sent_at = models.DateTimeField(default=timezone.now)
