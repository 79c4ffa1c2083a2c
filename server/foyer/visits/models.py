from django.db import models
from django.db.models import Q
from django.db.models.functions import Coalesce
from django.utils import timezone

from foyer.tenants.fields import EncryptedTextField
from foyer.tenants.models import Membership, TenantModel

NAME_MAX_LENGTH = 100
MISSED_LABEL = "Didn’t come"


class VisitStatus(models.TextChoices):
    EXPECTED = "expected"
    ARRIVED = "arrived"
    LEFT = "left"


OPEN_STATUSES = [VisitStatus.EXPECTED, VisitStatus.ARRIVED]


class Visit(TenantModel):
    """A visit closed overnight has no `left_at`, and no `arrived_at` if the guest never came."""

    visitor_name = EncryptedTextField("visitor", max_length=NAME_MAX_LENGTH)
    company = EncryptedTextField(max_length=NAME_MAX_LENGTH, null=True, blank=True)
    host = models.ForeignKey(Membership, models.CASCADE, related_name="visits", db_index=False)
    status = models.CharField(
        max_length=10, choices=VisitStatus.choices, default=VisitStatus.EXPECTED
    )
    expected_at = models.DateTimeField("expected", null=True, blank=True)
    arrived_at = models.DateTimeField("arrived", null=True, blank=True)
    left_at = models.DateTimeField("left", null=True, blank=True)
    created_at = models.DateTimeField(default=timezone.now, editable=False)
    occurs_at = models.GeneratedField(
        expression=Coalesce("arrived_at", "expected_at", "created_at"),
        output_field=models.DateTimeField(),
        db_persist=True,
        verbose_name="date",
    )

    class Meta:
        indexes = [
            models.Index(fields=["host", "occurs_at", "id"], name="visit_by_host"),
            models.Index(fields=["tenant", "occurs_at", "id"], name="visit_by_time"),
            models.Index(
                fields=["tenant", "occurs_at"],
                condition=Q(status__in=OPEN_STATUSES),
                name="visit_open_by_time",
            ),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(status=VisitStatus.EXPECTED, arrived_at__isnull=True)
                | Q(status=VisitStatus.ARRIVED, arrived_at__isnull=False)
                | Q(status=VisitStatus.LEFT),
                name="visit_arrived_at_matches_status",
            )
        ]

    def __str__(self) -> str:
        # The admin's history stores this text unencrypted, so it omits the visitor's name.
        return f"Visit to {self.host}"

    @property
    def status_label(self) -> str:
        is_missed = self.status == VisitStatus.LEFT and self.arrived_at is None
        return MISSED_LABEL if is_missed else self.get_status_display()


class OnSiteVisit(Visit):
    """Gives the roll call an admin apart from the list of all visits."""

    class Meta:
        proxy = True
        verbose_name = "visitor on site"
        verbose_name_plural = "on site now"


class KioskDevice(TenantModel):
    """A device in kiosk mode. Deleting the row revokes its token."""

    name = models.CharField(max_length=NAME_MAX_LENGTH)
    created_by = models.ForeignKey(
        Membership, models.SET_NULL, null=True, related_name="+", verbose_name="set up by"
    )
    created_at = models.DateTimeField("set up", default=timezone.now, editable=False)
    # The DeviceSession that started the kiosk. No foreign key, because the kiosk outlives it.
    device_session_id = models.UUIDField(null=True, default=None, editable=False)
    last_arrival_at = models.DateTimeField("last arrival", null=True, editable=False)
    # The state of the limit in kiosk/services.py.
    lookup_count = models.PositiveSmallIntegerField(default=0, editable=False)
    lookup_period_started_at = models.DateTimeField(default=timezone.now, editable=False)

    def __str__(self) -> str:
        return self.name
