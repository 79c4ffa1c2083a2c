"""The one path from an admin form to the database."""

from typing import Any
from uuid import UUID

from django.contrib.admin import helpers
from django.contrib.admin.options import IS_POPUP_VAR, TO_FIELD_VAR
from django.core.exceptions import ValidationError
from django.db.models import Model, QuerySet
from django.http import HttpRequest, HttpResponse
from unfold.admin import ModelAdmin

from foyer.console.access import get_organiser
from foyer.console.errors import SERVICE_ERRORS, convert_service_error
from foyer.console.form_input import FormInput
from foyer.console.scope import require_managed
from foyer.core.writes import Values
from foyer.tenants.models import Membership


class RejectedFormError(ValidationError):
    """Carries the submitted form out of the transaction that a service's error rolls back."""

    def __init__(self, error: ValidationError, form_input: FormInput) -> None:
        super().__init__(error)
        self.form_input = form_input


class ServiceWriteMixin(ModelAdmin):
    """Saves nothing itself: `create_row`, `update_row` and `delete_model` each call a service.

    FormInput defines `values`, `changes` and `options`. `actor` is the signed-in membership.
    """

    def create_row(self, actor: Membership, values: Values, options: Values) -> Model:
        raise NotImplementedError

    def update_row(self, actor: Membership, row_id: UUID, changes: Values, options: Values) -> None:
        raise NotImplementedError

    def delete_model(self, request: HttpRequest, obj: Any) -> None:
        raise NotImplementedError

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet) -> None:
        # A fixed lock order prevents a deadlock between two bulk deletions.
        for row in queryset.order_by("pk"):
            self.delete_model(request, row)

    def list_updated_ids(self, row_id: UUID, options: Values) -> list[UUID]:
        """Return the id of every row that `update_row` will change."""
        return [row_id]

    def write_form(self, actor: Membership, form_input: FormInput) -> None:
        """Call the service. Every saved form passes through here, under the tenant's lock."""
        row, options = form_input.form.instance, form_input.options
        if row._state.adding:
            row.pk = self.create_row(actor, form_input.values, options).pk
            written_rows = self.model.objects.filter(pk=row.pk)
        else:
            written_rows = self.model.objects.filter(pk__in=self.list_updated_ids(row.pk, options))
            require_managed(actor, written_rows)
            self.update_row(actor, row.pk, form_input.changes, options)
        require_managed(actor, written_rows)
        # The admin's log entry, message and redirect read the form's instance.
        row.refresh_from_db()

    def save_model(self, request: HttpRequest, obj: Any, form: Any, change: bool) -> None:
        """Do nothing: `save_related`, which Django calls next, also has the inline rows."""

    def save_related(self, request: HttpRequest, form: Any, formsets: Any, change: bool) -> None:
        form_input = FormInput(form, formsets)
        try:
            self.write_form(get_organiser(request), form_input)
        except SERVICE_ERRORS as error:
            raise RejectedFormError(convert_service_error(error), form_input) from error

    def changeform_view(
        self,
        request: HttpRequest,
        object_id: str | None = None,
        form_url: str = "",
        extra_context: dict[str, Any] | None = None,
    ) -> HttpResponse:
        try:
            return super().changeform_view(request, object_id, form_url, extra_context)
        except RejectedFormError as error:
            error.form_input.add_errors(error)
            row = error.form_input.form.instance if object_id else None
            context = self.build_form_context(request, error.form_input, row)
            context.update(extra_context or {})
            return self.render_change_form(
                request, context, add=not row, change=bool(row), form_url=form_url, obj=row
            )

    def build_form_context(
        self, request: HttpRequest, form_input: FormInput, row: Model | None
    ) -> dict[str, Any]:
        """Return the context with which Django renders a form that has errors."""
        form, formsets = form_input.form, list(form_input.formsets)
        fieldsets: Any = self.get_fieldsets(request, row)
        readonly_fields = self.get_readonly_fields(request, row)
        admin_form = helpers.AdminForm(form, fieldsets, {}, readonly_fields, model_admin=self)
        inlines = self.get_inline_instances(request, row)
        inline_formsets = self.get_inline_formsets(request, formsets, inlines, row)
        return {
            **self.admin_site.each_context(request),
            "title": f"{'Change' if row else 'Add'} {self.opts.verbose_name}",
            "adminform": admin_form,
            "inline_admin_formsets": inline_formsets,
            "errors": helpers.AdminErrorList(form, formsets),
            "media": sum((part.media for part in [admin_form, *inline_formsets]), self.media),
            "object_id": row and str(row.pk),
            "original": row,
            "is_popup": IS_POPUP_VAR in request.POST,
            "to_field": request.POST.get(TO_FIELD_VAR),
            "preserved_filters": self.get_preserved_filters(request),
        }
