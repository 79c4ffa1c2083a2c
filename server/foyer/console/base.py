"""The classes that every admin.py builds on. Register them with `django.contrib.admin.register`."""

import json
from collections.abc import Callable, Iterable, Sequence
from functools import wraps
from typing import Any, ClassVar

from django import forms
from django.contrib.admin.models import ADDITION, CHANGE, DELETION, LogEntry
from django.contrib.admin.options import get_content_type_for_model
from django.contrib.admin.utils import model_ngettext
from django.db import DEFAULT_DB_ALIAS, IntegrityError, models
from django.db.models.deletion import Collector
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.urls import URLPattern
from django.utils.text import capfirst
from psycopg.errors import UniqueViolation
from unfold.admin import ModelAdmin, StackedInline, TabularInline

from foyer.console.access import get_access
from foyer.console.exports import ExportMixin
from foyer.console.forms import GroupIdsField
from foyer.core.errors import ApiError, ForbiddenError
from foyer.tenants.models import Membership
from foyer.tenants.modules import Module

MAX_LISTED_ROW_COUNT = 50


class AccessMixin:
    """Derives every admin permission from `is_accessible`."""

    def is_accessible(self, request: HttpRequest) -> bool:
        return get_access(request).administrator is not None

    def has_module_permission(self, request: HttpRequest) -> bool:
        return self.is_accessible(request)

    def has_view_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_accessible(request)

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_accessible(request)

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_accessible(request)

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return self.is_accessible(request)


class ReadOnlyMixin:
    """Forbids adding, changing and deleting. List it before the admin or inline class."""

    def has_add_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False


class TenantFieldsMixin:
    """Shows an audience as a choice of groups, and a member as an autocomplete of active ones."""

    model: Any

    def get_autocomplete_fields(self, request: HttpRequest) -> list[str]:
        member_fields = [
            field.name for field in self.model._meta.fields if field.related_model is Membership
        ]
        return [*super().get_autocomplete_fields(request), *member_fields]  # type: ignore[misc]

    def formfield_for_dbfield(self, db_field: Any, request: HttpRequest, **kwargs: Any) -> Any:
        if db_field.name == "audience_group_ids":
            return GroupIdsField(
                label="Audience", help_text="With no group ticked, every member can see this."
            )
        is_member_field = db_field.related_model is Membership
        if is_member_field:
            members = Membership.objects.filter(status=Membership.Status.ACTIVE)
            kwargs.setdefault("queryset", members.select_related("user"))
        field = super().formfield_for_dbfield(db_field, request, **kwargs)  # type: ignore[misc]
        if field and db_field.is_relation:
            field.widget.can_delete_related = field.widget.can_view_related = False
        if field and is_member_field:
            field.widget.can_add_related = field.widget.can_change_related = False
        return field


class ConsoleModelAdmin(AccessMixin, ModelAdmin):
    """The behaviour that tenant and operator admins share."""

    list_per_page = 50
    show_full_result_count = False
    warn_unsaved_form = True
    delete_confirmation_template = "console/delete_confirmation.html"
    delete_selected_confirmation_template = delete_confirmation_template
    deletion_notice = "Everything that belongs to it is deleted too. This can’t be undone."

    @property
    def urls(self) -> list[URLPattern]:
        """Check `is_accessible` before every view, including those that a subclass adds."""
        patterns = self.get_urls()
        for pattern in patterns:
            pattern.callback = self.require_access(pattern.callback)
        return patterns

    def require_access(self, view: Callable) -> Callable:
        @wraps(view)
        def run_view(request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
            # `view` itself redirects to the sign-in page when nobody is signed in.
            if self.admin_site.has_permission(request) and not self.is_accessible(request):
                return self.admin_site.render_unavailable(request, 403)
            return view(request, *args, **kwargs)

        return run_view

    def delete_model(self, request: HttpRequest, obj: Any) -> None:
        """The one deletion hook, for single and bulk deletion. Override it to call a service."""
        obj.delete()

    def delete_queryset(self, request: HttpRequest, queryset: models.QuerySet) -> None:
        for row in queryset:
            self.delete_model(request, row)

    def get_deleted_objects(self, objs: Any, request: HttpRequest) -> tuple:
        """Name only the selected rows: related rows can be private to a member."""
        protecting_rows: Iterable[models.Model] = []
        try:
            # Unlike the admin's own collector, this one does not load every cascading row.
            Collector(using=DEFAULT_DB_ALIAS).collect(list(objs))
        except models.ProtectedError as error:
            protecting_rows = error.protected_objects
        except models.RestrictedError as error:
            protecting_rows = error.restricted_objects
        protecting_models = {capfirst(row._meta.verbose_name_plural) for row in protecting_rows}
        counts = {model_ngettext(self.opts, len(objs)): len(objs)}
        if not all(self.has_delete_permission(request, row) for row in objs):
            raise ForbiddenError("deletion_forbidden", "Some of these can’t be deleted.")
        return list_row_names(objs), counts, set(), list(protecting_models)

    def render_confirmation(
        self, request: HttpRequest, rows: Any, *, title: str, message: str, submit_label: str
    ) -> TemplateResponse | None:
        """Return the page that confirms a bulk action on `rows`, or None once it is confirmed."""
        if "is_confirmed" in request.POST:
            return None
        context = {
            **self.admin_site.each_context(request),
            "opts": self.opts,
            "row_names": list_row_names(rows),
            "title": title,
            "message": message,
            "submit_label": submit_label,
        }
        return TemplateResponse(request, "console/confirmation.html", context)

    def changeform_view(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponse:
        """After a rejected save has rolled back, render the submitted form with the reason."""
        try:
            return super().changeform_view(request, *args, **kwargs)
        except ApiError as error:
            message = error.detail
        except IntegrityError as error:
            # A ModelForm skips constraints that include `tenant`, because it has no such field.
            if not isinstance(error.__cause__, UniqueViolation):
                raise
            message = f"This {self.opts.verbose_name} already exists."
        request.save_error_message = message  # type: ignore[attr-defined]
        for _, uploaded_files in request.FILES.lists():
            for uploaded_file in uploaded_files:
                uploaded_file.seek(0)
        return super().changeform_view(request, *args, **kwargs)

    def get_form(self, request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
        form_class = super().get_form(request, *args, **kwargs)
        message = getattr(request, "save_error_message", "")
        if not message:
            return form_class

        class RejectedForm(form_class):  # type: ignore[valid-type, misc]
            def clean(self) -> None:
                super().clean()
                raise forms.ValidationError(message)

        return RejectedForm

    def construct_change_message(
        self, request: HttpRequest, form: Any, formsets: Any, add: bool = False
    ) -> list:
        # The entries for `formsets` would hold the text of inline rows.
        return super().construct_change_message(request, form, None, add)

    def log_addition(self, request: HttpRequest, obj: Any, message: Any) -> None:
        write_log_entries(request, [obj], ADDITION, message)

    def log_change(self, request: HttpRequest, obj: Any, message: Any) -> None:
        write_log_entries(request, [obj], CHANGE, message)

    def log_deletions(self, request: HttpRequest, queryset: Iterable[models.Model]) -> None:
        write_log_entries(request, queryset, DELETION, "")


def list_row_names(rows: Sequence[models.Model]) -> list[str]:
    remaining_count = len(rows) - MAX_LISTED_ROW_COUNT
    names = [str(row) for row in rows[:MAX_LISTED_ROW_COUNT]]
    return [*names, f"and {remaining_count:,} more"] if remaining_count > 0 else names


def write_log_entries(
    request: HttpRequest, rows: Iterable[models.Model], action_flag: int, message: str | list
) -> None:
    """Record who changed `rows`. The log is not encrypted, so `object_repr` stays empty."""
    LogEntry.objects.bulk_create(
        LogEntry(
            user_id=str(request.user.pk),
            content_type=get_content_type_for_model(row),
            object_id=str(row.pk),
            action_flag=action_flag,
            change_message=message if isinstance(message, str) else json.dumps(message),
        )
        for row in rows
    )


class TenantModelAdmin(TenantFieldsMixin, ConsoleModelAdmin):
    """Edits a tenant-owned model. Override `save_model` and `delete_model` to call services.

    Every subclass sets `module` and is hidden while that module is off; None is always shown.
    """

    module: ClassVar[Module | None]

    def is_accessible(self, request: HttpRequest) -> bool:
        administrator = get_access(request).administrator
        if administrator is None:
            return False
        return self.module is None or administrator.tenant.has_module(self.module)


class ReadOnlyExportAdmin(ReadOnlyMixin, ExportMixin, TenantModelAdmin):
    """Lists and exports what members have entered. See ExportMixin for the columns."""


class OperatorModelAdmin(ConsoleModelAdmin):
    """Shows a model that belongs to no tenant, to the operator only."""

    def is_accessible(self, request: HttpRequest) -> bool:
        return get_access(request).is_operator


class TenantTabularInline(AccessMixin, TenantFieldsMixin, TabularInline):
    extra = 0


class TenantStackedInline(AccessMixin, TenantFieldsMixin, StackedInline):
    extra = 0
