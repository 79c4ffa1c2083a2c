from typing import Any

from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Coalesce
from django.utils import timezone

from foyer.core.text_search import build_search_indexes, build_search_vector_field
from foyer.core.validators import validate_text
from foyer.locations.models import Site
from foyer.tasks.models import TASK_TITLE_MAX_LENGTH
from foyer.tenants.models import AudienceModel, Membership, TenantModel

LAST_TIME = Coalesce("ends_at", "starts_at")
AGENDA_ITEM_MAX_LENGTH = 300
MAX_AGENDA_ITEM_COUNT = 100


def validate_agenda_items(items: Any) -> None:
    if not isinstance(items, list) or len(items) > MAX_AGENDA_ITEM_COUNT:
        raise ValidationError(f"An agenda is a list of up to {MAX_AGENDA_ITEM_COUNT} items.")
    for number, item in enumerate(items, start=1):
        if not isinstance(item, str) or not item.strip():
            raise ValidationError(f"Item {number} needs some text.")
        try:
            validate_text(item, AGENDA_ITEM_MAX_LENGTH)
        except ValidationError as error:
            raise ValidationError(f"Item {number}: {error.messages[0]}") from error


class Meeting(AudienceModel):
    title = models.CharField(max_length=200)
    starts_at = models.DateTimeField()
    ends_at = models.DateTimeField(null=True, blank=True)
    site = models.ForeignKey(Site, models.RESTRICT, null=True, blank=True, related_name="meetings")
    # A list of strings. PostgreSQL cannot generate a search vector from an array column.
    agenda_items = models.JSONField(default=list, blank=True)
    # Rises with every move and with the cancellation, as iCalendar's SEQUENCE does.
    sequence = models.PositiveIntegerField(default=0, editable=False)
    cancelled_at = models.DateTimeField(null=True, blank=True, editable=False)
    title_vector = build_search_vector_field("title")
    full_vector = build_search_vector_field("title", "agenda_items")

    class Meta:
        indexes = [
            models.Index("tenant", "starts_at", "id", LAST_TIME, name="meeting_by_start"),
            models.Index(fields=["tenant", "ends_at", "starts_at"], name="meeting_by_end"),
            *build_search_indexes("meeting"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(ends_at=None) | Q(ends_at__gt=F("starts_at")),
                name="meeting_ends_after_start",
                violation_error_message="The end must be after the start.",
            )
        ]

    def __str__(self) -> str:
        return self.title

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        if field.name == "agenda_items":
            validate_agenda_items(self.agenda_items)


class MeetingResponseStatus(models.TextChoices):
    PENDING = "pending"
    CONFIRMED = "confirmed"
    DECLINED = "declined"


class MeetingResponse(TenantModel):
    """A member's reply. A member without a row is pending."""

    meeting = models.ForeignKey(Meeting, models.CASCADE, related_name="responses")
    membership = models.ForeignKey(
        Membership,
        models.CASCADE,
        related_name="meeting_responses",
        db_index=False,
        verbose_name="member",
    )
    status = models.CharField(
        max_length=10, choices=MeetingResponseStatus.choices, default=MeetingResponseStatus.PENDING
    )
    updated_at = models.DateTimeField("replied at", auto_now=True)

    class Meta:
        verbose_name = "meeting reply"
        verbose_name_plural = "meeting replies"
        indexes = [models.Index(fields=["tenant", "-updated_at"], name="meeting_response_by_time")]
        constraints = [
            models.UniqueConstraint(
                fields=["membership", "meeting"], name="meeting_response_unique_membership"
            )
        ]

    def __str__(self) -> str:
        return f"Reply of {self.membership}"


class ActionItem(TenantModel):
    meeting = models.ForeignKey(Meeting, models.CASCADE, related_name="action_items")
    text = models.CharField(max_length=TASK_TITLE_MAX_LENGTH)
    assignee = models.ForeignKey(
        Membership, models.SET_NULL, null=True, blank=True, related_name="action_items"
    )
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    class Meta:
        ordering = ["created_at"]

    def __str__(self) -> str:
        return self.text
