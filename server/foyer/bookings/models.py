from datetime import time

from django.core.exceptions import ValidationError
from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models
from django.db.models import F, Q

from foyer.bookings.slots import MINUTES_PER_DAY, OpeningHours
from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.locations.models import Site
from foyer.tenants.models import Membership, TenantModel

MIN_SLOT_MINUTES = 5


class ResourceType(models.TextChoices):
    ROOM = "room"
    EQUIPMENT = "equipment"
    SESSION = "session"


class Resource(TenantModel):
    type = models.CharField(max_length=10, choices=ResourceType.choices, default=ResourceType.ROOM)
    name = models.CharField(max_length=200)
    description = models.TextField(blank=True, max_length=1000)
    site = models.ForeignKey(Site, models.RESTRICT, null=True, blank=True, related_name="resources")
    slot_minutes = models.PositiveSmallIntegerField(
        "slot length in minutes",
        default=60,
        validators=[MinValueValidator(MIN_SLOT_MINUTES), MaxValueValidator(MINUTES_PER_DAY)],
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
    title_vector = build_search_vector_field("name")
    full_vector = build_search_vector_field("name", "description")

    class Meta:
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

    def clean(self) -> None:
        open_minutes = self.opening_hours.open_minutes
        if self.slot_minutes > open_minutes:
            message = f"A slot must fit into the opening hours, which last {open_minutes} minutes."
            raise ValidationError({"slot_minutes": message})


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

    class Meta:
        indexes = [
            models.Index(fields=["resource", "ends_at", "starts_at"], name="booking_by_resource"),
            models.Index(fields=["membership", "ends_at"], name="booking_by_membership"),
            models.Index(fields=["tenant", "starts_at", "id"], name="booking_by_start"),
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
