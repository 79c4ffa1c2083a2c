import json
from datetime import datetime, timedelta
from uuid import UUID

from django.db import models
from django.utils import timezone

from foyer.core.models import UuidModel
from foyer.mail.kinds import MailParameters
from foyer.tenants.encryption import decrypt_bytes, encrypt_bytes, load_cipher
from foyer.tenants.models import Tenant

DEFAULT_MAIL_EXPIRY = timedelta(days=3)


def compute_default_expiry() -> datetime:
    return timezone.now() + DEFAULT_MAIL_EXPIRY


class OutgoingMail(UuidModel):
    """An unsent e-mail. Not scoped, because mail about a deleted account has no tenant."""

    tenant = models.ForeignKey(Tenant, models.CASCADE, null=True, related_name="+")
    kind = models.CharField(max_length=64, default="")
    encrypted_parameters = models.BinaryField(default=b"")
    is_bulk = models.BooleanField(default=False)
    # How much of its tenant's mail was queued before it. A long queue delays no other tenant.
    queue_index = models.PositiveIntegerField(default=0)
    failure_count = models.PositiveIntegerField(default=0)
    due_at = models.DateTimeField(default=timezone.now)
    expires_at = models.DateTimeField(default=compute_default_expiry)

    class Meta:
        indexes = [
            models.Index(fields=["is_bulk", "queue_index", "due_at"], name="outgoing_mail_queue")
        ]

    @property
    def parameters(self) -> MailParameters:
        cipher = load_cipher(self.tenant_id)
        return json.loads(decrypt_bytes(cipher, bytes(self.encrypted_parameters)))


def encrypt_parameters(tenant_id: UUID | None, parameters: MailParameters) -> bytes:
    return encrypt_bytes(load_cipher(tenant_id), json.dumps(parameters).encode())
