"""The list filters that several admins share."""

from collections.abc import Iterator
from datetime import datetime
from typing import Any

from django.contrib import admin
from django.db.models import Case, F, Q, QuerySet, When
from django.http import HttpRequest
from django.utils import timezone
from unfold.admin import ModelAdmin

from foyer.console.access import get_organiser
from foyer.console.effects import format_day_range
from foyer.console.scope import list_managed_rows
from foyer.tenants.models import Group

PERIOD_PARAMETER = "period"
GROUP_PARAMETER = "group"
UPCOMING, PAST, ALL = "upcoming", "past", "any"


class PeriodFilter(admin.SimpleListFilter):
    title = "period"
    parameter_name = PERIOD_PARAMETER
    template = "console/period_filter.html"

    def __init__(self, request: HttpRequest, params: Any, model: Any, model_admin: Any) -> None:
        super().__init__(request, params, model, model_admin)
        self.is_upcoming = model_admin.build_upcoming_filter(timezone.now())

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        return [*model_admin.period_labels.items(), (ALL, "All")]

    def value(self) -> str:
        return super().value() or ALL

    def choices(self, changelist: Any) -> Iterator[Any]:
        """Omit Django's own "All", whose link has no parameter and so opens on UPCOMING."""
        _, *choices = super().choices(changelist)
        return iter(choices)

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        conditions = {UPCOMING: self.is_upcoming, PAST: ~self.is_upcoming}
        return queryset.filter(conditions.get(self.value(), Q()))


class PeriodMixin(ModelAdmin):
    """Lists upcoming rows by `start_field`, soonest first, and then past rows, latest first."""

    start_field = "starts_at"
    period_labels = {UPCOMING: "Upcoming", PAST: "Past"}

    def build_upcoming_filter(self, now: datetime) -> Q:
        return Q(ends_at__gt=now)

    def get_list_filter(self, request: HttpRequest) -> list[Any]:
        return [PeriodFilter, *super().get_list_filter(request)]

    def get_period_ordering(self, period: str | None) -> list[Any]:
        start = F(self.start_field)
        if period == UPCOMING:
            return [start.asc()]
        if period == PAST:
            return [start.desc()]
        upcoming_start = Case(When(self.build_upcoming_filter(timezone.now()), then=start))
        return [upcoming_start.asc(nulls_last=True), start.desc()]


class DayPeriodMixin(PeriodMixin):
    """For rows that last from `starts_on` to `ends_on`."""

    start_field = "starts_on"

    def build_upcoming_filter(self, now: datetime) -> Q:
        return Q(ends_on__gte=timezone.localdate(now))

    @admin.display(description="When", ordering="starts_on")
    def format_days(self, row: Any) -> str:
        return format_day_range(row.starts_on, row.ends_on)


class AudienceFilter(admin.SimpleListFilter):
    title = "group"
    parameter_name = GROUP_PARAMETER
    group_ids_path = "audience_group_ids"

    def lookups(self, request: HttpRequest, model_admin: Any) -> list[tuple[str, str]]:
        groups = list_managed_rows(get_organiser(request), Group)
        return [(str(group.id), group.name) for group in groups]

    def queryset(self, request: HttpRequest, queryset: QuerySet) -> QuerySet:
        if self.value() is None:
            return queryset
        if self.value() not in dict(self.lookup_choices):
            return queryset.none()
        return queryset.filter(**{f"{self.group_ids_path}__contains": [self.value()]})


class MemberGroupFilter(AudienceFilter):
    group_ids_path = "membership__group_ids"


def build_status_filter(field_name: str, true_label: str, false_label: str) -> tuple[str, type]:
    """Return a `list_filter` entry that names a boolean field's values."""

    class StatusFilter(admin.BooleanFieldListFilter):
        def __init__(self, *args: Any, **kwargs: Any) -> None:
            super().__init__(*args, **kwargs)
            self.title = "status"

        def choices(self, changelist: Any) -> Iterator[Any]:
            labels = ["All", true_label, false_label]
            for choice, label in zip(super().choices(changelist), labels, strict=True):
                yield {**choice, "display": label}

    return field_name, StatusFilter


def build_related_filter(field_name: str, label_field: str) -> tuple[str, type]:
    """Return a `list_filter` entry for a foreign key with many rows. Django's loads them whole."""

    class RelatedFilter(admin.RelatedFieldListFilter):
        def field_choices(self, field: Any, request: HttpRequest, model_admin: Any) -> list[Any]:
            ordering = self.field_admin_ordering(field, request, model_admin)
            rows = field.related_model.objects.order_by(*ordering)
            return list(rows.values_list("id", label_field))

    return field_name, RelatedFilter
