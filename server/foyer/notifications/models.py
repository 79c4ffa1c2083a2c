from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from foyer.accounts.models import DeviceSession, User
from foyer.core.models import UuidModel
from foyer.notifications.kinds import NotificationKind, TargetType
from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import Membership, TenantModel

PUSH_TOKEN_MAX_LENGTH = 1024


class NotificationRecord(TenantModel):
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=32, choices=NotificationKind.choices, blank=True)
    title = EncryptedTextField()
    body = EncryptedTextField(blank=True)
    target_type = models.CharField(max_length=20, choices=TargetType.choices)
    target_id = models.UUIDField()
    read = models.BooleanField(default=False)
    sent_at = models.DateTimeField(default=timezone.now)

    class Meta:
        indexes = [
            models.Index(fields=["membership", "-sent_at", "-id"], name="notification_newest"),
            models.Index(
                fields=["membership", "tenant", "target_type"],
                condition=models.Q(read=False),
                name="notification_unread",
            ),
        ]


class PendingDelivery(TenantModel):
    """An outbox row: records of one `notify_members` call that still have to go by `route`."""

    class Route(models.TextChoices):
        SOCKET = "socket"
        PUSH = "push"
        EMAIL = "email"

    route = models.CharField(max_length=10, choices=Route.choices, default=Route.SOCKET)
    kind = models.CharField(max_length=32, choices=NotificationKind.choices)
    record_ids = ArrayField(models.UUIDField())
    # A retry skips the PushTokens that the relay has accepted.
    accepted_token_ids = ArrayField(models.UUIDField(), default=list)
    failure_count = models.PositiveIntegerField(default=0)
    created_at = models.DateTimeField(default=timezone.now)
    due_at = models.DateTimeField(default=timezone.now)


class MutedKind(TenantModel):
    """A kind that reaches the member's bell without a banner, push or e-mail."""

    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="muted_kinds", db_index=False
    )
    kind = models.CharField(max_length=32, choices=NotificationKind.choices)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "kind"], name="muted_kind_unique")
        ]


class PushToken(UuidModel):
    """A device's APNs or FCM token. Revoking `device_session` deletes it."""

    class Platform(models.TextChoices):
        IOS = "ios", "iOS"
        ANDROID = "android"

    user = models.ForeignKey(User, models.CASCADE, related_name="push_tokens")
    device_session = models.OneToOneField(DeviceSession, models.CASCADE, related_name="push_token")
    token = models.CharField(max_length=PUSH_TOKEN_MAX_LENGTH, unique=True)
    platform = models.CharField(max_length=10, choices=Platform.choices)
