from django.db import models
from django.db.models import F, Q

from foyer.accounts.models import DeviceSession
from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.locations.models import Site
from foyer.tenants.models import AudienceModel, Membership, TenantModel

REMINDER_OFFSETS_MIN = (15, 60, 1440)


class Event(AudienceModel):
    title = models.CharField(max_length=200)
    description = models.TextField(blank=True, max_length=10_000)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    site = models.ForeignKey(Site, models.RESTRICT, null=True, blank=True, related_name="events")
    capacity = models.PositiveIntegerField(null=True, blank=True)
    # Both counts change only in waitlist.py, under this row's lock.
    accepted_count = models.PositiveIntegerField(default=0, editable=False)
    waitlist_count = models.PositiveIntegerField(default=0, editable=False)
    # Rises with every change to an RSVP, so that apps can order frames and responses.
    rsvp_version = models.PositiveIntegerField(default=0, editable=False)
    cancelled_at = models.DateTimeField(null=True, blank=True, editable=False)
    title_vector = build_search_vector_field("title")
    full_vector = build_search_vector_field("title", "description")

    class Meta:
        indexes = [
            # With ends_at, the upcoming list skips past events without reading their rows.
            models.Index(fields=["tenant", "starts_at", "id", "ends_at"], name="event_by_start"),
            models.Index(fields=["tenant", "ends_at"], name="event_by_end"),
            *build_search_indexes("event"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(ends_at__gt=F("starts_at")),
                name="event_ends_after_start",
                violation_error_message="The end must be after the start.",
            )
        ]

    def __str__(self) -> str:
        return self.title


class RsvpStatus(models.TextChoices):
    GOING = "going"
    NOT_GOING = "not_going", "Not going"
    WAITLISTED = "waitlisted"
    CANCELLED = "cancelled"


ACTIVE_RSVP_STATUSES = (RsvpStatus.GOING, RsvpStatus.WAITLISTED)


class Rsvp(TenantModel):
    event = models.ForeignKey(Event, models.CASCADE, related_name="rsvps", db_index=False)
    membership = models.ForeignKey(Membership, models.CASCADE, related_name="rsvps", db_index=False)
    status = models.CharField(max_length=10, choices=RsvpStatus.choices)
    waitlist_position = models.PositiveIntegerField(null=True, blank=True)
    reminder_offset_min = models.PositiveSmallIntegerField(null=True, blank=True)
    # The member's default offset, while it is too late for it. A postponement applies it.
    missed_reminder_offset_min = models.PositiveSmallIntegerField(
        null=True, default=None, editable=False
    )
    # The reminder time that is already in the bell. A new start or offset gives a new time.
    reminded_for = models.DateTimeField(null=True, blank=True, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name = "attendee"
        constraints = [
            models.UniqueConstraint(fields=["membership", "event"], name="rsvp_unique_membership"),
            # Deferrable, because closing a gap shifts many positions in one statement.
            models.UniqueConstraint(
                fields=["event", "waitlist_position"],
                name="rsvp_unique_waitlist_position",
                deferrable=models.Deferrable.DEFERRED,
            ),
            models.CheckConstraint(
                condition=Q(status=RsvpStatus.WAITLISTED, waitlist_position__isnull=False)
                | (~Q(status=RsvpStatus.WAITLISTED) & Q(waitlist_position__isnull=True)),
                name="rsvp_position_only_when_waitlisted",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.membership}, {self.event}"


class ScheduledReminder(TenantModel):
    """A device's report that it has scheduled a local notification for `remind_at`."""

    rsvp = models.ForeignKey(Rsvp, models.CASCADE, related_name="+", db_index=False)
    device_session = models.ForeignKey(DeviceSession, models.CASCADE, related_name="+")
    remind_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["rsvp", "remind_at", "device_session"], name="scheduled_reminder_unique"
            )
        ]
