from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from foyer.accounts.models import DeviceSession, User
from foyer.core.models import UuidModel
from foyer.tenants.fields import EncryptedJsonField
from foyer.tenants.models import Membership, Tenant, TenantModel

KIND_MAX_LENGTH = 64
PUSH_TOKEN_MAX_LENGTH = 1024


class Notification(TenantModel):
    """One fact, rendered for each reader. Kinds have no `choices`, so they need no migration."""

    # Sequential, so that an index of the records alone orders a member's bell by time.
    id = models.BigAutoField(primary_key=True)  # type: ignore[assignment]
    kind = models.CharField(max_length=KIND_MAX_LENGTH, default="")
    target_type = models.CharField(max_length=32, default="")
    target_id = models.UUIDField(db_index=True)
    parameters = EncryptedJsonField(null=True, default=None)
    # The `title` and `body` of a row that was stored as text. Shown until the target is corrected.
    stored_message = EncryptedJsonField(null=True, default=None)
    # Copied from the kind, so that a sender can override them with `dataclasses.replace`.
    is_urgent = models.BooleanField(default=False)
    has_email_fallback = models.BooleanField(default=False)
    sent_at = models.DateTimeField(default=timezone.now)


class NotificationRecord(TenantModel):
    """A notification in one member's bell. Delete through `delete_records`."""

    # A record is inserted in its notification's transaction, which checks the tenant. Checking
    # these two keys again for each record would take a quarter of a broadcast's time.
    tenant = models.ForeignKey(
        Tenant, models.CASCADE, related_name="+", editable=False, db_constraint=False
    )
    notification = models.ForeignKey(
        Notification, models.CASCADE, related_name="records", db_constraint=False
    )
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="notifications", db_index=False
    )
    # Empty when the notification concerns only `membership`.
    concerned_membership_ids = ArrayField(models.UUIDField(), default=list, blank=True)
    read = models.BooleanField(default=False)

    class Meta:
        indexes = [
            models.Index(fields=["membership", "-notification"], name="notification_newest"),
            models.Index(
                fields=["membership", "tenant", "notification"],
                condition=models.Q(read=False),
                name="notification_unread",
            ),
        ]


class PendingDelivery(TenantModel):
    """An outbox row: records of one notification that still have to go by `route`."""

    class Route(models.TextChoices):
        SOCKET = "socket"
        PUSH = "push"

    notification = models.ForeignKey(Notification, models.CASCADE, related_name="+")
    route = models.CharField(max_length=10, choices=Route.choices, default=Route.SOCKET)
    record_ids = ArrayField(models.UUIDField())
    # A retry skips the PushTokens that the relay has accepted, or that were in quiet hours.
    accepted_token_ids = ArrayField(models.UUIDField(), default=list)
    failure_count = models.PositiveIntegerField(default=0)
    due_at = models.DateTimeField(default=timezone.now)


class MutedKind(TenantModel):
    """A kind that reaches the member's bell without a banner, push or e-mail."""

    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="muted_kinds", db_index=False
    )
    kind = models.CharField(max_length=KIND_MAX_LENGTH)
    # The member unsubscribed from the kind's e-mail. Its banners and pushes continue.
    is_email_only = models.BooleanField(default=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["membership", "kind", "is_email_only"], name="muted_kind_unique"
            )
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
