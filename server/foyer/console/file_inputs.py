from typing import Any

from django import forms
from django.http import HttpRequest, HttpResponse
from unfold.admin import ModelAdmin


def report_unsaved_files(form: forms.BaseForm) -> None:
    """Add an error to each valid file field whose submitted change the page cannot show again."""
    for field in form:
        if not isinstance(field.field, forms.FileField) or field.errors:
            continue
        if field.data:
            form.add_error(field.name, f"“{field.data.name}” wasn’t saved. Choose it again.")
        elif field.data is False:
            form.add_error(field.name, "This wasn’t removed. Tick Clear again.")


class UnsavedFilesMixin(ModelAdmin):
    """A browser empties every file input when a refused form is shown again; the page says so."""

    def render_change_form(
        self, request: HttpRequest, context: dict[str, Any], *args: Any, **kwargs: Any
    ) -> HttpResponse:
        report_unsaved_files(context["adminform"].form)
        for inline in context["inline_admin_formsets"]:
            for form in inline.formset:
                report_unsaved_files(form)
        return super().render_change_form(request, context, *args, **kwargs)
