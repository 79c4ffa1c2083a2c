from cryptography.hazmat.primitives.ciphers.aead import AESGCM
from django.db import models
from django.db.models import Q
from django.utils import timezone

from foyer.accounts.models import User
from foyer.core.models import UuidModel
from foyer.tenants.encryption import decrypt_bytes, encrypt_bytes, load_cipher
from foyer.tenants.models import Tenant

MESSAGE_MAX_LENGTH = 5000


class FeedbackChannel(models.TextChoices):
    ORGANISATION = "organisation"
    APP_MAKER = "app_maker"


class Feedback(UuidModel):
    """Not scoped, because app-maker rows have no tenant. Read it through queries.py."""

    user = models.ForeignKey(User, models.CASCADE, related_name="feedback")
    tenant = models.ForeignKey(Tenant, models.CASCADE, null=True, related_name="+", db_index=False)
    channel = models.CharField(max_length=20, choices=FeedbackChannel.choices)
    encrypted_message = models.BinaryField()
    screenshot_key = models.CharField(max_length=255, blank=True)
    app_version = models.CharField(max_length=100, blank=True)
    platform = models.CharField(max_length=100, blank=True)
    created_at = models.DateTimeField("sent", default=timezone.now)
    # Empty until an administrator answers.
    encrypted_reply = models.BinaryField(default=b"")
    replied_at = models.DateTimeField(null=True, editable=False)
    is_handled = models.BooleanField("handled", default=False)

    class Meta:
        verbose_name_plural = "feedback"
        indexes = [
            models.Index(fields=["tenant", "-created_at", "-id"], name="feedback_by_time"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(channel=FeedbackChannel.ORGANISATION, tenant__isnull=False)
                | Q(channel=FeedbackChannel.APP_MAKER, tenant__isnull=True),
                name="feedback_tenant_matches_channel",
            )
        ]

    def __str__(self) -> str:
        day = timezone.localdate(self.created_at)
        return f"Feedback of {day.day} {day:%b %Y}"

    def get_cipher(self) -> AESGCM:
        """Return the cipher of the message, the reply and the screenshot."""
        return load_cipher(self.tenant_id)

    @property
    def message(self) -> str:
        return decrypt_bytes(self.get_cipher(), bytes(self.encrypted_message)).decode()

    @message.setter
    def message(self, text: str) -> None:
        self.encrypted_message = encrypt_bytes(self.get_cipher(), text.encode())

    @property
    def reply(self) -> str:
        if not self.encrypted_reply:
            return ""
        return decrypt_bytes(self.get_cipher(), bytes(self.encrypted_reply)).decode()

    @reply.setter
    def reply(self, text: str) -> None:
        self.encrypted_reply = encrypt_bytes(self.get_cipher(), text.encode()) if text else b""


class AppMakerFeedback(Feedback):
    """Gives the operator's admin a model of its own."""

    class Meta:
        proxy = True
        verbose_name = verbose_name_plural = "app feedback"
