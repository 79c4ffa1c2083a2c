import uuid
from datetime import date
from zoneinfo import ZoneInfo

from django.contrib.postgres.fields import ArrayField
from django.core.exceptions import ValidationError
from django.core.validators import MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.events.local_times import build_all_day_period, get_all_day_range
from foyer.locations.models import Site
from foyer.storage.models import StoredImage
from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import AudienceModel, Membership, TenantModel

NOTE_MAX_LENGTH = 200
CANCELLATION_REASON_MAX_LENGTH = 200


class Event(AudienceModel):
    title = models.CharField(max_length=200)
    description = models.TextField(blank=True, max_length=10_000)
    cover_image = models.ForeignKey(
        StoredImage, models.SET_NULL, null=True, default=None, editable=False, related_name="+"
    )
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    # The event then starts and ends at midnight in the tenant's zone.
    is_all_day = models.BooleanField("all day", default=False)
    site = models.ForeignKey(Site, models.RESTRICT, null=True, blank=True, related_name="events")
    address = models.CharField(max_length=300, blank=True, default="")
    capacity = models.PositiveIntegerField(null=True, blank=True)
    reply_by = models.DateTimeField(null=True, blank=True, default=None)
    is_reply_reminder_sent = models.BooleanField(default=False, editable=False)
    # Both counts change only in waitlist.py, under this row's lock.
    accepted_count = models.PositiveIntegerField(default=0, editable=False)
    waitlist_count = models.PositiveIntegerField(default=0, editable=False)
    # Rises with every change to an RSVP or a claim, so that apps can order frames and responses.
    rsvp_version = models.PositiveIntegerField(default=0, editable=False)
    # Rises with every move and with the cancellation, as iCalendar's SEQUENCE does.
    sequence = models.PositiveIntegerField(default=0, editable=False)
    cancelled_at = models.DateTimeField(null=True, blank=True, editable=False)
    cancellation_reason = models.CharField(
        max_length=CANCELLATION_REASON_MAX_LENGTH, default="", editable=False
    )

    # A series is the events that share a `series_id`. It has no row, so lists need no join.
    series_id = models.UUIDField(null=True, default=None, editable=False, db_index=True)
    series_ends_on = models.DateField(null=True, default=None, editable=False)
    # A recurrence.Recurrence. Later dates have another one after they move to another weekday.
    recurrence = models.JSONField(default=dict, editable=False)
    # The day on which `recurrence` puts this event, also after it was moved singly.
    series_day = models.DateField(null=True, default=None, editable=False)
    # The series.Aspect values that were changed for this date only.
    detached_aspects = ArrayField(models.CharField(max_length=20), default=list, editable=False)

    title_vector = build_search_vector_field("title")
    full_vector = build_search_vector_field("title", "description")

    class Meta:
        indexes = [
            # With ends_at, the upcoming list skips past events without reading their rows.
            models.Index(fields=["tenant", "starts_at", "id", "ends_at"], name="event_by_start"),
            models.Index(fields=["tenant", "ends_at"], name="event_by_end"),
            models.Index(
                fields=["reply_by"], condition=Q(reply_by__isnull=False), name="event_by_reply_by"
            ),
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

    def clean(self) -> None:
        # A form calls this also when it has refused the start or the end.
        if self.starts_at is None or self.ends_at is None:
            return
        if self.is_all_day:
            zone = self.tenant.zone_info
            self.starts_at, self.ends_at = build_all_day_period(*self.get_day_range(zone), zone)
        if self.site_id and self.address:
            raise ValidationError({"address": "Choose a site or type an address, not both."})
        if self.reply_by and self.reply_by > self.starts_at:
            raise ValidationError({"reply_by": "Choose a time before the event starts."})

    def get_day_range(self, zone: ZoneInfo) -> tuple[date, date]:
        """Return the first and last day of an all-day event."""
        return get_all_day_range(self.starts_at, self.ends_at, zone)

    @property
    def location_name(self) -> str:
        return self.site.name if self.site else self.address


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
    # Only the member and the organisers see it.
    note = EncryptedTextField(max_length=NOTE_MAX_LENGTH, blank=True, default="")
    # See attendees.py.
    is_face = models.BooleanField(default=False, editable=False)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        verbose_name = "attendee"
        indexes = [models.Index(fields=["event"], condition=Q(is_face=True), name="rsvp_faces")]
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


class Duty(TenantModel):
    """Help that an event needs. It is claimed under the event's lock."""

    event = models.ForeignKey(Event, models.CASCADE, related_name="duties")
    title = models.CharField("what needs doing", max_length=100, default="")
    capacity = models.PositiveSmallIntegerField(
        "people needed", default=1, validators=[MinValueValidator(1)]
    )
    # The same for this duty on every date of a series.
    series_key = models.UUIDField(default=uuid.uuid4)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        ordering = ["created_at"]
        verbose_name_plural = "duties"

    def __str__(self) -> str:
        return self.title


class DutyClaim(TenantModel):
    """Independent of the member's RSVP: a helper need not attend."""

    duty = models.ForeignKey(Duty, models.CASCADE, related_name="claims")
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="duty_claims", db_index=False
    )
    claimed_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["membership", "duty"], name="duty_claim_unique")
        ]


class Attendance(TenantModel):
    """An organiser's record that a member came. It is independent of the member's RSVP."""

    event = models.ForeignKey(Event, models.CASCADE, related_name="attendances")
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="attendances", db_index=False
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["membership", "event"], name="attendance_unique_membership"
            )
        ]
