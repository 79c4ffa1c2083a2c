"""Participants and entries have no admin: administrators see no member's totals or values."""

from uuid import UUID

from django.contrib import admin
from django.db.models import QuerySet
from django.http import HttpRequest

from foyer.challenges import queries, services
from foyer.challenges.models import Challenge, ChallengeEntry, ChallengeParticipant
from foyer.console.admin_forms import NotifyMembersForm
from foyer.console.base import TenantModelAdmin
from foyer.console.effects import Effect
from foyer.console.filters import PAST, UPCOMING, AudienceFilter, DayPeriodMixin
from foyer.core.writes import Values
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module


class ChallengeForm(NotifyMembersForm):
    class Meta:
        help_texts = {"unit": "For the Custom metric: what members count, such as “lengths”."}


@admin.register(Challenge)
class ChallengeAdmin(DayPeriodMixin, TenantModelAdmin):
    module = Module.CHALLENGES
    empty_list_hint = "Members compete on steps, distance or a measure of your own."
    form = ChallengeForm
    list_display = ["title", "format_days", "metric", "format_audience"]
    list_filter = [AudienceFilter, "metric"]
    period_labels = {UPCOMING: "Open", PAST: "Finished"}
    search_fields = ["title"]
    row_date_attribute = "starts_on"
    fields = [
        "title",
        "description",
        "metric",
        "unit",
        "starts_on",
        "ends_on",
        "audience_group_ids",
        "notify_members",
    ]

    @admin.display(description="Members taking part")
    def count_participants(self, challenge: Challenge) -> int:
        return queries.list_active_participants(challenge).count()

    def get_fields(self, request: HttpRequest, obj: Challenge | None = None) -> list[str]:
        return [*self.fields, "count_participants"] if obj else self.fields

    def get_readonly_fields(self, request: HttpRequest, obj: Challenge | None = None) -> list[str]:
        has_entries = obj is not None and obj.entries.exists()
        return ["count_participants", "metric"] if has_entries else ["count_participants"]

    def create_row(self, actor: Membership, values: Values, options: Values) -> Challenge:
        return services.create_challenge(values, should_notify=options["notify_members"])

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        services.update_challenge(row_id, changes, should_notify=options["notify_members"])

    def list_deletion_effects(self, rows: QuerySet) -> list[Effect]:
        participants = ChallengeParticipant.objects.filter(challenge__in=rows)
        entries = ChallengeEntry.objects.filter(challenge__in=rows)
        return [
            Effect("Members whose totals are deleted too", participants),
            Effect("Logged days that are deleted too", entries, "day"),
        ]

    def delete_model(self, request: HttpRequest, obj: Challenge) -> None:
        services.delete_challenge(obj.id)
