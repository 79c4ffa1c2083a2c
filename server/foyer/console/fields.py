from copy import deepcopy
from datetime import UTC, datetime
from typing import Any

from django import forms
from django.contrib import admin
from django.core.exceptions import ValidationError
from django.db import models
from django.http import HttpRequest
from django.utils import timezone
from unfold.widgets import UnfoldAdminTextareaWidget

from foyer.console.access import get_access
from foyer.console.admin_forms import GroupIdsField
from foyer.console.scope import filter_managed, list_managed_rows
from foyer.console.widgets import DateTimeWidget, DateWidget, MemberSelect, TimeWidget
from foyer.core.validators import validate_year
from foyer.tenants.models import Group, Membership


class LocalDateTimeField(forms.SplitDateTimeField):
    """Reads a time that a clock change repeats as its first occurrence; Django refuses it."""

    def compress(self, data_list: Any) -> datetime | None:
        if not data_list or None in data_list:
            return super().compress(data_list)
        day, time = data_list
        validate_year(day)
        zone = timezone.get_current_timezone()
        timestamp = datetime.combine(day, time, zone).astimezone(UTC)
        if timestamp.astimezone(zone).time() != time:
            raise ValidationError("The clocks skip this time on that day. Choose another.")
        return timestamp


def build_audience_field(is_required: bool) -> GroupIdsField:
    field = GroupIdsField(
        label="Audience", error_messages={"required": "Tick at least one of your groups."}
    )
    field.required = is_required
    if not is_required:
        field.help_text = "With no group ticked, every member can see this."
    return field


def get_empty_label(db_field: models.Field) -> str:
    return "None" if db_field.blank else "Choose…"


def limit_choices(form_class: Any, actor: Membership) -> None:
    """Offer only the groups and members that `actor` manages. `form_class` is this request's."""
    if actor.is_administrator:
        return
    # Declared fields are shared with the class that `form_class` derives from.
    form_class.base_fields = deepcopy(form_class.base_fields)
    for field in form_class.base_fields.values():
        if isinstance(field, GroupIdsField):
            field.choices = list_managed_rows(actor, Group).values_list("id", "name")
        elif isinstance(field, forms.ModelChoiceField):
            rows = field.queryset
            if rows is not None and rows.model is Membership:
                field.queryset = filter_managed(actor, rows)


class TenantFieldsMixin:
    """Shows an audience as a choice of groups, and a member as an autocomplete of active ones."""

    model: Any
    formfield_overrides: Any = {
        models.DateField: {"widget": DateWidget},
        models.DateTimeField: {"form_class": LocalDateTimeField, "widget": DateTimeWidget},
        models.TextField: {"widget": UnfoldAdminTextareaWidget({"rows": 4})},
        models.TimeField: {"widget": TimeWidget},
    }

    def formfield_for_foreignkey(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        field = super().formfield_for_foreignkey(db_field, request, **kwargs)  # type: ignore[misc]
        field.empty_label = get_empty_label(db_field)
        return field

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name == "audience_group_ids":
            return build_audience_field(is_required=get_access(request).is_leader)
        if db_field.choices:
            blank_choice = [("", get_empty_label(db_field))]
            kwargs.setdefault("choices", db_field.get_choices(db_field.blank, blank_choice))
        is_member_field = db_field.related_model is Membership
        if is_member_field:
            members = Membership.objects.filter(status=Membership.Status.ACTIVE)
            kwargs.setdefault("queryset", members.select_related("user"))
            kwargs.setdefault("widget", MemberSelect(db_field, admin.site))
        field = super().formfield_for_dbfield(db_field, request, **kwargs)  # type: ignore[misc]
        if field and is_member_field:
            field.widget.can_add_related = False
        return field
