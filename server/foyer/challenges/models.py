from django.core.exceptions import ValidationError
from django.db import models
from django.db.models import F, Q

from foyer.tenants.models import AudienceModel, Membership, TenantModel


class ChallengeMetric(models.TextChoices):
    STEPS = "steps"
    DISTANCE = "distance_m"
    ACTIVE_MINUTES = "active_minutes", "Active minutes"
    CUSTOM = "custom"


class EntrySource(models.TextChoices):
    MANUAL = "manual"
    HEALTH_CONNECT = "health_connect"


class Challenge(AudienceModel):
    title = models.CharField(max_length=200)
    description = models.TextField(blank=True, max_length=2000)
    metric = models.CharField(
        max_length=20, choices=ChallengeMetric.choices, default=ChallengeMetric.STEPS
    )
    unit = models.CharField(
        max_length=30, blank=True, help_text="What a custom challenge counts, such as “lengths”."
    )
    starts_on = models.DateField("first day")
    ends_on = models.DateField("last day")

    class Meta:
        verbose_name = "competition"
        indexes = [models.Index(fields=["tenant", "-ends_on", "id"], name="challenge_by_end")]
        constraints = [
            models.CheckConstraint(
                condition=Q(ends_on__gte=F("starts_on")),
                name="challenge_ends_on_or_after_start",
                violation_error_message="The last day cannot be before the first day.",
            )
        ]

    def __str__(self) -> str:
        return self.title

    def validate_field(self, field: models.Field) -> None:
        super().validate_field(field)
        # Entries are in the unit of the stored metric.
        if field.name == "metric" and self.entries.exclude(challenge__metric=self.metric).exists():
            raise ValidationError("This can’t be changed once members have logged activity.")


class ChallengeParticipant(TenantModel):
    challenge = models.ForeignKey(
        Challenge, models.CASCADE, related_name="participants", db_index=False
    )
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="challenge_participations", db_index=False
    )
    # The sum of the entries within the challenge's dates. It changes only under this row's lock.
    total = models.PositiveBigIntegerField(default=0)
    is_sync_enabled = models.BooleanField(default=False)

    class Meta:
        indexes = [
            # With the included columns, counting and ranking read only the index.
            models.Index(
                fields=["challenge", "-total", "id"],
                include=["tenant", "membership"],
                name="participant_by_total",
            )
        ]
        constraints = [
            models.UniqueConstraint(
                fields=["membership", "challenge"], name="participant_unique_membership"
            )
        ]


class ChallengeEntry(TenantModel):
    challenge = models.ForeignKey(Challenge, models.CASCADE, related_name="entries")
    membership = models.ForeignKey(
        Membership, models.CASCADE, related_name="challenge_entries", db_index=False
    )
    day = models.DateField()
    value = models.PositiveIntegerField()
    source = models.CharField(
        max_length=20, choices=EntrySource.choices, default=EntrySource.MANUAL
    )

    class Meta:
        verbose_name_plural = "challenge entries"
        constraints = [
            # `source` is not part of the key, so no day counts twice.
            models.UniqueConstraint(
                fields=["membership", "challenge", "day"], name="challenge_entry_unique_day"
            )
        ]
