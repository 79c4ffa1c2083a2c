from datetime import date, datetime, time, timedelta

from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q
from django.utils import timezone
from django.utils.translation import gettext as _
from django.utils.translation import ngettext

from foyer.bookings.slots import MINUTES_PER_DAY, OpeningHours
from foyer.bookings.weekdays import (
    build_weekly_hours,
    validate_weekday_hours,
    validate_weekly_hours,
)
from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.core.writes import attribute_errors_to
from foyer.locations.models import Site
from foyer.tenants.models import AudienceModel, Membership, TenantModel

MIN_SLOT_MINUTES = 5
MAX_HORIZON_DAYS = 730
MAX_BOOKING_DAY_COUNT = 7


class ResourceType(models.TextChoices):
    ROOM = "room"
    EQUIPMENT = "equipment"
    SESSION = "session"


class Resource(AudienceModel):
    type = models.CharField(max_length=10, choices=ResourceType.choices, default=ResourceType.ROOM)
    name = models.CharField(max_length=200)
    description = models.TextField(blank=True, max_length=1000)
    site = models.ForeignKey(Site, models.RESTRICT, null=True, blank=True, related_name="resources")
    slot_minutes = models.PositiveSmallIntegerField(
        "slot length in minutes",
        default=60,
        validators=[MinValueValidator(MIN_SLOT_MINUTES), MaxValueValidator(MINUTES_PER_DAY)],
        help_text="To book by the day, enter 1440 and open from 00:00 to 00:00.",
    )
    open_from = models.TimeField(default=time(8))
    open_to = models.TimeField(
        default=time(20),
        help_text="An earlier time closes after midnight. The same time is open for 24 hours.",
    )
    capacity = models.PositiveIntegerField(
        default=1,
        validators=[MinValueValidator(1)],
        help_text="How many members can book the same slot.",
    )
    # The format is described in weekdays.py.
    weekday_hours = models.JSONField("hours by weekday", default=dict, blank=True)
    horizon_days = models.PositiveSmallIntegerField(
        "days ahead",
        default=365,
        validators=[MaxValueValidator(MAX_HORIZON_DAYS)],
        help_text="How far ahead members can book. 0 is today only.",
    )
    member_booking_limit = models.PositiveSmallIntegerField(
        "bookings per member",
        default=50,
        validators=[MinValueValidator(1)],
        help_text="How many upcoming bookings of this one member can hold.",
    )
    archived_at = models.DateTimeField("archived", null=True, editable=False)
    title_vector = build_search_vector_field("name")
    full_vector = build_search_vector_field("name", "description")

    class Meta:
        verbose_name = "bookable resource"
        indexes = [
            models.Index(fields=["tenant", "name", "id"], name="resource_by_name"),
            *build_search_indexes("resource"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(slot_minutes__range=(MIN_SLOT_MINUTES, MINUTES_PER_DAY)),
                name="resource_slot_minutes_in_range",
            ),
            models.CheckConstraint(condition=Q(capacity__gte=1), name="resource_has_capacity"),
        ]

    def __str__(self) -> str:
        return self.name

    @property
    def opening_hours(self) -> OpeningHours:
        return OpeningHours(self.open_from, self.open_to, self.slot_minutes)

    @property
    def weekly_hours(self) -> list[OpeningHours | None]:
        return build_weekly_hours(self.opening_hours, self.weekday_hours)

    def clean(self) -> None:
        open_minutes = self.opening_hours.open_minutes
        if self.slot_minutes > open_minutes:
            message = f"A slot must fit into the opening hours, which last {open_minutes} minutes."
            raise ValidationError({"slot_minutes": message})
        if self.slot_minutes == MINUTES_PER_DAY and self.horizon_days == 0:
            message = "A whole day is booked before it starts, so enter 1 or more."
            raise ValidationError({"horizon_days": message})
        with attribute_errors_to("weekday_hours"):
            validate_weekday_hours(self.weekday_hours)
            validate_weekly_hours(self.weekly_hours)


class Closure(TenantModel):
    """Days without slots. A null `resource` closes all of the tenant's resources."""

    resource = models.ForeignKey(
        Resource,
        models.CASCADE,
        null=True,
        blank=True,
        related_name="closures",
        limit_choices_to={"archived_at": None},
    )
    reason = models.CharField(
        max_length=100, help_text="Members see this, as in “Closed: repairs”."
    )
    starts_on = models.DateField("first day")
    ends_on = models.DateField("last day")

    class Meta:
        indexes = [models.Index(fields=["tenant", "ends_on"], name="closure_by_end")]

    def __str__(self) -> str:
        return self.reason

    def includes_day(self, day: date) -> bool:
        return self.starts_on <= day <= self.ends_on

    def clean(self) -> None:
        if self.starts_on and self.ends_on and self.ends_on < self.starts_on:
            raise ValidationError({"ends_on": "The last day can’t be before the first."})


def validate_booking_period(starts_at: datetime, ends_at: datetime) -> None:
    if ends_at <= starts_at:
        raise ValidationError(_("The end must be after the start."))
    # A week in which clocks go back has one more hour.
    if ends_at - starts_at > timedelta(days=MAX_BOOKING_DAY_COUNT, hours=1):
        message = ngettext(
            "A booking can last up to %(day_count)s day.",
            "A booking can last up to %(day_count)s days.",
            MAX_BOOKING_DAY_COUNT,
        )
        raise ValidationError(message, params={"day_count": MAX_BOOKING_DAY_COUNT})


class BookingStatus(models.TextChoices):
    CONFIRMED = "confirmed"
    CANCELLED = "cancelled"


class Booking(TenantModel):
    resource = models.ForeignKey(Resource, models.CASCADE, related_name="bookings", db_index=False)
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="bookings", db_index=False, verbose_name="member"
    )
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField()
    status = models.CharField(
        max_length=10, choices=BookingStatus.choices, default=BookingStatus.CONFIRMED
    )
    # Rises with every move and with the cancellation, as iCalendar's SEQUENCE does.
    sequence = models.PositiveIntegerField(default=0, editable=False)
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        indexes = [
            models.Index(fields=["resource", "ends_at", "starts_at"], name="booking_by_resource"),
            models.Index(fields=["membership", "ends_at"], name="booking_by_membership"),
            # With ends_at, the upcoming list skips past bookings without reading their rows.
            models.Index(fields=["tenant", "starts_at", "id", "ends_at"], name="booking_by_start"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(ends_at__gt=F("starts_at")), name="booking_ends_after_start"
            ),
            models.UniqueConstraint(
                fields=["resource", "membership", "starts_at"],
                condition=Q(status=BookingStatus.CONFIRMED),
                name="booking_unique_confirmed_start",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.resource} for {self.membership}"

    def clean(self) -> None:
        if self.starts_at and self.ends_at:
            with attribute_errors_to("ends_at"):
                validate_booking_period(self.starts_at, self.ends_at)
