import secrets

from django.db import models
from django.utils import timezone

from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import Membership, TenantModel


def generate_secret() -> str:
    return secrets.token_hex(16)


class CalendarFeed(TenantModel):
    """Exists while the member's feed is on."""

    membership = models.OneToOneField(Membership, models.CASCADE, related_name="calendar_feed")
    secret = EncryptedTextField(default=generate_secret, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    last_fetched_at = models.DateTimeField(null=True, default=None, editable=False)
